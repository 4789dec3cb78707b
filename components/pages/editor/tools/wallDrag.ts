import { getDistanceToSegment } from '@/domain/geometry/segment';
import type { Segment } from '@/domain/geometry/segment';
import { arePointsEqual, subtractVectors } from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import { getWallFaces } from '@/domain/plan';
import type { EditResult, Floor, WallFace } from '@/domain/plan';
import type { SnappedDisplacement } from '@/domain/plan/snapping/snapDrag';
import type { EditKind } from '@/services/redux/planSlice';
import { memoizeByIdentity } from '@/utils/memoize';
import { annotateDistance, annotateGuides } from '../canvas/annotations/measurements';
import { mergeAnnotations } from '../canvas/annotations/types';
import type { Annotations } from '../canvas/annotations/types';
import { stackOverlappingPills } from '../canvas/pillLayout';
import { createSnapFeedback } from './planToolContext';
import type { PlanToolContext, ToolPreview } from './planToolContext';
import type { CanvasPointer, DragHandler } from './types';

const MAX_READOUT_COUNT = 4;

/** Metres. A smaller change does not show in two decimals. */
const MIN_LENGTH_CHANGE = 0.001;

const NO_DISPLACEMENT: Point = { x: 0, y: 0 };

/** What differs between the drags of a wall, a corner and a room. */
export type WallDragBehavior = {
  editKind: EditKind;
  snapDisplacement: (displacement: Point) => SnappedDisplacement;
  /** Returns the floor to preview `displacement` on. Defaults to the floor at touch-down. */
  selectPreviewFloor?: (displacement: Point) => Floor;
  /** The edit stops short of `displacement` at the plan's limits. */
  applyDisplacement: (floor: Floor, displacement: Point, options: { isPreview: boolean }) => EditResult;
  /** Finds the dragged object on an edited floor: how far it really moved, and its highlight. */
  locateSubject: (floor: Floor) => { displacement: Point; highlight: Partial<Annotations> } | null;
};

/** Parallel walls change alike, and one readout serves them all. */
function isFirstOfLength({ length }: WallFace, index: number, faces: WallFace[]): boolean {
  return index === faces.findIndex((other) => Math.abs(other.length - length) < MIN_LENGTH_CHANGE);
}

/** The faces at touch-down. A face that a drag does not touch keeps its object. */
type InitialFaces = { faces: WallFace[]; lengthById: Map<string, number> };

const getInitialFaces = memoizeByIdentity((floor: Floor): InitialFaces => {
  const faces = getWallFaces(floor);
  return { faces, lengthById: new Map(faces.map(({ id, length }) => [id, length])) };
});

/** Returns the faces nearest to `point` whose length differs from that in `initial`. */
function findChangedFaces(floor: Floor, initial: InitialFaces, point: Point): WallFace[] {
  return getWallFaces(floor)
    .filter((face, index) => face !== initial.faces[index])
    .filter(({ id, length }) => Math.abs((initial.lengthById.get(id) ?? 0) - length) > MIN_LENGTH_CHANGE)
    .map((face) => ({ face, distance: getDistanceToSegment(point, face) }))
    .sort((a, b) => a.distance - b.distance)
    .map(({ face }) => face)
    .filter(isFirstOfLength)
    .slice(0, MAX_READOUT_COUNT);
}

/** Previews the floor with the lengths that change, and commits it on release. */
export function startWallDrag(
  context: PlanToolContext,
  behavior: WallDragBehavior,
  start: CanvasPointer,
): DragHandler {
  const reportSnaps = createSnapFeedback(context);
  let requestedDisplacement: Point | null = null;
  let appliedDisplacement: Point | null = null;
  let wasBlocked = false;

  function showPreview(
    floors: NonNullable<ToolPreview['floors']>,
    parts: { guides: Segment[]; highlight: Partial<Annotations> },
    pointer: CanvasPointer,
  ) {
    const dimensions = findChangedFaces(floors.moved, getInitialFaces(floors.initial), pointer.plan).map(
      (face) => annotateDistance(face, { side: face.normal, finger: pointer.screen }, context),
    );
    const annotations = mergeAnnotations([
      annotateGuides(parts.guides, context),
      parts.highlight,
      ...dimensions,
    ]);
    context.showPreview({
      floors,
      annotations: { ...annotations, pills: stackOverlappingPills(annotations.pills) },
    });
  }

  return {
    onMove(pointer) {
      const { displacement, guides } = behavior.snapDisplacement(subtractVectors(pointer.plan, start.plan));
      if (requestedDisplacement && arePointsEqual(displacement, requestedDisplacement)) return;
      requestedDisplacement = displacement;
      const initialFloor = behavior.selectPreviewFloor?.(displacement) ?? context.floor;
      const result = behavior.applyDisplacement(initialFloor, displacement, { isPreview: true });
      if (!result.ok) return;

      const subject = behavior.locateSubject(result.floor) ?? { displacement, highlight: {} };
      const isBlocked = !arePointsEqual(subject.displacement, displacement, MIN_LENGTH_CHANGE);
      if (isBlocked && !wasBlocked) context.playContactHaptic();
      wasBlocked = isBlocked;
      if (appliedDisplacement && arePointsEqual(subject.displacement, appliedDisplacement)) return;
      appliedDisplacement = subject.displacement;
      reportSnaps(isBlocked ? 0 : guides.length);
      showPreview(
        { initial: initialFloor, moved: result.floor },
        { guides: isBlocked ? [] : guides, highlight: subject.highlight },
        pointer,
      );
    },
    onRelease() {
      if (!requestedDisplacement || arePointsEqual(appliedDisplacement ?? NO_DISPLACEMENT, NO_DISPLACEMENT))
        return;
      context.commitEdit(
        behavior.applyDisplacement(context.floor, requestedDisplacement, { isPreview: false }),
        behavior.editKind,
      );
    },
  };
}
