import type { FloorDefinition } from '../../builder/definitions';

export const groundFloor: FloorDefinition = {
  type: 'ground',
  shells: [[0, 0, 5.4, 10]],
  facade: 'wall-brick-red',
  paint: 'paint-white',
  rooms: [
    {
      type: 'livingRoom',
      outline: [0, 6, 3.9, 10],
      floor: 'herringbone-smoked',
      accentWalls: { west: 'paint-navy' },
      openings: [
        { style: 'opening-cased', at: ['east', 1.2], width: 1.2 },
        { style: 'window-sash', at: ['south', 1.1], radiator: 'radiator-panel' },
        { style: 'window-sash', at: ['south', 2.7], radiator: 'radiator-panel' },
      ],
      furniture: [
        { id: 'fireplace', at: ['west', 2], above: { id: 'mirror-round', tint: 'ochre', elevation: 1.35 } },
        { id: 'bookcase', at: ['west', 3.25], tint: 'navy' },
        {
          id: 'sofa-three-seat',
          at: ['north', 1.75],
          tint: 'rust',
          above: 'picture-set',
          front: { id: 'coffee-table-glass', top: ['plant-small'] },
          rug: { id: 'rug', depth: 2 },
        },
        { id: 'armchair', at: [2.75, 2.85], rotation: 120, tint: 'linen' },
        { id: 'floor-lamp', at: [0.3, 0.35] },
      ],
    },
    {
      type: 'kitchen',
      outline: [
        [0, 0],
        [5.4, 0],
        [5.4, 2.2],
        [3.9, 2.2],
        [3.9, 4],
        [0, 4],
      ],
      floor: 'herringbone-smoked',
      accentWalls: { west: 'paint-clay' },
      openings: [
        { style: 'opening-cased', at: ['south', 3.1], width: 0.9 },
        { style: 'window-double', at: ['north', 3.65] },
        { style: 'window-sash', at: ['north', 0.75], radiator: 'radiator-panel' },
      ],
      furniture: [
        {
          from: ['north', 1.5],
          tint: 'forest',
          row: [
            { id: 'kitchen-drawer-unit', width: 0.4, above: { id: 'kitchen-wall-unit', width: 0.4 } },
            { id: 'kitchen-hob-oven', above: 'cooker-hood' },
            {
              id: 'kitchen-base-unit',
              width: 0.5,
              top: ['coffee-machine'],
              above: { id: 'kitchen-wall-unit', width: 0.45 },
            },
            'kitchen-sink-double',
            'kitchen-pull-out',
            { id: 'fridge-freezer', tint: 'linen' },
          ],
        },
        {
          id: 'dining-table',
          at: [1.25, 2.3],
          tint: 'oak',
          top: ['vase'],
          above: 'pendant-globe',
          seats: { id: 'chair-with-arms', count: 4, layout: 'sides' },
        },
        { id: 'wall-art', at: ['west', 2.3], width: 1.2, height: 0.85 },
        { id: 'ceiling-light', at: [3.4, 1.3] },
      ],
    },
    {
      type: 'hall',
      outline: [
        [0, 4],
        [5.4, 4],
        [5.4, 10],
        [3.9, 10],
        [3.9, 6],
        [0, 6],
      ],
      floor: 'tile-checker',
      openings: [
        { style: 'door-entrance', at: ['south', 4.45] },
        { style: 'door-single', at: ['north', 4.25], width: 0.73 },
      ],
      furniture: [
        { id: 'stairs-half-turn', at: ['west', 0.95], tint: 'walnut' },
        {
          id: 'console-table',
          at: ['east', 1.2],
          top: ['table-lamp', 'plant-small'],
          above: { id: 'mirror-round', elevation: 1.35 },
        },
        { id: 'radiator-column', at: ['east', 3.1] },
        { id: 'coat-rack', at: ['east', 4.2] },
        { id: 'ceiling-light', at: [3.6, 0.95] },
        { id: 'ceiling-light', at: [4.45, 4] },
      ],
    },
    {
      type: 'toilet',
      outline: [3.9, 2.2, 5.4, 4],
      floor: 'tile-checker',
      walls: 'paint-forest',
      furniture: [
        { id: 'toilet', at: ['north', 0.65] },
        { id: 'basin-cloakroom', at: ['east', 1.3] },
      ],
    },
  ],
};
