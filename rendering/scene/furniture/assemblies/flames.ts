import { addLathe } from '../../parts';
import type { MeshBuilder, Point2, Point3 } from '../../parts';
import { COLORS } from '../colors';

/** Offset along x and height of each tongue, as fractions of the fire's height. */
const TONGUES = [
  { offset: 0, scale: 1, color: COLORS.flame },
  { offset: -0.3, scale: 0.68, color: '#F8C45A' },
  { offset: 0.3, scale: 0.76, color: '#F8C45A' },
];

export function addFlames(mesh: MeshBuilder, [x, y, z]: Point3, fireHeight: number): void {
  for (const { offset, scale, color } of TONGUES) {
    const height = fireHeight * scale;
    const profile: Point2[] = [
      [height * 0.16, 0],
      [height * 0.27, height * 0.25],
      [height * 0.12, height * 0.65],
      [0, height],
    ];
    addLathe(mesh, {
      center: [x + offset * fireHeight, y, z],
      profile,
      color,
      material: 'unlit',
      segmentCount: 6,
      darkening: 0,
    });
  }
}
