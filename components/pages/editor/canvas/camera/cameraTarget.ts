import { expandBounds, getBoundsCenter } from '@/domain/geometry/bounds';
import type { Bounds } from '@/domain/geometry/bounds';
import type { Point } from '@/domain/geometry/vector';
import { toPlanPoint } from '@/rendering/drawing/viewTransform';
import type { Insets, Size, ViewTransform } from '@/rendering/drawing/viewTransform';
import {
  createTransform,
  getFittingScale,
  getSizeBounds,
  insetBounds,
  panToReveal,
  zoomToReveal,
} from './cameraMath';

/** A part of the plan that must stay visible, with `margins` in points for its handles and pills. */
export type CameraFocus = { bounds: Bounds; margins: Insets };

export type CameraScene = {
  size: Size;
  /** The part of the canvas that no panel covers. */
  visibleBounds: Bounds;
  /** The part of `visibleBounds` that leaves space for the dimensions, the hint and the zoom controls. */
  fitArea: Bounds;
  /** Null for an empty floor. */
  floorBounds: Bounds | null;
  /** True while a room tool is active, which needs free space around the plan. */
  needsDrawingSpace: boolean;
  focus: CameraFocus | null;
};

/** A view that survives layout changes: `center` stays central, at `zoomRatio` times the scale that fits `bounds`. */
export type CameraAnchor = { bounds: Bounds; center: Point; zoomRatio: number };

export type CameraIntent = {
  /** True until the user pans or zooms. The camera then follows the floor's bounds. */
  isFitted: boolean;
  anchor: CameraAnchor | null;
};

/** Metres. */
const EMPTY_FLOOR_BOUNDS: Bounds = { minX: -2, minY: -2, maxX: 7, maxY: 7 };
const DRAWING_SPACE = 3;
const FRAME_MARGIN = 0.4;

/** Points per metre. A single small room does not fill the screen. */
const MAX_FITTED_SCALE = 80;
const MAX_FRAMED_SCALE = 140;

function getFloorFitBounds({ floorBounds, needsDrawingSpace }: CameraScene): Bounds {
  if (!floorBounds) return EMPTY_FLOOR_BOUNDS;
  return needsDrawingSpace ? expandBounds(floorBounds, DRAWING_SPACE) : floorBounds;
}

function getFitScale(bounds: Bounds, scene: CameraScene, maxScale: number): number {
  return Math.min(getFittingScale(bounds, scene.fitArea), maxScale);
}

function fitFloor(scene: CameraScene): ViewTransform {
  const bounds = getFloorFitBounds(scene);
  const scale = getFitScale(bounds, scene, MAX_FITTED_SCALE);
  return createTransform(getBoundsCenter(bounds), getBoundsCenter(scene.fitArea), scale);
}

function applyAnchor({ bounds, center, zoomRatio }: CameraAnchor, scene: CameraScene): ViewTransform {
  const scale = getFitScale(bounds, scene, MAX_FRAMED_SCALE) * zoomRatio;
  return createTransform(center, getBoundsCenter(scene.visibleBounds), scale);
}

/** Records the view that `transform` gives of `scene`, to restore it after a resize. */
export function createViewAnchor(transform: ViewTransform, scene: CameraScene): CameraAnchor {
  const bounds = getFloorFitBounds(scene);
  const zoomRatio = transform.scale / getFitScale(bounds, scene, MAX_FRAMED_SCALE);
  return { bounds, center: toPlanPoint(getBoundsCenter(scene.visibleBounds), transform), zoomRatio };
}

export function createFrameAnchor({ bounds }: CameraFocus): CameraAnchor {
  return { bounds: expandBounds(bounds, FRAME_MARGIN), center: getBoundsCenter(bounds), zoomRatio: 1 };
}

/** Returns where the camera should be, given that it is at `transform`. */
export function getCameraTarget(
  transform: ViewTransform,
  intent: CameraIntent,
  scene: CameraScene,
): ViewTransform {
  const { focus } = scene;
  if (intent.isFitted && !focus) return fitFloor(scene);
  const baseTransform = intent.anchor ? applyAnchor(intent.anchor, scene) : transform;
  if (!focus) return baseTransform;

  // A user who zoomed in past the size of the selection keeps that zoom.
  const isLargerThanCanvas = getFittingScale(focus.bounds, getSizeBounds(scene.size)) < baseTransform.scale;
  const keepsZoom = isLargerThanCanvas && !intent.isFitted && !intent.anchor;
  const revealArea = insetBounds(scene.visibleBounds, focus.margins);
  return (keepsZoom ? panToReveal : zoomToReveal)(baseTransform, focus.bounds, revealArea);
}

export function getInitialTransform(scene: CameraScene): ViewTransform {
  return getCameraTarget(fitFloor(scene), { isFitted: true, anchor: null }, scene);
}
