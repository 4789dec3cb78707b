import type { OpeningShape } from '@/domain/plan/measurementTypes';
import type { Outline } from '@/domain/plan/snapping/alignOutline';
import type { SnapLine, SnapOptions } from '@/domain/plan/snapping/snapLines';
import { getSnapResolution } from '@/domain/plan/snapping/snapResolution';
import type { Floor, SegmentEnd } from '@/domain/plan/types';
import type { Drawing } from '@/rendering/drawing/drawingTypes';
import type { Size } from '@/rendering/drawing/viewTransform';
import { selectDraftOutline } from '@/services/redux/draftSlice';
import {
  selectActiveFloor,
  selectFloorBelow,
  selectMovingEnd,
  selectSelection,
} from '@/services/redux/selectors';
import type { AppDispatch, RootState } from '@/services/redux/types';
import type { Annotations, AnnotationView } from '../canvas/annotations/types';
import type { ToolContext } from './types';

/** What a drag shows in place of the selection's or the draft's annotations. */
export type ToolPreview = {
  annotations: Annotations;
  /** A floor, which may be cropped to the canvas, before and after its walls moved. */
  floors?: { initial: Floor; moved: Floor };
  /** An opening at its new position. The base drawing omits the opening with the same id. */
  openingShape?: OpeningShape;
};

/** The context of the tools that edit walls, rooms and openings. */
export type PlanToolContext = ToolContext &
  AnnotationView & {
    /** The floor, then the floor below it if there is one. */
    snapFloors: Floor[];
    canvasSize: Size;
    movingEnd: SegmentEnd | null;
    joineryStyleId: string;
    draft: Outline;
    /** The base drawing. Its origin is `OVERSCAN` points above and left of the canvas's. */
    drawing: Drawing;
    formatArea: (squareMetres: number) => string;
    showPreview: (preview: ToolPreview | null) => void;
    dispatch: AppDispatch;
  };

/** The part of a tool's context that the store holds. */
export function selectToolState(state: RootState) {
  const floor = selectActiveFloor(state);
  const floorBelow = selectFloorBelow(state);
  return {
    floor,
    snapFloors: floorBelow ? [floor, floorBelow] : [floor],
    selection: selectSelection(state),
    movingEnd: selectMovingEnd(state),
    joineryStyleId: state.editor.joineryStyleId,
    draft: selectDraftOutline(state),
  };
}

export function createSnapOptions(
  lines: SnapLine[],
  { transform }: Pick<ToolContext, 'transform'>,
): SnapOptions {
  return { lines, resolution: getSnapResolution(transform.scale) };
}

/** Returns a function that takes the number of active snaps on each move, and plays a haptic when it grows. */
export function createSnapFeedback({ playSnapHaptic }: ToolContext): (snapCount: number) => void {
  let previousSnapCount = 0;
  return (snapCount) => {
    if (snapCount > previousSnapCount) playSnapHaptic();
    previousSnapCount = snapCount;
  };
}
