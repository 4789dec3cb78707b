import { useTranslation } from 'react-i18next';
import { IconChip } from '@/components/common/IconChip';
import { PanelHeader } from '@/components/common/PanelHeader';
import { Text } from '@/components/common/Text';
import { useFormatters } from '@/components/hooks/useFormatters';
import { usePlanNames } from '@/components/hooks/usePlanNames';
import { selectionChanged } from '@/services/redux/editorSlice';
import { useAppDispatch } from '@/services/redux/hooks';
import { RoomDetails } from './RoomDetails';
import { ROOM_ICONS } from './roomIcons';
import { useRooms } from './useRooms';

export function RoomPanel({ roomId }: { roomId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatArea, formatLength } = useFormatters();
  const { getRoomName } = usePlanNames();
  const measuredRoom = useRooms().find(({ room }) => room.id === roomId);
  if (!measuredRoom) return null;
  const { room, measurement } = measuredRoom;
  return (
    <>
      <PanelHeader
        leading={<IconChip icon={ROOM_ICONS[room.roomType]} />}
        title={getRoomName(room)}
        subtitle={t('editor.rooms.perimeter', { length: formatLength(measurement.perimeter) })}
        onDone={() => dispatch(selectionChanged(null))}
        action={
          <Text variant="title" color="primary" isCompact>
            {formatArea(measurement.area)}
          </Text>
        }
      />
      <RoomDetails {...measuredRoom} hasHeader />
    </>
  );
}
