import { useMemo } from 'react';
import { useDrawingText } from '@/components/hooks/useDrawingText';
import { buildFloorDrawing } from '@/rendering/drawing';
import type { Size, ViewTransform } from '@/rendering/drawing/viewTransform';
import { useAppSelector } from '@/services/redux/hooks';
import { selectActiveFloor, selectFloorBelow, selectSelection } from '@/services/redux/selectors';
import { OVERSCAN } from './overscan';
import { usePreviewValue } from './previewChannel';
import type { CanvasChannels } from './useToolContext';

export type BaseDrawing = ReturnType<typeof useBaseDrawing>;

/** The floor, less what an overlay draws, on a surface `OVERSCAN` points larger than the canvas on each side. */
export function useBaseDrawing(canvasTransform: ViewTransform, canvasSize: Size, channels: CanvasChannels) {
  const floor = useAppSelector(selectActiveFloor);
  const floorBelow = useAppSelector(selectFloorBelow) ?? undefined;
  const selection = useAppSelector(selectSelection);
  const text = useDrawingText();
  const hiddenItemId = usePreviewValue(channels.furniturePreview, (preview) => preview?.itemId);
  const hiddenOpeningId = usePreviewValue(
    channels.toolPreview,
    (preview) => floor.openings.find(({ id }) => id === preview?.openingShape?.opening.id)?.id,
  );
  const showsLabels = usePreviewValue(channels.toolPreview, (preview) => preview?.floors === undefined);
  const hiddenFaceId = selection?.kind === 'face' ? selection.faceId : undefined;
  const selectedRoomId = selection?.kind === 'room' ? selection.roomId : undefined;

  const surface = useMemo(() => {
    const { scale, offsetX, offsetY } = canvasTransform;
    return {
      transform: { scale, offsetX: offsetX + OVERSCAN, offsetY: offsetY + OVERSCAN },
      size: { width: canvasSize.width + 2 * OVERSCAN, height: canvasSize.height + 2 * OVERSCAN },
    };
  }, [canvasSize, canvasTransform]);

  return useMemo(() => {
    const options = {
      ...surface,
      text,
      floorBelow,
      hiddenItemId,
      hiddenOpeningId,
      hiddenFaceId,
      selectedRoomId,
      showsGrid: true,
      showsFurniture: true,
      showsLabels,
    };
    return { options, drawing: buildFloorDrawing(floor, options) };
  }, [
    floor,
    floorBelow,
    hiddenFaceId,
    hiddenItemId,
    selectedRoomId,
    showsLabels,
    hiddenOpeningId,
    surface,
    text,
  ]);
}
