import type { ZodObject } from 'zod';
import {
  floorFieldsSchema,
  furnitureItemSchema,
  lengthConstraintSchema,
  openingSchema,
  planFieldsSchema,
  roomSchema,
  vertexSchema,
  wallSchema,
} from './planSchema';

/** Every table also has a `sortIndex` column: the record's index in its array. */
export type Table = { name: string; keyColumns: string[]; valueColumns: string[] };

function defineTable(name: string, keyColumns: string[], schema: ZodObject): Table {
  return {
    name,
    keyColumns,
    valueColumns: Object.keys(schema.shape).filter((key) => !keyColumns.includes(key)),
  };
}

export const PLANS_TABLE = defineTable('plans', ['id'], planFieldsSchema);
export const FLOORS_TABLE = defineTable('floors', ['id'], floorFieldsSchema);

const FLOOR_RECORD_KEY = ['floorId', 'id'];

/** The table of each array in a `Floor`. */
export const FLOOR_RECORD_TABLES = [
  ['vertices', defineTable('vertices', FLOOR_RECORD_KEY, vertexSchema)],
  ['walls', defineTable('walls', FLOOR_RECORD_KEY, wallSchema)],
  ['rooms', defineTable('rooms', FLOOR_RECORD_KEY, roomSchema)],
  ['openings', defineTable('openings', FLOOR_RECORD_KEY, openingSchema)],
  ['furniture', defineTable('furnitureItems', FLOOR_RECORD_KEY, furnitureItemSchema)],
  ['lengthConstraints', defineTable('lengthConstraints', FLOOR_RECORD_KEY, lengthConstraintSchema)],
] as const;
