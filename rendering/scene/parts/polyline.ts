import type { Point2 } from './range';

/** A point of a 2D polyline with its normal, which points to the right of the direction of travel. */
export type ShadedPoint = { u: number; v: number; normalU: number; normalV: number; startsEdge: boolean };

/** Cosine of the largest turn, 50°, that is shaded as a curve and not as a crease. */
const MIN_SMOOTH_COSINE = 0.64;

function getEdgeNormal(start: Point2, end: Point2): Point2 {
  const deltaU = end[0] - start[0];
  const deltaV = end[1] - start[1];
  const length = Math.sqrt(deltaU * deltaU + deltaV * deltaV) || 1;
  return [deltaV / length, -deltaU / length];
}

/** Returns the points with their normals. A crease appears twice, once for each of its edges. */
export function computeShadedPoints(points: readonly Point2[], isClosed: boolean): ShadedPoint[] {
  const count = points.length;
  const shadedPoints: ShadedPoint[] = [];
  let incoming = isClosed ? getEdgeNormal(points[count - 1], points[0]) : getEdgeNormal(points[0], points[1]);
  for (let index = 0; index < count; index++) {
    const u = points[index][0];
    const v = points[index][1];
    const startsEdge = isClosed || index < count - 1;
    const outgoing = startsEdge ? getEdgeNormal(points[index], points[(index + 1) % count]) : incoming;
    const cosine = incoming[0] * outgoing[0] + incoming[1] * outgoing[1];
    if (cosine >= MIN_SMOOTH_COSINE) {
      const length = Math.sqrt(2 + 2 * cosine);
      const normalU = (incoming[0] + outgoing[0]) / length;
      const normalV = (incoming[1] + outgoing[1]) / length;
      shadedPoints.push({ u, v, normalU, normalV, startsEdge });
    } else {
      shadedPoints.push(
        { u, v, normalU: incoming[0], normalV: incoming[1], startsEdge: false },
        { u, v, normalU: outgoing[0], normalV: outgoing[1], startsEdge },
      );
    }
    incoming = outgoing;
  }
  return shadedPoints;
}
