import type { WebGLRenderer } from 'three';
import { NO_INSETS } from '@/rendering/scene/camera/viewport';
import { createHomeScene } from '@/rendering/scene/homeScene';
import type { SceneMode } from '@/rendering/scene/lighting';
import type { Activity } from '@/services/redux/settingsSlice';
import { buildPartitionedFloor } from '@/test/builders/walkFloors';
import { ViewerController } from './viewerController';
import type { ViewerConfiguration } from './viewerController';

const FLOOR = buildPartitionedFloor();
const FORWARD = { x: 0, y: -1 };
const RENDERER = { compile: jest.fn(), render: jest.fn(), info: {} } as unknown as WebGLRenderer;

function buildConfiguration(mode: SceneMode, isMotionReduced = false): ViewerConfiguration {
  const floors = [FLOOR];
  return {
    content: {
      mode,
      floors,
      framedFloors: floors,
      activeFloor: FLOOR,
      startRoomId: null,
      areWallsHidden: false,
      showsAllFloors: false,
    },
    viewport: { width: 400, height: 700, insets: NO_INSETS },
    isMotionReduced,
  };
}

/** The walker starts 2 m in front of the door, facing it. */
function startController(configuration: ViewerConfiguration) {
  const activities: Activity[] = [];
  const walker = { position: { x: 2, y: 2 }, headingDeg: 0, pitchDeg: 0, speed: 0, turnSpeedDeg: 0 };
  const camera = {
    ...new ViewerController(configuration, null, () => undefined).saveCamera(),
    walk: { floorId: FLOOR.id, walker },
  };
  const controller = new ViewerController(configuration, camera, (activity) => activities.push(activity));
  const home = createHomeScene();
  let isFrameRequested = false;
  controller.attachOutput({ home, requestFrame: () => (isFrameRequested = true) });

  /** Draws the requested frames, up to `maxCount`, and returns their number. */
  function drawFrames(maxCount = 600, frameSeconds = 1 / 60): number {
    let frameCount = 0;
    for (; isFrameRequested && frameCount < maxCount; frameCount++) {
      isFrameRequested = false;
      controller.renderFrame(RENDERER, frameSeconds);
    }
    return frameCount;
  }
  drawFrames();
  return { controller, home, activities, drawFrames };
}

describe('frames', () => {
  it('draws one frame for a drag event', () => {
    const { controller, drawFrames } = startController(buildConfiguration('dollhouse'));

    controller.moveDrag(10, 0, 1);

    expect(drawFrames()).toBe(1);
  });

  it('draws no further frames while the joystick rests in its dead zone', () => {
    const { controller, drawFrames } = startController(buildConfiguration('walk'));

    controller.setJoystick({ x: 0.05, y: 0.05 });

    expect(drawFrames()).toBe(1);
  });

  it('does not update the scene while walking', () => {
    const { controller, home, drawFrames } = startController(buildConfiguration('walk'));
    const update = jest.spyOn(home, 'update');

    controller.setJoystick(FORWARD);

    expect(drawFrames(100)).toBe(100);
    expect(update).not.toHaveBeenCalled();
  });

  it('does not count the rest before a walk as walking time', () => {
    const { controller, drawFrames } = startController(buildConfiguration('walk'));

    controller.setJoystick(FORWARD);
    drawFrames(1, 30);

    expect(controller.getWalker().position.x).toBeLessThan(2.01);
  });

  it('limits the distance of a stalled frame', () => {
    const { controller, drawFrames } = startController(buildConfiguration('walk'));

    controller.setJoystick(FORWARD);
    drawFrames(2, 30);

    expect(controller.getWalker().position.x).toBeLessThan(2.4);
  });

  it('changes mode in one frame when motion is reduced', () => {
    const { controller, drawFrames } = startController(buildConfiguration('dollhouse', true));

    controller.configure(buildConfiguration('walk', true));

    expect(drawFrames()).toBe(1);
  });

  it('does not fling after a two-finger drag', () => {
    const { controller, drawFrames } = startController(buildConfiguration('dollhouse'));

    controller.moveDrag(10, 0, 2);
    controller.moveDrag(10, 0, 1);
    controller.endDrag(900, 0);

    expect(drawFrames()).toBe(1);
  });
});

describe('activities', () => {
  it.each([
    ['dollhouse', 'orbit'],
    ['walk', 'lookAround'],
  ] as const)('reports a drag in %s mode once, as %s', (mode, activity) => {
    const { controller, activities } = startController(buildConfiguration(mode));

    controller.beginDrag();
    controller.moveDrag(10, 0, 1);
    controller.moveDrag(10, 0, 1);

    expect(activities).toEqual([activity]);
  });

  it('reports a walk through a door once each', () => {
    const { controller, activities, drawFrames } = startController(buildConfiguration('walk'));

    controller.setJoystick({ x: 0, y: -0.5 });
    controller.setJoystick(FORWARD);
    drawFrames(200);

    expect(activities).toEqual(['walk', 'passDoor']);
  });
});
