import { StyleSheet } from 'react-native';
import { COLORS, RADII, SHADOWS, SIZES } from '@/constants/theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'children' | 'pressedStyle'> & {
  icon: IconName;
  color?: keyof typeof COLORS;
  /** `floating` is for buttons over the canvas or the 3D view. */
  variant?: 'plain' | 'tonal' | 'danger' | 'floating';
};

export function IconButton({ icon, color, variant = 'plain', style, ...props }: Props) {
  return (
    <Touchable {...props} style={[styles.button, styles[variant], style]} pressedStyle={styles.pressed}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.medium,
  },
  plain: { backgroundColor: COLORS.transparent },
  tonal: { backgroundColor: COLORS.chip },
  danger: { backgroundColor: COLORS.errorSurface },
  floating: { ...SHADOWS.floating, backgroundColor: COLORS.card },
  pressed: { backgroundColor: COLORS.chipPressed },
});
