import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { COLORS, RADII, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { PLAN_COLORS, PLAN_STROKES } from '@/rendering/drawing/planStyle';
import { getPillWidth, PILL_HEIGHT } from './pillLayout';
import type { Pill } from './pillLayout';

const LOCK_SIZE = 14;

function arePillsEqual(a: Pill, b: Pill): boolean {
  return (
    a.center.x === b.center.x &&
    a.center.y === b.center.y &&
    a.text === b.text &&
    a.variant === b.variant &&
    a.angleDeg === b.angleDeg &&
    a.isLocked === b.isLocked
  );
}

/** A measurement on the canvas. Like the drawing's labels it keeps its size; the panels repeat its value. */
export const MeasurementPill = memo(function MeasurementPill(pill: Pill) {
  const { center, text, variant, angleDeg, isLocked } = pill;
  const width = getPillWidth(pill);
  const translation = [{ translateX: center.x - width / 2 }, { translateY: center.y - PILL_HEIGHT / 2 }];
  const placement = {
    width,
    transform: angleDeg ? [...translation, { rotate: `${angleDeg}deg` }] : translation,
  };
  const frameStyle = [styles.frame, styles[variant], placement];
  const textStyle = variant === 'solid' ? styles.solidText : styles.outlinedText;

  // A drag renders several pills on each move, so the common pill is a single native view.
  if (!isLocked) {
    return (
      <Text testID="measurement-pill" allowFontScaling={false} style={[frameStyle, styles.text, textStyle]}>
        {text}
      </Text>
    );
  }
  return (
    <View testID="measurement-pill" style={[frameStyle, styles.row]}>
      <Text allowFontScaling={false} style={[styles.text, textStyle]}>
        {text}
      </Text>
      <Icon name="lock" size={LOCK_SIZE} color={variant === 'solid' ? 'textOnPrimary' : 'accentText'} />
    </View>
  );
}, arePillsEqual);

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: 0,
    left: 0,
    height: PILL_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADII.medium,
    borderWidth: PLAN_STROKES.clearance,
    borderColor: PLAN_COLORS.selection,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + SPACING.xxs,
  },
  solid: { backgroundColor: PLAN_COLORS.selection },
  outlined: { backgroundColor: COLORS.card },
  text: {
    ...TYPOGRAPHY.captionStrong,
    lineHeight: PILL_HEIGHT - 2 * PLAN_STROKES.clearance,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
  solidText: { color: COLORS.textOnPrimary },
  outlinedText: { color: COLORS.accentText },
});
