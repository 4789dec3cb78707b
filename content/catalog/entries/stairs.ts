import type { EntryDefinitions } from '../types';

/** Every flight rises by the default wall height. */
export const stairs = {
  'stairs-straight': { model: 'stairsStraight', size: [0.9, 3.2, 2.5], color: 'oak', group: 'stairs' },
  'stairs-open': { model: 'stairsOpen', size: [0.9, 3.2, 2.5], color: 'tabletop', group: 'stairs' },
  'stairs-quarter-left': { model: 'stairsQuarterLeft', size: [1.7, 2.6, 2.5], color: 'oak', group: 'stairs' },
  'stairs-quarter-right': {
    model: 'stairsQuarterRight',
    size: [1.7, 2.6, 2.5],
    color: 'oak',
    group: 'stairs',
  },
  'stairs-half-turn': { model: 'stairsHalfTurn', size: [1.9, 2.3, 2.5], color: 'oak', group: 'stairs' },
  'stair-railing': { model: 'stairRailing', size: [2, 0.1, 0.95], color: 'oak' },
  'stairs-spiral': { model: 'stairsSpiral', size: [1.5, 1.5, 2.5], color: 'walnut', group: 'stairs' },
} satisfies EntryDefinitions;
