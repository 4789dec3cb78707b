import type { HomeDefinition } from '../builder/definitions';

export const oneBedFlat: HomeDefinition = {
  id: 'one-bed-flat',
  names: {
    en: 'One-bed flat',
    fr: 'Deux-pièces',
    de: '2 Zimmer',
    es: 'Piso',
    it: 'Bilocale',
    pt: 'Apto. T1',
  },
  descriptions: {
    en: 'A flat for two in navy and blush, whose living room opens onto a balcony.',
    fr: 'Un appartement pour deux, bleu nuit et rose poudré, dont le séjour ouvre sur un balcon.',
    de: 'Eine Wohnung für zwei in Marineblau und Rosé, mit Balkon vor dem Wohnzimmer.',
    es: 'Un piso para dos en azul marino y rosa, con un salón que se abre al balcón.',
    it: 'Un appartamento per due in blu e rosa cipria, con il soggiorno aperto sul balcone.',
    pt: 'Um apartamento para dois em azul-marinho e rosa, com a sala aberta para a varanda.',
  },
  area: 50,
  floors: [
    {
      type: 'ground',
      shells: [[0, 0, 8.4, 6.6]],
      facade: 'paint-white',
      paint: 'paint-white',
      rooms: [
        {
          type: 'livingKitchen',
          outline: [0, 0, 4.6, 6.6],
          floor: 'parquet-ash',
          accentWalls: { north: 'wall-tile-metro', west: 'paint-blush' },
          openings: [
            { style: 'window-double', at: ['north', 1.9], height: 1.15 },
            { style: 'window-double', at: ['west', 2.2], curtains: 'white', radiator: 'radiator-panel' },
            { style: 'sliding-bay-two', at: ['south', 2.6] },
            { style: 'opening-cased', at: ['east', 4.25], width: 0.9 },
          ],
          furniture: [
            {
              from: ['north', 0],
              tint: 'navy',
              row: [
                { id: 'fridge-freezer', tint: 'steel' },
                { id: 'kitchen-drawer-unit', top: ['coffee-machine'], above: 'kitchen-wall-unit' },
                { id: 'kitchen-sink-double', width: 1.4 },
                { id: 'kitchen-base-unit', above: 'kitchen-wall-unit' },
                { id: 'kitchen-hob-oven', above: 'cooker-hood' },
                { id: 'kitchen-drawer-unit', top: ['plant-small'], above: 'kitchen-wall-unit' },
              ],
            },
            {
              id: 'dining-table',
              at: [2, 2.4],
              tint: 'oak',
              top: ['vase'],
              above: 'pendant-globe',
              seats: { id: 'chair-shell', tint: 'blush', count: 4, layout: 'sides' },
            },
            {
              id: 'sideboard',
              at: ['east', 2.4],
              top: ['table-lamp', 'plant-small'],
              above: { id: 'mirror-round', elevation: 1.3 },
            },
            {
              id: 'sofa-three-seat',
              at: ['west', 4.65],
              tint: 'navy',
              above: 'picture-set',
              front: 'coffee-table',
              rug: { id: 'rug', depth: 1.9 },
            },
            { id: 'floor-lamp', at: [0.25, 3.3] },
            { id: 'plant-snake', at: [0.3, 6.05] },
            { id: 'armchair-tub', at: [2.6, 3.95], rotation: 40, tint: 'ochre' },
            { id: 'tv-unit', at: ['east', 5.5], width: 1.4, top: ['television'] },
          ],
        },
        {
          type: 'bedroom',
          outline: [4.6, 0, 8.4, 3.8],
          floor: 'parquet-ash',
          accentWalls: { north: 'paint-navy' },
          openings: [
            { style: 'door-single', at: ['south', 0.55] },
            { style: 'window-double', at: ['east', 1.6], curtains: 'linen', radiator: 'radiator-panel' },
          ],
          furniture: [
            {
              id: 'bed-upholstered',
              at: ['north', 2.2],
              tint: 'blush',
              above: { id: 'wall-art', elevation: 1.45 },
              beside: { id: 'bedside-table', top: ['table-lamp'] },
              rug: { id: 'rug', width: 2.5 },
            },
            { id: 'wardrobe', at: ['west', 1.7], tint: 'white' },
            { id: 'chest-of-drawers', at: ['south', 2.1], tint: 'navy', top: ['plant-small'] },
            { id: 'plant-rubber', at: [3.2, 3.2] },
          ],
        },
        {
          type: 'hall',
          outline: [4.6, 3.8, 6.3, 6.6],
          floor: 'terrazzo',
          openings: [{ style: 'door-entrance', at: ['south', 0.95] }],
          furniture: [
            {
              id: 'shoe-cabinet',
              at: ['west', 1.6],
              top: ['plant-small'],
              above: { id: 'mirror-round', width: 0.6, height: 0.6, elevation: 1.4 },
            },
            { id: 'coat-rack', at: ['west', 2.3], width: 0.5 },
          ],
        },
        {
          type: 'bathroom',
          outline: [6.3, 3.8, 8.4, 6.6],
          floor: 'terrazzo',
          walls: 'wall-tile-green',
          openings: [
            { style: 'door-pocket', at: ['west', 1], width: 0.73, isHingeFlipped: true },
            { style: 'window-awning', at: ['east', 1.3] },
          ],
          furniture: [
            { id: 'bathtub', at: ['south', 0.95], width: 1.9, front: { id: 'bath-mat', tint: 'blush' } },
            { id: 'vanity-unit', at: ['north', 0.7], width: 0.8, above: 'bathroom-mirror' },
            { id: 'toilet', at: ['north', 1.5] },
            { id: 'radiator-towel', at: ['east', 1.3], height: 0.9 },
          ],
        },
        {
          type: 'balcony',
          outline: [0, 6.6, 4.6, 8.4],
          floor: 'decking',
          furniture: [
            {
              id: 'bistro-table',
              at: [1.1, 0.85],
              top: ['plant-small'],
              seats: { id: 'chair-folding', tint: 'navy', count: 2, layout: 'around' },
            },
            { id: 'planter', at: ['south', 2.9] },
            { id: 'plant-olive', at: [4.05, 1.1] },
          ],
        },
      ],
    },
  ],
};
