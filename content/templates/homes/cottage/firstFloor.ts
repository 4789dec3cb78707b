import type { FloorDefinition } from '../../builder/definitions';

export const firstFloor: FloorDefinition = {
  type: 'first',
  shells: [[0, 0, 9.2, 5.8]],
  facade: 'wall-stone',
  paint: 'paint-linen',
  rooms: [
    {
      type: 'landing',
      outline: [3.7, 0, 5.7, 3.6],
      floor: 'parquet-oak',
      openings: [{ style: 'window-sash', at: ['north', 0.95] }],
      furniture: [
        { id: 'stair-railing', at: [1.425, 2.35], width: 0.95 },
        { id: 'ceiling-light', at: [0.95, 2.9] },
      ],
    },
    {
      type: 'bedroom',
      outline: [0, 0, 3.7, 5.8],
      floor: 'parquet-oak',
      accentWalls: { west: 'paint-blush' },
      openings: [
        { style: 'door-single', at: ['east', 2.9] },
        { style: 'window-sash', at: ['north', 2.5], curtains: 'white', radiator: 'radiator-panel' },
        { style: 'window-sash', at: ['south', 1.8], curtains: 'white', radiator: 'radiator-panel' },
      ],
      furniture: [
        {
          id: 'bed-metal',
          at: ['west', 2.9],
          width: 1.65,
          tint: 'sage',
          above: { id: 'picture-set', elevation: 1.35 },
          beside: { id: 'bedside-table', top: ['table-lamp'] },
          rug: 'rug',
        },
        { id: 'wardrobe', at: ['north', 0.85], tint: 'sage' },
        { id: 'dressing-table', at: ['west', 4.9], seats: { id: 'stool' } },
        { id: 'armchair-wingback', at: [2.8, 4.7], rotation: 130, tint: 'blush' },
      ],
    },
    {
      type: 'childBedroom',
      outline: [5.7, 0, 9.2, 5.8],
      floor: 'parquet-oak',
      accentWalls: { north: 'paint-sage' },
      openings: [
        { style: 'door-single', at: ['west', 2.9] },
        { style: 'window-sash', at: ['north', 1.65], radiator: 'radiator-panel' },
        { style: 'window-sash', at: ['south', 1.6], curtains: 'ochre', radiator: 'radiator-panel' },
      ],
      furniture: [
        { id: 'bed-single', at: ['north', 0.52], tint: 'ochre', above: 'poster' },
        { id: 'bed-single', at: ['north', 2.78], tint: 'blush', above: 'poster' },
        { id: 'rug-round', at: [1.8, 3.3], width: 1.8, depth: 1.8, tint: 'sage' },
        { id: 'play-tent', at: [2.6, 4.65], rotation: 60 },
        { id: 'toy-storage', at: ['east', 3.1], top: ['table-lamp'] },
        { id: 'wardrobe-two-door', at: ['west', 4.7] },
      ],
    },
    {
      type: 'bathroom',
      outline: [3.7, 3.6, 5.7, 5.8],
      floor: 'tile-checker',
      walls: 'wall-tile-metro',
      openings: [
        { style: 'door-pocket', at: ['north', 0.55], width: 0.73, isHingeFlipped: true },
        { style: 'window-single', at: ['south', 0.95] },
      ],
      furniture: [
        { id: 'bathtub', at: ['south', 0.95], width: 1.9, depth: 0.7 },
        { id: 'basin-pedestal', at: ['east', 0.33], above: 'mirror-cabinet' },
        { id: 'toilet', at: ['east', 0.96], depth: 0.62 },
        { id: 'radiator-towel', at: ['west', 0.75] },
      ],
    },
  ],
};
