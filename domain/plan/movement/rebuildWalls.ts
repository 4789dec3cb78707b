import { createId } from '@/utils/createId';
import { getDistanceAlong } from '../../geometry/direction';
import { EPSILON, arePointsEqual, getDistance, getMidpoint } from '../../geometry/vector';
import type { Point } from '../../geometry/vector';
import { mergeStraightWalls } from '../editing/mergeStraightWalls';
import { reuseArray, updateRecord } from '../editing/records';
import { getDraftRecords, reconnectWall } from '../editing/wallDraft';
import type { DraftWall } from '../editing/wallDraft';
import type { FloorWalls } from '../graph/floorLayout';
import { getRunEdges } from '../graph/wallGraph';
import type { HalfEdge } from '../graph/wallGraph';
import { DEFAULT_WALL_MATERIAL } from '../types';
import type { Vertex, Wall } from '../types';
import { getCornerNode, getThickness } from './faceEnd';
import { getCurrentDirection, getCurrentLine, getNodePosition, isNodeMoved } from './lineGeometry';
import type { LineModel, LineNode, WallLine } from './lineModel';

export type MovedWalls = FloorWalls & { getVertex: (node: LineNode) => Vertex };

type GetVertex = MovedWalls['getVertex'];

/** A vertex that moves less keeps its record: the rest is the solver's residual. */
const MIN_DISPLACEMENT = 1e-10;

/**
 * Returns the vertices and walls at the model's current values. Junctions can separate, coincide or pass
 * each other along a line, and the walls of that line are then laid again between them.
 */
export function rebuildWalls(model: LineModel): MovedWalls {
  const { floor } = model;
  const movedNodes = model.nodes.filter(isNodeMoved);
  const touchedLines = [...new Set(movedNodes.flatMap((node) => node.lines))];
  const vertexByNode = placeVertices(model, movedNodes);
  const getVertex: GetVertex = (node) => vertexByNode.get(node) ?? node.vertex;
  touchedLines.forEach((line) => weldCoincidentNodes(line, vertexByNode, getVertex));

  const changedLines = touchedLines.filter((line) => !isLineIntact(line, getVertex));
  const vertexById = new Map(floor.vertices.map((vertex) => [vertex.id, vertex]));
  vertexByNode.forEach((vertex) => vertexById.set(vertex.id, vertex));
  const vertices = reuseArray(floor.vertices, [...vertexById.values()]);
  const walls = reuseArray(
    floor.walls,
    model.roomLayout.layout.edges.map((edge) => getResizedWall(model, edge)),
  );
  if (changedLines.length === 0 && model.thicknessByWall.size === 0) return { vertices, walls, getVertex };

  const wallById = new Map<string, DraftWall | null>(
    walls.map((wall) => [
      wall.id,
      { wall, start: vertexById.get(wall.startVertexId)!, end: vertexById.get(wall.endVertexId)! },
    ]),
  );
  changedLines.forEach((line) => {
    line.edges.forEach(({ wall }) => wallById.set(wall.id, null));
    layWalls(model, line, getVertex).forEach((draftWall) => wallById.set(draftWall.wall.id, draftWall));
  });
  const draft = { floor, vertices, walls: [...wallById.values()].filter((draftWall) => draftWall !== null) };
  mergeStraightWalls(draft);
  return { ...getDraftRecords(draft), getVertex };
}

/** Of a divided vertex's two nodes, the one that moves less keeps the id. */
function placeVertices(model: LineModel, movedNodes: LineNode[]): Map<LineNode, Vertex> {
  const vertexByNode = new Map<LineNode, Vertex>();
  for (const vertex of new Set(movedNodes.map((node) => node.vertex))) {
    model.nodesByVertex
      .get(vertex)!
      .map((node) => ({ node, position: getNodePosition(node) }))
      .sort((a, b) => getDistance(vertex, a.position) - getDistance(vertex, b.position))
      .forEach(({ node, position: { x, y } }, index) => {
        const placed = arePointsEqual(vertex, { x, y }, MIN_DISPLACEMENT) ? vertex : { ...vertex, x, y };
        vertexByNode.set(node, index === 0 ? placed : { ...placed, id: createId() });
      });
  }
  return vertexByNode;
}

function sortNodes(line: WallLine, getVertex: GetVertex): LineNode[] {
  const { origin, direction } = getCurrentLine(line);
  const getDistanceOf = (node: LineNode) => getDistanceAlong(origin, direction, getVertex(node));
  return [...line.nodes].sort((a, b) => getDistanceOf(a) - getDistanceOf(b));
}

function weldCoincidentNodes(
  line: WallLine,
  vertexByNode: Map<LineNode, Vertex>,
  getVertex: GetVertex,
): void {
  const nodes = sortNodes(line, getVertex);
  for (let index = 1; index < nodes.length; index++) {
    const [a, b] = [nodes[index - 1], nodes[index]];
    if (getVertex(a) === getVertex(b) || !arePointsEqual(getVertex(a), getVertex(b))) continue;
    const getRank = (node: LineNode) =>
      Number(getVertex(node) === node.vertex) + Number(getVertex(node).id === node.vertex.id);
    const [keptNode, weldedNode] = getRank(a) >= getRank(b) ? [a, b] : [b, a];
    const [kept, welded] = [getVertex(keptNode), getVertex(weldedNode)];
    vertexByNode.set(weldedNode, kept);
    vertexByNode.forEach((vertex, node) => vertex === welded && vertexByNode.set(node, kept));
  }
}

function getSortedVertices(line: WallLine, getVertex: GetVertex): Vertex[] {
  return [...new Set(sortNodes(line, getVertex).map(getVertex))];
}

/** True when the line's walls still link its vertices in order. A single wall can also be reversed. */
function isLineIntact(line: WallLine, getVertex: GetVertex): boolean {
  const { edges } = line;
  const ids = getSortedVertices(line, getVertex).map(({ id }) => id);
  if (ids.length !== edges.length + 1) return false;
  if (edges.length === 1 && ids[0] === edges[0].end.id) ids.reverse();
  return edges.every(({ start, end }, index) => start.id === ids[index] && end.id === ids[index + 1]);
}

function getResizedWall(model: LineModel, edge: HalfEdge): Wall {
  const thickness = getThickness(model, edge);
  return thickness === edge.wall.thickness ? edge.wall : updateRecord(edge.wall, { thickness });
}

function layWalls(model: LineModel, line: WallLine, getVertex: GetVertex): DraftWall[] {
  if (line.edges.length === 0) return [createStepWall(model, line, getVertex)];
  const vertices = getSortedVertices(line, getVertex);
  const unusedWalls = new Set(line.edges.map(({ wall }) => wall));
  const twins = line.edges.map(({ twin }) => twin);

  return vertices.slice(1).map((end, index) => {
    const start = vertices[index];
    const midpoint = getMidpoint(start, end);
    const right = findSideAt(model, line.edges, midpoint, getVertex);
    const left = findSideAt(model, twins, midpoint, getVertex);
    const source = right ?? left?.twin ?? line.edges[0];
    const wall = getResizedWall(model, source);
    if (right?.wall === left?.wall && unusedWalls.delete(source.wall)) {
      const [wallStart, wallEnd] = source.side === 'inside' ? [start, end] : [end, start];
      return {
        wall: updateRecord(wall, { startVertexId: wallStart.id, endVertexId: wallEnd.id }),
        start: wallStart,
        end: wallEnd,
      };
    }
    const materials = { materialInside: getMaterial(right), materialOutside: getMaterial(left) };
    return reconnectWall({ ...wall, ...materials, id: createId() }, start, end);
  });
}

/** Returns the one of `edges` whose surface now lies along `point`, or null where the surface is new. */
function findSideAt(
  model: LineModel,
  edges: HalfEdge[],
  point: Point,
  getVertex: GetVertex,
): HalfEdge | null {
  const getOvershoot = (first: HalfEdge, last: HalfEdge) => {
    const direction = getCurrentDirection(model, first);
    const before = getDistanceAlong(point, direction, getVertex(getCornerNode(model, first, 'start')));
    const after = getDistanceAlong(getVertex(getCornerNode(model, last, 'end')), direction, point);
    return Math.max(0, before, after);
  };
  const candidates = edges.filter((edge) => {
    const runEdges = getRunEdges(edge);
    return getOvershoot(runEdges[0], runEdges[runEdges.length - 1]) < EPSILON / 2;
  });
  return candidates.sort((a, b) => getOvershoot(a, a) - getOvershoot(b, b))[0] ?? null;
}

/** The step between two parts of a wall takes the materials of the first and the smaller thickness. */
function createStepWall(model: LineModel, { nodes }: WallLine, getVertex: GetVertex): DraftWall {
  const [incoming, outgoing] = nodes.map(({ vertex, lines: [part] }) =>
    part.start === vertex ? part.edges[0].twin : part.edges[part.edges.length - 1],
  );
  const wall = {
    ...incoming.wall,
    id: createId(),
    thickness: Math.min(getThickness(model, incoming), getThickness(model, outgoing)),
    materialInside: getMaterial(incoming),
    materialOutside: getMaterial(incoming.twin),
  };
  return reconnectWall(wall, getVertex(nodes[0]), getVertex(nodes[1]));
}

function getMaterial(edge: HalfEdge | null): string {
  if (!edge) return DEFAULT_WALL_MATERIAL;
  return edge.side === 'inside' ? edge.wall.materialInside : edge.wall.materialOutside;
}
