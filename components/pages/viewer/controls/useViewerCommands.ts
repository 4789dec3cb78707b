import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/common/Icon';
import { usePlanNames } from '@/components/hooks/usePlanNames';
import { useAppDispatch } from '@/services/redux/hooks';
import { activityOccurred } from '@/services/redux/settingsSlice';
import { sheetOpened } from '@/services/redux/sheetSlice';
import { wallsHiddenChanged } from '@/services/redux/viewerSlice';
import type { ControlsProps } from './types';

export type ViewerCommand = {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabledReason?: string;
};

export function useViewerCommands({ controller, content, materialSelector }: ControlsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { getFloorName } = usePlanNames();
  const { activeFloor, areWallsHidden, showsAllFloors } = content;

  function toggleWalls() {
    dispatch(wallsHiddenChanged(!areWallsHidden));
    if (!areWallsHidden) dispatch(activityOccurred('hideWalls'));
  }

  return {
    chooseFloor: {
      icon: 'layers-outline',
      label: showsAllFloors ? t('viewer.floors.all') : getFloorName(activeFloor),
      onPress: () => dispatch(sheetOpened({ key: 'viewerFloor' })),
    },
    hideWalls: { icon: 'eye-off-outline', label: t('viewer.hideWalls'), onPress: toggleWalls },
    chooseMaterials: {
      icon: 'palette-swatch-outline',
      label: t('viewer.materials.title'),
      onPress: materialSelector.selectCurrentRoom,
      disabledReason: activeFloor.rooms.length === 0 ? t('viewer.materials.noRoom') : undefined,
    },
    fitView: { icon: 'fit-to-screen-outline', label: t('viewer.fitView'), onPress: () => controller.fit() },
  } satisfies Record<string, ViewerCommand>;
}
