import type { ModelBuilder, ModelFamily } from '../model';
import { ACCENT_CHAIR_MODELS } from './accentChairs';
import { ARMCHAIR_MODELS } from './armchairs';
import { BATHROOM_ACCESSORY_MODELS } from './bathroomAccessories';
import { BATH_MODELS } from './baths';
import { BED_MODELS } from './beds';
import { CABINET_MODELS } from './cabinets';
import { CEILING_LIGHT_MODELS } from './ceilingLights';
import { CHAIR_MODELS } from './chairs';
import { CHILDRENS_BED_MODELS } from './childrensBeds';
import { DESK_MODELS } from './desks';
import { DINING_TABLE_MODELS } from './diningTables';
import { ELECTRONICS_MODELS } from './electronics';
import { FRIDGE_MODELS } from './fridges';
import { GARDEN_FURNITURE_MODELS } from './gardenFurniture';
import { GARDEN_STRUCTURE_MODELS } from './gardenStructures';
import { HEATING_MODELS } from './heating';
import { KITCHEN_APPLIANCE_MODELS } from './kitchenAppliances';
import { KITCHEN_TABLE_MODELS } from './kitchenTables';
import { KITCHEN_UNIT_MODELS } from './kitchenUnits';
import { LAMP_MODELS } from './lamps';
import { LAUNDRY_MODELS } from './laundry';
import { LOUNGER_MODELS } from './loungers';
import { NURSERY_MODELS } from './nursery';
import { OCCASIONAL_TABLE_MODELS } from './occasionalTables';
import { OFFICE_CHAIR_MODELS } from './officeChairs';
import { PIANO_MODELS } from './pianos';
import { PLANT_MODELS } from './plants';
import { POOL_MODELS } from './pools';
import { RADIATOR_MODELS } from './radiators';
import { SHELVING_MODELS } from './shelving';
import { SOFA_MODELS } from './sofas';
import { STAIR_MODELS } from './stairs';
import { STOOL_MODELS } from './stools';
import { TEXTILE_MODELS } from './textiles';
import { TOILET_MODELS } from './toilets';
import { WALL_DECOR_MODELS } from './wallDecor';
import { WARDROBE_MODELS } from './wardrobes';
import { WASHBASIN_MODELS } from './washbasins';

type Model = { build: ModelBuilder; shadowOpacity: number };

const SHADOW_OPACITIES: Record<keyof ModelFamily, number> = {
  fullShadow: 0.58,
  lightShadow: 0.27,
  faintShadow: 0.12,
  noShadow: 0,
};
const SHADOW_KINDS = ['fullShadow', 'lightShadow', 'faintShadow', 'noShadow'] as const;

const FAMILIES = [
  ACCENT_CHAIR_MODELS,
  ARMCHAIR_MODELS,
  BATHROOM_ACCESSORY_MODELS,
  BATH_MODELS,
  BED_MODELS,
  CABINET_MODELS,
  CEILING_LIGHT_MODELS,
  CHAIR_MODELS,
  CHILDRENS_BED_MODELS,
  DESK_MODELS,
  DINING_TABLE_MODELS,
  ELECTRONICS_MODELS,
  FRIDGE_MODELS,
  GARDEN_FURNITURE_MODELS,
  GARDEN_STRUCTURE_MODELS,
  HEATING_MODELS,
  KITCHEN_APPLIANCE_MODELS,
  KITCHEN_TABLE_MODELS,
  KITCHEN_UNIT_MODELS,
  LAMP_MODELS,
  LAUNDRY_MODELS,
  LOUNGER_MODELS,
  NURSERY_MODELS,
  OCCASIONAL_TABLE_MODELS,
  OFFICE_CHAIR_MODELS,
  PIANO_MODELS,
  PLANT_MODELS,
  POOL_MODELS,
  RADIATOR_MODELS,
  SHELVING_MODELS,
  SOFA_MODELS,
  STAIR_MODELS,
  STOOL_MODELS,
  TEXTILE_MODELS,
  TOILET_MODELS,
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
