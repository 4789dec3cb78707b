import { mixColors } from '@/utils/mixColors';
import { addLathe } from '../../parts';
import type { MeshBuilder, Point2, Point3 } from '../../parts';
import { COLORS } from '../colors';

export const SHADE_SEGMENT_COUNT = 18;

export const LIT_GLASS_COLOR = '#FFDFA3';

export const GLOW = { color: COLORS.glow, material: 'unlit', darkening: 0.12 } as const;

type Shade = { center: Point3; radius: number; height: number; color: string };

/** Adds a fabric shade, lit from within, that stands on `center`. */
export function addFabricShade(
  mesh: MeshBuilder,
  { center, radius, height, color }: Shade,
  taper = 0.68,
): void {
  const topRadius = radius * taper;
  addLathe(mesh, {
    center,
    profile: [
      [radius, 0],
      [topRadius, height],
    ],
    color: mixColors(color, LIT_GLASS_COLOR, 0.45),
    material: 'unlit',
    segmentCount: SHADE_SEGMENT_COUNT,
  });
  addLathe(mesh, {
    ...GLOW,
    center,
    profile: [
      [0, 0],
      [radius, 0],
    ],
    segmentCount: SHADE_SEGMENT_COUNT,
  });
  addLathe(mesh, {
    ...GLOW,
    center,
    profile: [
      [topRadius, height],
      [0, height],
    ],
    segmentCount: SHADE_SEGMENT_COUNT,
  });
}

/** Adds an opaque dome with a glowing underside, whose rim lies at `center`. */
export function addDomeShade(mesh: MeshBuilder, { center, radius, height, color }: Shade): void {
  const profile: Point2[] = [
    [radius, 0],
    [radius * 0.9, height * 0.42],
    [radius * 0.62, height * 0.78],
    [radius * 0.22, height * 0.97],
    [0, height],
  ];
  addLathe(mesh, { center, profile, color, segmentCount: SHADE_SEGMENT_COUNT });
  addLathe(mesh, {
    ...GLOW,
    center,
    profile: [
      [0, 0],
      [radius, 0],
    ],
    segmentCount: SHADE_SEGMENT_COUNT,
  });
}
