import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { NameField } from '@/components/common/NameField';
import { Text } from '@/components/common/Text';
import { useFloorEdit } from '@/components/hooks/useFloorEdit';
import { usePlanNames } from '@/components/hooks/usePlanNames';
import { SheetFrame } from '@/components/sheets/SheetFrame';
import { SPACING } from '@/constants/theme';
import { ROOM_TYPES, deleteRoom, findRoom, getMergeCandidates, renameRoom, setRoomType } from '@/domain/plan';
import type { RoomType } from '@/domain/plan';
import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';
import { selectActiveFloor } from '@/services/redux/selectors';
import { sheetClosed } from '@/services/redux/sheetSlice';
import { RoomRow } from '../panels/RoomRow';
import { useRooms } from '../panels/useRooms';

type Props = { roomId: string };

const SUGGESTED_ROOM_TYPES = ROOM_TYPES.filter((roomType) => roomType !== 'room');

export function RenameRoomSheet({ roomId }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { applyEdit } = useFloorEdit();
  const { getRoomName } = usePlanNames();
  const room = useAppSelector((state) => findRoom(selectActiveFloor(state), roomId));
  const isSuggestionChosen = useRef(false);
  if (!room) return null;

  function chooseSuggestion(roomType: RoomType): void {
    // Closing the sheet commits half-typed text, which must not replace the suggestion.
    isSuggestionChosen.current = true;
    applyEdit('editRoom', (floor) => setRoomType(floor, { roomId, roomType }));
    dispatch(sheetClosed());
  }

  return (
    <SheetFrame title={t('editor.rooms.renameTitle')}>
      <NameField
        name={getRoomName(room)}
        onRename={(name) => {
          if (!isSuggestionChosen.current)
            applyEdit('editRoom', (floor) => renameRoom(floor, { roomId, name }));
        }}
        onSubmit={() => dispatch(sheetClosed())}
      />
      <View role="radiogroup" style={styles.suggestions}>
        {SUGGESTED_ROOM_TYPES.map((roomType) => (
          <Chip
            key={roomType}
            role="radio"
            aria-checked={roomType === room.roomType}
            label={t(`common.roomTypes.${roomType}`)}
            isSelected={roomType === room.roomType}
            onPress={() => chooseSuggestion(roomType)}
          />
        ))}
      </View>
    </SheetFrame>
  );
}

export function MergeRoomSheet({ roomId }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { applyEdit } = useFloorEdit();
  const { getRoomName } = usePlanNames();
  const floor = useAppSelector(selectActiveFloor);
  const measuredRooms = useRooms();
  const room = findRoom(floor, roomId);
  if (!room) return null;
  const candidateIds = getMergeCandidates(floor, roomId);

  function mergeIntoRoom(mergeIntoRoomId: string): void {
    applyEdit('editRoom', (current) => deleteRoom(current, { roomId, mergeIntoRoomId }));
    dispatch(sheetClosed());
  }

  return (
    <SheetFrame title={t('editor.rooms.mergeTitle')}>
      <Text>{t('editor.rooms.mergeMessage', { name: getRoomName(room) })}</Text>
      <View>
        {measuredRooms
          .filter((candidate) => candidateIds.includes(candidate.room.id))
          .map((candidate) => (
            <RoomRow key={candidate.room.id} {...candidate} onPress={mergeIntoRoom} />
          ))}
      </View>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
