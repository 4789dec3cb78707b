import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, RADII, SHADOWS, SPACING } from '@/constants/theme';
import { FloorTabs } from './FloorTabs';
import { HistoryButtons } from './HistoryButtons';

export const FLOATING_CONTROLS_WIDTH = 164;

/** The floor bar of a wide window: two cards over the canvas's left edge. */
export function FloatingFloorControls() {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.column, { top: top + SPACING.md, bottom: bottom + SPACING.md }]}>
      <View style={[styles.card, styles.floorCard]}>
        <FloorTabs isVertical />
      </View>
      <View style={styles.card}>
        <HistoryButtons />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    left: SPACING.sm,
    width: FLOATING_CONTROLS_WIDTH - SPACING.sm,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  card: { ...SHADOWS.floating, borderRadius: RADII.large, backgroundColor: COLORS.card },
  floorCard: { maxWidth: '100%', paddingHorizontal: SPACING.xs + SPACING.xxs, paddingTop: SPACING.xxs },
});
