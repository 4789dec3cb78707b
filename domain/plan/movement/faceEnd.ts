import { intersectLines } from '../../geometry/segment';
import { addVectors, subtractVectors } from '../../geometry/vector';
import type { Point } from '../../geometry/vector';
import { getCorner } from '../graph/corner';
import { getSide } from '../graph/floorLayout';
import type { HalfEdge } from '../graph/wallGraph';
import { doesWallBoundRoom, findRoomFaceOfEdge } from '../queries/roomLayout';
import type { SegmentEnd } from '../types';
import { getCurrentDirection, getCurrentLine, getNodePosition } from './lineGeometry';
import { doLinesCross, getLine } from './lineModel';
import type { LineModel, LineNode, WallLine } from './lineModel';

/** The corner at one end of a half-edge's side, as a function of the model's variables. */
export type FaceEnd = {
  edge: HalfEdge;
  end: SegmentEnd;
  /** The half-edge on the other side of the corner. At a free end it is the twin. */
  adjoiningEdge: HalfEdge;
  line: WallLine;
  adjoiningLine: WallLine;
  node: LineNode;
  /** The corner's position before the edit. */
  initialPoint: Point;
  /** From the mitre of the two walls to `initialPoint`: not zero where a third wall covers the mitre. */
  correction: Point;
};

export function createFaceEnd(model: LineModel, edge: HalfEdge, end: SegmentEnd): FaceEnd {
  const adjoiningEdge = end === 'start' ? edge.previous : edge.next;
  const [incoming, outgoing] = end === 'start' ? [adjoiningEdge, edge] : [edge, adjoiningEdge];
  const corner = getCorner(
    edge[end],
    incoming.direction,
    incoming.wall.thickness,
    outgoing.direction,
    outgoing.wall.thickness,
  );
  const mitrePoint = end === 'start' ? corner.outgoingStart : corner.incomingEnd;
  const surface = findRoomFaceOfEdge(model.roomLayout, edge) ?? getSide(model.roomLayout.layout, edge).run;
  return {
    edge,
    end,
    adjoiningEdge,
    line: getLine(model, edge),
    adjoiningLine: getLine(model, adjoiningEdge),
    node: getCornerNode(model, edge, end),
    initialPoint: surface[end],
    correction: subtractVectors(surface[end], mitrePoint),
  };
}

/** Returns the node that the side of `edge` ends at. Of a divided vertex's two nodes, it is the side's own. */
export function getCornerNode(model: LineModel, edge: HalfEdge, end: SegmentEnd): LineNode {
  const nodes = model.nodesByVertex.get(edge[end])!;
  if (nodes.length === 1) return nodes[0];
  const line = getLine(model, edge);
  const adjoiningLine = getLine(model, end === 'start' ? edge.previous : edge.next);
  return (
    nodes.find((node) => node.lines[0] === line) ??
    nodes.find((node) => node.lines[0] === adjoiningLine) ??
    nodes[0]
  );
}

/** Returns the current position of the corner on the wall's surface. */
export function getSurfacePoint(model: LineModel, faceEnd: FaceEnd): Point {
  const { edge, adjoiningEdge, end, correction } = faceEnd;
  const [incoming, outgoing] = end === 'start' ? [adjoiningEdge, edge] : [edge, adjoiningEdge];
  const corner = getCorner(
    getCenterlinePoint(faceEnd),
    getCurrentDirection(model, incoming),
    getThickness(model, incoming),
    getCurrentDirection(model, outgoing),
    getThickness(model, outgoing),
  );
  return addVectors(end === 'start' ? corner.outgoingStart : corner.incomingEnd, correction);
}

/** Returns the current end of the wall face, which is on the centreline for a wall that bounds no room. */
export function getFacePoint(model: LineModel, faceEnd: FaceEnd): Point {
  const boundsRoom = doesWallBoundRoom(model.roomLayout.layout, faceEnd.edge);
  return boundsRoom ? getSurfacePoint(model, faceEnd) : getCenterlinePoint(faceEnd);
}

export function getThickness(model: LineModel, { wall }: HalfEdge): number {
  return model.thicknessByWall.get(wall) ?? wall.thickness;
}

/** Where three lines meet, the node follows two of them, so the corner uses its own two. */
function getCenterlinePoint({ node, line, adjoiningLine }: FaceEnd): Point {
  const usesOwnLines = node.lines.length > 2 && !node.fixedPosition && doLinesCross(line, adjoiningLine);
  const crossing = usesOwnLines ? intersectLines(getCurrentLine(line), getCurrentLine(adjoiningLine)) : null;
  return crossing ?? getNodePosition(node);
}
