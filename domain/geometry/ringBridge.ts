import { getDistance } from './vector';
import type { Point } from './vector';

/** Joins two disjoint rings of one orientation by a passage of zero width between their nearest points. */
export function bridgeRings(a: Point[], b: Point[]): Point[] {
  let nearest = { indexA: 0, indexB: 0, distance: Infinity };
  a.forEach((pointA, indexA) =>
    b.forEach((pointB, indexB) => {
      const distance = getDistance(pointA, pointB);
      if (distance < nearest.distance) nearest = { indexA, indexB, distance };
    }),
  );
  const { indexA, indexB } = nearest;
  return [...a.slice(0, indexA + 1), ...b.slice(indexB), ...b.slice(0, indexB + 1), ...a.slice(indexA)];
}
