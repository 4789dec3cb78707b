import { Image, StyleSheet, View } from 'react-native';
import { MATERIAL_THUMBNAILS } from '@/assets/thumbnails/materials';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useLanguage } from '@/components/hooks/useFormatters';
import { COLORS, MAX_FONT_SCALES, RADII, SIZES, SPACING } from '@/constants/theme';
import type { SurfaceMaterial } from '@/content/materials';
import { SWATCH } from '../viewerStyle';

type Props = { material: SurfaceMaterial; width: number; isSelected: boolean; onPress: () => void };

const CHECK_ICON_SIZE = 14;

export function MaterialSwatch({ material, width, isSelected, onPress }: Props) {
  const name = material.names[useLanguage()];
  return (
    <Touchable
      role="radio"
      label={name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.swatch, { width }]}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <Image
          source={MATERIAL_THUMBNAILS[material.id]}
          style={[styles.picture, { backgroundColor: material.color }]}
        />
        {isSelected && (
          <View style={styles.check}>
            <Icon name="check-bold" color="textOnPrimary" size={CHECK_ICON_SIZE} />
          </View>
        )}
      </View>
      <Text
        variant="micro"
        color={isSelected ? 'accentText' : 'textSecondary'}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
        style={styles.name}
      >
        {name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  swatch: { alignItems: 'center', gap: SPACING.xxs },
  ring: {
    padding: SPACING.xxs,
    borderWidth: SIZES.focusBorder,
    borderColor: COLORS.transparent,
    borderRadius: RADII.large,
  },
  selectedRing: { borderColor: COLORS.accent },
  picture: {
    width: SWATCH.size,
    height: SWATCH.size,
    borderRadius: RADII.medium,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: COLORS.handle,
  },
  check: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.xs,
    width: SWATCH.checkSize,
    height: SWATCH.checkSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.accent,
  },
  name: { paddingHorizontal: SPACING.xxs, textAlign: 'center' },
});
