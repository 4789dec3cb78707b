import type { EntryDefinitions } from '../types';

export const beds = {
  'bed-double': { model: 'bed', size: [1.6, 2.1, 1.05], color: 'clay' },
  'bed-single': { model: 'bed', size: [0.95, 2.05, 0.95], color: 'blue' },
  'bed-small-double': { model: 'bed', size: [1.28, 2.05, 1], color: 'ochre' },
  'bed-king': { model: 'bed', size: [1.9, 2.15, 1.1], color: 'sage' },
  'bed-upholstered': { model: 'bedUpholstered', size: [1.75, 2.2, 1.25], color: 'blue' },
  'bed-storage': { model: 'bedStorage', size: [1.5, 2.1, 0.95], color: 'sage' },
  'bed-four-poster': { model: 'bedFourPoster', size: [1.72, 2.15, 2.05], color: 'sand' },
  'bed-metal': { model: 'bedMetal', size: [1.48, 2.08, 1.15], color: 'ochre' },
  'bed-futon': { model: 'bedFuton', size: [1.8, 2.2, 0.5], color: 'charcoal' },
  daybed: { model: 'daybed', size: [2.05, 0.95, 0.85], color: 'sage' },
  'bedside-table': { model: 'bedsideTable', size: [0.45, 0.4, 0.52], color: 'oak' },
  'bed-bench': { model: 'benchUpholstered', size: [1.2, 0.42, 0.46], color: 'sand', group: 'seat' },
} satisfies EntryDefinitions;
