import type { Bounds } from '@/domain/geometry/bounds';
import type { Point } from '@/domain/geometry/vector';
import type { EditResult } from '@/domain/plan/editResult';
import type { Floor } from '@/domain/plan/types';
import type { ScreenPoint, ViewTransform } from '@/rendering/drawing/viewTransform';
import type { Selection } from '@/services/redux/editorSlice';
import type { FurniturePanelView } from '@/services/redux/furnitureEditorSlice';
import type { EditKind } from '@/services/redux/planSlice';
import type { PreviewChannel } from '../canvas/previewChannel';
import type { FurniturePreview } from '../furniture/furniturePreview';

/** One finger position. `screen` is in points from the canvas's top-left corner. */
export type CanvasPointer = { plan: Point; screen: ScreenPoint };

/** What a tool may read and do. The values are those at touch-down; they hold until release. */
export type ToolContext = {
  floor: Floor;
  selection: Selection | null;
  transform: ViewTransform;
  /** The part of the canvas that no panel covers, in canvas points. */
  visibleBounds: Bounds;
  /** While it holds a preview, the base drawing omits that item. Cleared when the touch ends. */
  furniturePreview: PreviewChannel<FurniturePreview>;
  select: (selection: Selection | null) => void;
  /** Stores an accepted edit as one undo step, or reports a refused one. Returns `result.ok`. */
  commitEdit: (result: EditResult, editKind: EditKind) => boolean;
  playSnapHaptic: () => void;
  playContactHaptic: () => void;
  formatLength: (metres: number) => string;
  showFurniturePanelView: (view: FurniturePanelView) => void;
};

/** The `dragging` state of a touch. Its preview is cleared after `onRelease`, and on cancellation. */
export type DragHandler = {
  onMove: (pointer: CanvasPointer) => void;
  /** Not called when a second finger or the system cancels the touch. */
  onRelease: () => void;
};

/** The `pointing` state of a touch: what each outcome of the touch-down does. */
export type PressHandler = {
  onTap?: () => void;
  /** The finger has rested. It may still drag afterwards, but its release is not a tap. */
  onLongPress?: () => void;
  /** Called once the finger leaves the tap slop, before the first `onMove`. If absent, the drag pans. */
  startDrag?: () => DragHandler;
};
