import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DrawingSvg } from '@/components/common/DrawingSvg';
import { getFootprintBounds } from '@/domain/furniture';
import type { FurnitureItem } from '@/domain/furniture/types';
import { expandBounds } from '@/domain/geometry/bounds';
import { buildFurnitureLayer } from '@/rendering/drawing/layers/furnitureLayer';
import { toScreenBounds } from '@/rendering/drawing/viewTransform';

type Props = Pick<FurnitureItem, 'width' | 'depth' | 'rotationDeg'> & {
  storedItem: FurnitureItem;
  scale: number;
};

const STROKE_MARGIN = 2;
/** Screen points. A larger symbol is drawn smaller and magnified, since an oversized Svg crashes Android. */
const MAX_SVG_SIZE = 900;
/** Shows what the item covers, which matters most for a rug. */
const LIFTED_OPACITY = 0.88;

/** The symbol of an item in a gesture, around its parent's origin. Only a resize repaints it. */
export const LiftedSymbol = memo(function LiftedSymbol({
  storedItem,
  width,
  depth,
  rotationDeg,
  scale,
}: Props) {
  const drawingScale = Math.min(scale, MAX_SVG_SIZE / Math.max(width, depth));
  const drawing = useMemo(() => {
    const item = { ...storedItem, x: 0, y: 0, rotationDeg: 0, width, depth };
    const transform = { scale: drawingScale, offsetX: 0, offsetY: 0 };
    const clipBounds = expandBounds(toScreenBounds(getFootprintBounds(item), transform), STROKE_MARGIN);
    return { paths: buildFurnitureLayer([item], transform), labels: [], clipBounds };
  }, [depth, drawingScale, storedItem, width]);
  const transform = [{ rotate: `${rotationDeg}deg` }, { scale: scale / drawingScale }];
  return (
    <View style={[styles.origin, { transform }]}>
      <DrawingSvg drawing={drawing} width={width * drawingScale} height={depth * drawingScale} />
    </View>
  );
});

const styles = StyleSheet.create({
  origin: { position: 'absolute', width: 0, height: 0, opacity: LIFTED_OPACITY },
});
