import type { Ref } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { DrawingSvg } from '@/components/common/DrawingSvg';
import { PLAN_COLORS } from '@/rendering/drawing/planStyle';
import type { PlanSheet } from '@/rendering/drawing/sheet';

type Props = { sheet: PlanSheet; ref: Ref<View>; onLayout: () => void };

/** The sheet at one device pixel for each pixel of the file, mounted out of sight for the capture. */
export function SheetCaptureView({ sheet: { drawing, viewBox, pixelSize }, ref, onLayout }: Props) {
  // react-native-svg truncates its size to whole points.
  const width = Math.ceil(pixelSize.width / PixelRatio.get());
  const height = Math.ceil(pixelSize.height / PixelRatio.get());
  return (
    <View aria-hidden collapsable={false} style={styles.clip}>
      <View
        ref={ref}
        testID="sheet-capture"
        collapsable={false}
        onLayout={onLayout}
        style={[styles.paper, { width, height }]}
      >
        <DrawingSvg drawing={drawing} viewBox={viewBox} width={width} height={height} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', width: 0, height: 0, overflow: 'hidden', pointerEvents: 'none' },
  paper: { position: 'absolute', backgroundColor: PLAN_COLORS.paper },
});
