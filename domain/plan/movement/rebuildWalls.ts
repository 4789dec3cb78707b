import { createId } from '@/utils/createId';
import { getDistanceAlong } from '../../geometry/direction';
import { arePointsEqual, getDistance } from '../../geometry/vector';
import { mergeStraightWalls } from '../editing/mergeStraightWalls';
import { reuseArray, updateRecord } from '../editing/records';
import { getDraftRecords } from '../editing/wallDraft';
import type { DraftWall } from '../editing/wallDraft';
import type { FloorWalls } from '../graph/floorLayout';
import type { Vertex } from '../types';
import { getThickness } from './faceEnd';
import { layWalls } from './layWalls';
import type { GetVertex } from './layWalls';
import { getCurrentLine, getNodePosition, isNodeMoved } from './lineGeometry';
import type { LineModel, LineNode, WallLine } from './lineModel';

export type MovedWalls = FloorWalls & { getVertex: GetVertex };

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
  if (changedLines.length === 0 && model.thicknessByWall.size === 0)
    return { vertices, walls: floor.walls, getVertex };

  const wallById = new Map<string, DraftWall | null>(
    model.roomLayout.layout.edges.map((edge) => {
      const wall = updateRecord(edge.wall, { thickness: getThickness(model, edge) });
      return [wall.id, { wall, start: vertexById.get(edge.start.id)!, end: vertexById.get(edge.end.id)! }];
    }),
  );
  changedLines.forEach((line) => {
    line.edges.forEach(({ wall }) => wallById.set(wall.id, null));
    layWalls(model, line, getSortedVertices(line, getVertex), getVertex).forEach((draftWall) =>
      wallById.set(draftWall.wall.id, draftWall),
    );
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
