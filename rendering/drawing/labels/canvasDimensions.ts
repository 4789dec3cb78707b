import { getDirection, getNormal } from '@/domain/geometry/vector';
import type { ConstraintSpan, WallFace } from '@/domain/plan/measurementTypes';
import type { DrawingText, LabelStyle } from '../drawingTypes';
import type { RoomGeometry } from '../floorGeometry';
import { DIMENSION_OFFSET, PLAN_COLORS, ZOOMED_SCALE } from '../planStyle';
import type { Annotations } from './annotations';
import { createWallObstacle } from './createSpaces';
import type { FloorScene } from '../floorScene';
import { placeDimension } from './dimension';
import type { Dimension, DimensionLine } from './dimension';
import {
  createLine,
  getInsideLine,
  getOutsideLine,
  groupFacesBySpan,
  haveSameSpan,
  isExteriorFace,
  isTopOrLeftFace,
} from './faceDimensions';
import { createBoundsObstacle } from './labelSpace';
import type { LabelSpace } from './labelSpace';

export type CanvasLayout = {
  scene: FloorScene;
  annotations: Annotations;
  text: DrawingText;
  constraintIdsByFaceId: Map<string, string>;
  selectedRoomId?: string;
  hiddenFaceId?: string;
};

/** The faces of a room that one dimension describes. */
type FaceGroup = WallFace[];

export const OUTSIDE_DIMENSION_STYLE: LabelStyle = {
  fontSize: 10.5,
  fontWeight: 'regular',
  color: PLAN_COLORS.dimensionText,
};
const INSIDE_DIMENSION_STYLE: LabelStyle = { ...OUTSIDE_DIMENSION_STYLE, fontSize: 9.5 };

/** Points per metre. Below it, only locked faces and the selected room have dimensions inside. */
const MIN_INSIDE_DIMENSION_SCALE = 28;

/** Screen points. */
const INSIDE_OFFSET = 9;
const SPLIT_CONSTRAINT_OFFSET = 24;
const MIN_DIMENSION_LENGTH = 28;

/**
 * Places the chains along the top and the left, then what they lack along the bottom and the right.
 * Returns, for each of `rooms`, the groups that need a dimension inside it.
 */
export function placeOutsideChains(
  layout: CanvasLayout,
  outside: LabelSpace,
  rooms: RoomGeometry[],
): FaceGroup[][] {
  const { scene } = layout;
  const { scale } = scene.transform;
  const chainedFaces: WallFace[] = [];
  const isRepeated = (group: FaceGroup) =>
    scale < ZOOMED_SCALE &&
    !isEmphasized(layout, group) &&
    chainedFaces.some((face) => haveSameSpan(face, group[0]));

  function placeInChain(group: FaceGroup, face: WallFace): boolean {
    if (!isExteriorFace(scene.geometry, face) || isRepeated(group)) return false;
    const line = getOutsideLine(scene, face, DIMENSION_OFFSET);
    const isPlaced =
      face.id === layout.hiddenFaceId ||
      placeDimension(
        layout.annotations,
        outside,
        createDimension(layout, group, face, line, OUTSIDE_DIMENSION_STYLE),
      );
    if (isPlaced) chainedFaces.push(face);
    return isPlaced;
  }

  const filterUnchainedGroups = (groups: FaceGroup[], isTopOrLeft: boolean) =>
    groups.filter(
      (group) => !group.some((face) => isTopOrLeftFace(face) === isTopOrLeft && placeInChain(group, face)),
    );
  return rooms
    .map(({ measurement }) =>
      groupFacesBySpan(measurement.faces).filter(([{ length }]) => length * scale >= MIN_DIMENSION_LENGTH),
    )
    .map((groups) => filterUnchainedGroups(groups, true))
    .map((groups) => filterUnchainedGroups(groups, false))
    .map((groups) =>
      groups.filter(
        (group) => isEmphasized(layout, group) || (scale >= MIN_INSIDE_DIMENSION_SCALE && !isRepeated(group)),
      ),
    );
}

/** Returns one dimension for each face of `group`, as alternatives; none while the caller draws one of them. */
export function createInsideDimensions(layout: CanvasLayout, group: FaceGroup): Dimension[] {
  if (group.some(({ id }) => id === layout.hiddenFaceId)) return [];
  const isOptional = layout.scene.transform.scale < ZOOMED_SCALE && !isEmphasized(layout, group);
  return group.map((face) => {
    const line = getInsideLine(layout.scene, face, INSIDE_OFFSET);
    const dimension = createDimension(layout, group, face, line, INSIDE_DIMENSION_STYLE);
    dimension.isOptional = isOptional;
    return dimension;
  });
}

/** Returns the dimensions on the two sides of a wall that bounds no room, as alternatives. */
export function createFreeWallDimensions(layout: CanvasLayout, face: WallFace): Dimension[] {
  if (face.id === layout.hiddenFaceId) return [];
  const { scene } = layout;
  const lines = [getOutsideLine(scene, face, DIMENSION_OFFSET), getInsideLine(scene, face, DIMENSION_OFFSET)];
  return lines.map((line) => createDimension(layout, [face], face, line, OUTSIDE_DIMENSION_STYLE));
}

/** A lock on a face that a partition has split spans several rooms, so it is checked against every label. */
export function placeSplitConstraints(
  { scene, annotations, text }: CanvasLayout,
  spans: ConstraintSpan[],
): void {
  if (spans.length === 0) return;
  const { geometry, transform } = scene;
  const space: LabelSpace = {
    containsPoint: () => true,
    blocked: geometry.wallShapes.map((shape) => createWallObstacle(shape, transform)),
    labels: annotations.labels.map(({ hitBox }) => createBoundsObstacle(hitBox)),
    backdropColor: PLAN_COLORS.paper,
    avoided: [],
  };
  spans.forEach((span) => {
    const { constraintId, start, end, length } = span;
    const line = createLine(span, getNormal(getDirection(start, end)), SPLIT_CONSTRAINT_OFFSET, transform);
    const texts = [text.formatLength(length)];
    placeDimension(annotations, space, {
      line,
      key: `constraint-${constraintId}`,
      texts,
      style: INSIDE_DIMENSION_STYLE,
      constraintId,
    });
  });
}

/** A locked face and the selected room show their length even where a chain already gives it. */
function isEmphasized({ selectedRoomId, constraintIdsByFaceId }: CanvasLayout, group: FaceGroup): boolean {
  return group[0].roomId === selectedRoomId || group.some(({ id }) => constraintIdsByFaceId.has(id));
}

/** A tap on the label edits the group's locked face, so that retyping replaces that lock. */
function createDimension(
  { text, constraintIdsByFaceId }: CanvasLayout,
  group: FaceGroup,
  face: WallFace,
  line: DimensionLine,
  style: LabelStyle,
): Dimension {
  const isLocked = ({ id }: WallFace) => constraintIdsByFaceId.has(id);
  const editedFace = isLocked(face) ? face : (group.find(isLocked) ?? face);
  return {
    key: `face-${face.id}`,
    line,
    texts: [text.formatLength(face.length), text.formatDecimal(face.length)],
    style,
    faceId: editedFace.id,
    constraintId: constraintIdsByFaceId.get(editedFace.id),
  };
}
