import { useFormatters } from '@/components/hooks/useFormatters';
import { useServices } from '@/components/hooks/useServices';
import type { Bounds } from '@/domain/geometry/bounds';
import type { Drawing } from '@/rendering/drawing/drawingTypes';
import type { ViewTransform } from '@/rendering/drawing/viewTransform';
import { selectDraftOutline } from '@/services/redux/draftSlice';
import { useAppStore } from '@/services/redux/hooks';
import {
  selectActiveFloor,
  selectFloorBelow,
  selectMovingEnd,
  selectSelection,
} from '@/services/redux/selectors';
import type { FurniturePreview } from '../furniture/furniturePreview';
import type { PlanToolContext, ToolPreview } from '../tools/planToolContext';
import type { PreviewChannel } from './previewChannel';
import { useEditCommands } from './useEditCommands';

export type CanvasChannels = {
  toolPreview: PreviewChannel<ToolPreview>;
  furniturePreview: PreviewChannel<FurniturePreview>;
};

type Options = { channels: CanvasChannels; visibleBounds: Bounds; drawing: Drawing };

/** Returns a function that builds a tool's context from the store's current state. */
export function useToolContext({ channels, visibleBounds, drawing }: Options) {
  const store = useAppStore();
  const commands = useEditCommands();
  const { formatLength, formatArea } = useFormatters();
  const { haptics } = useServices();

  return (transform: ViewTransform): PlanToolContext => {
    const state = store.getState();
    const floor = selectActiveFloor(state);
    const floorBelow = selectFloorBelow(state);
    return {
      ...commands,
      floor,
      snapFloors: floorBelow ? [floor, floorBelow] : [floor],
      selection: selectSelection(state),
      movingEnd: selectMovingEnd(state),
      joineryStyleId: state.editor.joineryStyleId,
      draft: selectDraftOutline(state),
      transform,
      visibleBounds,
      drawing,
      formatLength,
      formatArea,
      furniturePreview: channels.furniturePreview,
      showPreview: channels.toolPreview.setPreview,
      playSnapHaptic: haptics.playSnap,
    };
  };
}
