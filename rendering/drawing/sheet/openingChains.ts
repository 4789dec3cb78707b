import { getProjectionRatio } from '@/domain/geometry/segment';
import type { Segment } from '@/domain/geometry/segment';
import { getDistance, getDotProduct, getMidpoint, interpolatePoints } from '@/domain/geometry/vector';
import { getWallFaces } from '@/domain/plan';
import type { OpeningShape, WallFace } from '@/domain/plan/measurementTypes';
import type { FloorGeometry } from '../floorGeometry';
import { getFrontNormal } from '../layers/openingLayer';

/** One link of a chain along a wall face: an opening, or the wall between openings and corners. */
export type ChainLink = Segment & { length: number; isOpening: boolean };

export type OpeningChains = {
  /** From the face's start corner to its end corner. */
  linksByFaceId: Map<string, ChainLink[]>;
  /** Metres from each opening to the nearer corner of the face that carries its chain. */
  cornerDistancesByOpeningId: Map<string, number>;
};

/** Metres. A shorter link would print as 0.00. */
const MIN_LINK_LENGTH = 0.005;

export function measureOpeningChains({ floor, openingShapes }: FloorGeometry): OpeningChains {
  const faces = getWallFaces(floor);
  const rangesByFace = new Map<WallFace, number[][]>();
  const cornerDistancesByOpeningId = new Map<string, number>();
  openingShapes.forEach((shape) => {
    const face = findChainFace(faces, shape);
    if (!face) return;
    const ratios = [shape.start, shape.end]
      .map((point) => getProjectionRatio(point, face))
      .sort((a, b) => a - b);
    rangesByFace.set(face, [...(rangesByFace.get(face) ?? []), ratios]);
    cornerDistancesByOpeningId.set(
      shape.opening.id,
      Math.max(Math.min(ratios[0], 1 - ratios[1]), 0) * face.length,
    );
  });
  const linksByFaceId = new Map(
    Array.from(rangesByFace, ([face, ranges]) => [face.id, createLinks(face, ranges)]),
  );
  return { linksByFaceId, cornerDistancesByOpeningId };
}

/** Prefers the face behind the opening, where no door leaf crosses the chain. */
function findChainFace(faces: WallFace[], shape: OpeningShape): WallFace | undefined {
  const center = getMidpoint(shape.start, shape.end);
  const candidates = faces.filter((face) => {
    if (!face.wallIds.includes(shape.opening.wallId)) return false;
    const ratio = getProjectionRatio(center, face);
    return ratio > 0 && ratio < 1;
  });
  return candidates.find(({ normal }) => getDotProduct(normal, getFrontNormal(shape)) < 0) ?? candidates[0];
}

/** `ranges` are the openings, as pairs of ratios along `face`. */
function createLinks(face: WallFace, ranges: number[][]): ChainLink[] {
  const ratios = [0, ...ranges.sort((a, b) => a[0] - b[0]).flat(), 1];
  const points = ratios.map((ratio) => interpolatePoints(face.start, face.end, ratio));
  return points
    .slice(1)
    .map((end, index) => ({
      start: points[index],
      end,
      length: getDistance(points[index], end),
      isOpening: index % 2 === 1,
    }))
    .filter(({ length }) => length >= MIN_LINK_LENGTH);
}
