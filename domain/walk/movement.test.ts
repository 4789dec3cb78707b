import fc from 'fast-check';
import { buildRectangleFloor, unwrapFloor } from '@/test/builders/floors';
import { buildPartitionedFloor } from '@/test/builders/walkFloors';
import { getDistanceToSegment, intersectSegments } from '../geometry/segment';
import { getDistance } from '../geometry/vector';
import type { Point } from '../geometry/vector';
import { addRoom, addWall, createFloor, getWallShapes } from '../plan';
import type { Floor } from '../plan/types';
import { getEyeHeight, getObstacles, IDLE_JOYSTICK, isWalkerMoving, stepWalker, turnWalker } from '.';
import type { JoystickInput, Walker } from './types';

const FORWARD: JoystickInput = { x: 0, y: -1 };

function buildWalker(x: number, y: number, headingDeg: number): Walker {
  return { position: { x, y }, headingDeg, pitchDeg: 0, speed: 0, turnSpeedDeg: 0 };
}

function holdJoystick(
  floor: Floor,
  start: Walker,
  input: JoystickInput,
  seconds: number,
  frameRate = 60,
): Walker {
  let walker = start;
  for (let frame = 0; frame < seconds * frameRate; frame++) {
    walker = stepWalker(getObstacles(floor), walker, input, 1 / frameRate).walker;
  }
  return walker;
}

describe('the joystick', () => {
  const floor = buildRectangleFloor(20, 20);

  it('does nothing inside the dead zone', () => {
    expect(isWalkerMoving(buildWalker(10, 10, 0), { x: 0.1, y: -0.1 })).toBe(false);
  });

  it('walks straight when the thumb is slightly off the vertical', () => {
    expect(holdJoystick(floor, buildWalker(10, 10, 0), { x: 0.12, y: -0.99 }, 1).headingDeg).toBe(0);
  });

  it('turns clockwise on the spot when pushed right', () => {
    const walker = holdJoystick(floor, buildWalker(10, 10, 0), { x: 1, y: 0 }, 1);

    expect(walker.position).toEqual({ x: 10, y: 10 });
    expect(walker.headingDeg).toBeCloseTo(83.6, 1);
  });

  it('eases up to speed', () => {
    expect(holdJoystick(floor, buildWalker(10, 10, 0), FORWARD, 0.05).speed).toBeCloseTo(0.51, 2);
  });

  it('comes to rest after release', () => {
    const walking = holdJoystick(floor, buildWalker(10, 10, 0), { x: 0.7, y: -0.7 }, 1);

    expect(isWalkerMoving(holdJoystick(floor, walking, IDLE_JOYSTICK, 1), IDLE_JOYSTICK)).toBe(false);
  });

  it.each([5, 30, 120])('follows the same curve at %d frames a second as at 60', (frameRate) => {
    const walkCurve = (rate: number) =>
      holdJoystick(floor, buildWalker(10, 10, 0), { x: 0.6, y: -0.8 }, 3, rate).position;

    expect(getDistance(walkCurve(frameRate), walkCurve(60))).toBeLessThan(0.001);
  });
});

describe('walls', () => {
  it('acceptance check 9: a wall stops the walker one radius from its face', () => {
    expect(holdJoystick(buildPartitionedFloor(), buildWalker(2, 0.6, 0), FORWARD, 4).position.x).toBeCloseTo(
      3.68,
    );
  });

  it('lets the walker slide along a wall that it meets at an angle', () => {
    const { position } = holdJoystick(buildPartitionedFloor(), buildWalker(1, 0.5, -45), FORWARD, 2);

    expect(position.x).toBeCloseTo(2.99);
    expect(position.y).toBeCloseTo(0.22);
  });

  it('does not catch the walker at a junction behind a straight face', () => {
    const { position } = holdJoystick(buildPartitionedFloor(), buildWalker(3, -0.5, 60), FORWARD, 3);

    expect(position.x).toBeCloseTo(5.16);
  });

  it('keeps a walker outside within 4 m of the walls', () => {
    expect(holdJoystick(buildRectangleFloor(4, 3), buildWalker(6, 1, 0), FORWARD, 5).position.x).toBeCloseTo(
      8.15,
    );
  });

  it('is never crossed or entered, for any joystick input and frame times', () => {
    const corners = [
      { x: 0, y: 0 },
      { x: 5, y: 1 },
      { x: 2, y: 1.5 },
      { x: 2.5, y: 3 },
      { x: 0, y: 2.5 },
    ];
    const room = unwrapFloor(addRoom(createFloor(), corners));
    const floor = unwrapFloor(
      addWall(room, { start: { x: 0.7, y: 1.6 }, end: { x: 1.4, y: 2 }, thickness: 0.05 }),
    );
    const walls = getWallShapes(floor);
    const isClear = (start: Point, end: Point) =>
      walls.every(
        (shape) => !intersectSegments({ start, end }, shape) && getDistanceToSegment(end, shape) > 0.219,
      );
    const deflection = fc.double({ min: -1, max: 1, noNaN: true });
    const gesture = fc.record({
      input: fc.record({ x: deflection, y: fc.oneof(fc.constant(-1), deflection) }),
      lookDeg: fc.integer({ min: -180, max: 180 }),
      frameTimesMs: fc.array(fc.integer({ min: 1, max: 250 }), { minLength: 10, maxLength: 30 }),
    });

    fc.assert(
      fc.property(fc.array(gesture, { minLength: 5, maxLength: 10 }), (gestures) => {
        let walker = buildWalker(1, 0.9, 0);
        return gestures.every(({ input, lookDeg, frameTimesMs }) => {
          walker = turnWalker(walker, lookDeg, 0);
          return frameTimesMs.every((milliseconds) => {
            const start = walker.position;
            walker = stepWalker(getObstacles(floor), walker, input, milliseconds / 1000).walker;
            return isClear(start, walker.position);
          });
        });
      }),
      { seed: 9, numRuns: 150 },
    );
  });
});

describe('openings', () => {
  it.each(['door', 'slidingBay', 'opening'] as const)(
    'acceptance check 9: the walker passes through a %s',
    (kind) => {
      expect(
        holdJoystick(buildPartitionedFloor({ kind }), buildWalker(2, 2, 0), FORWARD, 6).position.x,
      ).toBeCloseTo(7.78);
    },
  );

  it('stops the walker at a window that reaches the floor', () => {
    const floor = buildPartitionedFloor({ kind: 'window', width: 1.5 });

    expect(holdJoystick(floor, buildWalker(2, 2, 0), FORWARD, 4).position.x).toBeCloseTo(3.68);
  });

  it('stops the walker at a serving hatch', () => {
    const floor = buildPartitionedFloor({ kind: 'opening', height: 0.9, sillHeight: 1 });

    expect(holdJoystick(floor, buildWalker(2, 2, 0), FORWARD, 4).position.x).toBeCloseTo(3.68);
  });

  it('passes a 0.60 m door when the aim is up to 0.50 m and 40° off', () => {
    const floor = buildPartitionedFloor({ width: 0.6 });

    fc.assert(
      fc.property(
        fc.integer({ min: -50, max: 50 }),
        fc.integer({ min: -40, max: 40 }),
        (missCentimetres, headingDeg) => {
          const startY = 2 + missCentimetres / 100 - 1.4 * Math.tan((headingDeg * Math.PI) / 180);
          return holdJoystick(floor, buildWalker(2.5, startY, headingDeg), FORWARD, 3).position.x > 4.4;
        },
      ),
      { seed: 60, numRuns: 200 },
    );
  });

  it('does not pull in a walker that goes past a door', () => {
    expect(
      holdJoystick(buildPartitionedFloor(), buildWalker(3.6, 0.5, 90), FORWARD, 2).position.x,
    ).toBeCloseTo(3.6);
  });

  it('reports the step that crosses a door', () => {
    const obstacles = getObstacles(buildPartitionedFloor());

    expect(stepWalker(obstacles, buildWalker(3.5, 2, 0), FORWARD, 0.25).hasCrossedPassage).toBe(false);
    expect(stepWalker(obstacles, buildWalker(3.9, 2, 0), FORWARD, 0.25).hasCrossedPassage).toBe(true);
  });

  it('keeps the eye at 1.6 m under a normal lintel', () => {
    expect(getEyeHeight(getObstacles(buildPartitionedFloor()), { x: 4, y: 2 })).toBe(1.6);
  });

  it('lowers the eye under a low lintel', () => {
    expect(getEyeHeight(getObstacles(buildPartitionedFloor({ height: 1.6 })), { x: 4, y: 2 })).toBeCloseTo(
      1.38,
    );
  });
});
