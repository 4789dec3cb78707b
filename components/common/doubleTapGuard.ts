import type { GestureResponderEvent } from 'react-native';
import { DURATIONS, SIZES } from '@/constants/theme';
import { getDistance } from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';

/** `position` is in window points. Taps that share a `repeatKey` may follow each other at any speed. */
export type Tap = { position: Point; repeatKey?: string };

const MAX_DOUBLE_TAP_DISTANCE = SIZES.touchTarget / 2;

let recentTap: Tap | null = null;

/**
 * True for the second half of a double tap. It would repeat the first tap's action, or land on whatever
 * that action put under the finger.
 */
export function isSecondTap({ position, repeatKey }: Tap): boolean {
  if (!recentTap || (repeatKey !== undefined && repeatKey === recentTap.repeatKey)) return false;
  return getDistance(position, recentTap.position) <= MAX_DOUBLE_TAP_DISTANCE;
}

export function recordTap(tap: Tap): void {
  recentTap = tap;
  // The interval starts at the next frame, because a slow render also delays the second tap's event.
  requestAnimationFrame(() =>
    setTimeout(() => {
      if (recentTap === tap) recentTap = null;
    }, DURATIONS.doubleTap),
  );
}

/** Records a press, unless it is a second tap. A screen reader's press has no position, and always counts. */
export function acceptPress(event?: GestureResponderEvent, repeatKey?: string): boolean {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (pageX === undefined || pageY === undefined) return true;
  const tap = { position: { x: pageX, y: pageY }, repeatKey };
  if (isSecondTap(tap)) return false;
  recordTap(tap);
  return true;
}
