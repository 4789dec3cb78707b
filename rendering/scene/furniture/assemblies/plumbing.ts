import {
  addCylinder,
  addFace,
  addLathe,
  addShell,
  addTube,
  CENTER_INSET,
  getCenter,
  getLength,
  insetRange,
  interpolateRange,
  lightenColor,
  sliceRange,
  spanAround,
  traceArc,
} from '../../parts';
import type { Box, MeshBuilder, Outline, Point2, Point3, Range } from '../../parts';
import { COLORS } from '../colors';
import { addDisc, addRail } from './frames';
import { addPanel, createStripeInlays } from './inlays';

type Tap = { base: Point3; height: number; reach: number; color?: string };

/** Adds a swan-neck tap whose spout reaches towards the front. */
export function addTap(mesh: MeshBuilder, { base, height, reach, color = COLORS.charcoal }: Tap): void {
  const [x, y, z] = base;
  const radius = 0.012;
  const bend = Math.min(reach / 2, height * 0.45);
  const center: Point2 = [z + reach / 2, y + height - bend - radius];
  const neck = traceArc({ center, radius: reach / 2, radiusV: bend, angles: [180, 0], segmentCount: 6 });
  addTube(mesh, {
    path: [base, ...neck.map(([neckZ, neckY]): Point3 => [x, neckY, neckZ])],
    radius,
    color,
    segmentCount: 5,
  });
  addCylinder(mesh, {
    from: [x, y + 0.035, z],
    to: [x + 0.06, y + 0.055, z],
    radius: 0.008,
    color,
    segmentCount: 4,
  });
}

type Bowl = { x: Range; z: Range; rimHeight: number; depth: number; color: string };

/** Adds a bowl whose rim covers the rectangular hole `x` by `z` in a worktop at `rimHeight`. */
export function addInsetBowl(mesh: MeshBuilder, { x, z, rimHeight, depth, color }: Bowl): void {
  const top = rimHeight + 0.01;
  const bottom = rimHeight - depth;
  const profile: Point2[] = [
    [-0.028, rimHeight],
    [-0.022, top],
    [0.012, top],
    [0.025, bottom + 0.02],
    [0.05, bottom],
    [CENTER_INSET, bottom],
  ];
  addShell(mesh, { x, z, cornerRadius: 0.045, profile, color, segmentCount: 2, darkening: 0.4 });
  addDrain(mesh, [getCenter(x), bottom, getCenter(z)]);
}

export function addDrain(mesh: MeshBuilder, center: Point3): void {
  addLathe(mesh, {
    center,
    profile: [
      [0.028, 0],
      [0.024, 0.01],
      [0, 0.01],
    ],
    color: COLORS.graphite,
    segmentCount: 8,
  });
}

type Basin = Box & {
  color: string;
  cornerRadius: number;
  /** How much narrower the underside is than the rim, on each side. */
  taper: number;
  rimWidth?: number;
};

/** Adds a hollow vessel: a basin, a pan or a tub. */
export function addBasin(
  mesh: MeshBuilder,
  { x, y, z, color, cornerRadius, taper, rimWidth = 0.025 }: Basin,
): void {
  const floor = y[0] + Math.min(0.1, getLength(y) * 0.25);
  const profile: Point2[] = [
    [CENTER_INSET, y[0]],
    [taper, y[0]],
    [taper * 0.3, getCenter(y)],
    [0, y[1]],
    [rimWidth, y[1]],
    [rimWidth + taper * 0.4, getCenter(y)],
    [rimWidth + taper, floor],
    [CENTER_INSET, floor],
  ];
  addShell(mesh, {
    x,
    z,
    cornerRadius,
    profile,
    color,
    darkening: 0.36,
    segmentCount: cornerRadius > 0.1 ? 4 : 2,
  });
}

export function addWater(mesh: MeshBuilder, outline: Outline, level: number): void {
  addFace(mesh, { axis: 'y', offset: level, outline, color: COLORS.water });
}

/** Adds a mixer, a riser and a rain head against the back. */
export function addShowerColumn(
  mesh: MeshBuilder,
  { x, y, back }: { x: number; y: Range; back: number },
): void {
  const color = COLORS.charcoal;
  const top = y[1] - 0.015;
  const mixerHeight = interpolateRange(y, 0.5);
  const z = back + 0.035;
  addRail(mesh, { x: spanAround(x, 0.28), y: mixerHeight, z, radius: 0.025, color });
  const path: Point3[] = [
    [x, mixerHeight, z],
    [x, top - 0.06, z],
    [x, top, z + 0.06],
    [x, top, z + 0.28],
    [x, top - 0.05, z + 0.32],
  ];
  addTube(mesh, { path, radius: 0.012, color, segmentCount: 5, isOpen: true });
  addDisc(mesh, { center: [x, top - 0.07, z + 0.32], radius: 0.12, height: 0.02, color });
  const hose: Point3[] = [
    [x + 0.06, mixerHeight, z],
    [x + 0.09, mixerHeight - 0.3, z],
    [x + 0.16, mixerHeight - 0.3, z],
    [x + 0.19, mixerHeight + 0.3, z],
  ];
  addTube(mesh, { path: hose, radius: 0.008, endRadius: 0.014, color, segmentCount: 4 });
}

/** Adds a towel folded over a rail at `top` and `z`. */
export function addTowel(
  mesh: MeshBuilder,
  towel: { x: Range; top: number; z: number; length: number; color: string },
): void {
  const { x, top, z, length, color } = towel;
  const y: Range = [top - length, top + 0.022];
  const stripes = createStripeInlays(
    insetRange(x, 0.008),
    sliceRange(y, 0.1, 0.24),
    2,
    lightenColor(color, 0.6),
  );
  addPanel(mesh, {
    x,
    y,
    z: spanAround(z, 0.05),
    color,
    inlays: stripes,
    cornerRadius: 0.012,
    darkening: 0.15,
  });
}
