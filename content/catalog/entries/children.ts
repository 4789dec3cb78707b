import type { EntryDefinitions } from '../types';

export const children = {
  cot: { model: 'cot', size: [1.25, 0.66, 0.9], color: 'white' },
  cradle: { model: 'cradle', size: [0.9, 0.52, 0.8], color: 'linen' },
  'bed-toddler': { model: 'bedToddler', size: [0.78, 1.48, 0.6], color: 'ochre' },
  'bed-house': { model: 'bedHouse', size: [0.98, 1.98, 1.55], color: 'sage' },
  'bunk-bed': { model: 'bunkBed', size: [1, 2.05, 1.65], color: 'blue' },
  'loft-bed': { model: 'loftBed', size: [1.05, 2.05, 1.85], color: 'clay', group: 'stairs' },
  'changing-table': { model: 'changingTable', size: [0.85, 0.7, 0.98], color: 'sage' },
  'high-chair': { model: 'highChair', size: [0.55, 0.6, 0.9], color: 'oak', group: 'seat' },
  'kids-table': { model: 'kidsTable', size: [0.75, 0.55, 0.5], color: 'white', group: 'table' },
  'kids-chair': { model: 'diningChair', size: [0.3, 0.32, 0.56], color: 'clay', group: 'seat' },
  'toy-storage': { model: 'toyStorage', size: [0.95, 0.42, 0.6], color: 'oak' },
  'play-tent': { model: 'playTent', size: [1.1, 1.1, 1.55], color: 'linen' },
  beanbag: { model: 'beanbag', size: [0.85, 0.85, 0.7], color: 'ochre' },
} satisfies EntryDefinitions;
