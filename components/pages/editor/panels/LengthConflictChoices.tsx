import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { InlineNotice } from '@/components/common/InlineNotice';
import { ListRow } from '@/components/common/ListRow';
import { useFormatters } from '@/components/hooks/useFormatters';
import { usePlanNames } from '@/components/hooks/usePlanNames';
import { findRoom } from '@/domain/plan';
import type { LengthConflict } from '@/domain/plan';
import { useAppSelector } from '@/services/redux/hooks';
import { selectActiveFloor } from '@/services/redux/selectors';
import type { ConflictResolution } from './useLengthEdit';

type Props = { conflict: LengthConflict; onResolve: (resolution: ConflictResolution | null) => void };

export function LengthConflictChoices({ conflict, onResolve }: Props) {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const { getRoomName } = usePlanNames();
  const room = useAppSelector((state) => findRoom(selectActiveFloor(state), conflict.roomId));
  const length = formatLength(conflict.lockedLength);
  const message = room
    ? t('editor.conflict.inRoom', { length, room: getRoomName(room) })
    : t('editor.conflict.elsewhere', { length });

  return (
    <>
      <InlineNotice tone="warning" icon="lock-outline" message={message}>
        <Button isSmall variant="link" label={t('common.cancel')} onPress={() => onResolve(null)} />
      </InlineNotice>
      <View>
        {conflict.changedLength !== null && (
          <ListRow
            icon="lock-open-variant-outline"
            title={t('editor.conflict.changeBoth')}
            subtitle={t('editor.conflict.changeBothDetail', { length: formatLength(conflict.changedLength) })}
            onPress={() => onResolve('changeBoth')}
          />
        )}
        {conflict.canMoveCornerOnly && (
          <ListRow
            icon="vector-polyline"
            title={t('editor.conflict.moveCorner')}
            subtitle={t('editor.conflict.moveCornerDetail')}
            onPress={() => onResolve('moveCornerOnly')}
          />
        )}
      </View>
    </>
  );
}
