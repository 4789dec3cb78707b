import { createId } from '@/utils/createId';
import type { Segment } from '../../geometry/segment';
import { getDistance } from '../../geometry/vector';
import type { Point } from '../../geometry/vector';
import type { FloorWalls } from '../graph/floorLayout';
import { DEFAULT_WALL_MATERIAL } from '../types';
import type { Floor, Vertex, Wall } from '../types';
import { reuseArray } from './records';

/** A wall with its two vertices. */
export type DraftWall = Segment & { wall: Wall; start: Vertex; end: Vertex };

/** The mutable working copy of a floor's graph during one edit. The records in it stay immutable. */
export type WallDraft = { floor: Floor; vertices: Vertex[]; walls: DraftWall[] };

export function createWallDraft(floor: Floor): WallDraft {
  const vertexById = new Map(floor.vertices.map((vertex) => [vertex.id, vertex]));
  const walls = floor.walls.map((wall) => ({
    wall,
    start: vertexById.get(wall.startVertexId)!,
    end: vertexById.get(wall.endVertexId)!,
  }));
  return { floor, vertices: [...floor.vertices], walls };
}

/** Omits the vertices that no wall uses. */
export function getDraftRecords({ floor, vertices, walls }: WallDraft): FloorWalls {
  const usedVertices = new Set<Vertex>();
  walls.forEach(({ start, end }) => usedVertices.add(start).add(end));
  return {
    vertices: reuseArray(
      floor.vertices,
      vertices.filter((vertex) => usedVertices.has(vertex)),
    ),
    walls: reuseArray(
      floor.walls,
      walls.map(({ wall }) => wall),
    ),
  };
}

export function appendVertex(draft: WallDraft, { x, y }: Point): Vertex {
  const vertex = { id: createId(), floorId: draft.floor.id, x, y };
  draft.vertices.push(vertex);
  return vertex;
}

export function appendWall(draft: WallDraft, start: Vertex, end: Vertex, thickness: number): void {
  const wall = {
    id: createId(),
    floorId: draft.floor.id,
    startVertexId: start.id,
    endVertexId: end.id,
    thickness,
    materialInside: DEFAULT_WALL_MATERIAL,
    materialOutside: DEFAULT_WALL_MATERIAL,
  };
  draft.walls.push({ wall, start, end });
}

export function reconnectWall(wall: Wall, start: Vertex, end: Vertex): DraftWall {
  return { wall: { ...wall, startVertexId: start.id, endVertexId: end.id }, start, end };
}

/** The longer part keeps the wall's id. */
export function splitDraftWall(draft: WallDraft, draftWall: DraftWall, vertex: Vertex): void {
  const { wall, start, end } = draftWall;
  const isFirstLonger = getDistance(start, vertex) >= getDistance(vertex, end);
  const newWall = { ...wall, id: createId() };
  const first = reconnectWall(isFirstLonger ? wall : newWall, start, vertex);
  const second = reconnectWall(isFirstLonger ? newWall : wall, vertex, end);
  draft.walls[draft.walls.indexOf(draftWall)] = isFirstLonger ? first : second;
  draft.walls.push(isFirstLonger ? second : first);
}

export function getWallsAt(draft: WallDraft, vertex: Vertex): DraftWall[] {
  return draft.walls.filter(({ start, end }) => start === vertex || end === vertex);
}

export function getOtherVertex({ start, end }: DraftWall, vertex: Vertex): Vertex {
  return start === vertex ? end : start;
}

export function removeDraftWall(draft: WallDraft, draftWall: DraftWall): void {
  draft.walls.splice(draft.walls.indexOf(draftWall), 1);
}
