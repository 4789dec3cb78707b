import { getBoundsCenter } from '@/domain/geometry/bounds';
import type { ViewTransform } from '@/rendering/drawing/viewTransform';
import { areTransformsClose, zoomTransform } from './cameraMath';
import { createFrameAnchor, createViewAnchor, getCameraTarget, getInitialTransform } from './cameraTarget';
import type { CameraAnchor, CameraIntent, CameraScene } from './cameraTarget';

export type CameraMove = { from: ViewTransform; to: ViewTransform; isAnimated: boolean };

export type CameraController = ReturnType<typeof createCameraController>;

/** Decides when and where the camera moves. It never moves under a finger. */
export function createCameraController(
  initialScene: CameraScene,
  initialTransform: ViewTransform,
  onMove: (move: CameraMove) => void,
) {
  let scene = initialScene;
  let transform = initialTransform;
  let intent: CameraIntent = { isFitted: true, anchor: null };
  // Recorded when the user sets the view. At a resize it is too late: the insets change before the size does.
  let userView = createViewAnchor(transform, scene);
  let isTouching = false;
  let hasDeferredUpdate = false;

  function moveTo(target: ViewTransform, isAnimated = true): void {
    if (areTransformsClose(target, transform)) return;
    const from = transform;
    transform = target;
    onMove({ from, to: target, isAnimated });
  }

  function updateTarget(isAnimated = true): void {
    hasDeferredUpdate = isTouching;
    if (!isTouching) moveTo(getCameraTarget(transform, intent, scene), isAnimated);
  }

  function getResizeAnchor(nextScene: CameraScene): CameraAnchor {
    return intent.isFitted ? createViewAnchor(getInitialTransform(nextScene), nextScene) : userView;
  }

  return {
    setScene(nextScene: CameraScene): void {
      if (nextScene === scene) return;
      const isResized =
        nextScene.size.width !== scene.size.width || nextScene.size.height !== scene.size.height;
      if (isResized) intent = { ...intent, anchor: intent.anchor ?? getResizeAnchor(nextScene) };
      else if (intent.isFitted && !scene.focus) intent = { ...intent, anchor: null };
      scene = nextScene;
      updateTarget(!isResized);
    },
    fitFloor(): void {
      intent = { isFitted: true, anchor: null };
      moveTo(getCameraTarget(transform, intent, { ...scene, focus: null }));
    },
    frameFocus(): void {
      if (!scene.focus) return;
      intent = { ...intent, anchor: createFrameAnchor(scene.focus) };
      updateTarget();
    },
    zoomBy(factor: number): void {
      intent = { isFitted: false, anchor: null };
      moveTo(zoomTransform(transform, getBoundsCenter(scene.visibleBounds), factor));
      userView = createViewAnchor(transform, scene);
    },
    /** A touch stops an animation at `liveTransform`. */
    beginTouch(liveTransform: ViewTransform): void {
      isTouching = true;
      hasDeferredUpdate = !areTransformsClose(liveTransform, transform);
      transform = liveTransform;
      // The user now works in this view, so it stays when the selection ends.
      if (intent.anchor && scene.focus) intent = { isFitted: false, anchor: null };
      else intent = { ...intent, anchor: null };
    },
    endTouch(liveTransform: ViewTransform): void {
      isTouching = false;
      userView = createViewAnchor(liveTransform, scene);
      if (!areTransformsClose(liveTransform, transform)) {
        intent = { isFitted: false, anchor: null };
        transform = liveTransform;
      } else if (hasDeferredUpdate) {
        updateTarget();
      }
    },
  };
}
