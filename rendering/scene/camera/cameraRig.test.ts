import { Box3, PerspectiveCamera, Vector3 } from 'three';
import { WALKER_RADIUS } from '@/domain/walk/constants';
import { buildRectangleFloor } from '@/test/builders/floors';
import { applyCameraPose } from './applyCameraPose';
import { CameraRig } from './cameraRig';
import type { CameraSetup } from './types';
import { NO_INSETS } from './viewport';
import type { Viewport } from './viewport';

const PORTRAIT: Viewport = { width: 400, height: 700, insets: NO_INSETS };
const LANDSCAPE: Viewport = { width: 850, height: 330, insets: NO_INSETS };
const WITH_PANEL: Viewport = { ...PORTRAIT, insets: { ...NO_INSETS, bottom: 260 } };
const FLOOR = buildRectangleFloor(7, 9);
const BOUNDS = new Box3(new Vector3(0, 0, 0), new Vector3(7, 2.5, 9));

function buildSetup(overrides: Partial<CameraSetup> = {}): CameraSetup {
  return {
    mode: 'dollhouse',
    activeFloor: FLOOR,
    framedFloors: [FLOOR],
    startRoomId: null,
    viewport: PORTRAIT,
    ...overrides,
  };
}

function advanceUntilRest(rig: CameraRig, frameRate = 60): void {
  while (rig.isMoving()) rig.advance(1 / frameRate);
}

function getCamera(rig: CameraRig): PerspectiveCamera {
  const { width, height } = rig.save().viewport;
  const camera = new PerspectiveCamera();
  applyCameraPose(camera, rig.getPose(), width / height, BOUNDS);
  return camera;
}

function projectToScreen(rig: CameraRig, point: Vector3): { x: number; y: number } {
  const { width, height } = rig.save().viewport;
  const { x, y } = point.clone().project(getCamera(rig));
  return { x: ((x + 1) * width) / 2, y: ((1 - y) * height) / 2 };
}

describe('the dollhouse camera', () => {
  it('stays above the ground however far the user drags', () => {
    const rig = new CameraRig(buildSetup(), null);

    rig.dollhouse.rotate(0, -5000);

    expect(rig.getPose().elevationDeg).toBe(12);
  });

  it('stops zooming in at 5 m', () => {
    const rig = new CameraRig(buildSetup(), null);

    rig.dollhouse.zoom(1000, 200, 350);

    expect(rig.getPose().distance).toBeCloseTo(5);
  });

  it('keeps the point under a pinch in place', () => {
    const rig = new CameraRig(buildSetup(), null);
    const point = new Vector3(5, 1.25, 6);
    const before = projectToScreen(rig, point);

    rig.dollhouse.zoom(1.5, before.x, before.y);

    const after = projectToScreen(rig, point);
    expect(Math.hypot(after.x - before.x, after.y - before.y)).toBeLessThan(4);
  });

  it('moves the home with a pan', () => {
    const rig = new CameraRig(buildSetup(), null);
    const target = new Vector3().copy(rig.getPose().target);

    rig.dollhouse.pan(30, 0);

    expect(projectToScreen(rig, target).x).toBeCloseTo(230);
  });

  it('cannot be panned away from the home', () => {
    const rig = new CameraRig(buildSetup(), null);

    rig.dollhouse.pan(-1e5, 0);

    expect(rig.getPose().target.x).toBeCloseTo(7.075);
  });

  it.each([20, 120])('turns about 110° after a fling at %d frames a second', (frameRate) => {
    const rig = new CameraRig(buildSetup(), null);

    rig.dollhouse.fling(-1000, 0);
    advanceUntilRest(rig, frameRate);

    expect(rig.getPose().azimuthDeg).toBeCloseTo(17 + 110.7, 0);
  });

  it('returns to the framed view on fit', () => {
    const rig = new CameraRig(buildSetup(), null);
    const framedPose = rig.getPose();
    rig.dollhouse.zoom(2, 0, 0);

    rig.fit();
    advanceUntilRest(rig);

    expect(rig.getPose()).toEqual(framedPose);
  });

  it('keeps its angles and relative zoom when the device rotates', () => {
    const rig = new CameraRig(buildSetup(), null);
    rig.dollhouse.rotate(-100, 0);
    rig.dollhouse.zoom(2, 200, 350);

    rig.configure(buildSetup({ viewport: LANDSCAPE }));

    const framedDistance = new CameraRig(buildSetup({ viewport: LANDSCAPE }), null).getPose().distance;
    expect(rig.getPose().azimuthDeg).toBe(57);
    expect(rig.getPose().distance / framedDistance).toBeCloseTo(0.5);
  });

  it('resolves depth to under a millimetre with 16 bits', () => {
    const { near, far } = getCamera(new CameraRig(buildSetup(), null));

    expect((far * (far - near)) / (near * 2 ** 16)).toBeLessThan(0.001);
  });
});

describe('the walk camera', () => {
  it('has its eye 1.6 m above the floor', () => {
    const upperFloor = { ...FLOOR, elevation: 2.5 };

    expect(
      getCamera(new CameraRig(buildSetup({ mode: 'walk', activeFloor: upperFloor }), null)).position.y,
    ).toBe(4.1);
  });

  it('looks along the heading', () => {
    const rig = new CameraRig(buildSetup({ mode: 'walk' }), null);
    const { headingDeg, pitchDeg } = rig.walk.getWalker();

    rig.walk.turn(90 - headingDeg, -pitchDeg);

    expect(getCamera(rig).getWorldDirection(new Vector3()).z).toBeCloseTo(1);
  });

  it.each([PORTRAIT, LANDSCAPE, WITH_PANEL])(
    'keeps the near plane inside the walker, so that no wall is clipped',
    (viewport) => {
      const camera = getCamera(new CameraRig(buildSetup({ mode: 'walk', viewport }), null));

      const corners = [-1, 1].flatMap((x) => [-1, 1].map((y) => new Vector3(x, y, -1).unproject(camera)));

      expect(Math.max(...corners.map((corner) => corner.distanceTo(camera.position)))).toBeLessThan(
        WALKER_RADIUS,
      );
      expect(camera.near).toBeGreaterThan(0.1);
    },
  );

  it('starts again when an edit has removed the space that it stood in', () => {
    const rig = new CameraRig(buildSetup({ mode: 'walk' }), null);
    const walk = { floorId: FLOOR.id, walker: { ...rig.walk.getWalker(), position: { x: 7, y: 3 } } };

    const restoredRig = new CameraRig(buildSetup({ mode: 'walk' }), { ...rig.save(), walk });

    expect(restoredRig.getPose()).toEqual(rig.getPose());
  });
});

describe('CameraRig', () => {
  it('starts a change of mode from the previous pose', () => {
    const rig = new CameraRig(buildSetup(), null);
    const { position } = getCamera(rig);

    rig.configure(buildSetup({ mode: 'walk' }));

    expect(getCamera(rig).position.distanceTo(position)).toBeCloseTo(0);
  });

  it('shows the ceilings only on arrival', () => {
    const rig = new CameraRig(buildSetup(), null);
    rig.configure(buildSetup({ mode: 'walk' }));

    rig.advance(0.8);
    expect(rig.getSceneMode()).toBe('dollhouse');
    rig.advance(0.2);
    expect(rig.getSceneMode()).toBe('walk');
  });

  it.each(['dollhouse', 'walk'] as const)('restores a saved %s camera', (mode) => {
    const rig = new CameraRig(buildSetup({ mode }), null);
    rig.dollhouse.rotate(40, 20);
    rig.walk.look(40, 20);

    const restoredRig = new CameraRig(buildSetup({ mode }), JSON.parse(JSON.stringify(rig.save())));

    expect(restoredRig.getPose()).toEqual(rig.getPose());
  });

  it.each(['dollhouse', 'walk'] as const)('brings a point out from behind a panel in %s mode', (mode) => {
    const rig = new CameraRig(buildSetup({ mode }), null);
    rig.dollhouse.zoom(4, 200, 350);
    const camera = getCamera(rig);
    const point = new Vector3(0, -0.95, 0).unproject(camera).sub(camera.position);
    point.setLength(Math.max(1, rig.getPose().distance)).add(camera.position);

    rig.configure(buildSetup({ mode, viewport: WITH_PANEL }));
    rig.revealPoint(point);
    advanceUntilRest(rig);

    expect(projectToScreen(rig, point).y).toBeLessThan(410);
  });
});
