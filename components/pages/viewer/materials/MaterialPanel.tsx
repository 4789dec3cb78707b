import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { IconChip } from '@/components/common/IconChip';
import { PanelHeader } from '@/components/common/PanelHeader';
import { SegmentedTabs } from '@/components/common/SegmentedTabs';
import { useFloorEdit } from '@/components/hooks/useFloorEdit';
import { useLanguage } from '@/components/hooks/useFormatters';
import { usePlanNames } from '@/components/hooks/usePlanNames';
import { ROOM_ICONS } from '@/components/pages/editor/panels/roomIcons';
import { floorMaterials, wallMaterials } from '@/content/materials';
import { getSurfaceKey } from '@/rendering/scene/surface';
import { undoEdit } from '@/services/redux/editThunks';
import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';
import { selectCanUndo } from '@/services/redux/selectors';
import { applyMaterial } from './materialTarget';
import type { MaterialTarget } from './materialTarget';
import { SwatchList } from './SwatchList';
import type { MaterialSelector } from './useMaterialSelection';

type Props = {
  target: MaterialTarget;
  selector: MaterialSelector;
  /** Puts the swatches in one scrolling row of this width, for a sheet. */
  rowWidth?: number;
};

/** The rows of the material picker. Its host adds scrolling and gutters. */
export function MaterialPanel({ target, selector, rowWidth }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const canUndo = useAppSelector(selectCanUndo);
  const { applyEdit } = useFloorEdit();
  const { getRoomName } = usePlanNames();
  const { floor, room, scope, material } = target;

  function chooseMaterial(materialId: string) {
    if (materialId === material?.id) return;
    applyEdit('changeMaterial', (currentFloor) => applyMaterial(currentFloor, target, materialId), {
      floorId: floor.id,
    });
  }

  return (
    <>
      <PanelHeader
        leading={<IconChip icon={room ? ROOM_ICONS[room.roomType] : 'home-outline'} />}
        title={room ? getRoomName(room) : t('viewer.outside')}
        subtitle={material?.names[language] ?? t('viewer.materials.mixed')}
        action={
          <IconButton
            icon="undo-variant"
            isRepeatable
            label={t('common.undo')}
            disabledReason={canUndo ? undefined : t('viewer.materials.nothingToUndo')}
            onPress={() => dispatch(undoEdit())}
          />
        }
        onDone={selector.clear}
      />
      <SegmentedTabs
        value={scope}
        options={target.availableScopes.map((value) => ({
          value,
          label: t(`viewer.materials.scopes.${value}`),
        }))}
        onChange={selector.setScope}
      />
      <SwatchList
        materials={scope === 'floor' ? floorMaterials : wallMaterials}
        selectedId={material?.id}
        surfaceKey={getSurfaceKey(target.surfaces[0])}
        rowWidth={rowWidth}
        onSelect={chooseMaterial}
      />
    </>
  );
}
