import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';
import { COLORS, RADII, SHADOWS } from '@/constants/theme';

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: { ...SHADOWS.card, borderRadius: RADII.medium, backgroundColor: COLORS.card, overflow: 'hidden' },
});
