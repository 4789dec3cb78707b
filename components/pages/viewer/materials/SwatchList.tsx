import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { SPACING } from '@/constants/theme';
import type { SurfaceMaterial } from '@/content/materials';
import { SWATCH } from '../viewerStyle';
import { MaterialSwatch } from './MaterialSwatch';

type Props = {
  materials: SurfaceMaterial[];
  selectedId: string | undefined;
  /** Changes when another surface is picked, which scrolls the row to its material. */
  surfaceKey: string;
  /** The width of one scrolling row. Without it the swatches wrap. */
  rowWidth?: number;
  onSelect: (materialId: string) => void;
};

/** Swatches that stay visible before the selected one. */
const LEADING_SWATCH_COUNT = 1.5;

export function SwatchList({ materials, selectedId, surfaceKey, rowWidth, onSelect }: Props) {
  const { t } = useTranslation();
  const rowRef = useRef<ScrollView>(null);
  const isRow = rowWidth !== undefined;
  const swatchWidth = isRow ? getRowSwatchWidth(rowWidth) : SWATCH.width;

  function scrollToSelection() {
    const index = materials.findIndex(({ id }) => id === selectedId);
    rowRef.current?.scrollTo({
      x: Math.max(0, (index - LEADING_SWATCH_COUNT) * swatchWidth),
      animated: false,
    });
  }
  const handleSurfaceChange = useEffectEvent(scrollToSelection);
  useEffect(() => handleSurfaceChange(), [surfaceKey]);

  const swatches = (
    <View role="radiogroup" aria-label={t('viewer.materials.title')} style={isRow ? styles.row : styles.grid}>
      {materials.map((material) => (
        <MaterialSwatch
          key={material.id}
          material={material}
          width={swatchWidth}
          isSelected={material.id === selectedId}
          onPress={() => onSelect(material.id)}
        />
      ))}
    </View>
  );
  if (!isRow) return swatches;
  return (
    <ScrollView
      ref={rowRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToSelection}
      style={styles.scroller}
    >
      {swatches}
    </ScrollView>
  );
}

/** Leaves half a swatch at the row's end, which shows that the row scrolls. */
function getRowSwatchWidth(rowWidth: number): number {
  return rowWidth / (Math.floor(rowWidth / SWATCH.width - 0.5) + 0.5);
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SPACING.lg },
  row: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm, marginHorizontal: -SPACING.sm },
});
