import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Text } from '@/components/common/Text';
import { useFormatters, useLanguage } from '@/components/hooks/useFormatters';
import { SPACING } from '@/constants/theme';
import { getCatalogEntry } from '@/content/catalog';
import { getJoineryStyle } from '@/content/joinery';
import { findRoomIdNear } from '@/domain/furniture';
import { getWallFaces } from '@/domain/plan';
import { selectionFramed } from '@/services/redux/editorSlice';
import type { Selection } from '@/services/redux/editorSlice';
import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';
import { selectActiveFloor } from '@/services/redux/selectors';

type ContentRow = { id: string; icon: IconName; title: string; subtitle: string; selection: Selection };

/**
 * Lists a room's walls, openings and furniture, which makes each reachable without the canvas. A null
 * `roomId` lists those of no room.
 */
export function RoomContents({ roomId }: { roomId: string | null }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const { formatLength, formatSize } = useFormatters();
  const floor = useAppSelector(selectActiveFloor);

  const faces = getWallFaces(floor).filter((face) => face.roomId === roomId);
  const wallIds = new Set(faces.flatMap((face) => face.wallIds));
  const rows: ContentRow[] = [
    ...faces.map(({ id, length }, index): ContentRow => ({
      id,
      icon: 'wall',
      title: t('editor.wall.numbered', { number: index + 1 }),
      subtitle: formatLength(length),
      selection: { kind: 'face', faceId: id },
    })),
    ...floor.openings
      .filter(({ wallId }) => wallIds.has(wallId))
      .map(({ id, kind, styleId, width, height }): ContentRow => ({
        id,
        icon: kind === 'window' ? 'window-closed-variant' : 'door',
        title: getJoineryStyle(styleId).names[language],
        subtitle: formatSize(width, height),
        selection: { kind: 'opening', openingId: id },
      })),
    ...floor.furniture
      .filter((item) => findRoomIdNear(floor, item) === roomId)
      .map(({ id, catalogId, width, depth }): ContentRow => ({
        id,
        icon: 'sofa-outline',
        title: getCatalogEntry(catalogId).names[language],
        subtitle: formatSize(width, depth),
        selection: { kind: 'furniture', itemId: id },
      })),
  ];
  if (rows.length === 0) return null;

  return (
    <View>
      {roomId === null && (
        <Text role="heading" variant="captionStrong" color="textSecondary" style={styles.heading}>
          {t('editor.rooms.freeStanding')}
        </Text>
      )}
      {rows.map(({ id, selection, ...row }) => (
        <ListRow key={id} {...row} onPress={() => dispatch(selectionFramed(selection))} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
