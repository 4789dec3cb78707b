import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Text } from '@/components/common/Text';
import { useFloorEdit } from '@/components/hooks/useFloorEdit';
import { useFormatters } from '@/components/hooks/useFormatters';
import { deleteRoom, getMergeCandidates, getRoomSize } from '@/domain/plan';
import { useAppStore } from '@/services/redux/hooks';
import { selectActiveFloor } from '@/services/redux/selectors';
import { sheetOpened } from '@/services/redux/sheetSlice';
import { FitWarningList } from '../furniture/FitWarningList';
import { findSizeFaces } from './rectangleFaces';
import { RoomContents } from './RoomContents';
import { RoomSizeFields } from './RoomSizeFields';
import type { MeasuredRoom } from './useRooms';

/** `hasHeader` is true under a header that gives the perimeter, and false under a row that gives the size. */
type Props = MeasuredRoom & { hasHeader?: boolean };

export function RoomDetails({ room, measurement, hasHeader = false }: Props) {
  const { t } = useTranslation();
  const { dispatch, getState } = useAppStore();
  const { applyEdit } = useFloorEdit();
  const { formatLength, formatSize } = useFormatters();
  const [areContentsVisible, setAreContentsVisible] = useState(false);
  const roomId = room.id;
  const sizeFaces = findSizeFaces(measurement);
  const { width, depth } = getRoomSize(measurement);

  function requestDeletion(): void {
    const needsMerge = getMergeCandidates(selectActiveFloor(getState()), roomId).length > 0;
    if (needsMerge) dispatch(sheetOpened({ key: 'mergeRoom', roomId }));
    else applyEdit('editRoom', (floor) => deleteRoom(floor, { roomId }));
  }

  return (
    <>
      {sizeFaces && <RoomSizeFields {...sizeFaces} />}
      {!hasHeader && (
        <Text variant="caption" color="textSecondary">
          {t('editor.rooms.perimeter', { length: formatLength(measurement.perimeter) })}
        </Text>
      )}
      {hasHeader && !sizeFaces && (
        <Text variant="caption" color="textSecondary">
          {t('editor.rooms.overallSize', { size: formatSize(width, depth) })}
        </Text>
      )}
      <ButtonRow>
        <Button
          isSmall
          variant="secondary"
          icon="pencil-outline"
          label={t('common.rename')}
          onPress={() => dispatch(sheetOpened({ key: 'renameRoom', roomId }))}
        />
        <Button
          isSmall
          variant="secondary"
          icon={areContentsVisible ? 'chevron-up' : 'format-list-bulleted'}
          label={t('editor.rooms.contents')}
          aria-expanded={areContentsVisible}
          onPress={() => setAreContentsVisible(!areContentsVisible)}
        />
        <Button
          isSmall
          variant="danger"
          icon="trash-can-outline"
          label={t('common.delete')}
          onPress={requestDeletion}
        />
      </ButtonRow>
      {hasHeader && <FitWarningList roomId={roomId} />}
      {areContentsVisible && <RoomContents roomId={roomId} />}
    </>
  );
}
