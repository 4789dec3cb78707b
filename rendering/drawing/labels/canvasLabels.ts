import { doBoundsOverlap, expandBounds } from '@/domain/geometry/bounds';
import type { Bounds } from '@/domain/geometry/bounds';
import { getConstraintSpans } from '@/domain/plan';
import type { DrawingText } from '../drawingTypes';
import type { RoomGeometry } from '../floorGeometry';
import { DIMENSION_MARGIN, PLAN_COLORS, ZOOMED_SCALE } from '../planStyle';
import { toScreenBounds } from '../viewTransform';
import { addBackdrops, createAnnotations } from './annotations';
import type { Annotations } from './annotations';
import {
  createFreeWallDimensions,
  createInsideDimensions,
  OUTSIDE_DIMENSION_STYLE,
  placeOutsideChains,
  placeSplitConstraints,
} from './canvasDimensions';
import type { CanvasLayout } from './canvasDimensions';
import { createOutsideSpace, createRoomSpace } from './createSpaces';
import type { FloorScene } from '../floorScene';
import { addDimension, chooseDimension } from './dimension';
import type { Dimension } from './dimension';
import { findFreeFaces } from './faceDimensions';
import { overlapsAny } from './labelSpace';
import type { LabelSpace } from './labelSpace';
import { placeOverallDimensions } from './overallDimensions';
import { createFullCaptions, createReducedCaptions } from './roomCaptions';
import type { CaptionContent } from './roomCaptions';
import { placeRoomLabel } from './roomLabel';

type CanvasLabelOptions = {
  text: DrawingText;
  showsDimensions: boolean;
  selectedRoomId?: string;
  hiddenFaceId?: string;
};

const FONT_SIZES = { normal: { name: 11, area: 10 }, zoomed: { name: 13, area: 12 } };

/** Screen points. */
const OVERALL_ROW_GAP = 8;
const MIN_LABELLED_ROOM_SIZE = { width: 32, height: 13 };

/** Lays out the names, areas and dimensions of `scene`. Whatever has no space at this zoom is left out. */
export function layoutCanvasLabels(scene: FloorScene, options: CanvasLabelOptions): Annotations {
  const { text, showsDimensions, selectedRoomId, hiddenFaceId } = options;
  const layoutBounds = expandBounds(scene.bounds, DIMENSION_MARGIN / scene.transform.scale);
  const rooms = scene.geometry.rooms.filter((room) => doBoundsOverlap(room.bounds, layoutBounds));
  const annotations = createAnnotations();
  const layout: CanvasLayout = {
    scene,
    annotations,
    text,
    selectedRoomId,
    hiddenFaceId,
    constraintIdsByFaceId: new Map(),
  };
  if (showsDimensions) layoutDimensionedRooms(layout, rooms);
  else rooms.forEach((room) => layoutRoom(layout, room, []));
  return annotations;
}

function layoutDimensionedRooms(layout: CanvasLayout, rooms: RoomGeometry[]): void {
  const { scene, annotations, text, constraintIdsByFaceId } = layout;
  const spans = getConstraintSpans(scene.geometry.floor);
  spans.forEach(
    ({ faceId, constraintId }) => faceId !== null && constraintIdsByFaceId.set(faceId, constraintId),
  );
  const freeFaces = findFreeFaces(scene.geometry);
  const getFreeWallDimensions = (roomId: string | null) =>
    (freeFaces.get(roomId) ?? []).map((face) => createFreeWallDimensions(layout, face));

  const outside = createOutsideSpace(scene);
  const insideGroups = placeOutsideChains(layout, outside, rooms);
  getFreeWallDimensions(null).forEach((alternatives) =>
    addDimension(annotations, outside, chooseDimension(outside, alternatives)),
  );
  // The caller draws the selected face's dimension where the overall row would be.
  if (layout.hiddenFaceId === undefined) {
    placeOverallDimensions(annotations, outside, scene, {
      text,
      style: OUTSIDE_DIMENSION_STYLE,
      rowGap: OVERALL_ROW_GAP,
    });
  }
  addBackdrops(annotations, outside);

  rooms.forEach((room, index) => {
    const faceDimensions = insideGroups[index].map((group) => createInsideDimensions(layout, group));
    layoutRoom(layout, room, faceDimensions.concat(getFreeWallDimensions(room.room.id)));
  });
  placeSplitConstraints(
    layout,
    spans.filter(({ faceId }) => faceId === null),
  );
}

/** Each element of `dimensions` lists the alternatives for one length. */
function layoutRoom(layout: CanvasLayout, room: RoomGeometry, dimensions: Dimension[][]): void {
  const { scene, annotations } = layout;
  const bounds = toScreenBounds(room.bounds, scene.transform);
  const { width, height } = MIN_LABELLED_ROOM_SIZE;
  if (bounds.maxX - bounds.minX < width || bounds.maxY - bounds.minY < height) return;
  const space = createRoomSpace(scene, room);
  if (room.room.id === layout.selectedRoomId) space.backdropColor = PLAN_COLORS.selectionSurface;

  // The name comes first, but keeps off the dimensions' preferred positions where it can.
  const preferred = dimensions.map((alternatives) => chooseDimension(space, alternatives));
  const reserved = preferred.flatMap((choice) => (choice ? [choice.label.obstacle] : []));
  placeCaption(layout, { ...space, avoided: space.avoided.concat(reserved) }, room, bounds);
  preferred.forEach((choice, index) => {
    const isTaken = choice !== null && overlapsAny(choice.label.obstacle, space.labels);
    addDimension(annotations, space, isTaken ? chooseDimension(space, dimensions[index]) : choice);
  });
  addBackdrops(annotations, space);
}

function placeCaption(layout: CanvasLayout, space: LabelSpace, room: RoomGeometry, bounds: Bounds): void {
  const content = getCaptionContent(layout, room);
  const roomId = room.room.id;
  if (placeRoomLabel(layout.annotations, space, { roomId, bounds, captions: createFullCaptions(content) }))
    return;
  const captions = createReducedCaptions(content, bounds.maxX - bounds.minX);
  placeRoomLabel(layout.annotations, space, { roomId, bounds, captions });
}

function getCaptionContent(
  { scene, text, selectedRoomId }: CanvasLayout,
  { room, measurement }: RoomGeometry,
): CaptionContent {
  const fontSizes = scene.transform.scale >= ZOOMED_SCALE ? FONT_SIZES.zoomed : FONT_SIZES.normal;
  const selectionColor = room.id === selectedRoomId ? PLAN_COLORS.selectionText : null;
  return {
    name: text.getRoomName(room),
    area: text.formatArea(measurement.area),
    nameStyle: {
      fontSize: fontSizes.name,
      fontWeight: 'medium',
      color: selectionColor ?? PLAN_COLORS.roomName,
    },
    areaStyle: {
      fontSize: fontSizes.area,
      fontWeight: 'regular',
      color: selectionColor ?? PLAN_COLORS.roomArea,
    },
  };
}
