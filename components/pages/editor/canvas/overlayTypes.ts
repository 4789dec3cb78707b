import type { Bounds } from '@/domain/geometry/bounds';
import type { Floor } from '@/domain/plan/types';
import type { ViewTransform } from '@/rendering/drawing/viewTransform';
import type { Selection } from '@/services/redux/editorSlice';

/**
 * The props of a layer above the base drawing. A layer is positioned absolutely in canvas points and takes
 * no touches: tools hit-test its handles. The canvas moves it during a pan or pinch.
 */
export type OverlayProps = {
  floor: Floor;
  selection: Selection | null;
  transform: ViewTransform;
  /** The part of the canvas that no panel covers, in canvas points. */
  visibleBounds: Bounds;
};
