import { PerspectiveCamera, Raycaster, Vector2, Vector3 } from 'three';
import type { Box3, WebGLRenderer } from 'three';
import type { Floor } from '@/domain/plan/types';
import type { JoystickInput, Walker } from '@/domain/walk/types';
import type { ScreenPoint } from '@/rendering/drawing/viewTransform';
import { applyCameraPose } from '@/rendering/scene/camera/applyCameraPose';
import { CameraRig } from '@/rendering/scene/camera/cameraRig';
import type { SavedCamera } from '@/rendering/scene/camera/types';
import type { Viewport } from '@/rendering/scene/camera/viewport';
import type { HomeScene } from '@/rendering/scene/homeScene';
import type { SceneMode } from '@/rendering/scene/lighting';
import { linkPrograms } from '@/rendering/scene/linkPrograms';
import type { Surface } from '@/rendering/scene/surface';
import type { Activity } from '@/services/redux/settingsSlice';
import type { ViewerContent } from '@/services/redux/viewerSlice';

export type ViewerConfiguration = { content: ViewerContent; viewport: Viewport; isMotionReduced: boolean };

/** A scene and its frame loop. Both last as long as one GL context. */
type Output = { home: HomeScene; requestFrame: () => void };

/** What an output's scene was last updated with. */
type SceneState = { content: ViewerContent; mode: SceneMode; highlight: Surface[]; bounds: Box3 };

type Drag = { hasMoved: boolean; isMultiTouch: boolean };

/** The duration of the first frame after a rest, whose measured duration includes the rest. */
const FIRST_FRAME_SECONDS = 1 / 60;
const MAX_FRAME_SECONDS = 0.25;
/** The joystick deflection that counts as having walked. */
const WALK_ACTIVITY_DEFLECTION = 0.3;
/** How long a screen reader's action holds the joystick. */
const JOYSTICK_STEP_SECONDS = 0.6;

/** Connects input, camera and scene outside React, so that no frame renders a component. */
export class ViewerController {
  private readonly rig: CameraRig;
  private readonly camera = new PerspectiveCamera();
  private readonly walkerListeners = new Set<(walker: Walker) => void>();
  private readonly onActivity: (activity: Activity) => void;
  private configuration: ViewerConfiguration;
  private output: Output | null = null;
  private sceneState: SceneState | null = null;
  private highlight: Surface[] = [];
  private pickedPoint: Vector3 | null = null;
  private drag: Drag = { hasMoved: false, isMultiTouch: false };
  private isWalking = false;
  private isAnimating = false;

  constructor(
    configuration: ViewerConfiguration,
    savedCamera: SavedCamera | null,
    onActivity: (activity: Activity) => void,
  ) {
    this.configuration = configuration;
    this.rig = new CameraRig({ ...configuration.content, viewport: configuration.viewport }, savedCamera);
    this.onActivity = onActivity;
  }

  configure(configuration: ViewerConfiguration): void {
    this.configuration = configuration;
    this.rig.configure({ ...configuration.content, viewport: configuration.viewport });
    if (this.pickedPoint) this.rig.revealPoint(this.pickedPoint);
    if (!this.sceneState) this.rig.finishTransition();
    this.requestFrame();
  }

  setHighlight(surfaces: Surface[]): void {
    this.highlight = surfaces;
    if (surfaces.length === 0) this.pickedPoint = null;
    this.requestFrame();
  }

  /** Returns a function that detaches `output`. */
  attachOutput(output: Output): () => void {
    this.output = output;
    this.sceneState = null;
    this.requestFrame();
    return () => {
      if (this.output === output) this.output = null;
    };
  }

  renderFrame(renderer: WebGLRenderer, elapsedSeconds: number): void {
    if (!this.output) return;
    const { home } = this.output;
    const { content, viewport, isMotionReduced } = this.configuration;
    if (isMotionReduced) this.rig.finishTransition();
    const seconds = this.isAnimating ? Math.min(elapsedSeconds, MAX_FRAME_SECONDS) : FIRST_FRAME_SECONDS;
    if (this.rig.advance(seconds)) this.onActivity('passDoor');

    const isFirstFrame = this.sceneState === null;
    const { bounds } = this.updateScene(home);
    applyCameraPose(this.camera, this.rig.getPose(), viewport.width / viewport.height, bounds);
    home.prepareFrame(this.camera);
    if (isFirstFrame) linkPrograms(renderer, home.scene, this.camera);
    renderer.render(home.scene, this.camera);

    if (content.mode === 'walk')
      this.walkerListeners.forEach((listener) => listener(this.rig.walk.getWalker()));
    this.isAnimating = this.rig.isMoving();
    if (this.isAnimating) this.requestFrame();
  }

  /** Ends all motion, for when the view stops drawing. */
  stop(): void {
    this.rig.stop();
    this.rig.finishTransition();
    this.isAnimating = false;
  }

  saveCamera(): SavedCamera {
    return this.rig.save();
  }

  getWalker(): Walker {
    return this.rig.walk.getWalker();
  }

  /** Calls `listener` on every frame of walk mode. Returns a function that unsubscribes it. */
  subscribeToWalker(listener: (walker: Walker) => void): () => void {
    this.walkerListeners.add(listener);
    return () => this.walkerListeners.delete(listener);
  }

  /** Returns the surface at `point`, and keeps that spot clear of the panel that then opens. */
  pickSurface({ x, y }: ScreenPoint): Surface | null {
    const { width, height } = this.configuration.viewport;
    const raycaster = new Raycaster();
    raycaster.setFromCamera(new Vector2((2 * x) / width - 1, 1 - (2 * y) / height), this.camera);
    const surface = this.output?.home.pickSurface(raycaster.ray) ?? null;
    this.pickedPoint = surface && raycaster.ray.at(Math.max(this.rig.getPose().distance, 1), new Vector3());
    return surface;
  }

  beginDrag(): void {
    this.drag = { hasMoved: false, isMultiTouch: false };
    this.rig.dollhouse.stop();
  }

  /** Looks around in walk mode. In the dollhouse, one finger orbits and two pan. */
  moveDrag(deltaX: number, deltaY: number, pointerCount: number): void {
    const isWalkMode = this.configuration.content.mode === 'walk';
    this.drag.isMultiTouch ||= pointerCount > 1;
    if (isWalkMode) this.rig.walk.look(deltaX, deltaY);
    else if (this.drag.isMultiTouch) this.rig.dollhouse.pan(deltaX, deltaY);
    else this.rig.dollhouse.rotate(deltaX, deltaY);

    if (!this.drag.hasMoved && !this.drag.isMultiTouch) this.onActivity(isWalkMode ? 'lookAround' : 'orbit');
    this.drag.hasMoved = true;
    this.handleCameraInput();
  }

  endDrag(velocityX: number, velocityY: number): void {
    const { content, isMotionReduced } = this.configuration;
    if (content.mode === 'walk' || this.drag.isMultiTouch || isMotionReduced) return;
    this.rig.dollhouse.fling(velocityX, velocityY);
    this.requestFrame();
  }

  zoom(scale: number, focalPoint?: ScreenPoint): void {
    const { content, viewport } = this.configuration;
    if (content.mode === 'walk') return;
    this.rig.dollhouse.zoom(scale, focalPoint?.x ?? viewport.width / 2, focalPoint?.y ?? viewport.height / 2);
    this.handleCameraInput();
  }

  fit(): void {
    this.rig.fit();
    this.handleCameraInput();
  }

  /** `input` is null once the joystick is released. */
  setJoystick(input: JoystickInput | null): void {
    this.rig.walk.setInput(input);
    const wasWalking = this.isWalking;
    this.isWalking = input !== null && (wasWalking || Math.abs(input.y) > WALK_ACTIVITY_DEFLECTION);
    if (this.isWalking && !wasWalking) this.onActivity('walk');
    this.handleCameraInput();
  }

  /** Makes one step or turn at once, for a screen reader. */
  applyJoystickStep(input: JoystickInput): void {
    this.setJoystick(input);
    if (this.rig.walk.advance(JOYSTICK_STEP_SECONDS)) this.onActivity('passDoor');
    this.setJoystick(null);
  }

  isWalkerMoving(): boolean {
    return this.rig.walk.isMoving();
  }

  goToRoom(floor: Floor, roomId: string): void {
    this.rig.walk.goToRoom(floor, roomId);
    this.handleCameraInput();
  }

  private handleCameraInput(): void {
    this.pickedPoint = null;
    this.requestFrame();
  }

  private requestFrame(): void {
    this.output?.requestFrame();
  }

  private updateScene(home: HomeScene): SceneState {
    const { content } = this.configuration;
    const mode = this.rig.getSceneMode();
    const previous = this.sceneState;
    if (previous?.content === content && previous.mode === mode && previous.highlight === this.highlight)
      return previous;

    home.update({ ...content, mode, activeFloorId: content.activeFloor.id });
    home.setHighlight(this.highlight);
    this.sceneState = { content, mode, highlight: this.highlight, bounds: home.getBounds() };
    return this.sceneState;
  }
}
