import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES } from '@/constants/theme';
import { getAngleDeg } from '@/domain/geometry/angle';
import { PLAN_COLORS } from '@/rendering/drawing/planStyle';
import type { Handle } from './types';

const DIAMETERS = { corner: 14, active: 16, closing: 28, error: 24, arrow: 30 };
const ICONS = { corner: null, active: null, closing: 'check', error: 'close', arrow: 'arrow-right' } as const;
const HALO = { boxShadow: '0 0 0 6px rgba(0, 96, 254, 0.16)' };

export function HandleMarker({ handle }: { handle: Handle }) {
  const diameter = DIAMETERS[handle.kind];
  const iconName = ICONS[handle.kind];
  const transform = [
    { translateX: handle.center.x - diameter / 2 },
    { translateY: handle.center.y - diameter / 2 },
    { rotate: `${handle.kind === 'arrow' ? getAngleDeg(handle.direction) : 0}deg` },
  ];
  return (
    <View
      testID={`handle-${handle.kind}`}
      style={[styles.handle, styles[handle.kind], { width: diameter, height: diameter, transform }]}
    >
      {iconName && (
        <MaterialCommunityIcons name={iconName} size={SIZES.iconSmall} color={COLORS.textOnPrimary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: SIZES.focusBorder,
    borderColor: COLORS.card,
    backgroundColor: PLAN_COLORS.selection,
  },
  corner: { borderColor: PLAN_COLORS.selection, backgroundColor: COLORS.card },
  active: HALO,
  closing: HALO,
  arrow: HALO,
  error: { backgroundColor: PLAN_COLORS.error },
});
