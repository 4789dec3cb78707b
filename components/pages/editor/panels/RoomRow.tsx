import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common/ListRow';
import { Text } from '@/components/common/Text';
import { useFormatters } from '@/components/hooks/useFormatters';
import { usePlanNames } from '@/components/hooks/usePlanNames';
import { getRoomSize, isOutdoorRoom } from '@/domain/plan';
import { ROOM_ICONS } from './roomIcons';
import type { MeasuredRoom } from './useRooms';

type Props = MeasuredRoom & { isSelected?: boolean; onPress: (roomId: string) => void };

export const RoomRow = memo(function RoomRow({ room, measurement, isSelected = false, onPress }: Props) {
  const { t } = useTranslation();
  const { formatArea, formatSize } = useFormatters();
  const name = usePlanNames().getRoomName(room);
  const { width, depth } = getRoomSize(measurement);
  const size = formatSize(width, depth);
  const area = formatArea(measurement.area);
  return (
    <ListRow
      icon={ROOM_ICONS[room.roomType]}
      tone={isSelected ? 'selected' : 'normal'}
      aria-selected={isSelected}
      title={name}
      subtitle={isOutdoorRoom(room) ? `${size} · ${t('editor.rooms.outdoors')}` : size}
      label={`${name}, ${size}, ${area}`}
      trailing={
        <Text
          variant={isSelected ? 'bodyStrong' : 'body'}
          color={isSelected ? 'accentText' : 'textSecondary'}
        >
          {area}
        </Text>
      }
      onPress={() => onPress(room.id)}
    />
  );
});
