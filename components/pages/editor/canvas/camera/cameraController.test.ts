import { expandBounds } from '@/domain/geometry/bounds';
import type { Bounds } from '@/domain/geometry/bounds';
import { createUniformInsets, toPlanPoint, toScreenPoint } from '@/rendering/drawing/viewTransform';
import { toCoordinates } from '@/test/builders/points';
import { createCameraController } from './cameraController';
import { getInitialTransform } from './cameraTarget';
import type { CameraScene } from './cameraTarget';

const FLOOR_BOUNDS: Bounds = { minX: 0, minY: 0, maxX: 10, maxY: 10 };
const BOTTOM_WALL_FOCUS = {
  bounds: { minX: 2, minY: 10, maxX: 6, maxY: 10 },
  margins: createUniformInsets(40),
};

function createScene(
  width: number,
  height: number,
  panelHeight = 0,
  focus: CameraScene['focus'] = null,
): CameraScene {
  const visibleBounds = { minX: 0, minY: 0, maxX: width, maxY: height - panelHeight };
  const size = { width, height };
  return {
    size,
    visibleBounds,
    fitArea: expandBounds(visibleBounds, -30),
    floorBounds: FLOOR_BOUNDS,
    needsDrawingSpace: false,
    focus,
  };
}

/** A 360 x 600 canvas, which fits the floor at 30 points per metre. */
function createCamera() {
  const scene = createScene(360, 600);
  const state = { transform: getInitialTransform(scene) };
  const controller = createCameraController(scene, state.transform, ({ to }) => (state.transform = to));
  function panTo(transform: typeof state.transform): void {
    controller.beginTouch(state.transform);
    state.transform = transform;
    controller.endTouch(transform);
  }
  return { controller, state, panTo };
}

describe('the camera', () => {
  it('starts with the floor centred ', () => {
    expect(createCamera().state.transform).toEqual({ scale: 30, offsetX: 30, offsetY: 150 });
  });

  it('lifts the selection above a panel', () => {
    const { controller, state } = createCamera();
    controller.setScene(createScene(360, 600, 300, BOTTOM_WALL_FOCUS));
    expect(toScreenPoint({ x: 2, y: 10 }, state.transform)).toEqual({ x: 90, y: 260 });
  });

  it('stays still when the selection is already visible', () => {
    const { controller, state } = createCamera();
    controller.setScene(createScene(360, 600, 100, BOTTOM_WALL_FOCUS));
    expect(state.transform).toEqual({ scale: 30, offsetX: 30, offsetY: 150 });
  });

  it('does not move under a finger', () => {
    const { controller, state } = createCamera();
    controller.beginTouch(state.transform);
    controller.setScene(createScene(360, 600, 300, BOTTOM_WALL_FOCUS));
    expect(state.transform.offsetY).toBe(150);
  });

  it('makes a deferred move when the finger lifts', () => {
    const { controller, state } = createCamera();
    controller.beginTouch(state.transform);
    controller.setScene(createScene(360, 600, 300, BOTTOM_WALL_FOCUS));
    controller.endTouch(state.transform);
    expect(state.transform.offsetY).toBe(-40);
  });

  it('keeps a view that the user chose', () => {
    const { controller, state, panTo } = createCamera();
    panTo({ scale: 60, offsetX: 0, offsetY: 0 });
    controller.setScene(createScene(360, 600, 100));
    expect(state.transform).toEqual({ scale: 60, offsetX: 0, offsetY: 0 });
  });

  it('makes space around a fitted plan for a room tool', () => {
    const { controller, state } = createCamera();
    controller.setScene({ ...createScene(360, 600), needsDrawingSpace: true });
    expect(state.transform.scale).toBe(18.75);
  });

  it('keeps the centre and the zoom relative to the fit after a rotation', () => {
    const { controller, state, panTo } = createCamera();
    panTo({ scale: 60, offsetX: 0, offsetY: 0 });
    controller.setScene(createScene(600, 260));
    const center = toCoordinates(toPlanPoint({ x: 300, y: 130 }, state.transform));
    expect({ center, scale: state.transform.scale }).toEqual({ center: [3, 5], scale: 40 });
  });

  it('keeps the centre when the insets change before the size does', () => {
    const { controller, state, panTo } = createCamera();
    panTo({ scale: 60, offsetX: 0, offsetY: 0 });
    controller.setScene(createScene(360, 600, 200));
    controller.setScene(createScene(600, 260));
    expect(toCoordinates(toPlanPoint({ x: 300, y: 130 }, state.transform))).toEqual([3, 5]);
  });

  it('frames the selection on request', () => {
    const { controller, state } = createCamera();
    controller.setScene(
      createScene(360, 600, 200, {
        bounds: { minX: 0, minY: 0, maxX: 2.2, maxY: 2 },
        margins: createUniformInsets(24),
      }),
    );
    controller.frameFocus();
    expect(toCoordinates(toScreenPoint({ x: 1.1, y: 1 }, state.transform))).toEqual([180, 200]);
    expect(state.transform.scale).toBeCloseTo(100);
  });

  it('fits the floor again on request', () => {
    const { controller, state, panTo } = createCamera();
    panTo({ scale: 200, offsetX: -900, offsetY: 0 });
    controller.fitFloor();
    expect(state.transform).toEqual({ scale: 30, offsetX: 30, offsetY: 150 });
  });
});
