import { useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '@/components/common/Icon';
import { TutorialPointer } from '@/components/pages/tutorial/TutorialPointer';
import { COLORS, DURATIONS, RADII, SHADOWS, SIZES, SPACING } from '@/constants/theme';
import type { JoystickInput } from '@/domain/walk/types';
import { getAccessibilityActionProps } from '../accessibilityActions';
import type { ViewerController } from '../viewerController';
import { JOYSTICK } from '../viewerStyle';

type Props = { controller: ViewerController; style?: StyleProp<ViewStyle> };

/** Points from the centre at which the deflection is full. */
const TRAVEL = 44;
const CENTER = JOYSTICK.size / 2;
const ARROW_DISTANCE = 46;

const DIRECTIONS = [
  { action: 'stepForward', icon: 'chevron-up', input: { x: 0, y: -1 } },
  { action: 'stepBack', icon: 'chevron-down', input: { x: 0, y: 1 } },
  { action: 'turnLeft', icon: 'chevron-left', input: { x: -1, y: 0 } },
  { action: 'turnRight', icon: 'chevron-right', input: { x: 1, y: 0 } },
] as const;

export function Joystick({ controller, style }: Props) {
  const { t } = useTranslation();
  const deflection = useSharedValue<JoystickInput>({ x: 0, y: 0 });
  const setInput = useCallback((input: JoystickInput | null) => controller.setJoystick(input), [controller]);
  useEffect(() => () => setInput(null), [setInput]);

  const gesture = useMemo(() => {
    function moveKnob({ x, y }: { x: number; y: number }) {
      'worklet';
      const scale = Math.max(TRAVEL, Math.hypot(x - CENTER, y - CENTER));
      const input = { x: (x - CENTER) / scale, y: (y - CENTER) / scale };
      deflection.set(input);
      scheduleOnRN(setInput, input);
    }
    return Gesture.Pan()
      .minDistance(0)
      .hitSlop(SPACING.md)
      .onBegin(moveKnob)
      .onUpdate(moveKnob)
      .onFinalize(() => {
        deflection.set(withTiming({ x: 0, y: 0 }, { duration: DURATIONS.short }));
        scheduleOnRN(setInput, null);
      });
  }, [deflection, setInput]);

  const knobStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: deflection.get().x * TRAVEL }, { translateY: deflection.get().y * TRAVEL }],
  }));

  const actions = DIRECTIONS.map(({ action, input }) => ({
    label: t(`viewer.actions.${action}`),
    run: () => controller.applyJoystickStep(input),
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-label={t('viewer.joystick')}
        role="group"
        {...getAccessibilityActionProps(actions)}
        collapsable={false}
        style={[styles.track, style]}
      >
        {DIRECTIONS.map(({ icon, input }) => (
          <View
            key={icon}
            style={[
              styles.arrow,
              {
                transform: [
                  { translateX: input.x * ARROW_DISTANCE },
                  { translateY: input.y * ARROW_DISTANCE },
                ],
              },
            ]}
          >
            <Icon name={icon} color="textOnPrimary" size={SIZES.iconSmall} />
          </View>
        ))}
        <TutorialPointer taskIds={['walk']} borderRadius={RADII.pill} />
        <Animated.View style={[styles.knob, knobStyle]}>
          <Icon name="walk" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: {
    width: JOYSTICK.size,
    height: JOYSTICK.size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: SIZES.focusBorder,
    borderColor: JOYSTICK.borderColor,
    backgroundColor: JOYSTICK.trackColor,
  },
  arrow: { position: 'absolute', pointerEvents: 'none' },
  knob: {
    ...SHADOWS.floating,
    width: JOYSTICK.knobSize,
    height: JOYSTICK.knobSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.card,
    pointerEvents: 'none',
  },
});
