import { WALL_THICKNESS_RANGE } from '@/constants/limits';
import { EPSILON } from '../geometry/vector';
import { getFloorLayout } from './graph/floorLayout';
import { findWallCrossing } from './graph/wallCrossing';
import { buildWallGraph } from './graph/wallGraph';
import { findPositionError, findRangeError, findWallCountError } from './limits';
import { isConstraintSatisfied, resolveConstraints } from './queries/constraintSpans';
import { getClearSpan } from './queries/openingShapes';
import { findBoundedFaceOfRoom } from './queries/roomLayout';
import type { Floor } from './types';

/** Two openings that each fit within `EPSILON` can overlap by twice that. */
const OPENING_TOLERANCE = 10 * EPSILON;
/** In square metres: below what is displayed. */
const AREA_TOLERANCE = 0.005;

/** Describes the first broken invariant of `floor`, for logs and tests; null for a valid floor. */
export function findFloorDefect(floor: Floor): string | null {
  // Each check relies on those before it.
  return (
    findDuplicateId(floor) ??
    findVertexDefect(floor) ??
    findWallDefect(floor) ??
    findCrossingDefect(floor) ??
    findRoomDefect(floor) ??
    findOpeningDefect(floor) ??
    findConstraintDefect(floor)
  );
}

function findDuplicateId({
  vertices,
  walls,
  rooms,
  openings,
  furniture,
  lengthConstraints,
}: Floor): string | null {
  for (const records of [vertices, walls, rooms, openings, furniture, lengthConstraints]) {
    const ids = new Set<string>();
    for (const { id } of records) {
      if (ids.has(id)) return `id ${id} is used twice`;
      ids.add(id);
    }
  }
  return null;
}

function findVertexDefect({ vertices, walls }: Floor): string | null {
  const usedIds = new Set(walls.flatMap((wall) => [wall.startVertexId, wall.endVertexId]));
  for (const vertex of vertices) {
    if (findPositionError([vertex]))
      return `vertex ${vertex.id} is out of range at (${vertex.x}, ${vertex.y})`;
    if (!usedIds.has(vertex.id)) return `vertex ${vertex.id} belongs to no wall`;
  }
  return null;
}

function findWallDefect(floor: Floor): string | null {
  if (findWallCountError(floor)) return `wall count ${floor.walls.length} is above the limit`;
  const vertexById = new Map(floor.vertices.map((vertex) => [vertex.id, vertex]));
  for (const { id, startVertexId, endVertexId, thickness } of floor.walls) {
    const start = vertexById.get(startVertexId);
    const end = vertexById.get(endVertexId);
    if (!start || !end) return `wall ${id} refers to a missing vertex`;
    if (start.x === end.x && start.y === end.y) return `wall ${id} has zero length`;
    if (findRangeError(thickness, WALL_THICKNESS_RANGE, 'wallThicknessOutOfRange')) {
      return `wall ${id} has thickness ${thickness}, which is out of range`;
    }
  }
  return null;
}

function findCrossingDefect(floor: Floor): string | null {
  const graph = buildWallGraph(floor.vertices, floor.walls);
  const crossing = findWallCrossing(graph, graph.edges);
  return crossing && `walls cross at (${crossing.x}, ${crossing.y})`;
}

function findRoomDefect(floor: Floor): string | null {
  const layout = getFloorLayout(floor);
  const unmatchedFaces = new Set(layout.boundedFaces);
  for (const room of floor.rooms) {
    const boundedFace = findBoundedFaceOfRoom(layout, room);
    if (!boundedFace || !unmatchedFaces.delete(boundedFace))
      return `room ${room.id} is not a bounded face of the graph`;
    const vertexIds = new Set(room.vertexIds);
    if (
      room.vertexIds.length !== boundedFace.cycle.length ||
      boundedFace.cycle.some(({ start }) => !vertexIds.has(start.id))
    ) {
      return `room ${room.id} has vertexIds that differ from its bounded face`;
    }
    if (!(Math.abs(room.area - boundedFace.region.area) < AREA_TOLERANCE)) {
      return `room ${room.id} has area ${room.area} but measures ${boundedFace.region.area}`;
    }
  }
  return unmatchedFaces.size > 0 ? `${unmatchedFaces.size} bounded faces have no room` : null;
}

function findOpeningDefect(floor: Floor): string | null {
  const layout = getFloorLayout(floor);
  const occupiedEndByWallId = new Map<string, number>();
  for (const { id, wallId, offset, width, height, sillHeight } of [...floor.openings].sort(
    (a, b) => a.offset - b.offset,
  )) {
    const edge = layout.edgeByWallId.get(wallId);
    if (!edge) return `opening ${id} refers to a missing wall`;
    const span = getClearSpan(layout, edge);
    const isInSpan =
      width > 0 && offset > span.start - OPENING_TOLERANCE && offset + width < span.end + OPENING_TOLERANCE;
    if (!isInSpan) return `opening ${id} is outside the clear span of wall ${wallId}`;
    if (offset < (occupiedEndByWallId.get(wallId) ?? 0) - OPENING_TOLERANCE)
      return `opening ${id} overlaps another opening`;
    const isInHeight =
      height > 0 &&
      sillHeight > -OPENING_TOLERANCE &&
      sillHeight + height < floor.wallHeight + OPENING_TOLERANCE;
    if (!isInHeight) return `opening ${id} is outside the wall height ${floor.wallHeight}`;
    occupiedEndByWallId.set(wallId, offset + width);
  }
  return null;
}

function findConstraintDefect(floor: Floor): string | null {
  const satisfied = new Set(
    resolveConstraints(floor)
      .filter(isConstraintSatisfied)
      .map(({ constraint }) => constraint),
  );
  const broken = floor.lengthConstraints.find((constraint) => !satisfied.has(constraint));
  return broken ? `length constraint ${broken.id} of ${broken.length} does not hold` : null;
}
