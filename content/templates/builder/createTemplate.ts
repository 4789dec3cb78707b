import { createPlan } from '@/domain/plan';
import type { Plan } from '@/domain/plan';
import type { Template } from '../types';
import { buildFloor } from './buildFloor';
import type { HomeDefinition } from './definitions';

/** A user's copy of the plan gets its own name and timestamps. */
const CREATION_TIME = new Date(0).toISOString();

export function createTemplate({ id, names, descriptions, area, floors }: HomeDefinition): Template {
  let plan: Plan | undefined;
  return {
    id,
    names,
    descriptions,
    area,
    floorCount: floors.length,
    get planJson() {
      plan ??= createPlan({ name: names.en, now: CREATION_TIME, floors: floors.map(buildFloor) });
      return plan;
    },
  };
}
