import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { COLORS, RADII, SHADOWS, SIZES, SPACING } from '@/constants/theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value extends string> = {
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

const TRACK_PADDING = 3;

export function SegmentedTabs<Value extends string>({ options, value, onChange, style }: Props<Value>) {
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => !isSelected && onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.tab, isSelected && styles.selected]}>
              {option.icon && <Icon name={option.icon} color={color} size={SIZES.iconSmall} />}
              <Text variant="label" color={color} isCompact style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: TRACK_PADDING,
    borderRadius: RADII.medium,
    backgroundColor: COLORS.track,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: SIZES.touchTarget,
    height: SIZES.touchTarget,
    paddingVertical: TRACK_PADDING,
  },
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.medium - TRACK_PADDING,
  },
  selected: { ...SHADOWS.card, backgroundColor: COLORS.card },
  label: { flexShrink: 1 },
});
