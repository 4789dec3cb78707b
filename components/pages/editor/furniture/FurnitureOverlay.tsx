import { useFormatters } from '@/components/hooks/useFormatters';
import { findFurnitureItem } from '@/domain/furniture';
import { useAppSelector } from '@/services/redux/hooks';
import type { OverlayProps } from '../canvas/overlayTypes';
import { usePreviewValue } from '../canvas/previewChannel';
import type { PreviewChannel } from '../canvas/previewChannel';
import type { FurniturePreview } from './furniturePreview';
import { ActiveItemLayer } from './overlay/ActiveItemLayer';
import { FloorWarnings } from './overlay/FloorWarnings';
import { useFurnitureTexts } from './useFurnitureTexts';

type Props = OverlayProps & { previewChannel: PreviewChannel<FurniturePreview> };

export function FurnitureOverlay({ selection, previewChannel, ...viewProps }: Props) {
  const typedSide = useAppSelector(({ furnitureEditor: { panelView } }) =>
    panelView.kind === 'clearance' ? panelView.side : null,
  );
  const formatters = useFormatters();
  const { getBadgeText } = useFurnitureTexts();
  const draggedItemId = usePreviewValue(previewChannel, (preview) => preview?.itemId);
  const activeItemId = draggedItemId ?? (selection?.kind === 'furniture' ? selection.itemId : undefined);
  const activeItem =
    activeItemId === undefined ? undefined : findFurnitureItem(viewProps.floor, activeItemId);
  return (
    <>
      <FloorWarnings {...viewProps} activeItemId={activeItemId} />
      {activeItem && (
        <ActiveItemLayer
          {...viewProps}
          storedItem={activeItem}
          typedSide={typedSide}
          formatters={formatters}
          getBadgeText={getBadgeText}
          previewChannel={previewChannel}
        />
      )}
    </>
  );
}
