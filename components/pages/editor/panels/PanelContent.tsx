import { selectHasDraft } from '@/services/redux/draftSlice';
import { useAppSelector } from '@/services/redux/hooks';
import { selectSelectedFace, selectSelection } from '@/services/redux/selectors';
import { DraftPanel } from '../canvas/DraftPanel';
import { FurniturePanel } from '../furniture/FurniturePanel';
import { OpeningPanel } from './OpeningPanel';
import { OpeningToolPanel } from './OpeningToolPanel';
import { CollapsibleRoomList, RoomList } from './RoomList';
import { RoomPanel } from './RoomPanel';
import { WallPanel } from './WallPanel';

type Props = {
  /** A sheet shows one thing at a time. A pane has the space to keep the room list open. */
  isInSheet: boolean;
  onScrollRequest?: (offset: number) => void;
};

/** Chooses the panel for the editor's state. */
export function PanelContent({ isInSheet, onScrollRequest }: Props) {
  const hasDraft = useAppSelector(selectHasDraft);
  const selection = useAppSelector(selectSelection);
  const face = useAppSelector(selectSelectedFace);
  const isOpeningToolActive = useAppSelector((state) => state.editor.tool === 'opening');

  if (hasDraft) return <DraftPanel />;
  if (isOpeningToolActive) return <OpeningToolPanel />;
  if (face) return <WallPanel face={face} />;
  if (selection?.kind === 'opening')
    return <OpeningPanel key={selection.openingId} openingId={selection.openingId} />;
  if (selection?.kind === 'furniture')
    return <FurniturePanel key={selection.itemId} itemId={selection.itemId} />;

  const roomId = selection?.kind === 'room' ? selection.roomId : null;
  if (!isInSheet) return <RoomList selectedRoomId={roomId} onSelectedRowLayout={onScrollRequest} />;
  return roomId ? <RoomPanel key={roomId} roomId={roomId} /> : <CollapsibleRoomList />;
}
