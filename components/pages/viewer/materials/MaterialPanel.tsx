import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { RowContent } from '@/components/common/RowContent';
import { SegmentedTabs } from '@/components/common/SegmentedTabs';
import { useFloorEdit } from '@/components/hooks/useFloorEdit';
import { useLanguage } from '@/components/hooks/useFormatters';
import { usePlanNames } from '@/components/hooks/usePlanNames';
import { SPACING } from '@/constants/theme';
import { floorMaterials, wallMaterials } from '@/content/materials';
import { getSurfaceKey } from '@/rendering/scene/surface';
import { undoEdit } from '@/services/redux/editThunks';
import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';
import { selectCanUndo } from '@/services/redux/selectors';
import { getAccessibilityActionProps } from '../accessibilityActions';
import { applyMaterial } from './materialTarget';
import type { MaterialTarget } from './materialTarget';
import { SwatchList } from './SwatchList';
import type { MaterialSelector } from './useMaterialSelection';

type Props = { target: MaterialTarget; selector: MaterialSelector; isInSheet?: boolean };

/** The rows of the material picker. Its host adds scrolling and gutters. */
export function MaterialPanel({ target, selector, isInSheet = false }: Props) {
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

  // A screen reader cannot tap a surface, so the title offers the rooms as actions.
  const roomActions = floor.rooms.map((otherRoom) => ({
    label: getRoomName(otherRoom),
    run: () => selector.selectRoom(otherRoom.id, floor.id),
  }));

  return (
    <>
      <View style={styles.header}>
        <View {...getAccessibilityActionProps(roomActions)} style={styles.title}>
          <RowContent
            title={room ? getRoomName(room) : t('viewer.outside')}
            titleVariant="title"
            subtitle={material?.names[language] ?? t('viewer.materials.mixed')}
          />
        </View>
        <IconButton
          icon="undo-variant"
          label={t('common.undo')}
          disabledReason={canUndo ? undefined : t('viewer.materials.nothingToUndo')}
          onPress={() => dispatch(undoEdit())}
        />
        <Button variant="link" label={t('common.done')} onPress={selector.clear} />
      </View>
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
        isRow={isInSheet}
        onSelect={chooseMaterial}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  title: { flex: 1 },
});
