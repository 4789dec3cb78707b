import type { CatalogCategory, EntryDefinitions } from '../types';
import { bathroom } from './bathroom';
import { beds } from './beds';
import { chairs } from './chairs';
import { children } from './children';
import { decor } from './decor';
import { garden } from './garden';
import { kitchen } from './kitchen';
import { laundry } from './laundry';
import { lighting } from './lighting';
import { office } from './office';
import { radiators } from './radiators';
import { sofas } from './sofas';
import { stairs } from './stairs';
import { storage } from './storage';
import { tables } from './tables';

export const DEFINITIONS_BY_CATEGORY = {
  sofas,
  beds,
  tables,
  chairs,
  storage,
  kitchen,
  bathroom,
  laundry,
  office,
  children,
  garden,
  radiators,
  lighting,
  decor,
  stairs,
} satisfies Record<CatalogCategory, EntryDefinitions>;

export type CatalogId = {
  [Category in CatalogCategory]: keyof (typeof DEFINITIONS_BY_CATEGORY)[Category];
}[CatalogCategory];
