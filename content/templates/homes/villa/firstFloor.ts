import type { FloorDefinition } from '../../builder/definitions';

export const firstFloor: FloorDefinition = {
  type: 'first',
  shells: [[2.8, 0, 12.6, 7.2]],
  facade: 'paint-white',
  paint: 'paint-white',
  rooms: [
    {
      type: 'landing',
      outline: [7.4, 0, 9.6, 7.2],
      floor: 'parquet-ash',
      openings: [
        { style: 'window-double', at: ['north', 1.05], radiator: 'radiator-panel' },
        { style: 'window-picture', at: ['south', 1.05], width: 1.4 },
      ],
      furniture: [
        { id: 'stair-railing', at: [1.15, 3.7], rotation: 90, width: 3.2 },
        { id: 'stair-railing', at: [1.6, 2.05], width: 1 },
        { id: 'picture-set', at: ['west', 4.2] },
        { id: 'plant-snake', at: [0.25, 0.4] },
        { id: 'ceiling-light', at: [1.05, 1.2] },
        { id: 'ceiling-light', at: [1.05, 6] },
      ],
    },
    {
      type: 'bedroom',
      outline: [2.8, 3, 7.4, 7.2],
      floor: 'parquet-ash',
      accentWalls: { north: 'wall-oak-slats' },
      openings: [
        { style: 'door-single', at: ['east', 3.4] },
        { style: 'sliding-bay-two', at: ['west', 1.9], width: 1.8, curtains: 'linen' },
        { style: 'window-double', at: ['south', 2.8], radiator: 'radiator-panel' },
      ],
      furniture: [
        {
          id: 'bed-king',
          at: ['north', 2.75],
          tint: 'sky',
          above: 'wall-art',
          beside: { id: 'bedside-table', top: ['table-lamp'] },
          rug: { id: 'rug', width: 2.8, depth: 2 },
        },
        { id: 'wardrobe-four-door', at: ['south', 1.05], tint: 'white' },
      ],
    },
    {
      type: 'bathroom',
      outline: [2.8, 0, 5.2, 3],
      floor: 'marble-white',
      walls: 'wall-stone',
      openings: [
        { style: 'door-pocket', at: ['south', 0.65], isHingeFlipped: true },
        { style: 'window-awning', at: ['north', 1.7] },
      ],
      furniture: [
        { id: 'shower-walk-in', at: ['north', 0.7] },
        { id: 'toilet-wall-hung', at: ['north', 1.82] },
        {
          id: 'vanity-double',
          at: ['east', 2.1],
          tint: 'oak',
          above: { id: 'bathroom-mirror', width: 1.2 },
          front: { id: 'bath-mat', tint: 'sand' },
        },
        { id: 'radiator-towel', at: ['west', 1.6] },
      ],
    },
    {
      type: 'bathroom',
      outline: [5.2, 0, 7.4, 3],
      floor: 'tile-blue',
      walls: 'wall-tile-white',
      openings: [
        { style: 'door-single', at: ['east', 2.25] },
        { style: 'window-awning', at: ['north', 1.05] },
      ],
      furniture: [
        { id: 'bathtub', at: ['north', 1.05], width: 2.1, front: 'bath-mat' },
        { id: 'washstand', at: ['west', 1.35], above: 'mirror-round' },
        { id: 'toilet', at: ['west', 2.3] },
        { id: 'radiator-towel', at: ['east', 1.25] },
      ],
    },
    {
      type: 'childBedroom',
      outline: [9.6, 0, 12.6, 3.4],
      floor: 'parquet-ash',
      accentWalls: { north: 'paint-sky' },
      openings: [
        { style: 'door-single', at: ['west', 1.4] },
        { style: 'window-double', at: ['east', 1.7], curtains: 'white', radiator: 'radiator-panel' },
      ],
      furniture: [
        { id: 'cot', at: ['north', 1.9], above: 'picture-set' },
        { id: 'wardrobe-two-door', at: ['north', 0.55] },
        { id: 'changing-table', at: ['south', 0.6], tint: 'sky' },
        { id: 'rocking-chair', at: [2.05, 2.5], rotation: 135 },
        { id: 'rug-round', at: [1.6, 1.5], width: 1.3, depth: 1.3 },
      ],
    },
    {
      type: 'bedroom',
      outline: [9.6, 3.4, 12.6, 7.2],
      floor: 'parquet-ash',
      accentWalls: { north: 'paint-sage' },
      openings: [
        { style: 'door-single', at: ['west', 3] },
        { style: 'window-double', at: ['east', 1.7], curtains: 'linen', radiator: 'radiator-panel' },
      ],
      furniture: [
        {
          id: 'bed-small-double',
          at: ['north', 1.35],
          above: 'wall-art',
          beside: { id: 'bedside-table', top: ['table-lamp'] },
          rug: { id: 'rug', width: 2 },
        },
        { id: 'chest-of-drawers-wide', at: ['south', 1.95], tint: 'oak', top: ['plant-small'] },
      ],
    },
    {
      type: 'terrace',
      outline: [0, 0, 2.8, 7.2],
      floor: 'decking',
      furniture: [
        { id: 'hammock', at: [1.1, 2], rotation: 90 },
        {
          id: 'bistro-table',
          at: [1, 5.9],
          tint: 'white',
          top: ['plant-small'],
          seats: { id: 'chair-folding', tint: 'sky', count: 2, layout: 'around' },
        },
        { id: 'planter', at: ['west', 4.4], tint: 'white' },
      ],
    },
  ],
};
