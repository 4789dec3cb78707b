import type { ModelBuilder, ModelFamily } from '../model';
import { ARMCHAIR_MODELS } from './armchairs';
import { BED_MODELS } from './beds';
import { CABINET_MODELS } from './cabinets';
import { CHAIR_MODELS } from './chairs';
import { DINING_TABLE_MODELS } from './diningTables';
import { OCCASIONAL_TABLE_MODELS } from './occasionalTables';
import { SHELVING_MODELS } from './shelving';
import { SOFA_MODELS } from './sofas';
import { WARDROBE_MODELS } from './wardrobes';

type Model = { build: ModelBuilder; shadowOpacity: number };

const SHADOW_OPACITIES: Record<keyof ModelFamily, number> = {
  fullShadow: 0.58,
  lightShadow: 0.27,
  noShadow: 0,
};
const SHADOW_KINDS = ['fullShadow', 'lightShadow', 'noShadow'] as const;

const FAMILIES = [
  ARMCHAIR_MODELS,
  BED_MODELS,
  CABINET_MODELS,
  CHAIR_MODELS,
  DINING_TABLE_MODELS,
  OCCASIONAL_TABLE_MODELS,
  SHELVING_MODELS,
  SOFA_MODELS,
  WARDROBE_MODELS,
];

export function getModel(modelAsset: string): Model {
  for (const family of FAMILIES) {
    for (const kind of SHADOW_KINDS) {
      const build = family[kind]?.[modelAsset];
      if (build) return { build, shadowOpacity: SHADOW_OPACITIES[kind] };
    }
  }
  return getModel('chestOfDrawers');
}
