import type { EntryDefinitions } from '../types';

export const chairs = {
  'dining-chair': { model: 'diningChair', size: [0.45, 0.48, 0.82], color: 'ochre', group: 'seat' },
  'chair-upholstered': { model: 'chairUpholstered', size: [0.48, 0.56, 0.9], color: 'sage', group: 'seat' },
  'chair-with-arms': { model: 'chairWithArms', size: [0.56, 0.54, 0.78], color: 'walnut', group: 'seat' },
  'chair-shell': { model: 'chairShell', size: [0.47, 0.53, 0.82], color: 'clay', group: 'seat' },
  'chair-spindle': { model: 'chairSpindle', size: [0.46, 0.5, 0.88], color: 'charcoal', group: 'seat' },
  'chair-folding': { model: 'chairFolding', size: [0.44, 0.48, 0.78], color: 'blue', group: 'seat' },
  'rocking-chair': { model: 'rockingChair', size: [0.64, 0.9, 1], color: 'oak' },
  'bar-stool': { model: 'barStool', size: [0.4, 0.4, 0.68], color: 'tabletop', group: 'seat' },
  'bar-chair': { model: 'barChair', size: [0.44, 0.48, 1], color: 'blue', group: 'seat' },
  stool: { model: 'stool', size: [0.36, 0.36, 0.45], color: 'oak', group: 'seat' },
  'dining-bench': { model: 'bench', size: [1.4, 0.36, 0.45], color: 'tabletop', group: 'seat' },
  pouf: { model: 'pouf', size: [0.5, 0.5, 0.38], color: 'clay', group: 'seat' },
} satisfies EntryDefinitions;
