import { getDistance } from '@/domain/geometry/vector';
import { toPlanPoint } from '@/rendering/drawing/viewTransform';
import type { ScreenPoint, ViewTransform } from '@/rendering/drawing/viewTransform';
import type { CanvasPointer, DragHandler, PressHandler } from '../tools/types';

/** Points that a finger may travel and still tap. */
export const TAP_SLOP = 8;
export const LONG_PRESS_DURATION = 450;

type TouchState =
  | { kind: 'idle' }
  | { kind: 'pointing'; hasLongPressed: boolean }
  | { kind: 'dragging'; handler: DragHandler };

type TouchSessionOptions = {
  startPoint: ScreenPoint;
  transform: ViewTransform;
  /**
   * Asks the active tool about the touch-down position. Called at most once, when the touch first needs an
   * answer, so that the tool sees a field's value that the touch-down committed.
   */
  pressTool: (pointer: CanvasPointer) => PressHandler;
  onPan: () => void;
};

export type TouchSession = ReturnType<typeof startTouchSession>;

/** Follows one finger from touch-down to a tap, a long press, a drag or a pan. */
export function startTouchSession({ startPoint, transform, pressTool, onPan }: TouchSessionOptions) {
  let state: TouchState = { kind: 'pointing', hasLongPressed: false };
  let pressHandler: PressHandler | undefined;

  const toPointer = (screen: ScreenPoint): CanvasPointer => ({
    screen,
    plan: toPlanPoint(screen, transform),
  });
  const getPressHandler = () => (pressHandler ??= pressTool(toPointer(startPoint)));

  const longPressTimeout = setTimeout(() => {
    const { onLongPress } = getPressHandler();
    if (!onLongPress) return;
    state = { kind: 'pointing', hasLongPressed: true };
    onLongPress();
  }, LONG_PRESS_DURATION);

  function leaveState(nextState: TouchState): TouchState {
    clearTimeout(longPressTimeout);
    const previousState = state;
    state = nextState;
    return previousState;
  }

  function move(point: ScreenPoint): void {
    if (state.kind === 'pointing' && getDistance(point, startPoint) > TAP_SLOP) {
      const handler = getPressHandler().startDrag?.();
      leaveState(handler ? { kind: 'dragging', handler } : { kind: 'idle' });
      if (!handler) onPan();
    }
    if (state.kind === 'dragging') state.handler.onMove(toPointer(point));
  }

  function release(): void {
    const finalState = leaveState({ kind: 'idle' });
    if (finalState.kind === 'dragging') finalState.handler.onRelease();
    if (finalState.kind === 'pointing' && !finalState.hasLongPressed) getPressHandler().onTap?.();
  }

  return { move, release, cancel: () => void leaveState({ kind: 'idle' }) };
}
