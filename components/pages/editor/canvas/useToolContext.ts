import { useFormatters } from '@/components/hooks/useFormatters';
import { useServices } from '@/components/hooks/useServices';
import type { Bounds } from '@/domain/geometry/bounds';
import type { Drawing } from '@/rendering/drawing/drawingTypes';
import type { Size, ViewTransform } from '@/rendering/drawing/viewTransform';
import { furniturePanelViewChanged } from '@/services/redux/furnitureEditorSlice';
import { useAppStore } from '@/services/redux/hooks';
import type { FurniturePreview } from '../furniture/furniturePreview';
import { selectToolState } from '../tools/planToolContext';
import type { PlanToolContext, ToolPreview } from '../tools/planToolContext';
import type { PreviewChannel } from './previewChannel';
import { useEditCommands } from './useEditCommands';

export type CanvasChannels = {
  toolPreview: PreviewChannel<ToolPreview>;
  furniturePreview: PreviewChannel<FurniturePreview>;
};

type Options = { channels: CanvasChannels; canvasSize: Size; visibleBounds: Bounds; drawing: Drawing };

/** Returns a function that builds a tool's context from the store's current state. */
export function useToolContext({ channels, canvasSize, visibleBounds, drawing }: Options) {
  const store = useAppStore();
  const commands = useEditCommands();
  const { formatLength, formatArea } = useFormatters();
  const { haptics } = useServices();

  return (transform: ViewTransform): PlanToolContext => ({
    ...selectToolState(store.getState()),
    ...commands,
    transform,
    canvasSize,
    visibleBounds,
    drawing,
    formatLength,
    formatArea,
    furniturePreview: channels.furniturePreview,
    showPreview: channels.toolPreview.setPreview,
    playSnapHaptic: haptics.playSnap,
    playContactHaptic: haptics.playContact,
    showFurniturePanelView: (view) => store.dispatch(furniturePanelViewChanged(view)),
  });
}
