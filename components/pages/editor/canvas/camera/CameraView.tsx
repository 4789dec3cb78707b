import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import type { ViewTransform } from '@/rendering/drawing/viewTransform';
import { REFERENCE_SCALE } from './cameraMath';

type CameraViewProps = {
  liveTransform: SharedValue<ViewTransform>;
  /** The transform that `children` are laid out for. */
  drawnTransform: ViewTransform;
  children: ReactNode;
};

/**
 * Moves `children` with the camera, without rendering them. The outer view applies the live transform on the
 * UI thread. The inner view undoes the drawn transform, in the same React commit as the redrawn children, so
 * no frame can show a new drawing under a stale transform.
 */
export function CameraView({ liveTransform, drawnTransform, children }: CameraViewProps) {
  const liveStyle = useAnimatedStyle(() => {
    const { scale, offsetX, offsetY } = liveTransform.get();
    return {
      transform: [{ translateX: offsetX }, { translateY: offsetY }, { scale: scale / REFERENCE_SCALE }],
    };
  });
  const { scale, offsetX, offsetY } = drawnTransform;
  const inverseStyle = {
    transform: [{ scale: REFERENCE_SCALE / scale }, { translateX: -offsetX }, { translateY: -offsetY }],
  };
  return (
    <Animated.View testID="plan-camera" style={[styles.layer, liveStyle]}>
      <View style={[styles.layer, inverseStyle]}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, transformOrigin: 'left top', pointerEvents: 'none' },
});
