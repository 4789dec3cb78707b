import type { FloorDefinition } from '../../builder/definitions';

export const secondFloor: FloorDefinition = {
  type: 'second',
  shells: [[0, 0, 5.4, 6.1]],
  facade: 'wall-brick-red',
  paint: 'paint-white',
  rooms: [
    {
      type: 'landing',
      outline: [0, 4, 5.4, 6.1],
      floor: 'parquet-ash',
      openings: [{ style: 'sliding-bay-two', at: ['south', 3.7] }],
      furniture: [
        { id: 'stair-railing', at: [2.35, 0.475], rotation: 90, width: 0.95, tint: 'walnut' },
        { id: 'radiator-vertical', at: ['east', 0.95] },
        { id: 'ceiling-light', at: [3.6, 0.95] },
      ],
    },
    {
      type: 'office',
      outline: [0, 0, 3.5, 4],
      floor: 'parquet-ash',
      accentWalls: { west: 'wall-brick-white' },
      openings: [
        { style: 'door-single', at: ['south', 2.85], width: 0.73 },
        { style: 'window-triple', at: ['north', 1.9], radiator: 'radiator-panel' },
      ],
      furniture: [
        {
          id: 'desk-with-drawers',
          at: ['north', 1.9],
          gap: 0.12,
          top: ['monitor', 'desk-lamp'],
          seats: { id: 'office-chair', tint: 'rust' },
        },
        {
          id: 'daybed',
          at: ['west', 2.65],
          tint: 'forest',
          above: 'picture-set',
          rug: { id: 'rug-large', width: 2, depth: 1.4 },
        },
        { id: 'ladder-shelf', at: ['west', 0.9] },
        { id: 'plant-snake', at: [3.05, 0.35] },
      ],
    },
    {
      type: 'bathroom',
      outline: [3.5, 0, 5.4, 4],
      floor: 'tile-white',
      walls: 'wall-tile-green',
      openings: [
        { style: 'door-single', at: ['south', 1.2], width: 0.73 },
        { style: 'window-awning', at: ['north', 1.1] },
      ],
      furniture: [
        { id: 'shower-walk-in', at: ['north', 0.85], width: 1.7 },
        { id: 'toilet', at: ['west', 1.45] },
        { id: 'washstand', at: ['west', 2.4], above: 'mirror-round' },
        { id: 'washing-machine', at: ['west', 3.4] },
        { id: 'radiator-towel', at: ['east', 2] },
      ],
    },
    {
      type: 'terrace',
      outline: [0, 6.1, 5.4, 10],
      floor: 'decking',
      furniture: [
        { id: 'pergola', at: [1.55, 1.9] },
        { id: 'garden-sofa', at: ['west', 1.9], gap: 0.2, front: { id: 'coffee-table', tint: 'charcoal' } },
        { id: 'deckchair', at: [3.9, 2.3], rotation: 20 },
        { id: 'planter', at: ['south', 3.8] },
        { id: 'plant-olive', at: [4.85, 3.25] },
        { id: 'wall-light', at: ['north', 2.1] },
      ],
    },
  ],
};
