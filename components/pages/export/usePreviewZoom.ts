import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DURATIONS } from '@/constants/theme';
import type { Size } from '@/rendering/drawing/viewTransform';
import { clamp } from '@/utils/numbers';

/** `x` and `y` are the image centre's distance from the viewport centre, in points. */
type Zoom = { scale: number; x: number; y: number };

const FITTED: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_ZOOMED_SCALE = 1.02;

/** Pinch, pan and double-tap for an image of `fittedSize`, centred in `viewportSize`. */
export function usePreviewZoom(fittedSize: Size, viewportSize: Size) {
  const zoom = useSharedValue(FITTED);
  const [isZoomed, setIsZoomed] = useState(false);

  /** Keeps the image over the viewport, or centred along an axis where it is the smaller. */
  function constrainZoom({ scale, x, y }: Zoom): Zoom {
    'worklet';
    const maxX = Math.max((fittedSize.width * scale - viewportSize.width) / 2, 0);
    const maxY = Math.max((fittedSize.height * scale - viewportSize.height) / 2, 0);
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** The image point at `focalX`, `focalY` of the viewport stays where it is. */
  function getZoomAround(targetScale: number, focalX: number, focalY: number): Zoom {
    'worklet';
    const current = zoom.get();
    const scale = clamp(targetScale, 1, MAX_SCALE);
    const ratio = scale / current.scale;
    const pivotX = focalX - viewportSize.width / 2;
    const pivotY = focalY - viewportSize.height / 2;
    return constrainZoom({
      scale,
      x: pivotX + (current.x - pivotX) * ratio,
      y: pivotY + (current.y - pivotY) * ratio,
    });
  }

  function toggleZoomAt(focalX: number, focalY: number): void {
    'worklet';
    const target =
      zoom.get().scale > MIN_ZOOMED_SCALE ? FITTED : getZoomAround(DOUBLE_TAP_SCALE, focalX, focalY);
    zoom.set(withTiming(target, { duration: DURATIONS.medium }));
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(getZoomAround(zoom.get().scale * scaleChange, focalX, focalY));
  });
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(constrainZoom({ scale, x: x + changeX, y: y + changeY }));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }, isSuccess) => {
      if (isSuccess) toggleZoomAt(x, y);
    });

  useAnimatedReaction(
    () => zoom.get().scale > MIN_ZOOMED_SCALE,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setIsZoomed, current);
    },
  );

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = constrainZoom(zoom.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    zoomStyle,
    isZoomed,
    toggleZoom: () => toggleZoomAt(viewportSize.width / 2, viewportSize.height / 2),
  };
}
