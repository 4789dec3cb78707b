import { WALL_HEIGHT_RANGE, WALL_LENGTH_RANGE } from '@/constants/limits';
import type { NumberRange } from '@/constants/limits';
import { createId } from '@/utils/createId';
import { clamp } from '@/utils/numbers';
import { roundDownToCentimetre, roundUpToCentimetre } from '../../geometry/centimetres';
import { getDistanceAlong } from '../../geometry/direction';
import { EPSILON } from '../../geometry/vector';
import type { Point } from '../../geometry/vector';
import { acceptEdit, refuseEdit } from '../editResult';
import type { EditError, EditResult } from '../editResult';
import { getFloorLayout } from '../graph/floorLayout';
import { SELECTION_NOT_FOUND, findPositionError, findRangeError } from '../limits';
import { getOppositeEnd, getOppositeSide } from '../opposites';
import { measureOpening } from '../queries/openingShapes';
import type { Span } from '../queries/openingShapes';
import type { Floor, Opening, OpeningKind, SegmentEnd, WallSide } from '../types';
import { findNearestOffset, findNearestSpan, getFreeSpans, getOwnFreeSpan } from './freeSpans';
import { removeRecords, updateRecord, updateRecordById } from './records';

/** The fields of a joinery style that an opening copies. */
export type OpeningStyle = {
  id: string;
  kind: OpeningKind;
  defaultWidth: number;
  defaultHeight: number;
  sillHeight: number;
  swingLeafCount: Opening['swingLeafCount'];
};

type OpeningTarget = { openingId: string };
type NewOpening = { wallId: string; position: Point; style: OpeningStyle; swingSide?: WallSide };
type OpeningSize = Partial<Pick<Opening, 'width' | 'height' | 'sillHeight'>>;

export const MIN_OPENING_SIZE = 0.1;

/** Centres the opening on `position`, or as near to it as the wall's free spans allow. */
export function addOpening(
  floor: Floor,
  { wallId, position, style, swingSide = 'inside' }: NewOpening,
): EditResult {
  const edge = getFloorLayout(floor).edgeByWallId.get(wallId);
  if (!edge) return refuseEdit(SELECTION_NOT_FOUND);
  const error = findPositionError([position]) ?? findStyleError(style);
  if (error) return refuseEdit(error);

  const width = style.defaultWidth;
  const freeSpans = getFreeSpans(floor, wallId);
  const offset = findNearestOffset(
    freeSpans,
    getDistanceAlong(edge.start, edge.direction, position) - width / 2,
    width,
  );
  if (offset === null) return refuseOpeningWidth(freeSpans, width);

  const nearerEnd = offset + width / 2 <= edge.length / 2 + EPSILON ? 'start' : 'end';
  const opening: Opening = {
    id: createId(),
    wallId,
    offset,
    width,
    hingeSide: nearerEnd,
    swingSide,
    anchorEnd: nearerEnd,
    ...getStyleFields(style, floor.wallHeight),
  };
  return acceptEdit({ ...floor, openings: [...floor.openings, opening] });
}

/** Slides the opening along its wall until its centre is as near to `position` as it can be. */
export function moveOpening(
  floor: Floor,
  { openingId, position }: OpeningTarget & { position: Point },
): EditResult {
  return editOpening(floor, openingId, ({ wallId, width, offset }) => {
    const error = findPositionError([position]);
    if (error) return error;
    const { start, direction } = getFloorLayout(floor).edgeByWallId.get(wallId)!;
    const targetOffset = getDistanceAlong(start, direction, position) - width / 2;
    return {
      offset: findNearestOffset(getFreeSpans(floor, wallId, openingId), targetOffset, width) ?? offset,
    };
  });
}

/** A new width keeps the distance from the anchor corner for as long as the free span allows. */
export function setOpeningSize(
  floor: Floor,
  { openingId, ...size }: OpeningTarget & OpeningSize,
): EditResult {
  return editOpening(floor, openingId, (opening) => {
    const { width = opening.width, height = opening.height, sillHeight = opening.sillHeight } = size;
    const span = getOwnFreeSpan(floor, opening);
    const maxSillHeight = floor.wallHeight - (size.height === undefined ? height : MIN_OPENING_SIZE);
    const error =
      findRangeError(
        width,
        { min: MIN_OPENING_SIZE, max: span.end - span.start },
        'openingWidthOutOfRange',
      ) ??
      findRangeError(sillHeight, { min: 0, max: maxSillHeight }, 'sillHeightOutOfRange') ??
      findRangeError(
        height,
        { min: MIN_OPENING_SIZE, max: floor.wallHeight - sillHeight },
        'openingHeightOutOfRange',
      );
    if (error) return roundRangeInwards(error);
    if (width === opening.width) return { height, sillHeight };
    const anchoredOffset =
      opening.anchorEnd === 'start' ? opening.offset : opening.offset + opening.width - width;
    return { width, height, sillHeight, offset: clamp(anchoredOffset, span.start, span.end - width) };
  });
}

/** The opening keeps `distance` from that corner through later wall edits. */
export function setOpeningDistance(
  floor: Floor,
  { openingId, fromEnd, distance }: OpeningTarget & { fromEnd: SegmentEnd; distance: number },
): EditResult {
  return editOpening(floor, openingId, (opening) => {
    const { startDistance, endDistance } = measureOpening(floor, openingId);
    const [currentDistance, sign] = fromEnd === 'start' ? [startDistance, 1] : [endDistance, -1];
    const getDistanceAt = (offset: number) => currentDistance + sign * (offset - opening.offset);
    const offset = opening.offset + sign * (distance - currentDistance);

    const spans = getFreeSpans(floor, opening.wallId, openingId);
    const span = findNearestSpan(spans, offset, opening.width) ?? getOwnFreeSpan(floor, opening);
    const limits = [getDistanceAt(span.start), getDistanceAt(span.end - opening.width)];
    const range: NumberRange = { min: Math.min(...limits), max: Math.max(...limits) };
    const error = findRangeError(distance, range, 'openingDistanceOutOfRange');
    return error ? roundRangeInwards(error) : { offset, anchorEnd: fromEnd };
  });
}

export function flipOpeningHinge(floor: Floor, { openingId }: OpeningTarget): EditResult {
  return editOpening(floor, openingId, ({ hingeSide }) => ({ hingeSide: getOppositeEnd(hingeSide) }));
}

export function flipOpeningSwing(floor: Floor, { openingId }: OpeningTarget): EditResult {
  return editOpening(floor, openingId, ({ swingSide }) => ({ swingSide: getOppositeSide(swingSide) }));
}

/** The opening takes the style's size, around the same centre where the free span allows. */
export function setOpeningStyle(
  floor: Floor,
  { openingId, style }: OpeningTarget & { style: OpeningStyle },
): EditResult {
  return editOpening(floor, openingId, (opening) => {
    const error = findStyleError(style);
    if (error) return error;
    if (style.id === opening.styleId) return {};
    const span = getOwnFreeSpan(floor, opening);
    const width = Math.min(style.defaultWidth, span.end - span.start);
    const offset = clamp(opening.offset + (opening.width - width) / 2, span.start, span.end - width);
    return { ...getStyleFields(style, floor.wallHeight), width, offset };
  });
}

export function deleteOpening(floor: Floor, { openingId }: OpeningTarget): EditResult {
  const openings = removeRecords(floor.openings, ({ id }) => id === openingId);
  return openings === floor.openings ? refuseEdit(SELECTION_NOT_FOUND) : acceptEdit({ ...floor, openings });
}

function editOpening(
  floor: Floor,
  openingId: string,
  getChanges: (opening: Opening) => Partial<Opening> | EditError,
): EditResult {
  const opening = floor.openings.find(({ id }) => id === openingId);
  if (!opening) return refuseEdit(SELECTION_NOT_FOUND);
  const changes = getChanges(opening);
  if ('code' in changes) return refuseEdit(changes);
  return acceptEdit(updateRecord(floor, { openings: updateRecordById(floor.openings, openingId, changes) }));
}

function findStyleError({ defaultWidth, defaultHeight, sillHeight }: OpeningStyle): EditError | null {
  const sizeRange = { min: MIN_OPENING_SIZE, max: WALL_LENGTH_RANGE.max };
  return (
    findRangeError(defaultWidth, sizeRange, 'openingWidthOutOfRange') ??
    findRangeError(defaultHeight, sizeRange, 'openingHeightOutOfRange') ??
    findRangeError(sillHeight, { min: 0, max: WALL_HEIGHT_RANGE.max }, 'sillHeightOutOfRange')
  );
}

/** A style that is taller than the wall is lowered to fit. */
function getStyleFields(style: OpeningStyle, wallHeight: number) {
  const height = Math.min(style.defaultHeight, wallHeight);
  const sillHeight = Math.min(style.sillHeight, wallHeight - height);
  return { styleId: style.id, kind: style.kind, swingLeafCount: style.swingLeafCount, height, sillHeight };
}

function refuseOpeningWidth(freeSpans: Span[], width: number): EditResult {
  const maximum = roundDownToCentimetre(Math.max(0, ...freeSpans.map(({ start, end }) => end - start)));
  return refuseEdit({ code: 'noSpaceForOpening', lengths: { width, maximum } });
}

/** Makes the limits that the message shows, to the centimetre, values that are accepted when typed. */
function roundRangeInwards(error: EditError): EditError {
  const { minimum, maximum } = error.lengths!;
  return {
    ...error,
    lengths: { minimum: Math.abs(roundUpToCentimetre(minimum)), maximum: roundDownToCentimetre(maximum) },
  };
}
