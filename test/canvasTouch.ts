import { act } from '@testing-library/react-native';
import type { GestureStateManager, GestureTouchEvent, PanGesture } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { ScreenPoint } from '@/rendering/drawing/viewTransform';

/** Calls the canvas gesture's touch callback as the native handler does. Every finger counts as changed. */
export async function sendTouch(
  callbackName: 'onTouchesDown' | 'onTouchesMove' | 'onTouchesUp',
  ...fingers: ScreenPoint[]
): Promise<void> {
  const touches = fingers.map(({ x, y }, id) => ({ id, x, y, absoluteX: x, absoluteY: y }));
  const event = { allTouches: touches, changedTouches: touches } as GestureTouchEvent;
  const { handlers } = getByGestureTestId('plan-canvas-gesture') as PanGesture;
  await act(async () => handlers[callbackName]?.(event, {} as GestureStateManager));
}

export async function tapCanvas(...points: ScreenPoint[]): Promise<void> {
  for (const point of points) {
    await sendTouch('onTouchesDown', point);
    await sendTouch('onTouchesUp', point);
  }
}
