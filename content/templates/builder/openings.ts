import { getDistanceToSegment } from '@/domain/geometry/segment';
import { getDirection, getDistance, offsetPoint } from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import { addOpening, flipOpeningHinge, getWallShapes } from '@/domain/plan';
import type { Floor, RoomMeasurement, WallFace } from '@/domain/plan';
import { roundToStep } from '@/utils/numbers';
import { getJoineryStyle } from '../../joinery';
import type { JoineryStyle } from '../../joinery';
import type { OpeningDefinition, PlacedItem } from './definitions';
import { getEditedFloor } from './getEditedFloor';
import { resolveWallPosition } from './roomSides';

/** Metres by which curtains are wider than their opening, and lower than the ceiling. */
const CURTAIN_OVERHANG = 0.6;
const CURTAIN_HEADROOM = 0.15;
const RADIATOR_WIDTH_RATIO = 0.7;
const CENTIMETRE = 0.01;

function getSizedStyle({ style: styleId, width, height }: OpeningDefinition): JoineryStyle {
  const style = getJoineryStyle(styleId);
  if (style.id !== styleId) throw new Error(`No joinery style has id "${styleId}"`);
  return {
    ...style,
    defaultWidth: width ?? style.defaultWidth,
    defaultHeight: height ?? style.defaultHeight,
  };
}

/** Puts the jambs on whole centimetres, so that the displayed distances add up to the length of `face`. */
function alignCenter(face: WallFace, center: Point, width: number): Point {
  const jambDistance = roundToStep(getDistance(face.start, center) - width / 2, CENTIMETRE);
  return offsetPoint(face.start, getDirection(face.start, face.end), jambDistance + width / 2);
}

export function addRoomOpening(floor: Floor, room: RoomMeasurement, definition: OpeningDefinition): Floor {
  const { face, point } = resolveWallPosition(room, definition.at);
  const [shape] = getWallShapes(floor)
    .filter(({ wall }) => face.wallIds.includes(wall.id))
    .sort((a, b) => getDistanceToSegment(point, a) - getDistanceToSegment(point, b));
  const style = getSizedStyle(definition);
  const result = addOpening(floor, {
    wallId: shape.wall.id,
    position: alignCenter(face, point, style.defaultWidth),
    style,
    swingSide: shape.inside.roomId === room.id ? 'inside' : 'outside',
  });
  const edited = getEditedFloor(result, JSON.stringify(definition));
  if (!definition.isHingeFlipped) return edited;
  const openingId = edited.openings[edited.openings.length - 1].id;
  return getEditedFloor(flipOpeningHinge(edited, { openingId }), definition.style);
}

/** Returns the opening's curtains and radiator. */
export function getOpeningItems(definition: OpeningDefinition, wallHeight: number): PlacedItem[] {
  const { at, curtains, radiator } = definition;
  const { defaultWidth } = getSizedStyle(definition);
  const items: PlacedItem[] = [];
  if (curtains) {
    const size = { width: defaultWidth + CURTAIN_OVERHANG, height: wallHeight - CURTAIN_HEADROOM };
    items.push({ id: 'curtains', at, tint: curtains, ...size });
  }
  if (radiator)
    items.push({ id: radiator, at, width: roundToDecimetre(defaultWidth * RADIATOR_WIDTH_RATIO) });
  return items;
}

function roundToDecimetre(length: number): number {
  return Number(length.toFixed(1));
}
