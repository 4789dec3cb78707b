import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '@/constants/theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'children'> & { isSelected?: boolean; trailingIcon?: IconName };

export function Chip({ isSelected = false, trailingIcon, style, ...props }: Props) {
  const color = isSelected ? 'textOnPrimary' : 'textSecondary';
  return (
    <Touchable role="tab" aria-selected={isSelected} {...props} style={[styles.target, style]}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text variant="label" color={color} isCompact style={styles.label}>
          {props.label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} color={color} size={SIZES.iconSmall} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.chip,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.page,
  },
  selected: { backgroundColor: COLORS.primary },
  label: { flexShrink: 1 },
});
