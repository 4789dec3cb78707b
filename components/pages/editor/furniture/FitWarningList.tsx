import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { findFurnitureItem, findRoomIdNear, getFitWarnings } from '@/domain/furniture';
import { selectionFramed } from '@/services/redux/editorSlice';
import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';
import { selectActiveFloor } from '@/services/redux/selectors';
import { getWarningKey, isErrorWarning } from './overlay/warningMarks';
import { useFurnitureTexts } from './useFurnitureTexts';

type Props = {
  /** Limits the list to one room. */
  roomId?: string;
};

const COLLAPSED_ROW_COUNT = 3;

/** The active floor's fit warnings. A tap selects and frames the item. Renders nothing when there are none. */
export function FitWarningList({ roomId }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const floor = useAppSelector(selectActiveFloor);
  const { getItemName, getItemRoomName, getWarningText } = useFurnitureTexts();
  const [isExpanded, setIsExpanded] = useState(false);

  const rows = getFitWarnings(floor).flatMap((warning) => {
    const item = findFurnitureItem(floor, warning.itemId);
    return item && (roomId === undefined || findRoomIdNear(floor, item) === roomId)
      ? [{ warning, item }]
      : [];
  });
  if (rows.length === 0) return null;
  const isTruncated = !isExpanded && rows.length > COLLAPSED_ROW_COUNT + 1;

  return (
    <View>
      {(isTruncated ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows).map(({ warning, item }) => (
        <ListRow
          key={getWarningKey(warning)}
          icon={isErrorWarning(warning) ? 'alert-octagon' : 'alert'}
          tone={isErrorWarning(warning) ? 'error' : 'warning'}
          title={
            roomId === undefined
              ? `${getItemName(item)} · ${getItemRoomName(floor, item)}`
              : getItemName(item)
          }
          subtitle={getWarningText(floor, warning)}
          trailing={<Icon name="chevron-right" color="textSecondary" />}
          onPress={() => dispatch(selectionFramed({ kind: 'furniture', itemId: item.id }))}
        />
      ))}
      {isTruncated && (
        <Button
          variant="link"
          label={t('furniture.warnings.showAll', { total: rows.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
