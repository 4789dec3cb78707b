import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { OPACITIES } from '@/constants/theme';
import { showToast } from './toast';

export type TouchableProps = Omit<PressableProps, 'children' | 'style' | 'onPress' | 'disabled'> & {
  label: string;
  onPress: () => void;
  /** Disables the control. A tap then shows this reason. */
  disabledReason?: string;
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
  style,
  pressedStyle = styles.pressed,
  role = 'button',
  ...props
}: TouchableProps) {
  const isDisabled = disabledReason !== undefined;
  return (
    <Pressable
      role={role}
      aria-label={isDisabled ? `${label}. ${disabledReason}` : label}
      accessibilityState={{ disabled: isDisabled }}
      onPress={isDisabled ? () => showToast({ message: disabledReason }) : () => onPress()}
      style={({ pressed }) => [style, isDisabled ? styles.disabled : pressed && pressedStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: OPACITIES.pressed },
  disabled: { opacity: OPACITIES.disabled },
});
