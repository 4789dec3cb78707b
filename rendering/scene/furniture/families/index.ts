import type { ModelBuilder, ModelFamily } from '../model';
import { ARMCHAIR_MODELS } from './armchairs';
import { BATHROOM_ACCESSORY_MODELS } from './bathroomAccessories';
import { BATH_MODELS } from './baths';
import { BED_MODELS } from './beds';
import { CABINET_MODELS } from './cabinets';
import { CHAIR_MODELS } from './chairs';
import { CHILDRENS_BED_MODELS } from './childrensBeds';
import { DESK_MODELS } from './desks';
import { DINING_TABLE_MODELS } from './diningTables';
import { ELECTRONICS_MODELS } from './electronics';
import { GARDEN_FURNITURE_MODELS } from './gardenFurniture';
import { GARDEN_STRUCTURE_MODELS } from './gardenStructures';
import { HEATING_MODELS } from './heating';
import { KITCHEN_APPLIANCE_MODELS } from './kitchenAppliances';
import { KITCHEN_UNIT_MODELS } from './kitchenUnits';
import { LAMP_MODELS } from './lamps';
import { LAUNDRY_MODELS } from './laundry';
import { NURSERY_MODELS } from './nursery';
import { OCCASIONAL_TABLE_MODELS } from './occasionalTables';
import { PIANO_MODELS } from './pianos';
import { PLANT_MODELS } from './plants';
import { SHELVING_MODELS } from './shelving';
import { SOFA_MODELS } from './sofas';
import { STAIR_MODELS } from './stairs';
import { TEXTILE_MODELS } from './textiles';
import { WALL_DECOR_MODELS } from './wallDecor';
import { WARDROBE_MODELS } from './wardrobes';
import { WASHBASIN_MODELS } from './washbasins';

type Model = { build: ModelBuilder; shadowOpacity: number };

const SHADOW_OPACITIES: Record<keyof ModelFamily, number> = {
  fullShadow: 0.58,
  lightShadow: 0.27,
  noShadow: 0,
};
const SHADOW_KINDS = ['fullShadow', 'lightShadow', 'noShadow'] as const;

const FAMILIES = [
  ARMCHAIR_MODELS,
  BATHROOM_ACCESSORY_MODELS,
  BATH_MODELS,
  BED_MODELS,
  CABINET_MODELS,
  CHAIR_MODELS,
  CHILDRENS_BED_MODELS,
  DESK_MODELS,
  DINING_TABLE_MODELS,
  ELECTRONICS_MODELS,
  GARDEN_FURNITURE_MODELS,
  GARDEN_STRUCTURE_MODELS,
  HEATING_MODELS,
  KITCHEN_APPLIANCE_MODELS,
  KITCHEN_UNIT_MODELS,
  LAMP_MODELS,
  LAUNDRY_MODELS,
  NURSERY_MODELS,
  OCCASIONAL_TABLE_MODELS,
  PIANO_MODELS,
  PLANT_MODELS,
  SHELVING_MODELS,
  SOFA_MODELS,
  STAIR_MODELS,
  TEXTILE_MODELS,
  WALL_DECOR_MODELS,
  WARDROBE_MODELS,
  WASHBASIN_MODELS,
];

export function getModel(modelAsset: string): Model {
  for (const family of FAMILIES) {
    for (const kind of SHADOW_KINDS) {
      const build = family[kind]?.[modelAsset];
      if (build) return { build, shadowOpacity: SHADOW_OPACITIES[kind] };
    }
  }
  throw new Error(`No model builder for modelAsset "${modelAsset}"`);
}
