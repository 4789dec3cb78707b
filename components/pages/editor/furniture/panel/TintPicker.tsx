import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useFloorEdit } from '@/components/hooks/useFloorEdit';
import { COLORS, RADII, SIZES, SPACING } from '@/constants/theme';
import { findCatalogEntry } from '@/content/catalog';
import { FURNITURE_PALETTE } from '@/content/catalog/palette';
import { setFurnitureTint } from '@/domain/furniture';
import type { FurnitureItem } from '@/domain/furniture/types';

type Props = { item: FurnitureItem; isLabelInline?: boolean };
type SwatchProps = {
  label: string;
  color: string;
  isSelected: boolean;
  isOriginal?: boolean;
  onPress: () => void;
};

const TINT_NAMES = [
  'blue',
  'sage',
  'clay',
  'ochre',
  'linen',
  'walnut',
  'charcoal',
  'oak',
  'white',
  'steel',
  'leaf',
] as const;
const { blue, clay, walnut, charcoal, leaf, tabletop } = FURNITURE_PALETTE;
/** The colours on which an icon is white. */
const DARK_COLORS: string[] = [blue, clay, walnut, charcoal, leaf, tabletop];
const SWATCH_SIZE = 32;
const RING_SIZE = 42;
const SWATCH_BORDER_COLOR = 'rgba(16, 23, 34, 0.14)';

/** The first swatch restores the catalogue colour. */
export function TintPicker({ item, isLabelInline = false }: Props) {
  const { t } = useTranslation();
  const { applyEdit } = useFloorEdit();
  const originalColor = findCatalogEntry(item.catalogId)?.defaultColor ?? FURNITURE_PALETTE.linen;
  const setTint = (tint: string | null) =>
    applyEdit('editFurniture', (floor) => setFurnitureTint(floor, { itemId: item.id, tint }));
  const tintNames = TINT_NAMES.filter((name) => FURNITURE_PALETTE[name] !== originalColor);

  return (
    <View style={isLabelInline ? styles.inline : styles.stacked}>
      <Text
        variant="captionStrong"
        color="textSecondary"
        aria-hidden
        style={!isLabelInline && styles.stackedLabel}
      >
        {t('furniture.tint.label')}
      </Text>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('furniture.tint.label')}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.swatches}
      >
        <Swatch
          isOriginal
          label={t('furniture.tint.original')}
          color={originalColor}
          isSelected={item.tint === null || item.tint === originalColor}
          onPress={() => setTint(null)}
        />
        {tintNames.map((name) => (
          <Swatch
            key={name}
            label={t(`furniture.tint.${name}`)}
            color={FURNITURE_PALETTE[name]}
            isSelected={item.tint === FURNITURE_PALETTE[name]}
            onPress={() => setTint(FURNITURE_PALETTE[name])}
          />
        ))}
      </ScrollView>
    </View>
  );
}

function Swatch({ label, color, isSelected, isOriginal = false, onPress }: SwatchProps) {
  const iconColor = DARK_COLORS.includes(color) ? 'textOnPrimary' : 'text';
  return (
    <Touchable role="radio" aria-checked={isSelected} label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.swatch, { backgroundColor: color }]}>
          {(isSelected || isOriginal) && (
            <Icon name={isSelected ? 'check' : 'restore'} color={iconColor} size={SIZES.iconSmall} />
          )}
        </View>
      </View>
    </Touchable>
  );
}

const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stacked: { gap: SPACING.xs },
  stackedLabel: { marginLeft: SPACING.xs },
  // The swatches scroll through the panel's gutter, which shows that there are more.
  scroller: { marginRight: -SPACING.lg },
  swatches: { paddingRight: SPACING.md },
  target: { ...CENTERED, width: SIZES.touchTarget, height: SIZES.button },
  ring: {
    ...CENTERED,
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RADII.pill,
    borderWidth: SIZES.focusBorder,
    borderColor: COLORS.transparent,
  },
  selectedRing: { borderColor: COLORS.accent },
  swatch: {
    ...CENTERED,
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: RADII.pill,
    borderWidth: SIZES.border,
    borderColor: SWATCH_BORDER_COLOR,
  },
});
