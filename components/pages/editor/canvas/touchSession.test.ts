import type { PressHandler } from '../tools/types';
import { LONG_PRESS_DURATION, startTouchSession } from './touchSession';

function startSession(omittedHandler?: keyof PressHandler) {
  const drag = { onMove: jest.fn(), onRelease: jest.fn() };
  const press = { onTap: jest.fn(), onLongPress: jest.fn(), startDrag: jest.fn(() => drag) };
  const pressTool = jest.fn((): PressHandler =>
    omittedHandler ? { ...press, [omittedHandler]: undefined } : press,
  );
  const onPan = jest.fn();
  const transform = { scale: 50, offsetX: 0, offsetY: 0 };
  const session = startTouchSession({ startPoint: { x: 100, y: 100 }, transform, pressTool, onPan });
  return { session, pressTool, onPan, ...press, ...drag };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('startTouchSession', () => {
  it('taps when the finger stays within the slop', () => {
    const { session, onTap } = startSession();
    session.move({ x: 105, y: 103 });
    session.release();
    expect(onTap).toHaveBeenCalledTimes(1);
  });

  it('gives the tool the exact touch-down position of a drag', () => {
    const { session, pressTool } = startSession();
    session.move({ x: 130, y: 100 });
    expect(pressTool).toHaveBeenCalledWith({ screen: { x: 100, y: 100 }, plan: { x: 2, y: 2 } });
  });

  it('reports the move that starts a drag', () => {
    const { session, onMove } = startSession();
    session.move({ x: 150, y: 100 });
    expect(onMove).toHaveBeenCalledWith({ screen: { x: 150, y: 100 }, plan: { x: 3, y: 2 } });
  });

  it('pans when the tool has no drag', () => {
    const { session, onPan } = startSession('startDrag');
    session.move({ x: 150, y: 100 });
    expect(onPan).toHaveBeenCalledTimes(1);
  });

  it('does not release a cancelled drag', () => {
    const { session, onRelease } = startSession();
    session.move({ x: 150, y: 100 });
    session.cancel();
    session.release();
    expect(onRelease).not.toHaveBeenCalled();
  });

  it('does not tap after a long press', () => {
    const { session, onTap, onLongPress } = startSession();
    jest.advanceTimersByTime(LONG_PRESS_DURATION);
    session.release();
    expect([onLongPress.mock.calls.length, onTap.mock.calls.length]).toEqual([1, 0]);
  });

  it('accepts a slow tap when the tool has no long press', () => {
    const { session, onTap } = startSession('onLongPress');
    jest.advanceTimersByTime(2 * LONG_PRESS_DURATION);
    session.release();
    expect(onTap).toHaveBeenCalledTimes(1);
  });
});
