import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '@/components/common/ListRow';
import { MeasurementField } from '@/components/common/MeasurementField';
import { NameField } from '@/components/common/NameField';
import { Text } from '@/components/common/Text';
import { useFloorEdit } from '@/components/hooks/useFloorEdit';
import { useFormatters } from '@/components/hooks/useFormatters';
import { usePlanNames } from '@/components/hooks/usePlanNames';
import { ConfirmationSheet } from '@/components/sheets/ConfirmationSheet';
import { SheetFrame } from '@/components/sheets/SheetFrame';
import { MAX_FLOOR_COUNT } from '@/constants/limits';
import { deleteFloor, duplicateFloor, renameFloor, reorderFloor, setWallHeight } from '@/domain/plan';
import type { Floor, Plan } from '@/domain/plan';
import { editPlan } from '@/services/redux/editThunks';
import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';
import { selectPlan } from '@/services/redux/selectors';
import { sheetClosed, sheetOpened } from '@/services/redux/sheetSlice';

type Props = { floorId: string };

function useFloor(floorId: string): Floor | undefined {
  return useAppSelector((state) => selectPlan(state).floors.find(({ id }) => id === floorId));
}

function FloorActions({ floorId }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const floorOrder = useAppSelector((state) => selectPlan(state).floorOrder);
  const floorIndex = floorOrder.indexOf(floorId);

  function applyAndClose(edit: (plan: Plan) => Plan): void {
    dispatch(sheetClosed());
    dispatch(editPlan(edit));
  }

  return (
    <View>
      <ListRow
        icon="content-copy"
        title={t('common.duplicate')}
        disabledReason={
          floorOrder.length >= MAX_FLOOR_COUNT
            ? t('editor.floors.limitReached', { limit: MAX_FLOOR_COUNT })
            : undefined
        }
        onPress={() => applyAndClose((plan) => duplicateFloor(plan, floorId))}
      />
      {floorOrder.length > 1 && (
        <>
          <ListRow
            icon="arrow-up"
            title={t('editor.floors.moveUp')}
            disabledReason={floorIndex === floorOrder.length - 1 ? t('editor.floors.isHighest') : undefined}
            onPress={() => applyAndClose((plan) => reorderFloor(plan, floorId, floorIndex + 1))}
          />
          <ListRow
            icon="arrow-down"
            title={t('editor.floors.moveDown')}
            disabledReason={floorIndex === 0 ? t('editor.floors.isLowest') : undefined}
            onPress={() => applyAndClose((plan) => reorderFloor(plan, floorId, floorIndex - 1))}
          />
        </>
      )}
      <ListRow
        icon="trash-can-outline"
        tone="error"
        title={t('common.delete')}
        disabledReason={floorOrder.length === 1 ? t('editor.floors.lastFloor') : undefined}
        onPress={() => dispatch(sheetOpened({ key: 'deleteFloor', floorId }))}
      />
    </View>
  );
}

export function FloorMenuSheet({ floorId }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { applyFieldEdit } = useFloorEdit();
  const { formatLength } = useFormatters();
  const { getFloorName } = usePlanNames();
  const floor = useFloor(floorId);
  if (!floor) return null;
  return (
    <SheetFrame title={getFloorName(floor)}>
      <NameField
        name={getFloorName(floor)}
        onRename={(name) => dispatch(editPlan((plan) => renameFloor(plan, floorId, name)))}
      />
      <MeasurementField
        label={t('editor.floors.wallHeight')}
        value={floor.wallHeight}
        onCommit={(wallHeight) =>
          applyFieldEdit('editFloor', (current) => setWallHeight(current, { wallHeight }), { floorId })
        }
      />
      {floor.elevation > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('editor.floors.elevation', { length: formatLength(floor.elevation) })}
        </Text>
      )}
      <FloorActions floorId={floorId} />
    </SheetFrame>
  );
}

export function DeleteFloorSheet({ floorId }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { getFloorName } = usePlanNames();
  const floor = useFloor(floorId);
  if (!floor) return null;
  return (
    <ConfirmationSheet
      title={t('editor.floors.deleteTitle')}
      message={t('editor.floors.deleteMessage', { name: getFloorName(floor) })}
      confirmLabel={t('common.delete')}
      onConfirm={() => {
        dispatch(sheetClosed());
        dispatch(editPlan((plan) => deleteFloor(plan, floorId)));
      }}
    />
  );
}
