import { getBounds } from '@/domain/geometry/bounds';
import type { Bounds } from '@/domain/geometry/bounds';
import { getSignedArea } from '@/domain/geometry/polygon';
import type { Point } from '@/domain/geometry/vector';
import { memoizeByIdentity } from '@/utils/memoize';
import type { ModelMesh } from '../meshData';

/** Square metres. Smaller triangles belong to taps, handles and legs, which cast no shadow of note. */
const MIN_TRIANGLE_AREA = 0.012;
/** Above π / 4, the share that a disc covers. */
const MIN_COVERED_SHARE = 0.86;

/** Returns the x and y bounds of the model's bulk as seen from the front, or null unless it is rectangular. */
export const findFrontSilhouette = memoizeByIdentity((mesh: ModelMesh): Bounds | null => {
  const corners: Point[] = [];
  let coveredArea = 0;
  [mesh.solid, mesh.unlit].forEach(({ positions, indices }) => {
    const getCorner = (index: number) => ({
      x: positions[indices[index] * 3],
      y: positions[indices[index] * 3 + 1],
    });
    for (let index = 0; index < indices.length; index += 3) {
      const triangle = [getCorner(index), getCorner(index + 1), getCorner(index + 2)];
      const area = getSignedArea(triangle);
      if (area < MIN_TRIANGLE_AREA) continue;
      coveredArea += area;
      corners.push(...triangle);
    }
  });
  if (corners.length === 0) return null;
  const bounds = getBounds(corners);
  const boundsArea = (bounds.maxX - bounds.minX) * (bounds.maxY - bounds.minY);
  return coveredArea >= MIN_COVERED_SHARE * boundsArea ? bounds : null;
});
