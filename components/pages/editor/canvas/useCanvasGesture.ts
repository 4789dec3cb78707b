import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { GestureTouchEvent } from 'react-native-gesture-handler';
import { cancelAnimation, useSharedValue } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { ScreenPoint, ViewTransform } from '@/rendering/drawing/viewTransform';
import { createFingerAnchor, followFingers } from './camera/fingerTracking';
import type { FingerAnchor } from './camera/fingerTracking';

/** Where the first finger went down, in the canvas and in the window. */
type TouchStart = { canvasPoint: ScreenPoint; windowPoint: ScreenPoint };

/** A touch lasts from the first finger down to the last finger up. These run on the JavaScript thread. */
export type TouchListener = {
  /** `startPan` hands the rest of the touch to the camera. */
  onTouchStart: (touch: TouchStart, transform: ViewTransform, startPan: () => void) => void;
  onFingerMove: (point: ScreenPoint) => void;
  /** A second finger or the system took the touch from the tool. */
  onFingerCancel: () => void;
  onTouchEnd: (transform: ViewTransform) => void;
};

function getRemainingFingers({ allTouches, changedTouches }: GestureTouchEvent): ScreenPoint[] {
  'worklet';
  // Platforms differ on whether `allTouches` still lists a lifted finger.
  return allTouches.filter((touch) => !changedTouches.some(({ id }) => id === touch.id));
}

/**
 * Reads raw touches, so that no activation slop is lost. Pan and pinch run on the UI thread; the moves of a
 * single finger go to `listener` until it starts a pan.
 */
export function useCanvasGesture(liveTransform: SharedValue<ViewTransform>, listener: TouchListener) {
  const anchor = useSharedValue<FingerAnchor | null>(null);
  const touchIndex = useSharedValue(0);
  // An index rather than a flag, so that a late answer about one touch cannot make the next one pan.
  const panningTouchIndex = useSharedValue(-1);

  return useMemo(() => {
    const { onTouchStart, onFingerMove, onFingerCancel, onTouchEnd } = listener;
    const startTouch = (touch: TouchStart, transform: ViewTransform, index: number) =>
      onTouchStart(touch, transform, () => panningTouchIndex.set(index));

    const endTouch = () => {
      'worklet';
      anchor.set(null);
      scheduleOnRN(onTouchEnd, liveTransform.get());
    };

    return Gesture.Pan()
      .withTestId('plan-canvas-gesture')
      .minDistance(0)
      .onTouchesDown(({ allTouches }) => {
        if (anchor.get() === null) {
          cancelAnimation(liveTransform);
          touchIndex.set(touchIndex.get() + 1);
          const { x, y, absoluteX, absoluteY } = allTouches[0];
          const touch = { canvasPoint: { x, y }, windowPoint: { x: absoluteX, y: absoluteY } };
          scheduleOnRN(startTouch, touch, liveTransform.get(), touchIndex.get());
        }
        if (allTouches.length > 1) {
          panningTouchIndex.set(touchIndex.get());
          scheduleOnRN(onFingerCancel);
        }
        anchor.set(createFingerAnchor(allTouches, liveTransform.get()));
      })
      .onTouchesMove(({ allTouches }) => {
        const currentAnchor = anchor.get();
        if (currentAnchor === null) return;
        if (panningTouchIndex.get() === touchIndex.get()) {
          liveTransform.set(followFingers(allTouches, currentAnchor));
        } else {
          scheduleOnRN(onFingerMove, { x: allTouches[0].x, y: allTouches[0].y });
        }
      })
      .onTouchesUp((event) => {
        if (anchor.get() === null) return;
        const fingers = getRemainingFingers(event);
        if (fingers.length === 0) endTouch();
        else anchor.set(createFingerAnchor(fingers, liveTransform.get()));
      })
      .onTouchesCancelled(() => {
        if (anchor.get() === null) return;
        scheduleOnRN(onFingerCancel);
        endTouch();
      });
  }, [anchor, listener, liveTransform, panningTouchIndex, touchIndex]);
}
