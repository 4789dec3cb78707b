import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '@/components/common/FieldError';
import { MeasurementField } from '@/components/common/MeasurementField';
import { MeasurementRow } from '@/components/common/MeasurementRow';
import { useFloorEdit } from '@/components/hooks/useFloorEdit';
import { SPACING } from '@/constants/theme';
import { getBaseElevation, resizeFurniture, setFurnitureElevation } from '@/domain/furniture';
import type { FurnitureItem } from '@/domain/furniture/types';
import type { Floor } from '@/domain/plan/types';
import { TintPicker } from './TintPicker';
import { useAngleFieldProps } from './useAngleFieldProps';
import type { FieldGroup } from './useFieldGroup';

type Props = { floor: Floor; item: FurnitureItem; fieldGroup: FieldGroup };

const DIMENSIONS = ['width', 'depth', 'height'] as const;
const ANGLE_FIELD_WIDTH = 72;

export function FurnitureProperties({ floor, item, fieldGroup }: Props) {
  const { t } = useTranslation();
  const { applyFieldEdit } = useFloorEdit();
  const ref = fieldGroup.registerField;
  const angleField = { ...useAngleFieldProps(item), ref };
  const [angleError, setAngleError] = useState<string | null>(null);
  const itemId = item.id;

  const sizeFields = DIMENSIONS.map((dimension) => ({
    label: t(`common.${dimension}`),
    value: item[dimension],
    ref,
    subjectId: itemId,
    onCommit: (size: number) =>
      applyFieldEdit('resizeFurniture', (currentFloor) =>
        resizeFurniture(currentFloor, { itemId, [dimension]: size }),
      ),
  }));
  const elevationField = {
    label: t('furniture.elevation'),
    value: getBaseElevation(floor, item),
    ref,
    subjectId: itemId,
    onCommit: (elevation: number) =>
      applyFieldEdit('editFurniture', (currentFloor) =>
        setFurnitureElevation(currentFloor, { itemId, elevation }),
      ),
  };

  return (
    <>
      <MeasurementRow fields={sizeFields} />
      {item.mount === 'wall' ? (
        <>
          <MeasurementRow fields={[angleField, elevationField]} />
          <TintPicker item={item} isLabelInline />
        </>
      ) : (
        <View style={styles.group}>
          <View style={styles.row}>
            <MeasurementField {...angleField} style={styles.angle} onErrorChange={setAngleError} />
            <View style={styles.tints}>
              <TintPicker item={item} />
            </View>
          </View>
          <FieldError message={angleError} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.sm },
  angle: { width: ANGLE_FIELD_WIDTH },
  tints: { flex: 1 },
});
