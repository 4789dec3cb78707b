import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LayoutChangeEvent, StyleProp, ViewStyle } from 'react-native';
import { useDrawingText } from '@/components/hooks/useDrawingText';
import { SPACING } from '@/constants/theme';
import type { Floor } from '@/domain/plan/types';
import { buildFloorDrawing, getDrawnBounds } from '@/rendering/drawing';
import { createUniformInsets, fitBounds } from '@/rendering/drawing/viewTransform';
import type { Size } from '@/rendering/drawing/viewTransform';
import { DrawingSvg } from './DrawingSvg';

type FloorPreviewProps = {
  floor: Floor;
  /** Only its stairs are drawn. */
  floorBelow?: Floor | null;
  /** Room names and areas. */
  showsLabels?: boolean;
  showsFurniture?: boolean;
  /** Points between the drawing and the edges. */
  padding?: number;
  style?: StyleProp<ViewStyle>;
};

/** A floor's drawing, fitted to the size that `style` gives. */
export const FloorPreview = memo(function FloorPreview({
  floor,
  floorBelow,
  showsLabels = false,
  showsFurniture = true,
  padding = SPACING.sm,
  style,
}: FloorPreviewProps) {
  const text = useDrawingText();
  const [size, setSize] = useState<Size | null>(null);

  const content = useMemo(() => {
    const bounds = getDrawnBounds(floor, showsFurniture);
    if (!size || !bounds) return null;
    const transform = fitBounds(bounds, size, createUniformInsets(padding));
    const options = {
      transform,
      size,
      text,
      showsLabels,
      showsFurniture,
      floorBelow,
      showsWallsBelow: false,
      showsGrid: false,
      showsDimensions: false,
    };
    return { size, drawing: buildFloorDrawing(floor, options) };
  }, [floor, floorBelow, size, text, showsLabels, showsFurniture, padding]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View style={style} onLayout={handleLayout} aria-hidden>
      {content && (
        <View style={styles.drawing}>
          <DrawingSvg drawing={content.drawing} {...content.size} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  drawing: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
