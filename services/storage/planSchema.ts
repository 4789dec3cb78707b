import { z } from 'zod';
import { FURNITURE_MOUNTS, OVERLAP_GROUPS } from '@/domain/furniture/types';
import type { FurnitureItem } from '@/domain/furniture/types';
import {
  FLOOR_TYPES,
  OPENING_KINDS,
  ROOM_KINDS,
  ROOM_TYPES,
  SEGMENT_ENDS,
  WALL_SIDES,
} from '@/domain/plan/types';
import type { Floor, LengthConstraint, Opening, Plan, Room, Vertex, Wall } from '@/domain/plan/types';
import { normalizeName } from '@/utils/normalizeName';

/** These schemas check the shape of records, for the database and the plan file alike. */
const id = z.string().min(1);
const name = z.string().overwrite(normalizeName);

export const vertexSchema = z.object({
  id,
  floorId: id,
  x: z.number(),
  y: z.number(),
}) satisfies z.ZodType<Vertex>;

export const wallSchema = z.object({
  id,
  floorId: id,
  startVertexId: id,
  endVertexId: id,
  thickness: z.number(),
  materialInside: id,
  materialOutside: id,
}) satisfies z.ZodType<Wall>;

export const roomSchema = z.object({
  id,
  floorId: id,
  name,
  roomType: z.enum(ROOM_TYPES),
  ordinal: z.int().positive(),
  kind: z.enum(ROOM_KINDS),
  vertexIds: z.array(id),
  floorMaterial: id,
  area: z.number(),
}) satisfies z.ZodType<Room>;

export const openingSchema = z.object({
  id,
  wallId: id,
  styleId: id,
  kind: z.enum(OPENING_KINDS),
  offset: z.number(),
  width: z.number(),
  height: z.number(),
  sillHeight: z.number(),
  hingeSide: z.enum(SEGMENT_ENDS),
  swingSide: z.enum(WALL_SIDES),
  swingLeafCount: z.literal([0, 1, 2]),
  anchorEnd: z.enum(SEGMENT_ENDS),
}) satisfies z.ZodType<Opening>;

export const furnitureItemSchema = z.object({
  id,
  floorId: id,
  catalogId: id,
  x: z.number(),
  y: z.number(),
  rotationDeg: z.number(),
  width: z.number(),
  depth: z.number(),
  height: z.number(),
  tint: z
    .string()
    .regex(/^#[0-9a-f]{6}$/i)
    .nullable(),
  mount: z.enum(FURNITURE_MOUNTS),
  elevation: z.number(),
  overlapGroup: z.enum(OVERLAP_GROUPS),
}) satisfies z.ZodType<FurnitureItem>;

export const lengthConstraintSchema = z.object({
  id,
  floorId: id,
  startVertexId: id,
  endVertexId: id,
  length: z.number(),
}) satisfies z.ZodType<LengthConstraint>;

export const floorFieldsSchema = z.object({
  id,
  planId: id,
  name,
  floorType: z.enum(FLOOR_TYPES),
  elevation: z.number(),
  wallHeight: z.number(),
});

const floorSchema = floorFieldsSchema.extend({
  vertices: z.array(vertexSchema),
  walls: z.array(wallSchema),
  rooms: z.array(roomSchema),
  openings: z.array(openingSchema),
  furniture: z.array(furnitureItemSchema),
  lengthConstraints: z.array(lengthConstraintSchema),
}) satisfies z.ZodType<Floor>;

export const planFieldsSchema = z.object({
  id,
  name,
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  sourceTemplateId: z.string().nullable(),
  thumbnailPath: z.string().nullable(),
});

export const planSchema = planFieldsSchema.extend({
  floorOrder: z.array(id),
  floors: z.array(floorSchema).min(1),
}) satisfies z.ZodType<Plan>;
