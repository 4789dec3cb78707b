import { clamp } from '@/utils/numbers';
import type { FurnitureItem } from '../furniture/types';
import { getUnitVector } from '../geometry/angle';
import { getRingEdges, isPointInPolygon } from '../geometry/polygon';
import { intersectSegments } from '../geometry/segment';
import type { Segment } from '../geometry/segment';
import {
  getDirection,
  getDistance,
  getDotProduct,
  getMidpoint,
  getNormal,
  offsetPoint,
  scaleVector,
} from '../geometry/vector';
import type { Point } from '../geometry/vector';
import { getOpeningShapes } from '../plan';
import type { RoomMeasurement } from '../plan/measurementTypes';
import type { Floor } from '../plan/types';

/** A furniture item or a window, which raises a view's score. */
type Subject = { position: Point; front: Point; size: number; height: number };

type RoomContents = { edges: Segment[]; doorLeaves: Segment[]; subjects: Subject[] };

/** Cosine of the half angle beyond which a subject is off a portrait screen. */
const VIEW_EDGE_COSINE = 0.87;
/** Metres. A subject nearer than this range starts is cropped, and from its end it is seen whole. */
const SUBJECT_DISTANCE_RANGE = { min: 1.2, max: 2.8 };
/** Metres. A cropped subject above this height hides the room. */
const OBSTRUCTION_HEIGHT = 1.1;
const OBSTRUCTION_PENALTY = 3;
/** The fraction of its score that a subject keeps when seen from behind. */
const REAR_VIEW_RATIO = 0.3;
const MAX_VIEW_DEPTH = 9;
const SCORE_PER_METRE_OF_DEPTH = 0.6;
/** Bounds the work in a crowded room. */
const MAX_SUBJECT_COUNT = 24;

export function getRoomContents(
  floor: Floor,
  room: RoomMeasurement,
  items: FurnitureItem[],
  doorLeaves: Segment[],
): RoomContents {
  const furniture = items.map(({ x, y, rotationDeg, width, depth, height, elevation }) => ({
    position: { x, y },
    front: getNormal(getUnitVector(rotationDeg)),
    size: Math.sqrt(width * Math.max(depth, height)),
    height: elevation + height,
  }));
  const windows = getOpeningShapes(floor)
    .filter(({ opening }) => opening.kind === 'window' || opening.kind === 'slidingBay')
    .flatMap(({ opening, wallShape, start, end }) =>
      [wallShape.normal, scaleVector(wallShape.normal, -1)].map((front) => ({
        position: offsetPoint(getMidpoint(start, end), front, wallShape.wall.thickness),
        front,
        size: Math.sqrt(opening.width),
        height: 0,
      })),
    )
    .filter(({ position }) => isPointInPolygon(position, room));
  return {
    edges: [room.outline, ...room.holes].flatMap(getRingEdges),
    doorLeaves,
    subjects: [...furniture, ...windows].sort((a, b) => b.size - a.size).slice(0, MAX_SUBJECT_COUNT),
  };
}

/** Rates the view from `position` along the unit vector `direction`: a long view of the fronts of large subjects is best. */
export function scoreView(
  { edges, doorLeaves, subjects }: RoomContents,
  position: Point,
  direction: Point,
): number {
  const depth = measureViewDepth(edges, position, direction);
  let score = depth * SCORE_PER_METRE_OF_DEPTH;
  for (let index = 0; index < subjects.length; index++) {
    score += scoreSubject(subjects[index], position, direction, depth);
  }
  for (let index = 0; index < doorLeaves.length; index++) {
    const { end } = doorLeaves[index];
    if (getDistance(position, end) < SUBJECT_DISTANCE_RANGE.min) {
      score += scoreObstruction(getDotProduct(getDirection(position, end), direction));
    }
  }
  return score;
}

/** `alignment` is the cosine of the angle between the view and the obstruction. */
function scoreObstruction(alignment: number): number {
  return -OBSTRUCTION_PENALTY * Math.max(0, alignment) ** 2;
}

function measureViewDepth(edges: Segment[], position: Point, direction: Point): number {
  const ray = { start: position, end: offsetPoint(position, direction, MAX_VIEW_DEPTH) };
  return edges.reduce((depth, edge) => {
    const intersection = intersectSegments(ray, edge);
    return intersection ? Math.min(depth, getDistance(position, intersection)) : depth;
  }, MAX_VIEW_DEPTH);
}

function scoreSubject(subject: Subject, position: Point, direction: Point, viewDepth: number): number {
  const sightLine = getDirection(position, subject.position);
  const alignment = getDotProduct(sightLine, direction);
  const distance = getDistance(position, subject.position);
  const { min, max } = SUBJECT_DISTANCE_RANGE;
  if (distance < min + subject.size / 2 && subject.height > OBSTRUCTION_HEIGHT) {
    return scoreObstruction(alignment);
  }
  if (alignment < VIEW_EDGE_COSINE || distance > viewDepth + subject.size) return 0;

  const centrality = (alignment - VIEW_EDGE_COSINE) / (1 - VIEW_EDGE_COSINE);
  const frontality = Math.max(REAR_VIEW_RATIO, -getDotProduct(sightLine, subject.front));
  return subject.size * centrality * frontality * clamp((distance - min) / (max - min), 0, 1);
}
