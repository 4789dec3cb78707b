import type { FloorDefinition } from '../../builder/definitions';

export const firstFloor: FloorDefinition = {
  type: 'first',
  shells: [[0, 0, 7.2, 6.6]],
  facade: 'paint-white',
  paint: 'paint-white',
  rooms: [
    {
      type: 'landing',
      outline: [0, 0, 4.6, 2.2],
      floor: 'parquet-oak',
      accentWalls: { north: 'paint-ochre' },
      openings: [{ style: 'window-single', at: ['west', 1], radiator: 'radiator-panel' }],
      furniture: [
        { id: 'stair-railing', at: [2.8, 0.95], width: 3.2, tint: 'walnut' },
        { id: 'poster', at: ['north', 0.6] },
        { id: 'ceiling-light', at: [2.5, 1.5] },
      ],
    },
    {
      type: 'bathroom',
      outline: [4.6, 0, 7.2, 2.2],
      floor: 'terrazzo',
      walls: 'wall-tile-green',
      openings: [
        { style: 'door-single', at: ['west', 1.5], width: 0.73 },
        { style: 'window-awning', at: ['east', 1] },
      ],
      furniture: [
        { id: 'bathtub', at: ['east', 1], width: 2, front: { id: 'bath-mat', tint: 'ochre' } },
        {
          id: 'vanity-unit',
          at: ['north', 1.2],
          width: 0.7,
          tint: 'walnut',
          above: { id: 'mirror-round', width: 0.6, height: 0.6 },
        },
        { id: 'toilet', at: ['north', 0.4] },
        { id: 'radiator-towel', at: ['south', 1.2] },
      ],
    },
    {
      type: 'bedroom',
      outline: [3, 2.2, 7.2, 6.6],
      floor: 'parquet-oak',
      accentWalls: { north: 'wall-oak-slats' },
      openings: [
        { style: 'door-single', at: ['north', 0.6] },
        { style: 'window-triple', at: ['south', 2.1], curtains: 'linen', radiator: 'radiator-panel' },
      ],
      furniture: [
        {
          id: 'bed-double',
          at: ['north', 2.6],
          tint: 'teal',
          above: 'wall-art',
          beside: { id: 'bedside-table', tint: 'walnut', top: ['table-lamp'] },
          rug: 'rug',
        },
        { id: 'wardrobe-sliding', at: ['west', 2.9] },
        { id: 'dressing-table', at: ['east', 3.3], tint: 'walnut', seats: { id: 'stool' } },
      ],
    },
    {
      type: 'office',
      outline: [0, 2.2, 3, 6.6],
      floor: 'parquet-oak',
      accentWalls: { west: 'paint-forest' },
      openings: [
        { style: 'door-single', at: ['north', 2.25] },
        { style: 'window-double', at: ['south', 1.7], curtains: 'ochre', radiator: 'radiator-panel' },
      ],
      furniture: [
        { id: 'daybed', at: ['west', 1.5], tint: 'ochre', above: 'picture-set' },
        {
          id: 'desk',
          at: ['west', 3.45],
          tint: 'walnut',
          top: ['laptop', 'desk-lamp'],
          seats: { id: 'office-chair', tint: 'teal' },
        },
        { id: 'bookcase-low', at: ['east', 2.6], tint: 'walnut', top: ['plant-small'] },
        { id: 'rug-round', at: [1.7, 2], width: 1.4, depth: 1.4, tint: 'teal' },
      ],
    },
  ],
};
