import type { ReactNode } from 'react';
import type { LayoutRectangle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useServices } from '@/components/hooks/useServices';

const LONG_PRESS_MS = 300;
const DRAGGED_SCALE = 1.08;

type Props = {
  isVertical: boolean;
  onLayout: (frame: LayoutRectangle) => void;
  /** `distance` is the drag's length along the bar, in points. */
  onDrop: (distance: number) => void;
  children: ReactNode;
};

/** Follows the finger along one axis after a long press. */
export function DraggableTab({ isVertical, onLayout, onDrop, children }: Props) {
  const { haptics } = useServices();
  const distance = useSharedValue(0);
  const isDragged = useSharedValue(false);

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(() => {
      isDragged.set(true);
      haptics.playContact();
    })
    .onUpdate((event) => distance.set(isVertical ? event.translationY : event.translationX))
    .onEnd((event, isCompleted) => {
      if (isCompleted) onDrop(isVertical ? event.translationY : event.translationX);
    })
    .onFinalize(() => {
      distance.set(0);
      isDragged.set(false);
    });

  const animatedStyle = useAnimatedStyle(() => ({
    zIndex: isDragged.get() ? 1 : 0,
    transform: [
      { translateX: isVertical ? 0 : distance.get() },
      { translateY: isVertical ? distance.get() : 0 },
      { scale: isDragged.get() ? DRAGGED_SCALE : 1 },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={animatedStyle} onLayout={(event) => onLayout(event.nativeEvent.layout)}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
