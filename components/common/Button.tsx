import { use } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '@/constants/theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { NarrowPanelContext } from './NarrowPanelContext';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';

type ColorName = keyof typeof COLORS;
type ButtonColors = { background: ColorName; pressed: ColorName; foreground: ColorName };

const VARIANTS = {
  primary: { background: 'primary', pressed: 'primaryPressed', foreground: 'textOnPrimary' },
  secondary: { background: 'chip', pressed: 'chipPressed', foreground: 'primary' },
  outline: { background: 'card', pressed: 'page', foreground: 'primary' },
  danger: { background: 'errorSurface', pressed: 'errorSurfacePressed', foreground: 'error' },
  link: { background: 'transparent', pressed: 'chip', foreground: 'accentText' },
} satisfies Record<string, ButtonColors>;

const ICON_SIZE = 20;

type Props = Omit<TouchableProps, 'children' | 'pressedStyle'> & {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** The height and text size of panel actions. */
  isSmall?: boolean;
  /** Shows a spinner and ignores taps. */
  isLoading?: boolean;
};

export function Button({ variant = 'primary', icon, isSmall, isLoading, style, onPress, ...props }: Props) {
  const { background, pressed, foreground } = VARIANTS[variant];
  const hasIcon = !(use(NarrowPanelContext) && isSmall);
  return (
    <Touchable
      {...props}
      aria-busy={isLoading}
      onPress={() => !isLoading && onPress()}
      style={[
        styles.button,
        (isSmall || variant === 'link') && styles.small,
        variant === 'outline' && styles.outline,
        { backgroundColor: COLORS[background] },
        style,
      ]}
      pressedStyle={{ backgroundColor: COLORS[pressed] }}
    >
      {isLoading ? (
        <ActivityIndicator color={COLORS[foreground]} />
      ) : (
        icon && hasIcon && <Icon name={icon} color={foreground} size={ICON_SIZE} />
      )}
      <Text variant={isSmall ? 'label' : 'bodyStrong'} color={foreground} style={styles.label}>
        {props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.medium,
  },
  small: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, paddingHorizontal: SPACING.sm },
  outline: { borderWidth: SIZES.border, borderColor: COLORS.border },
  label: { flexShrink: 1, textAlign: 'center' },
});
