import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { InlineNotice } from '@/components/common/InlineNotice';
import { ListRow } from '@/components/common/ListRow';
import { useFloorEdit } from '@/components/hooks/useFloorEdit';
import { useFormatters } from '@/components/hooks/useFormatters';
import { usePlanNames } from '@/components/hooks/usePlanNames';
import { SheetFrame } from '@/components/sheets/SheetFrame';
import {
  findFurnitureItem,
  findRoomIdNear,
  measureRoomShortfall,
  moveFurnitureToRoom,
} from '@/domain/furniture';
import type { FurnitureItem } from '@/domain/furniture/types';
import { getRoomSize } from '@/domain/plan';
import type { Floor } from '@/domain/plan';
import { selectionFramed } from '@/services/redux/editorSlice';
import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';
import { selectActiveFloor } from '@/services/redux/selectors';
import { sheetClosed } from '@/services/redux/sheetSlice';
import { ROOM_ICONS } from '../panels/roomIcons';
import { useRooms } from '../panels/useRooms';
import type { MeasuredRoom } from '../panels/useRooms';

export function MoveToRoomSheet({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const floor = useAppSelector(selectActiveFloor);
  const item = findFurnitureItem(floor, itemId);
  return (
    <SheetFrame title={t('furniture.rooms.title')}>
      {floor.rooms.length === 0 && <InlineNotice message={t('furniture.rooms.empty')} />}
      {item && floor.rooms.length > 0 && <RoomChoices floor={floor} item={item} />}
    </SheetFrame>
  );
}

function getRoomChoices(floor: Floor, item: FurnitureItem, rooms: MeasuredRoom[]) {
  return rooms.map(({ room, measurement }) => ({
    room,
    size: getRoomSize(measurement),
    shortfall: measureRoomShortfall(floor, item, measurement),
  }));
}

function RoomChoices({ floor, item }: { floor: Floor; item: FurnitureItem }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { applyEdit } = useFloorEdit();
  const { formatLength, formatSize } = useFormatters();
  const { getRoomName } = usePlanNames();
  const rooms = useRooms();
  const choices = useMemo(() => getRoomChoices(floor, item, rooms), [floor, item, rooms]);
  const currentRoomId = findRoomIdNear(floor, item);

  function moveItem(roomId: string | null): void {
    dispatch(sheetClosed());
    if (roomId === currentRoomId) return;
    applyEdit('moveFurniture', (currentFloor) =>
      moveFurnitureToRoom(currentFloor, { itemId: item.id, roomId }),
    );
    dispatch(selectionFramed({ kind: 'furniture', itemId: item.id }));
  }

  function getRowProps(roomId: string | null, details: string[], fits = true) {
    const isCurrent = roomId === currentRoomId;
    return {
      subtitle: [...details, ...(isCurrent ? [t('furniture.rooms.current')] : [])].join(' · ') || undefined,
      tone: isCurrent ? 'selected' : fits ? 'normal' : 'warning',
      trailing: isCurrent ? (
        <Icon name="check" color="accentText" />
      ) : (
        !fits && <Icon name="alert" color="warning" />
      ),
      onPress: () => moveItem(roomId),
    } as const;
  }

  return (
    <View>
      {choices.map(({ room, size, shortfall }) => {
        const details = [formatSize(size.width, size.depth)];
        if (shortfall !== null)
          details.push(t('furniture.rooms.tooSmall', { shortfall: formatLength(shortfall) }));
        return (
          <ListRow
            key={room.id}
            icon={ROOM_ICONS[room.roomType]}
            title={getRoomName(room)}
            {...getRowProps(room.id, details, shortfall === null)}
          />
        );
      })}
      <ListRow icon="tree-outline" title={t('furniture.outside')} {...getRowProps(null, [])} />
    </View>
  );
}
