import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, RADII, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { PLAN_COLORS, PLAN_STROKES } from '@/rendering/drawing/planStyle';
import { getPillWidth, PILL_HEIGHT } from './pillLayout';
import type { Pill } from './pillLayout';

const LOCK_SIZE = 14;

/** A measurement on the canvas. Like the drawing's labels it keeps its size; the panels repeat its value. */
export function MeasurementPill(pill: Pill) {
  const { center, text, variant, angleDeg = 0, isLocked } = pill;
  const width = getPillWidth(pill);
  const color = variant === 'solid' ? COLORS.textOnPrimary : PLAN_COLORS.selectionText;
  const transform = [
    { translateX: center.x - width / 2 },
    { translateY: center.y - PILL_HEIGHT / 2 },
    { rotate: `${angleDeg}deg` },
  ];
  return (
    <View testID="measurement-pill" style={[styles.pill, styles[variant], { width, transform }]}>
      <Text allowFontScaling={false} numberOfLines={1} style={[styles.text, { color }]}>
        {text}
      </Text>
      {isLocked && <MaterialCommunityIcons name="lock" size={LOCK_SIZE} color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    top: 0,
    left: 0,
    height: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + SPACING.xxs,
    borderRadius: RADII.pill,
    borderWidth: PLAN_STROKES.clearance,
    borderColor: PLAN_COLORS.selection,
  },
  solid: { backgroundColor: PLAN_COLORS.selection },
  outlined: { backgroundColor: COLORS.card },
  text: { ...TYPOGRAPHY.captionStrong, fontVariant: ['tabular-nums'] },
});
