import { arePointsEqual, getDirection, getDistance, offsetPoint } from '../../geometry/vector';
import type { Point } from '../../geometry/vector';
import { acceptEdit, refuseEdit } from '../editResult';
import type { EditResult } from '../editResult';
import { getFloorLayout } from '../graph/floorLayout';
import { SELECTION_NOT_FOUND, findFiniteError } from '../limits';
import type { Floor } from '../types';
import { createKinks } from './continuity';
import { applyDrag, createDragPropagation, findDragLimit, finishDrag } from './drag';
import type { DragOptions } from './drag';
import { resetVariables } from './lineGeometry';
import { buildLineModel } from './lineModel';
import type { LineModel, LineNode } from './lineModel';

const LIMIT_RESOLUTION = 0.01;

/**
 * Moves the vertex towards `position`, as far as rooms and openings allow. Each wall that meets it pivots
 * about its far corner, and the partitions on those walls stretch.
 */
export function moveCorner(
  floor: Floor,
  { vertexId, position }: { vertexId: string; position: Point },
  options: DragOptions = {},
): EditResult {
  const positionError = findFiniteError([position]);
  if (positionError) return refuseEdit(positionError);
  const vertex = floor.vertices.find(({ id }) => id === vertexId);
  if (!vertex) return refuseEdit(SELECTION_NOT_FOUND);
  if (arePointsEqual(vertex, position)) return acceptEdit(floor);

  const model = buildLineModel(floor, createKinks(getFloorLayout(floor), vertex));
  const [node] = model.nodesByVertex.get(vertex)!;
  const propagation = createDragPropagation(model);
  const tryPosition = (point: Point) => {
    resetVariables(model);
    fixCorner(model, node, point);
    return applyDrag(propagation);
  };
  const direction = getDirection(vertex, position);
  const tryDistance = (distance: number) => tryPosition(offsetPoint(vertex, direction, distance));

  const result = tryPosition(position);
  return finishDrag(
    floor,
    result.ok
      ? result
      : findDragLimit(floor, tryDistance, getDistance(vertex, position), LIMIT_RESOLUTION).result,
    options,
  );
}

function fixCorner(model: LineModel, node: LineNode, position: Point): void {
  node.fixedPosition = position;
  node.lines.forEach((line) => {
    const isAtStart = line.start === node.vertex;
    line.fixedSegment = isAtStart ? { start: position, end: line.end } : { start: line.start, end: position };
    const farVertex = isAtStart ? line.edges[line.edges.length - 1].end : line.edges[0].start;
    model.nodesByVertex.get(farVertex)![0].fixedPosition = farVertex;
  });
}
