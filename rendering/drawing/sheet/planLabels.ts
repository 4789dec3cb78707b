import { doBoundsOverlap } from '@/domain/geometry/bounds';
import type { WallFace } from '@/domain/plan/measurementTypes';
import type { RoomGeometry } from '../floorGeometry';
import { addBackdrops } from '../labels/annotations';
import { createOutsideSpace, createRoomSpace } from '../labels/createSpaces';
import { findFreeFaces, groupFacesBySpan, isExteriorFace } from '../labels/faceDimensions';
import type { LabelSpace, Obstacle } from '../labels/labelSpace';
import { placeOverallDimensions } from '../labels/overallDimensions';
import { createFullCaptions } from '../labels/roomCaptions';
import { placeRoomLabel } from '../labels/roomLabel';
import { toScreenBounds } from '../viewTransform';
import {
  hasOpeningChain,
  placeInsideLength,
  placeOpeningChain,
  placeOutsideLength,
  placeRepeatedLength,
} from './sheetDimensions';
import type { SheetLayout } from './sheetDimensions';
import { SHEET_TEXT_STYLES } from './sheetStyle';

export type PlanLabels = {
  spaces: LabelSpace[];
  /** What found no space on the plan, and so goes into the table. */
  unlabelledFaces: WallFace[];
  unlabelledRooms: RoomGeometry[];
};

const OVERALL_ROW_GAP = 14;

/** Labels every wall face, opening and room, clear of `markers`. */
export function layoutPlanLabels(layout: SheetLayout, markers: Obstacle[]): PlanLabels {
  const { scene, annotations, text } = layout;
  const { geometry, transform } = scene;
  const freeFaces = findFreeFaces(geometry);
  const outside = createOutsideSpace(scene);
  outside.blocked.push(...markers);
  const exteriorFaces = geometry.rooms
    .flatMap(({ measurement }) => measurement.faces)
    .filter((face) => isExteriorFace(geometry, face));
  exteriorFaces.forEach((face) => placeOpeningChain(layout, outside, face, 'behind'));
  const labelledFaces = new Set(exteriorFaces.filter((face) => placeOutsideLength(layout, outside, face)));
  const result: PlanLabels = {
    spaces: [outside],
    unlabelledFaces: placeFreeFaces(layout, outside, freeFaces.get(null)),
    unlabelledRooms: [],
  };
  const style = SHEET_TEXT_STYLES.overallDimension;
  placeOverallDimensions(annotations, outside, scene, {
    text,
    style,
    rowGap: OVERALL_ROW_GAP,
    allowsOverhang: true,
  });

  geometry.rooms.forEach((room) => {
    const space = createRoomSpace(scene, room);
    const roomBounds = toScreenBounds(room.bounds, transform);
    space.blocked.push(...markers.filter(({ bounds }) => doBoundsOverlap(bounds, roomBounds)));
    result.unlabelledFaces.push(...placeRoomFaces(layout, space, room, labelledFaces));
    result.unlabelledFaces.push(...placeFreeFaces(layout, space, freeFaces.get(room.room.id)));
    if (!placeCaption(layout, space, room)) result.unlabelledRooms.push(room);
    room.measurement.faces
      .filter(
        (face) =>
          !labelledFaces.has(face) &&
          !hasOpeningChain(layout, face) &&
          !result.unlabelledFaces.includes(face),
      )
      .forEach((face) => placeRepeatedLength(layout, space, face));
    result.spaces.push(space);
  });
  result.spaces.forEach((space) => addBackdrops(annotations, space));
  return result;
}

/** Gives each span of the room one dimension, extends `labelledFaces`, and returns the faces that found no space. */
function placeRoomFaces(
  layout: SheetLayout,
  space: LabelSpace,
  { measurement: { faces } }: RoomGeometry,
  labelledFaces: Set<WallFace>,
): WallFace[] {
  faces
    .filter((face) => !isExteriorFace(layout.scene.geometry, face))
    .forEach((face) => placeOpeningChain(layout, space, face, 'front'));
  return groupFacesBySpan(faces).flatMap((group) => {
    if (group.some((face) => labelledFaces.has(face))) return [];
    const labelledFace = placeInsideLength(layout, space, group);
    if (!labelledFace) return [group[0]];
    labelledFaces.add(labelledFace);
    return [];
  });
}

/** Returns the faces that found no space. */
function placeFreeFaces(layout: SheetLayout, space: LabelSpace, faces: WallFace[] = []): WallFace[] {
  return faces.filter((face) => {
    placeOpeningChain(layout, space, face, 'front');
    return !placeInsideLength(layout, space, [face]) && !placeOutsideLength(layout, space, face);
  });
}

function placeCaption(
  { scene, annotations, text }: SheetLayout,
  space: LabelSpace,
  { room, measurement, bounds }: RoomGeometry,
): boolean {
  const captions = createFullCaptions({
    name: text.getRoomName(room),
    area: text.formatArea(measurement.area),
    nameStyle: SHEET_TEXT_STYLES.roomName,
    areaStyle: SHEET_TEXT_STYLES.roomArea,
  });
  return placeRoomLabel(annotations, space, {
    roomId: room.id,
    bounds: toScreenBounds(bounds, scene.transform),
    captions,
  });
}
