import type { ComponentProps } from 'react';
import { MeasurementField } from '@/components/common/MeasurementField';
import type { FurnitureItem } from '@/domain/furniture/types';
import { useAngleFieldProps } from './useAngleFieldProps';

type Props = ComponentProps<typeof MeasurementField> & { onAccept: () => void };

/** One field with the keyboard open, after a tap on the plan. `onAccept` runs once its value is stored. */
export function FocusedField({ onCommit, onAccept, ...props }: Props) {
  function commitValue(value: number): string | null {
    const error = onCommit(value);
    if (error === null) onAccept();
    return error;
  }
  return <MeasurementField {...props} isLarge autoFocus onCommit={commitValue} />;
}

export function FocusedAngleField({ item, onAccept }: { item: FurnitureItem; onAccept: () => void }) {
  return <FocusedField {...useAngleFieldProps(item)} onAccept={onAccept} />;
}
