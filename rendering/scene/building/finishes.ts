import { PLAIN_PATTERN } from '@/content/materials/types';
import { darkenColor } from '../parts';
import { SCENE_COLORS } from '../sceneStyle';
import type { Finish } from './surfaceBuilder';

function createPlainFinish(color: string): Finish {
  return { pattern: PLAIN_PATTERN, grain: 'none', color, jointColor: color, toneVariation: 0 };
}

export const PLASTER_FINISH = createPlainFinish(SCENE_COLORS.plaster);
export const CEILING_FINISH = createPlainFinish(SCENE_COLORS.ceiling);
export const COPING_FINISH = createPlainFinish(SCENE_COLORS.coping);

/** Returns painted pickets for a paint, and any patterned `finish` unchanged. */
export function getFenceFinish(finish: Finish): Finish {
  if (finish.pattern.layout !== 'plain') return finish;
  return {
    ...finish,
    pattern: { layout: 'slats', unitLength: 6, unitWidth: 0.13, jointWidth: 0.022 },
    jointColor: darkenColor(finish.color, 0.4),
    toneVariation: 0.05,
  };
}
