import type { Segment } from '../../geometry/segment';
import { refuseEdit } from '../editResult';
import type { EditNotice, EditResult } from '../editResult';
import { getFloorLayout } from '../graph/floorLayout';
import type { FloorLayout } from '../graph/floorLayout';
import { findWallCrossing } from '../graph/wallCrossing';
import { findPositionError, findWallCountError } from '../limits';
import { getOpeningSegment } from '../queries/openingShapes';
import type { Floor, Opening } from '../types';
import { createCountNotices, finishWallEdit } from './finishEdit';
import { placeOpenings } from './placeOpenings';
import { reconcileRooms } from './reconcileRooms';
import { updateRecord } from './records';
import { getDraftRecords } from './wallDraft';
import type { WallDraft } from './wallDraft';

/** Turns a draft in which walls were added or removed into a floor with matching rooms and openings. */
export function commitDraft(draft: WallDraft, notices: EditNotice[] = []): EditResult {
  const previous = draft.floor;
  const records = getDraftRecords(draft);
  const limitError = findWallCountError(records) ?? findPositionError(records.vertices);
  if (limitError) return refuseEdit(limitError);

  const previousLayout = getFloorLayout(previous);
  const layout = getFloorLayout(records);
  const newEdges = layout.edges.filter(({ wall }) => previousLayout.edgeByWallId.get(wall.id)?.wall !== wall);
  const crossing = findWallCrossing(layout, newEdges);
  if (crossing) return refuseEdit({ code: 'wallsCross', position: crossing });

  const placement = placeOpenings(layout, previous.openings, locateDetachedOpenings(previous, layout));
  if ('squeezedOpening' in placement) return refuseEdit({ code: 'openingSqueezedOut' });

  const rooms = reconcileRooms(previous, layout);
  const edited = updateRecord(previous, { ...records, rooms, openings: placement.openings });
  return finishWallEdit(previous, edited, [
    ...notices,
    ...createCountNotices('openingsMoved', placement.movedCount),
  ]);
}

/** Returns the positions of the openings whose wall was split or merged. */
function locateDetachedOpenings(previous: Floor, layout: FloorLayout): Map<Opening, Segment> {
  const { edgeByWallId } = getFloorLayout(previous);
  const segmentByOpening = new Map<Opening, Segment>();
  for (const opening of previous.openings) {
    const edge = edgeByWallId.get(opening.wallId)!;
    if (layout.edgeByWallId.get(opening.wallId)?.wall !== edge.wall) {
      segmentByOpening.set(opening, getOpeningSegment(opening, edge));
    }
  }
  return segmentByOpening;
}
