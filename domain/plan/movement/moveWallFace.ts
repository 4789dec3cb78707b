import { memoizeByIdentity } from '@/utils/memoize';
import { getDotProduct } from '../../geometry/vector';
import { refuseEdit } from '../editResult';
import type { EditResult } from '../editResult';
import { getFloorLayout } from '../graph/floorLayout';
import { isStraightJoint } from '../graph/wallGraph';
import { SELECTION_NOT_FOUND } from '../limits';
import { resolveFace } from '../queries/wallFaces';
import type { ResolvedFace } from '../queries/wallFaces';
import type { Floor } from '../types';
import { getStraightContinuity } from './continuity';
import { applyDrag, createDragPropagation, findDragLimit, finishDrag } from './drag';
import type { DragLimit, DragOptions } from './drag';
import { resetVariables } from './lineGeometry';
import { buildLineModel, getLine, traceLine } from './lineModel';

/** What the frames of one drag share. */
type WallDrag = { tryDistance: (distance: number) => EditResult; limitBySign: Map<number, DragLimit> };

const LIMIT_RESOLUTION = 0.001;

const getDragsByFaceId = memoizeByIdentity((_floor: Floor) => new Map<string, WallDrag>());

/**
 * Moves the straight wall behind the face by `distance` along `face.normal`, through its junctions and up
 * to a split point, where a step is added. It stops where it would collapse a room or squeeze an opening.
 */
export function moveWallFace(
  floor: Floor,
  { faceId, distance }: { faceId: string; distance: number },
  options: DragOptions = {},
): EditResult {
  if (!Number.isFinite(distance)) return refuseEdit({ code: 'invalidPosition' });
  const target = resolveFace(floor, faceId);
  if (!target) return refuseEdit(SELECTION_NOT_FOUND);
  const drags = getDragsByFaceId(floor);
  const drag = drags.get(faceId) ?? createWallDrag(floor, target);
  drags.set(faceId, drag);

  const result = drag.tryDistance(distance);
  return finishDrag(floor, result.ok ? result : getLimit(floor, drag, distance).result, options);
}

function createWallDrag(floor: Floor, { face, edges: [edge] }: ResolvedFace): WallDrag {
  const layout = getFloorLayout(floor);
  const lineWalls = new Set(traceLine(layout, edge, getStraightContinuity).map(({ wall }) => wall));
  const model = buildLineModel(floor, ({ wall, end }) =>
    lineWalls.has(wall) && isStraightJoint(layout.outgoingByVertexId.get(end.id)!) ? 'stepped' : 'straight',
  );
  const line = getLine(model, edge);
  const propagation = createDragPropagation(model);
  propagation.pinned.push(line.offset, line.startShift, line.endShift);

  const tryDistance = (distance: number) => {
    resetVariables(model);
    line.offset.value = distance * Math.sign(getDotProduct(line.normal, face.normal));
    return applyDrag(propagation);
  };
  return { tryDistance, limitBySign: new Map() };
}

function getLimit(floor: Floor, { tryDistance, limitBySign }: WallDrag, blockedDistance: number): DragLimit {
  const sign = Math.sign(blockedDistance);
  const knownLimit = limitBySign.get(sign);
  if (knownLimit && knownLimit.distance < Math.abs(blockedDistance)) return knownLimit;
  const limit = findDragLimit(
    floor,
    (distance) => tryDistance(sign * distance),
    Math.abs(blockedDistance),
    LIMIT_RESOLUTION,
  );
  limitBySign.set(sign, limit);
  return limit;
}
