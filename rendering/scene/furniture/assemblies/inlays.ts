import {
  addBox,
  addFace,
  addPrism,
  getCenter,
  getLength,
  interpolateRange,
  splitRange,
  traceCircle,
  traceRectangle,
  traceRibbon,
  traceRoundedRectangle,
} from '../../parts';
import type { Box, Finish, Inlay, MeshBuilder, Outline, Point2, Range } from '../../parts';
import { COLORS } from '../colors';

export function createRectangleInlay(u: Range, v: Range, color: string, inlays?: Inlay[]): Inlay {
  return { outline: traceRectangle(u, v), color, inlays };
}

export function createDiscInlay(center: Point2, radius: number, color: string, inlays?: Inlay[]): Inlay {
  return { outline: traceCircle(center, radius, radius < 0.02 ? 8 : 14), color, inlays };
}

/** Returns `count` stripes that repeat along `v`, as wide as the gaps between them. */
export function createStripeInlays(u: Range, v: Range, count: number, color: string): Inlay[] {
  return splitRange(v, count, getLength(v) / (count * 2 - 1)).map((stripe) =>
    createRectangleInlay(u, stripe, color),
  );
}

/** Nothing may rise above a table's top, on which other items rest, so its plates are drawn flush. */
export function createPlateInlay(center: Point2): Inlay {
  return createDiscInlay(center, 0.115, COLORS.white, [createDiscInlay(center, 0.072, COLORS.stone)]);
}

/** Returns a magazine that lies at an angle on a table. */
export function createMagazineInlay([u, v]: Point2, color: string): Inlay {
  const toParentFrame = (outline: Outline) =>
    outline.map(([a, b]): Point2 => [u + a * 0.96 - b * 0.28, v + a * 0.28 + b * 0.96]);
  const title = {
    outline: toParentFrame(traceRectangle([-0.055, 0.055], [-0.08, 0.01])),
    color: COLORS.linen,
  };
  return { outline: toParentFrame(traceRectangle([-0.08, 0.08], [-0.105, 0.105])), color, inlays: [title] };
}

type Panel = Box & Finish & { cornerRadius?: number; inlays?: Inlay[]; holes?: Outline[] };

function tracePanel(u: Range, v: Range, cornerRadius?: number): Outline {
  return cornerRadius
    ? traceRoundedRectangle(u, v, cornerRadius, cornerRadius > 0.1 ? 6 : cornerRadius > 0.04 ? 3 : 2)
    : traceRectangle(u, v);
}

/** Adds a horizontal board whose inlays show on top. */
export function addSlab(mesh: MeshBuilder, slab: Panel): void {
  addPrism(mesh, {
    ...slab,
    axis: 'y',
    range: slab.y,
    outline: tracePanel(slab.x, slab.z, slab.cornerRadius),
  });
}

/** Adds an upright board or body whose inlays show on the front. */
export function addPanel(mesh: MeshBuilder, panel: Panel): void {
  addPrism(mesh, {
    ...panel,
    axis: 'z',
    range: panel.z,
    outline: tracePanel(panel.x, panel.y, panel.cornerRadius),
  });
}

/** Adds a mirror with two diagonal glints. `outline` must contain the middle of `x` and `y`. */
export function addMirrorGlass(
  mesh: MeshBuilder,
  mirror: { x: Range; y: Range; offset: number; outline?: Outline },
): void {
  const { x, y, offset, outline = traceRectangle(x, y) } = mirror;
  const reach = Math.min(getLength(x), getLength(y)) * 0.22;
  const createGlint = (shift: number, thickness: number): Inlay => {
    const [u, v] = [getCenter(x), getCenter(y) + reach * shift];
    const path: Point2[] = [
      [u - reach, v - reach],
      [u + reach, v + reach],
    ];
    return { outline: traceRibbon(path, reach * thickness), color: '#EDF5F8', material: 'unlit' };
  };
  const inlays = [createGlint(0.45, 0.4), createGlint(-0.35, 0.14)];
  addFace(mesh, {
    axis: 'z',
    offset,
    outline,
    inlays,
    color: COLORS.mirror,
    material: 'unlit',
    darkening: 0.3,
  });
}

/** Adds a pane of glass that fills the box. */
export function addGlass(mesh: MeshBuilder, { x, y, z }: Box): void {
  addBox(mesh, { x, y, z, color: COLORS.glass, material: 'glass', darkening: 0 });
}

type LandscapeColors = { sky: string; sun: string; farHill: string; nearHill: string };

/** Returns a picture of two hills under a sun. */
export function createLandscapeInlay(x: Range, y: Range, colors: LandscapeColors): Inlay {
  const toParentFrame = (points: Point2[]) =>
    points.map(([u, v]): Point2 => [interpolateRange(x, u), interpolateRange(y, v)]);
  const farHill = toParentFrame([
    [0.01, 0.02],
    [0.99, 0.02],
    [0.99, 0.42],
    [0.8, 0.48],
    [0.58, 0.4],
    [0.42, 0.52],
    [0.28, 0.62],
    [0.14, 0.56],
    [0.01, 0.44],
  ]);
  const nearHill = toParentFrame([
    [0.015, 0.03],
    [0.985, 0.03],
    [0.985, 0.3],
    [0.74, 0.33],
    [0.5, 0.2],
    [0.24, 0.16],
    [0.015, 0.24],
  ]);
  const sunRadius = Math.min(getLength(x), getLength(y)) * 0.12;
  const sun = createDiscInlay([interpolateRange(x, 0.7), interpolateRange(y, 0.72)], sunRadius, colors.sun);
  return createRectangleInlay(x, y, colors.sky, [
    sun,
    { outline: farHill, color: colors.farHill, inlays: [{ outline: nearHill, color: colors.nearHill }] },
  ]);
}
