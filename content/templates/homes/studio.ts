import type { HomeDefinition } from '../builder/definitions';

export const studio: HomeDefinition = {
  id: 'studio',
  names: { en: 'Studio', fr: 'Studio', de: 'Apartment', es: 'Estudio', it: 'Monolocale', pt: 'Estúdio' },
  descriptions: {
    en: 'One bright room in oak and sage, with space to cook, eat, relax and sleep.',
    fr: 'Une pièce lumineuse, chêne et vert sauge, pour cuisiner, manger, se détendre et dormir.',
    de: 'Ein heller Raum in Eiche und Salbei, mit Platz zum Kochen, Essen, Wohnen und Schlafen.',
    es: 'Un espacio luminoso en roble y verde salvia para cocinar, comer, descansar y dormir.',
    it: 'Un ambiente luminoso in rovere e salvia per cucinare, mangiare, rilassarsi e dormire.',
    pt: 'Um espaço luminoso em carvalho e verde-sálvia para cozinhar, comer, descansar e dormir.',
  },
  area: 32,
  floors: [
    {
      type: 'ground',
      shells: [[0, 0, 7.1, 5.1]],
      facade: 'paint-white',
      paint: 'paint-white',
      rooms: [
        {
          type: 'livingKitchen',
          outline: [0, 0, 5.1, 5.1],
          floor: 'parquet-oak',
          accentWalls: { west: 'paint-sage' },
          openings: [
            { style: 'window-double', at: ['north', 1.15], curtains: 'linen', radiator: 'radiator-panel' },
            { style: 'window-double', at: ['south', 1.7], radiator: 'radiator-panel' },
            { style: 'opening-cased', at: ['east', 1.4], width: 1 },
          ],
          furniture: [
            {
              from: ['north', 2.3],
              tint: 'sage',
              row: [
                { id: 'kitchen-sink-unit', above: { id: 'kitchen-shelves', width: 0.7 } },
                { id: 'kitchen-drawer-unit', top: ['coffee-machine'], above: 'kitchen-wall-unit' },
                { id: 'kitchen-hob-oven', above: 'cooker-hood' },
                { id: 'fridge-freezer', tint: 'white' },
              ],
            },
            {
              id: 'dining-table-round',
              at: [1.15, 1.15],
              width: 0.85,
              depth: 0.85,
              top: ['plant-small'],
              above: 'pendant-dome',
              seats: { id: 'chair-spindle', count: 2, layout: 'around' },
            },
            {
              id: 'bed-double',
              at: ['west', 3.45],
              tint: 'clay',
              above: 'picture-set',
              beside: { id: 'bedside-table', top: ['table-lamp'] },
            },
            {
              id: 'sofa-two-seat',
              at: [3.7, 2.6],
              tint: 'ochre',
              front: { id: 'coffee-table-round', width: 0.6, depth: 0.6 },
              rug: { id: 'rug', width: 2, depth: 1.4 },
            },
            {
              id: 'tv-unit',
              at: ['south', 3.6],
              width: 1.2,
              depth: 0.35,
              top: [{ id: 'television', width: 0.95, height: 0.6 }],
            },
            { id: 'wall-shelf', at: ['west', 1.15], width: 1.1 },
            { id: 'floor-lamp', at: [4.68, 3.3] },
            { id: 'plant-rubber', at: [4.56, 4.46] },
          ],
        },
        {
          type: 'hall',
          outline: [5.1, 0, 7.1, 2.7],
          floor: 'tile-stone',
          openings: [{ style: 'door-entrance', at: ['east', 1.8] }],
          furniture: [{ id: 'wardrobe', at: ['north', 0.9], width: 1.8 }],
        },
        {
          type: 'bathroom',
          outline: [5.1, 2.7, 7.1, 5.1],
          floor: 'tile-blue',
          walls: 'wall-tile-white',
          openings: [
            { style: 'door-single', at: ['north', 0.5], width: 0.73 },
            { style: 'window-awning', at: ['east', 0.85] },
          ],
          furniture: [
            { id: 'shower-enclosure', at: ['east', 1.75] },
            { id: 'toilet', at: ['south', 0.45] },
            {
              id: 'vanity-unit',
              at: ['north', 1.4],
              above: { id: 'bathroom-mirror', width: 0.6 },
              front: { id: 'bath-mat', width: 0.7, tint: 'sage' },
            },
            { id: 'radiator-towel', at: ['west', 1.15] },
          ],
        },
      ],
    },
  ],
};
