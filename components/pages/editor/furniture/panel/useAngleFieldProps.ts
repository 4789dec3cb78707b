import { useTranslation } from 'react-i18next';
import { useFloorEdit } from '@/components/hooks/useFloorEdit';
import { rotateFurniture } from '@/domain/furniture';
import type { FurnitureItem } from '@/domain/furniture/types';

/** Returns the props of a `MeasurementField` that rotates `item`. */
export function useAngleFieldProps(item: FurnitureItem) {
  const { t } = useTranslation();
  const { applyFieldEdit } = useFloorEdit();
  return {
    label: t('furniture.angle'),
    unit: 'angle' as const,
    value: item.rotationDeg,
    subjectId: item.id,
    onCommit: (rotationDeg: number) =>
      applyFieldEdit('rotateFurniture', (floor) => rotateFurniture(floor, { itemId: item.id, rotationDeg })),
  };
}
