import type { FloorDefinition } from '../../builder/definitions';

export const firstFloor: FloorDefinition = {
  type: 'first',
  shells: [[0, 0, 5.4, 10]],
  facade: 'wall-brick-red',
  paint: 'paint-white',
  rooms: [
    {
      type: 'landing',
      outline: [0, 4, 5.4, 6],
      floor: 'herringbone-smoked',
      furniture: [
        { id: 'stairs-half-turn', at: ['west', 0.95], tint: 'walnut' },
        { id: 'bookcase-low', at: ['east', 0.95], width: 1.6, top: ['plant-small', 'table-lamp'] },
        { id: 'rug-round', at: [3.6, 0.95], width: 1.3, depth: 1.3, tint: 'rust' },
        { id: 'ceiling-light', at: [3.6, 0.95] },
      ],
    },
    {
      type: 'bedroom',
      outline: [0, 6, 5.4, 10],
      floor: 'herringbone-smoked',
      accentWalls: { west: 'paint-clay' },
      openings: [
        { style: 'door-single', at: ['north', 2.95] },
        { style: 'window-sash', at: ['south', 1.1], curtains: 'linen', radiator: 'radiator-panel' },
        { style: 'window-sash', at: ['south', 2.7], curtains: 'linen', radiator: 'radiator-panel' },
        { style: 'window-sash', at: ['south', 4.3], curtains: 'linen' },
      ],
      furniture: [
        {
          id: 'bed-king',
          at: ['west', 1.85],
          tint: 'navy',
          above: 'picture-set',
          beside: { id: 'bedside-table', tint: 'walnut', top: ['table-lamp'] },
          front: 'bed-bench',
          rug: { id: 'rug', width: 2.8, depth: 2.1 },
        },
        { id: 'wardrobe', at: ['north', 4.3], tint: 'linen' },
        { id: 'armchair-tub', at: [4.4, 3], rotation: 110, tint: 'forest' },
      ],
    },
    {
      type: 'childBedroom',
      outline: [0, 0, 3.3, 4],
      floor: 'carpet-blue',
      accentWalls: { west: 'paint-sky' },
      openings: [
        { style: 'door-single', at: ['south', 2.68], width: 0.73 },
        { style: 'window-sash', at: ['north', 2.1], radiator: 'radiator-panel' },
      ],
      furniture: [
        { id: 'bunk-bed', at: ['north', 0.52] },
        {
          id: 'desk',
          at: ['north', 2.3],
          gap: 0.12,
          top: ['desk-lamp', 'laptop'],
          seats: { id: 'chair-shell' },
        },
        { id: 'wardrobe-two-door', at: ['west', 3.25] },
        { id: 'rug-round', at: [1.8, 2.3], width: 1.4, depth: 1.4 },
        { id: 'toy-storage', at: ['east', 2.1] },
      ],
    },
    {
      type: 'bathroom',
      outline: [3.3, 0, 5.4, 4],
      floor: 'tile-checker',
      walls: 'wall-tile-metro',
      openings: [
        { style: 'door-single', at: ['south', 1.1], width: 0.73 },
        { style: 'window-single', at: ['north', 0.95] },
      ],
      furniture: [
        { id: 'bathtub-freestanding', at: ['north', 0.95], gap: 0.05, tint: 'navy', front: 'bath-mat' },
        { id: 'vanity-double', at: ['west', 1.8], above: { id: 'bathroom-mirror', width: 1.2 } },
        { id: 'toilet', at: ['west', 2.9] },
        { id: 'radiator-towel', at: ['east', 1.8] },
      ],
    },
  ],
};
