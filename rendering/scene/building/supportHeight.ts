import { getFootprintBox } from '@/domain/furniture/footprint';
import type { FurnitureItem } from '@/domain/furniture/types';
import { toBoxPoint } from '@/domain/geometry/orientedBox';
import type { Point } from '@/domain/geometry/vector';
import { getFurnitureMesh } from '../furniture';
import type { MeshData } from '../meshData';

/** Half the side of the square that is probed, in metres. It spans the gap between two slats. */
const PROBE_RADIUS = 0.02;
/** cos 45°. Nothing rests on a steeper triangle. */
const MIN_NORMAL_Y = 0.7;

/**
 * Returns the height of the model of `support` under the plan's `point`, from its underside. That is less
 * than `support.height` beside a tap, a mirror or a headboard.
 */
export function measureSupportHeight(support: FurnitureItem, point: Point): number {
  const { solid, glass } = getFurnitureMesh(support);
  const modelPoint = toBoxPoint(getFootprintBox(support), point);
  return Math.max(measureMeshHeight(solid, modelPoint), measureMeshHeight(glass, modelPoint));
}

/** Returns the top of the highest upward triangle whose bounds reach `point`, or 0 when there is none. */
function measureMeshHeight({ positions, normals, indices }: MeshData, point: Point): number {
  let height = 0;
  for (let index = 0; index < indices.length; index += 3) {
    const a = indices[index] * 3;
    if (normals[a + 1] < MIN_NORMAL_Y) continue;
    const b = indices[index + 1] * 3;
    const c = indices[index + 2] * 3;
    if (
      isNearRange(point.x, positions[a], positions[b], positions[c]) &&
      isNearRange(point.y, positions[a + 2], positions[b + 2], positions[c + 2])
    ) {
      height = Math.max(height, positions[a + 1], positions[b + 1], positions[c + 1]);
    }
  }
  return height;
}

function isNearRange(value: number, a: number, b: number, c: number): boolean {
  return value >= Math.min(a, b, c) - PROBE_RADIUS && value <= Math.max(a, b, c) + PROBE_RADIUS;
}
