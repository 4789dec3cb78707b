import { mixColors } from '@/utils/mixColors';
import { addCylinder, addLathe, addLeaf, getEvenPositions } from '../../parts';
import type { MeshBuilder, Point2, Point3, Range } from '../../parts';
import { COLORS, getVariation } from '../colors';
import { addBall } from './frames';

/** Successive leaves turn by the golden angle, as on a real stem. */
export const LEAF_TURN_DEGREES = 137.5;

const LEAF_COLORS = [COLORS.leaf, '#659762', '#42704B', COLORS.lime];

export function getLeafColor(index: number): string {
  return LEAF_COLORS[index % LEAF_COLORS.length];
}

/** Adds a pot with soil at the origin. */
export function addPot(
  mesh: MeshBuilder,
  { radius, height, color }: { radius: number; height: number; color: string },
): void {
  const soilRadius = radius * 0.88;
  const soilHeight = height * 0.9;
  const profile: Point2[] = [
    [radius * 0.68, 0],
    [radius * 0.95, height * 0.5],
    [radius, height],
    [soilRadius, height],
    [soilRadius, soilHeight],
  ];
  addLathe(mesh, { profile, color, darkening: 0.35 });
  addLathe(mesh, {
    profile: [
      [soilRadius, soilHeight],
      [0, soilHeight],
    ],
    color: COLORS.soil,
  });
}

type Rosette = {
  base: Point3;
  leafCount: number;
  length: number;
  width: number;
  elevations: Range;
  droop: number;
};

/** Adds leaves that spread from one point, the inner ones more upright. */
export function addRosette(
  mesh: MeshBuilder,
  { base, leafCount, length, width, elevations, droop }: Rosette,
): void {
  getEvenPositions(elevations, leafCount).forEach((elevation, index) =>
    addLeaf(mesh, {
      base,
      azimuth: index * LEAF_TURN_DEGREES,
      elevation,
      droop,
      length: length * (0.8 + 0.2 * getVariation(index)),
      width,
      color: getLeafColor(index),
    }),
  );
}

/** Adds a rounded mass of foliage, in a shade of `color` that varies with `index`. */
export function addFoliageClump(
  mesh: MeshBuilder,
  clump: { center: Point3; radius: number; color: string; index: number },
): void {
  const { center, radius, index } = clump;
  const color = mixColors(clump.color, '#A9C57A', (index % 3) * 0.14);
  addBall(mesh, { center, radius, color, darkening: 0.5, segmentCount: 8 });
}

export function addFlower(
  mesh: MeshBuilder,
  { base, head, color }: { base: Point3; head: Point3; color: string },
): void {
  addCylinder(mesh, {
    from: base,
    to: head,
    radius: 0.004,
    color: COLORS.leaf,
    segmentCount: 3,
    isOpen: true,
  });
  addLathe(mesh, {
    center: head,
    profile: [
      [0, -0.015],
      [0.03, 0.005],
      [0.026, 0.035],
      [0, 0.04],
    ],
    color,
    segmentCount: 6,
  });
}
