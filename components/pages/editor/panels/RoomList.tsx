import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';
import { Icon } from '@/components/common/Icon';
import { IconChip } from '@/components/common/IconChip';
import { RowContent } from '@/components/common/RowContent';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useFormatters } from '@/components/hooks/useFormatters';
import { usePlanNames } from '@/components/hooks/usePlanNames';
import { SIZES, SPACING } from '@/constants/theme';
import { getFitWarnings } from '@/domain/furniture';
import { getFloorArea } from '@/domain/plan';
import { selectionChanged, selectionFramed } from '@/services/redux/editorSlice';
import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';
import { selectActiveFloor } from '@/services/redux/selectors';
import { FitWarningList } from '../furniture/FitWarningList';
import { RoomContents } from './RoomContents';
import { RoomDetails } from './RoomDetails';
import { RoomRow } from './RoomRow';
import { useRooms } from './useRooms';

type RowsProps = {
  selectedRoomId?: string | null;
  /** Reports the selected row's offset, so that the pane can keep it in view. */
  onSelectedRowLayout?: (offset: number) => void;
};

function useFloorSummary() {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const floor = useAppSelector(selectActiveFloor);
  const roomCount = floor.rooms.length;
  return {
    floor,
    isEmpty: floor.walls.length === 0 && floor.furniture.length === 0,
    title: roomCount === 0 ? t('editor.rooms.none') : t('common.roomCount', { count: roomCount }),
    totalArea: roomCount === 0 ? '' : formatArea(getFloorArea(floor)),
  };
}

function RoomRows({ selectedRoomId = null, onSelectedRowLayout }: RowsProps) {
  const dispatch = useAppDispatch();
  const frameRoom = useCallback(
    (roomId: string) => dispatch(selectionFramed({ kind: 'room', roomId })),
    [dispatch],
  );
  const clearSelection = useCallback(() => dispatch(selectionChanged(null)), [dispatch]);
  return (
    <>
      {useRooms().map((measuredRoom) =>
        measuredRoom.room.id === selectedRoomId ? (
          <View
            key={`selected-${selectedRoomId}`}
            style={styles.selectedRoom}
            onLayout={(event) => onSelectedRowLayout?.(event.nativeEvent.layout.y)}
          >
            <RoomRow {...measuredRoom} isSelected onPress={clearSelection} />
            <RoomDetails {...measuredRoom} />
          </View>
        ) : (
          <RoomRow key={measuredRoom.room.id} {...measuredRoom} onPress={frameRoom} />
        ),
      )}
      <FitWarningList />
      <RoomContents roomId={null} />
    </>
  );
}

/** The rooms of the active floor, with the selected one opened in place. */
export function RoomList(props: RowsProps) {
  const { t } = useTranslation();
  const { isEmpty, title, totalArea } = useFloorSummary();
  if (isEmpty) return <EmptyState icon="floor-plan" title={title} message={t('editor.rooms.noneHint')} />;
  return (
    <View>
      <View style={styles.summary}>
        <RowContent
          title={title}
          titleVariant="title"
          trailing={
            <Text variant="title" color="primary">
              {totalArea}
            </Text>
          }
        />
      </View>
      <RoomRows {...props} />
    </View>
  );
}

/** One summary row that opens into the room list. */
export function CollapsibleRoomList() {
  const { t } = useTranslation();
  const { getFloorName } = usePlanNames();
  const { floor, isEmpty, title, totalArea } = useFloorSummary();
  const [isExpanded, setIsExpanded] = useState(false);
  const warningCount = getFitWarnings(floor).length;
  const subtitle =
    warningCount > 0 ? t('editor.rooms.warningCount', { count: warningCount }) : getFloorName(floor);

  const summary = (
    <RowContent
      leading={warningCount > 0 ? <IconChip icon="alert" tone="warning" /> : <IconChip icon="floor-plan" />}
      title={title}
      titleVariant="title"
      subtitle={subtitle}
      trailing={
        !isEmpty && (
          <View style={styles.total}>
            <Text variant="title" color="primary">
              {totalArea}
            </Text>
            <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} color="textSecondary" />
          </View>
        )
      }
    />
  );
  if (isEmpty) return <View style={styles.summary}>{summary}</View>;

  return (
    <View>
      <Touchable
        label={`${title}, ${subtitle}, ${totalArea}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[styles.summary, isExpanded && styles.expandedSummary]}
      >
        {summary}
      </Touchable>
      {isExpanded && <RoomRows />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  expandedSummary: { marginBottom: SPACING.sm },
  total: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  selectedRoom: { gap: SPACING.sm, paddingBottom: SPACING.md },
});
