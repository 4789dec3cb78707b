import { doBoundsOverlap, expandBounds } from '@/domain/geometry/bounds';
import type { Bounds } from '@/domain/geometry/bounds';
import { getDirection, getNormal } from '@/domain/geometry/vector';
import { getConstraintSpans } from '@/domain/plan';
import type { ConstraintSpan, WallFace } from '@/domain/plan/measurementTypes';
import type { DrawingText, LabelStyle } from '../drawingTypes';
import type { RoomGeometry } from '../floorGeometry';
import { DIMENSION_MARGIN, DIMENSION_OFFSET, PLAN_COLORS } from '../planStyle';
import { toScreenBounds } from '../viewTransform';
import { addBackdrops, createAnnotations } from './annotations';
import type { Annotations } from './annotations';
import { createOutsideSpace, createRoomSpace, createWallObstacle } from './createSpaces';
import type { LabelScene } from './createSpaces';
import { findDimensionLabel, placeDimension } from './dimension';
import type { Dimension } from './dimension';
import {
  findFreeFaces,
  getInsideLine,
  getOutsideLine,
  groupFacesBySpan,
  haveSameSpan,
  isExteriorFace,
} from './faceDimensions';
import type { DimensionLine } from './faceDimensions';
import { createBoundsObstacle } from './labelSpace';
import type { LabelSpace } from './labelSpace';
import { placeOverallDimensions } from './overallDimensions';
import { createFullCaptions, createReducedCaptions } from './roomCaptions';
import { placeRoomLabel } from './roomLabel';

export type CanvasLabelOptions = {
  text: DrawingText;
  showsDimensions: boolean;
  selectedRoomId?: string;
  hiddenFaceId?: string;
};

type Layout = CanvasLabelOptions & {
  scene: LabelScene;
  annotations: Annotations;
  outside: LabelSpace;
  constraintIdsByFaceId: Map<string, string>;
  /** The faces that have a dimension outside the building. */
  outsideFaces: WallFace[];
};

const DIMENSION_STYLE: LabelStyle = {
  fontSize: 10.5,
  fontWeight: 'regular',
  color: PLAN_COLORS.dimensionText,
};
const INSIDE_DIMENSION_STYLE: LabelStyle = { ...DIMENSION_STYLE, fontSize: 9.5 };
const FONT_SIZES = { normal: { name: 11, area: 10 }, zoomed: { name: 13, area: 12 } };

/** Points per metre. From the first, rooms have dimensions inside; from the second, also those that a chain repeats. */
const INSIDE_DIMENSION_SCALE = 26;
const ZOOMED_SCALE = 58;

/** Screen points. */
const INSIDE_OFFSET = 9;
const SPLIT_CONSTRAINT_OFFSET = 24;
const OVERALL_ROW_GAP = 8;
const MIN_DIMENSION_LENGTH = 28;
const MIN_LABELLED_ROOM_SIZE = { width: 28, height: 13 };

/** Lays out the names, areas and dimensions within `bounds`. Whatever has no space at this zoom is left out. */
export function layoutCanvasLabels(
  scene: LabelScene,
  bounds: Bounds,
  options: CanvasLabelOptions,
): Annotations {
  const { geometry, transform } = scene;
  const layoutBounds = expandBounds(bounds, DIMENSION_MARGIN / transform.scale);
  const rooms = geometry.rooms.filter((room) => doBoundsOverlap(room.bounds, layoutBounds));
  const spans = options.showsDimensions ? getConstraintSpans(geometry.floor) : [];
  const layout: Layout = {
    ...options,
    scene,
    annotations: createAnnotations(),
    outside: createOutsideSpace(scene),
    constraintIdsByFaceId: new Map(
      spans.flatMap(({ faceId, constraintId }) => (faceId ? [[faceId, constraintId]] : [])),
    ),
    outsideFaces: [],
  };
  const freeFaces = options.showsDimensions ? findFreeFaces(geometry) : new Map<string | null, WallFace[]>();
  const insideGroups = rooms.map((room) => placeOutsideDimensions(layout, room));
  freeFaces.get(null)?.forEach((face) => placeFreeFace(layout, layout.outside, face));
  if (options.showsDimensions) {
    placeOverallDimensions(layout.annotations, layout.outside, scene, {
      text: options.text,
      style: DIMENSION_STYLE,
      rowGap: OVERALL_ROW_GAP,
    });
  }
  addBackdrops(layout.annotations, layout.outside);
  rooms.forEach((room, index) =>
    layoutRoom(layout, room, insideGroups[index], freeFaces.get(room.room.id) ?? []),
  );
  placeSplitConstraints(
    layout,
    spans.filter(({ faceId }) => faceId === null),
  );
  return layout.annotations;
}

/** Returns the room's groups of faces that still lack a dimension. */
function placeOutsideDimensions(layout: Layout, { measurement }: RoomGeometry): WallFace[][] {
  if (!layout.showsDimensions) return [];
  const { scene, outside, outsideFaces } = layout;
  const faces = measurement.faces.filter(
    ({ length }) => length * scene.transform.scale >= MIN_DIMENSION_LENGTH,
  );
  return groupFacesBySpan(faces).filter((group) => {
    if (isRepeated(layout, group)) return false;
    const face = group.find(
      (candidate) =>
        isExteriorFace(scene.geometry, candidate) &&
        placeGroup(layout, outside, group, candidate, getOutsideLine(scene, candidate, DIMENSION_OFFSET)),
    );
    if (face) outsideFaces.push(face);
    return !face;
  });
}

/** True when an outside chain already gives the group's length, and nothing calls for showing it again. */
function isRepeated(layout: Layout, group: WallFace[]): boolean {
  return (
    !needsOwnDimension(layout, group) &&
    layout.scene.transform.scale < ZOOMED_SCALE &&
    layout.outsideFaces.some((face) => haveSameSpan(face, group[0]))
  );
}

function needsOwnDimension({ selectedRoomId, constraintIdsByFaceId }: Layout, group: WallFace[]): boolean {
  return group[0].roomId === selectedRoomId || group.some(({ id }) => constraintIdsByFaceId.has(id));
}

function layoutRoom(layout: Layout, room: RoomGeometry, groups: WallFace[][], freeFaces: WallFace[]): void {
  const { scene, annotations } = layout;
  const bounds = toScreenBounds(room.bounds, scene.transform);
  const { width, height } = MIN_LABELLED_ROOM_SIZE;
  if (bounds.maxX - bounds.minX < width || bounds.maxY - bounds.minY < height) return;
  const space = createRoomSpace(scene, room);
  placeCaption(layout, space, room, bounds);
  groups.forEach((group) => {
    const isShown =
      needsOwnDimension(layout, group) ||
      (scene.transform.scale >= INSIDE_DIMENSION_SCALE && !isRepeated(layout, group));
    if (isShown) placeInsideGroup(layout, space, group);
  });
  freeFaces.forEach((face) => placeFreeFace(layout, space, face));
  addBackdrops(annotations, space);
}

function placeCaption(
  layout: Layout,
  space: LabelSpace,
  { room, measurement }: RoomGeometry,
  bounds: Bounds,
): void {
  const { scene, text, annotations } = layout;
  const fontSizes = scene.transform.scale >= ZOOMED_SCALE ? FONT_SIZES.zoomed : FONT_SIZES.normal;
  const isSelected = room.id === layout.selectedRoomId;
  const content = {
    name: text.getRoomName(room),
    area: text.formatArea(measurement.area),
    nameStyle: {
      fontSize: fontSizes.name,
      fontWeight: 'medium',
      color: isSelected ? PLAN_COLORS.selectionText : PLAN_COLORS.roomName,
    },
    areaStyle: {
      fontSize: fontSizes.area,
      fontWeight: 'regular',
      color: isSelected ? PLAN_COLORS.selectionText : PLAN_COLORS.roomArea,
    },
  } as const;
  const roomId = room.id;
  if (placeRoomLabel(annotations, space, { roomId, bounds, captions: createFullCaptions(content) })) return;
  placeRoomLabel(annotations, space, {
    roomId,
    bounds,
    captions: createReducedCaptions(content, bounds.maxX - bounds.minX),
  });
}

/** Of two opposite faces, takes the one where the label covers no furniture. */
function placeInsideGroup(layout: Layout, space: LabelSpace, group: WallFace[]): void {
  const getLine = (face: WallFace) => getInsideLine(face, face.normal, INSIDE_OFFSET, layout.scene.transform);
  const labels = group.map((face) =>
    findDimensionLabel(space, createDimension(layout, space, group, face, getLine(face))),
  );
  const face = group.find((_, index) => labels[index]?.isClear) ?? group.find((_, index) => labels[index]);
  if (face) placeGroup(layout, space, group, face, getLine(face));
}

function placeFreeFace(layout: Layout, space: LabelSpace, face: WallFace): void {
  const { scene } = layout;
  if (placeGroup(layout, space, [face], face, getOutsideLine(scene, face, DIMENSION_OFFSET))) return;
  placeGroup(
    layout,
    space,
    [face],
    face,
    getInsideLine(face, face.normal, DIMENSION_OFFSET, scene.transform),
  );
}

function placeGroup(
  layout: Layout,
  space: LabelSpace,
  group: WallFace[],
  face: WallFace,
  line: DimensionLine,
): boolean {
  if (face.id === layout.hiddenFaceId) return true;
  return placeDimension(layout.annotations, space, createDimension(layout, space, group, face, line));
}

/** A tap on the label edits the group's locked face, so that retyping replaces that lock. */
function createDimension(
  layout: Layout,
  space: LabelSpace,
  group: WallFace[],
  face: WallFace,
  line: DimensionLine,
): Dimension {
  const { text, constraintIdsByFaceId } = layout;
  const editedFace = [face, ...group].find(({ id }) => constraintIdsByFaceId.has(id)) ?? face;
  return {
    ...line,
    key: `face-${face.id}`,
    texts: [text.formatLength(face.length), text.formatDecimal(face.length)],
    style: space === layout.outside ? DIMENSION_STYLE : INSIDE_DIMENSION_STYLE,
    faceId: editedFace.id,
    constraintId: constraintIdsByFaceId.get(editedFace.id),
  };
}

/** A lock on a face that a partition has split spans several rooms, so it is checked against every label. */
function placeSplitConstraints({ scene, annotations, text }: Layout, spans: ConstraintSpan[]): void {
  if (spans.length === 0) return;
  const { geometry, transform } = scene;
  const space: LabelSpace = {
    containsPoint: () => true,
    blocked: geometry.wallShapes.map((shape) => createWallObstacle(shape, transform)),
    labels: annotations.labels.map(({ hitBox }) => createBoundsObstacle(hitBox)),
    avoided: [],
  };
  spans.forEach((span) => {
    const { constraintId, start, end, length } = span;
    const line = getInsideLine(span, getNormal(getDirection(start, end)), SPLIT_CONSTRAINT_OFFSET, transform);
    const texts = [text.formatLength(length)];
    placeDimension(annotations, space, {
      ...line,
      key: `constraint-${constraintId}`,
      texts,
      style: INSIDE_DIMENSION_STYLE,
      constraintId,
    });
  });
}
