import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DrawingSvg } from '@/components/common/DrawingSvg';
import { useFormatters } from '@/components/hooks/useFormatters';
import { buildOpeningDrawing, buildWallPreviewDrawing } from '@/rendering/drawing';
import type { Size } from '@/rendering/drawing/viewTransform';
import { selectDraftError, selectDraftOutline } from '@/services/redux/draftSlice';
import { useAppSelector } from '@/services/redux/hooks';
import { selectActiveFloor, selectMovingEnd } from '@/services/redux/selectors';
import { FurnitureOverlay } from '../furniture/FurnitureOverlay';
import { AnnotationLayer } from './annotations/AnnotationLayer';
import { annotateDraft } from './annotations/draftAnnotations';
import { annotateSelection } from './annotations/selectionAnnotations';
import type { OverlayProps } from './overlayTypes';
import { OVERSCAN } from './overscan';
import { usePreview, usePreviewValue } from './previewChannel';
import type { BaseDrawing } from './useBaseDrawing';
import type { CanvasChannels } from './useToolContext';

type Props = OverlayProps & { baseDrawing: BaseDrawing; size: Size; channels: CanvasChannels };

/** The plan, and above it the layers that a drag redraws. Each subscribes to its own preview. */
export function PlanLayers({ baseDrawing, size, channels, ...overlayProps }: Props) {
  const isPreviewing = usePreviewValue(channels.toolPreview, (preview) => preview !== null);
  const isMovingFurniture = usePreviewValue(channels.furniturePreview, (preview) => preview !== null);
  return (
    <>
      <View testID="plan-drawing" style={[styles.overscanned, baseDrawing.options.size]}>
        <DrawingSvg drawing={baseDrawing.drawing} {...baseDrawing.options.size} />
      </View>
      {!isPreviewing && <FurnitureOverlay {...overlayProps} previewChannel={channels.furniturePreview} />}
      {isPreviewing && (
        <PreviewLayer channel={channels.toolPreview} options={baseDrawing.options} size={size} />
      )}
      {!isPreviewing && !isMovingFurniture && <RestingAnnotations {...overlayProps} size={size} />}
    </>
  );
}

type PreviewLayerProps = {
  channel: CanvasChannels['toolPreview'];
  options: BaseDrawing['options'];
  size: Size;
};

function PreviewLayer({ channel, options, size }: PreviewLayerProps) {
  const floor = useAppSelector(selectActiveFloor);
  const { annotations, floor: previewFloor, openingShape } = usePreview(channel) ?? {};
  const drawing = useMemo(() => {
    if (previewFloor) return buildWallPreviewDrawing(floor, previewFloor, options);
    return openingShape && buildOpeningDrawing(openingShape, options.transform);
  }, [floor, openingShape, options, previewFloor]);
  return (
    <>
      <View style={[styles.overscanned, options.size]}>
        {drawing && <DrawingSvg drawing={drawing} {...options.size} />}
      </View>
      {annotations && <AnnotationLayer annotations={annotations} size={size} />}
    </>
  );
}

function RestingAnnotations({
  floor,
  selection,
  transform,
  visibleBounds,
  size,
}: OverlayProps & { size: Size }) {
  const tool = useAppSelector((state) => state.editor.tool);
  const movingEnd = useAppSelector(selectMovingEnd);
  const outline = useAppSelector(selectDraftOutline);
  const errorPosition = useAppSelector(selectDraftError)?.position;
  const { formatLength } = useFormatters();
  const view = { transform, visibleBounds, formatLength };
  const annotations =
    tool === 'freeRoom' || tool === 'wall'
      ? annotateDraft(floor, { kind: tool, outline, errorPosition, finger: null }, view)
      : selection && annotateSelection(floor, { selection, movingEnd }, view);
  return annotations && <AnnotationLayer annotations={annotations} size={size} />;
}

const styles = StyleSheet.create({
  overscanned: { position: 'absolute', top: -OVERSCAN, left: -OVERSCAN },
});
