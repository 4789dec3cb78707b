import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import type { IconName } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Text } from '@/components/common/Text';
import { usePlanNames } from '@/components/hooks/usePlanNames';
import { floorActivated } from '@/services/redux/editorSlice';
import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';
import { sheetClosed } from '@/services/redux/sheetSlice';
import { allFloorsShownChanged, selectViewerContent } from '@/services/redux/viewerSlice';
import { SheetFrame } from './SheetFrame';

/** Chooses the floor that the 3D view shows, or the whole house. */
export function ViewerFloorSheet() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { getFloorName } = usePlanNames();
  const { floors, activeFloor, mode, showsAllFloors } = useAppSelector(selectViewerContent);

  /** A null `floorId` shows every floor. */
  function showFloor(floorId: string | null) {
    if (floorId) dispatch(floorActivated(floorId));
    dispatch(allFloorsShownChanged(floorId === null));
    dispatch(sheetClosed());
  }

  return (
    <SheetFrame title={t('viewer.floors.title')}>
      <View role="radiogroup">
        {mode === 'dollhouse' && floors.length > 1 && (
          <FloorOption
            icon="home-outline"
            title={t('viewer.floors.all')}
            subtitle={t('common.floorCount', { count: floors.length })}
            isSelected={showsAllFloors}
            onPress={() => showFloor(null)}
          />
        )}
        {[...floors].reverse().map((floor) => (
          <FloorOption
            key={floor.id}
            icon="layers-outline"
            title={getFloorName(floor)}
            subtitle={t('common.roomCount', { count: floor.rooms.length })}
            isSelected={!showsAllFloors && floor === activeFloor}
            onPress={() => showFloor(floor.id)}
          />
        ))}
      </View>
      {floors.length === 1 && (
        <Text variant="caption" color="textSecondary">
          {t('viewer.floors.onlyOne')}
        </Text>
      )}
    </SheetFrame>
  );
}

type OptionProps = {
  icon: IconName;
  title: string;
  subtitle: string;
  isSelected: boolean;
  onPress: () => void;
};

function FloorOption({ isSelected, ...props }: OptionProps) {
  return (
    <ListRow
      {...props}
      role="radio"
      aria-checked={isSelected}
      tone={isSelected ? 'selected' : 'normal'}
      trailing={isSelected && <Icon name="check" color="accentText" />}
    />
  );
}
