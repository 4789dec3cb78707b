import { getProjectionRatio } from '@/domain/geometry/segment';
import type { Segment } from '@/domain/geometry/segment';
import { getDistance, getDotProduct, getMidpoint, interpolatePoints } from '@/domain/geometry/vector';
import { getWallFaces } from '@/domain/plan';
import type { OpeningShape, WallFace } from '@/domain/plan/measurementTypes';
import type { FloorGeometry } from '../floorGeometry';
import { getFrontNormal } from '../layers/openingLayer';

/** One link of a chain along a wall face: an opening, or the wall between openings and corners. */
type ChainLink = Segment & { length: number; isOpening: boolean };

export type OpeningChains = {
  /** From the face's start corner to its end corner. */
  linksByFaceId: Map<string, ChainLink[]>;
  /** The face that carries each opening's chain, and the metres from the opening to that face's nearer corner. */
  positionsByOpeningId: Map<string, { face: WallFace; cornerDistance: number }>;
};

/** Area divided by perimeter, in metres, below which a room has no space for chains: a corridor about 1.4 m wide. */
const NARROW_ROOM_RATIO = 0.55;

/** Metres. A shorter link would print as 0.00. */
const MIN_LINK_LENGTH = 0.005;

export function measureOpeningChains(geometry: FloorGeometry): OpeningChains {
  const rangesByFace = new Map<WallFace, number[][]>();
  const positionsByOpeningId: OpeningChains['positionsByOpeningId'] = new Map();
  geometry.openingShapes.forEach((shape) => {
    const face = findChainFace(geometry, shape);
    if (!face) return;
    const ratios = [shape.start, shape.end]
      .map((point) => getProjectionRatio(point, face))
      .sort((a, b) => a - b);
    rangesByFace.set(face, [...(rangesByFace.get(face) ?? []), ratios]);
    const cornerDistance = Math.max(Math.min(ratios[0], 1 - ratios[1]), 0) * face.length;
    positionsByOpeningId.set(shape.opening.id, { face, cornerDistance });
  });
  const linksByFaceId = new Map(
    Array.from(rangesByFace, ([face, ranges]) => [face.id, createLinks(face, ranges)]),
  );
  return { linksByFaceId, positionsByOpeningId };
}

/** Prefers the face behind the opening, where no door leaf crosses the chain, unless its room is narrow. */
function findChainFace({ floor, rooms }: FloorGeometry, shape: OpeningShape): WallFace | undefined {
  const center = getMidpoint(shape.start, shape.end);
  const candidates = getWallFaces(floor).filter((face) => {
    if (!face.wallIds.includes(shape.opening.wallId)) return false;
    const ratio = getProjectionRatio(center, face);
    return ratio > 0 && ratio < 1;
  });
  const getRatio = ({ roomId }: WallFace) => {
    const measurement = rooms.find(({ room }) => room.id === roomId)?.measurement;
    return measurement ? Math.min(measurement.area / measurement.perimeter, NARROW_ROOM_RATIO) : 0;
  };
  const getFrontness = ({ normal }: WallFace) => getDotProduct(normal, getFrontNormal(shape));
  return candidates.sort((a, b) => getRatio(b) - getRatio(a) || getFrontness(a) - getFrontness(b))[0];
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
