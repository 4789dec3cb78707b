import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { GestureResponderEvent, PressableProps, StyleProp, ViewStyle } from 'react-native';
import { OPACITIES } from '@/constants/theme';
import { acceptPress } from './doubleTapGuard';
import { showToast } from './toast';

export type TouchableProps = Omit<PressableProps, 'children' | 'style' | 'onPress' | 'disabled'> & {
  label: string;
  onPress: () => void;
  /** Disables the control. A tap then shows this reason. */
  disabledReason?: string;
  /** Counts both taps of a double tap, as a stepper or Undo must. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default pressed opacity. */
  pressedStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of every control: label, role, pressed state and disabled state. */
export function Touchable({
  label,
  onPress,
  disabledReason,
  isRepeatable,
  style,
  pressedStyle = styles.pressed,
  role = 'button',
  ...props
}: TouchableProps) {
  const isDisabled = disabledReason !== undefined;

  function handlePress(event?: GestureResponderEvent): void {
    if (!acceptPress(event, isRepeatable ? label : undefined)) return;
    if (isDisabled) showToast({ message: disabledReason });
    else onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={isDisabled ? `${label}. ${disabledReason}` : label}
      accessibilityState={{ disabled: isDisabled }}
      onPress={handlePress}
      style={({ pressed }) => [style, isDisabled ? styles.disabled : pressed && pressedStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: OPACITIES.pressed },
  disabled: { opacity: OPACITIES.disabled },
});
