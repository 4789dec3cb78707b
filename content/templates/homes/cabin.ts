import type { HomeDefinition } from '../builder/definitions';

export const cabin: HomeDefinition = {
  id: 'cabin',
  names: { en: 'Cabin', fr: 'Chalet', de: 'Holzhaus', es: 'Cabaña', it: 'Chalet', pt: 'Cabana' },
  descriptions: {
    en: 'A timber retreat with a wood stove, and a hot tub on the deck.',
    fr: 'Un refuge en bois avec un poêle, et un spa sur la terrasse.',
    de: 'Ein Rückzugsort aus Holz mit Kaminofen und einem Whirlpool auf der Terrasse.',
    es: 'Un refugio de madera con estufa de leña y un jacuzzi en la terraza.',
    it: 'Un rifugio in legno con la stufa e una vasca idromassaggio in terrazza.',
    pt: 'Um refúgio de madeira com salamandra e um jacúzi no terraço.',
  },
  area: 39,
  floors: [
    {
      type: 'ground',
      shells: [[0, 0, 10.4, 4.3]],
      facade: 'wall-timber',
      paint: 'wall-timber',
      rooms: [
        {
          type: 'livingKitchen',
          outline: [3.2, 0, 8.6, 4.3],
          floor: 'parquet-ash',
          openings: [
            { style: 'window-double', at: ['north', 1.05], curtains: 'rust', radiator: 'radiator-electric' },
            { style: 'sliding-bay-three', at: ['south', 2.6] },
            { style: 'opening-plain', at: ['east', 3.4], width: 0.9 },
          ],
          furniture: [
            {
              from: ['north', 2.8],
              tint: 'forest',
              row: [
                { id: 'kitchen-sink-unit', above: { id: 'kitchen-shelves', width: 0.7 } },
                { id: 'kitchen-drawer-unit', width: 0.5, top: ['coffee-machine'] },
                { id: 'kitchen-hob-oven', above: { id: 'cooker-hood', tint: 'charcoal' } },
                { id: 'fridge-freezer', tint: 'linen' },
              ],
            },
            { id: 'wood-stove', at: ['north', 2.3], gap: 0.15 },
            {
              id: 'sofa-two-seat',
              at: ['west', 1.85],
              width: 1.9,
              tint: 'forest',
              front: { id: 'coffee-table-round', width: 0.65, depth: 0.65 },
              rug: { id: 'rug-large', width: 2.3, depth: 1.6, tint: 'rust' },
            },
            { id: 'picture-set', at: ['east', 1.9] },
            { id: 'floor-lamp', at: [0.25, 0.55] },
            {
              id: 'dining-table',
              at: [4.1, 2.3],
              width: 1.3,
              depth: 0.75,
              top: ['plant-small'],
              above: { id: 'pendant-dome', tint: 'charcoal' },
              seats: { id: 'chair-spindle', count: 4, layout: 'sides' },
            },
          ],
        },
        {
          type: 'bedroom',
          outline: [0, 0, 3.2, 4.3],
          floor: 'parquet-ash',
          accentWalls: { north: 'paint-forest' },
          openings: [
            { style: 'door-single', at: ['east', 3.45] },
            { style: 'window-double', at: ['west', 1.8], curtains: 'linen', radiator: 'radiator-electric' },
            { style: 'window-picture', at: ['south', 1.5], width: 1.4 },
          ],
          furniture: [
            {
              id: 'bed-storage',
              at: ['north', 1.5],
              tint: 'rust',
              above: 'wall-art',
              beside: { id: 'bedside-table', top: ['table-lamp'] },
              rug: 'rug',
            },
            { id: 'wardrobe-two-door', at: ['west', 3.45], tint: 'forest' },
          ],
        },
        {
          type: 'bathroom',
          outline: [8.6, 0, 10.4, 2.6],
          floor: 'tile-slate',
          walls: 'wall-tile-green',
          openings: [
            { style: 'door-pocket', at: ['south', 1.15], width: 0.73, isHingeFlipped: true },
            { style: 'window-awning', at: ['east', 1.35] },
          ],
          furniture: [
            { id: 'shower-walk-in', at: ['north', 0.8], width: 1.6, depth: 0.85 },
            { id: 'toilet', at: ['west', 1.3] },
            {
              id: 'washstand',
              at: ['west', 2.05],
              width: 0.6,
              above: { id: 'mirror-round', width: 0.5, height: 0.5, elevation: 1.25 },
            },
            { id: 'radiator-towel', at: ['east', 2.05] },
          ],
        },
        {
          type: 'hall',
          outline: [8.6, 2.6, 10.4, 4.3],
          floor: 'tile-slate',
          openings: [{ style: 'door-entrance', at: ['east', 0.95], width: 0.9 }],
          furniture: [{ id: 'coat-rack', at: ['north', 0.38], width: 0.6 }],
        },
        {
          type: 'terrace',
          outline: [0, 4.3, 8.6, 7.7],
          floor: 'decking',
          openings: [{ style: 'opening-plain', at: ['east', 1], width: 1.4 }],
          furniture: [
            { id: 'hot-tub', at: [1.3, 1.95] },
            { id: 'fire-pit', at: [5.3, 2.2] },
            { id: 'deckchair', at: [4.05, 1.75], rotation: 290, tint: 'rust' },
            { id: 'deckchair', at: [6.55, 1.75], rotation: 70, tint: 'forest' },
            { id: 'plant-olive', at: [8, 2.7] },
            { id: 'garden-light', at: [2.7, 3] },
          ],
        },
      ],
    },
  ],
};
