import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DrawingSvg } from '@/components/common/DrawingSvg';
import { useFormatters } from '@/components/hooks/useFormatters';
import { buildOpeningDrawing, buildWallPreviewDrawing } from '@/rendering/drawing';
import { getOpeningBounds } from '@/rendering/drawing/layers/openingLayer';
import { toScreenBounds } from '@/rendering/drawing/viewTransform';
import type { Size, ViewTransform } from '@/rendering/drawing/viewTransform';
import { selectDraftError, selectDraftOutline } from '@/services/redux/draftSlice';
import { useAppSelector } from '@/services/redux/hooks';
import { selectMovingEnd } from '@/services/redux/selectors';
import { FurnitureOverlay } from '../furniture/FurnitureOverlay';
import { AnnotationLayer } from './annotations/AnnotationLayer';
import { annotateDraft } from './annotations/draftAnnotations';
import { annotateSelection } from './annotations/selectionAnnotations';
import type { OverlayProps } from './overlayTypes';
import { getPatchBounds, OVERSCAN } from './overscan';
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
        <PreviewLayer
          channel={channels.toolPreview}
          options={baseDrawing.options}
          transform={overlayProps.transform}
          size={size}
        />
      )}
      {!isPreviewing && !isMovingFurniture && <IdleAnnotations {...overlayProps} size={size} />}
    </>
  );
}

type PreviewLayerProps = {
  channel: CanvasChannels['toolPreview'];
  options: BaseDrawing['options'];
  transform: ViewTransform;
  size: Size;
};

/** The camera cannot move during a drag, so a preview is drawn without overscan. */
function PreviewLayer({ channel, options, transform, size }: PreviewLayerProps) {
  const { annotations, floors, openingShape } = usePreview(channel) ?? {};
  const drawing = useMemo(() => {
    if (floors) return buildWallPreviewDrawing(floors.initial, floors.moved, { ...options, transform, size });
    if (!openingShape) return null;
    const screenBounds = toScreenBounds(getOpeningBounds(openingShape), transform);
    return {
      ...buildOpeningDrawing(openingShape, transform),
      clipBounds: getPatchBounds(screenBounds, size),
    };
  }, [floors, openingShape, options, size, transform]);
  return (
    <>
      {drawing?.clipBounds && <DrawingSvg drawing={drawing} {...size} />}
      {annotations && <AnnotationLayer annotations={annotations} size={size} />}
    </>
  );
}

function IdleAnnotations({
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
