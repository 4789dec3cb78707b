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

type Progress = {
  markers: Obstacle[];
  freeFaces: Map<string | null, WallFace[]>;
  /** The faces that have a dimension or a row of the table. */
  labelledFaces: Set<WallFace>;
  result: PlanLabels;
};

const OVERALL_ROW_GAP = 14;

/** Labels every wall face, opening and room, clear of `markers`. */
export function layoutPlanLabels(layout: SheetLayout, markers: Obstacle[]): PlanLabels {
  const { geometry } = layout.scene;
  const progress: Progress = {
    markers,
    freeFaces: findFreeFaces(geometry),
    labelledFaces: new Set(),
    result: { spaces: [], unlabelledFaces: [], unlabelledRooms: [] },
  };
  layoutOutside(layout, progress);
  geometry.rooms.forEach((room) => layoutRoom(layout, progress, room));
  progress.result.spaces.forEach((space) => addBackdrops(layout.annotations, space));
  return progress.result;
}

function layoutOutside(layout: SheetLayout, progress: Progress): void {
  const { scene, annotations, text } = layout;
  const outside = createOutsideSpace(scene);
  outside.blocked.push(...progress.markers);
  progress.result.spaces.push(outside);

  const faces = scene.geometry.rooms
    .flatMap(({ measurement }) => measurement.faces)
    .filter((face) => isExteriorFace(scene.geometry, face));
  faces.forEach((face) => placeOpeningChain(layout, outside, face, 'behind'));
  faces.forEach((face) => {
    if (placeOutsideLength(layout, outside, face)) progress.labelledFaces.add(face);
  });
  placeFreeFaces(layout, progress, outside, null);
  const style = SHEET_TEXT_STYLES.overallDimension;
  placeOverallDimensions(annotations, outside, scene, {
    text,
    style,
    rowGap: OVERALL_ROW_GAP,
    allowsOverhang: true,
  });
}

function layoutRoom(layout: SheetLayout, progress: Progress, room: RoomGeometry): void {
  const { scene } = layout;
  const { markers, labelledFaces, result } = progress;
  const { faces } = room.measurement;
  const space = createRoomSpace(scene, room);
  const roomBounds = toScreenBounds(room.bounds, scene.transform);
  space.blocked.push(...markers.filter(({ bounds }) => doBoundsOverlap(bounds, roomBounds)));
  result.spaces.push(space);

  faces
    .filter((face) => !isExteriorFace(scene.geometry, face))
    .forEach((face) => placeOpeningChain(layout, space, face, 'front'));
  groupFacesBySpan(faces).forEach((group) => placeGroupLength(layout, progress, space, group));
  placeFreeFaces(layout, progress, space, room.room.id);
  if (!placeCaption(layout, space, room)) result.unlabelledRooms.push(room);
  faces
    .filter((face) => !labelledFaces.has(face) && !hasOpeningChain(layout, face))
    .forEach((face) => placeRepeatedLength(layout, space, face));
}

/** Gives faces of the same span one dimension, or else one row of the table. */
function placeGroupLength(
  layout: SheetLayout,
  { labelledFaces, result }: Progress,
  space: LabelSpace,
  group: WallFace[],
): void {
  if (group.some((face) => labelledFaces.has(face))) return;
  const dimensionedFace = placeInsideLength(layout, space, group);
  if (!dimensionedFace) result.unlabelledFaces.push(group[0]);
  labelledFaces.add(dimensionedFace ?? group[0]);
}

function placeFreeFaces(
  layout: SheetLayout,
  { freeFaces, result }: Progress,
  space: LabelSpace,
  roomId: string | null,
): void {
  freeFaces.get(roomId)?.forEach((face) => {
    placeOpeningChain(layout, space, face, 'front');
    const isPlaced =
      placeInsideLength(layout, space, [face]) !== null || placeOutsideLength(layout, space, face);
    if (!isPlaced) result.unlabelledFaces.push(face);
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
