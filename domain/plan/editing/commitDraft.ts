import { refuseEdit } from '../editResult';
import type { EditNotice, EditResult } from '../editResult';
import { getFloorLayout } from '../graph/floorLayout';
import { findWallCrossing } from '../graph/wallCrossing';
import { findPositionError, findWallCountError } from '../limits';
import { createCountNotices, finishWallEdit } from './finishEdit';
import { locateDetachedOpenings, placeOpenings } from './placeOpenings';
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
