import type { EntryDefinitions } from '../types';

export const garden = {
  'garden-table': { model: 'gardenTable', size: [1.6, 0.9, 0.74], color: 'tabletop', group: 'table' },
  'bistro-table': { model: 'bistroTable', size: [0.65, 0.65, 0.72], color: 'sage', group: 'table' },
  'garden-chair': { model: 'gardenChair', size: [0.55, 0.58, 0.86], color: 'tabletop', group: 'seat' },
  'garden-bench': { model: 'gardenBench', size: [1.5, 0.6, 0.88], color: 'sage', group: 'seat' },
  'garden-sofa': { model: 'gardenSofa', size: [1.8, 0.8, 0.75], color: 'linen' },
  'picnic-table': { model: 'picnicTable', size: [1.8, 1.5, 0.75], color: 'oak', group: 'table' },
  'sun-lounger': { model: 'sunLounger', size: [0.7, 1.95, 0.75], color: 'blue' },
  deckchair: { model: 'deckchair', size: [0.6, 1.05, 0.88], color: 'clay' },
  hammock: { model: 'hammock', size: [3, 1, 1.1], color: 'ochre' },
  parasol: { model: 'parasol', size: [2.5, 2.5, 2.35], color: 'linen', group: 'rug' },
  pergola: { model: 'pergola', size: [3, 3, 2.4], color: 'tabletop', group: 'rug' },
  barbecue: { model: 'barbecueGas', size: [1.25, 0.58, 1.15], color: 'charcoal' },
  'fire-pit': { model: 'firePit', size: [0.75, 0.75, 0.5], color: 'charcoal' },
  planter: { model: 'planter', size: [1, 0.36, 0.75], color: 'clay' },
  hedge: { model: 'hedge', size: [2, 0.6, 1.4], color: 'leaf' },
  tree: { model: 'tree', size: [2.4, 2.4, 3.4], color: 'leaf', group: 'rug' },
  'garden-shed': { model: 'gardenShed', size: [2.2, 1.8, 2.2], color: 'sage' },
  'hot-tub': { model: 'hotTub', size: [2, 2, 0.88], color: 'walnut' },
  'swimming-pool': { model: 'swimmingPool', size: [6, 3, 0.5], color: 'sand' },
  swing: { model: 'swing', size: [2.2, 1.7, 2.1], color: 'oak' },
} satisfies EntryDefinitions;
