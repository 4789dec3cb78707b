import type { EntryDefinitions } from '../types';

export const sofas = {
  'sofa-three-seat': { model: 'sofa', size: [2.2, 0.95, 0.85], color: 'blue' },
  'sofa-two-seat': { model: 'sofa', size: [1.6, 0.9, 0.85], color: 'ochre' },
  'sofa-chaise-right': { model: 'sofaChaiseRight', size: [2.5, 1.6, 0.85], color: 'sage' },
  'sofa-chaise-left': { model: 'sofaChaiseLeft', size: [2.5, 1.6, 0.85], color: 'blue' },
  'sofa-corner': { model: 'sofaCorner', size: [2.5, 2.5, 0.85], color: 'sand' },
  'sofa-u-shaped': { model: 'sofaUShaped', size: [3.3, 2, 0.85], color: 'sage' },
  'sofa-bed': { model: 'sofaBed', size: [2, 1.45, 0.85], color: 'clay' },
  'sofa-chesterfield': { model: 'sofaChesterfield', size: [2.1, 0.92, 0.76], color: 'walnut' },
  armchair: { model: 'armchair', size: [0.78, 0.8, 0.85], color: 'clay' },
  'armchair-wingback': { model: 'armchairWingback', size: [0.82, 0.9, 1.05], color: 'ochre' },
  'armchair-tub': { model: 'armchairTub', size: [0.74, 0.7, 0.74], color: 'sage' },
  'armchair-recliner': { model: 'armchairRecliner', size: [0.85, 1.45, 1.02], color: 'walnut' },
  'chaise-longue': { model: 'chaiseLongue', size: [0.75, 1.65, 0.82], color: 'blue' },
  footstool: { model: 'footstool', size: [0.7, 0.5, 0.42], color: 'ochre', group: 'seat' },
} satisfies EntryDefinitions;
