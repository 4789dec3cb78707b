import { WALL_LENGTH_RANGE } from '@/constants/limits';
import { clamp } from '@/utils/numbers';
import { getDistanceAlong } from '../../geometry/direction';
import { offsetPoint } from '../../geometry/vector';
import type { Point } from '../../geometry/vector';
import { refuseEdit } from '../editResult';
import type { EditResult } from '../editResult';
import { SELECTION_NOT_FOUND, findPositionError } from '../limits';
import { resolveFace } from '../queries/wallFaces';
import type { Floor } from '../types';
import { commitDraft } from './commitDraft';
import { getFreeSpans } from './freeSpans';
import { appendVertex, createWallDraft, splitDraftWall } from './wallDraft';

/**
 * Divides the face in two at the point nearest to `position` that is clear of corners, junctions and
 * openings. Dragging one part then makes a recess.
 */
export function splitWallFace(
  floor: Floor,
  { faceId, position }: { faceId: string; position: Point },
): EditResult {
  const resolved = resolveFace(floor, faceId);
  if (!resolved) return refuseEdit(SELECTION_NOT_FOUND);
  const positionError = findPositionError([position]);
  if (positionError) return refuseEdit(positionError);

  const margin = WALL_LENGTH_RANGE.min;
  const candidates = resolved.edges.flatMap((faceEdge) => {
    const { wall, wallIndex, start, direction } = faceEdge.side === 'inside' ? faceEdge : faceEdge.twin;
    const targetOffset = getDistanceAlong(start, direction, position);
    return getFreeSpans(floor, wall.id)
      .filter((span) => span.end - span.start >= 2 * margin)
      .map((span) => clamp(targetOffset, span.start + margin, span.end - margin))
      .map((offset) => ({
        wallIndex,
        point: offsetPoint(start, direction, offset),
        shift: Math.abs(offset - targetOffset),
      }));
  });
  const [nearest] = candidates.sort((a, b) => a.shift - b.shift);
  if (!nearest) return refuseEdit({ code: 'wallTooShortToSplit', lengths: { minimum: 2 * margin } });

  const draft = createWallDraft(floor);
  splitDraftWall(draft, draft.walls[nearest.wallIndex], appendVertex(draft, nearest.point));
  return commitDraft(draft);
}
