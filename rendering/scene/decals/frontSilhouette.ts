import { getBounds } from '@/domain/geometry/bounds';
import type { Bounds } from '@/domain/geometry/bounds';
import type { Point } from '@/domain/geometry/vector';
import { memoizeByIdentity } from '@/utils/memoize';
import type { ModelMesh } from '../meshData';

/** Square metres. Smaller triangles belong to taps, handles and legs, which cast no shadow of note. */
const MIN_TRIANGLE_AREA = 0.012;
/** Above π / 4, the fraction that a disc covers. */
const MIN_COVERED_FRACTION = 0.86;

/** Returns the x and y bounds of the model's bulk as seen from the front, or null unless it is rectangular. */
export const findFrontSilhouette = memoizeByIdentity((mesh: ModelMesh): Bounds | null => {
  const corners: Point[] = [];
  let coveredArea = 0;
  [mesh.solid, mesh.unlit].forEach(({ positions, indices }) => {
    // Most triangles are too small, so the area is computed before any point is allocated.
    for (let index = 0; index < indices.length; index += 3) {
      const a = indices[index] * 3;
      const b = indices[index + 1] * 3;
      const c = indices[index + 2] * 3;
      const area =
        ((positions[b] - positions[a]) * (positions[c + 1] - positions[a + 1]) -
          (positions[c] - positions[a]) * (positions[b + 1] - positions[a + 1])) /
        2;
      if (area < MIN_TRIANGLE_AREA) continue;
      coveredArea += area;
      [a, b, c].forEach((offset) => corners.push({ x: positions[offset], y: positions[offset + 1] }));
    }
  });
  if (corners.length === 0) return null;
  const bounds = getBounds(corners);
  const boundsArea = (bounds.maxX - bounds.minX) * (bounds.maxY - bounds.minY);
  return coveredArea >= MIN_COVERED_FRACTION * boundsArea ? bounds : null;
});
