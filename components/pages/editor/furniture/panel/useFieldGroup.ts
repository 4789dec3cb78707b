import { useState } from 'react';
import type { MeasurementFieldHandle } from '@/components/common/MeasurementField';

export type FieldGroup = ReturnType<typeof createFieldGroup>;

function createFieldGroup() {
  const fields = new Set<MeasurementFieldHandle>();
  return {
    /** The `ref` of each field. */
    registerField(field: MeasurementFieldHandle | null) {
      if (!field) return undefined;
      fields.add(field);
      return () => void fields.delete(field);
    },
    /** Returns false when typed text was refused. */
    commitFields: () => [...fields].every((field) => !field.isDirty() || field.commit()),
    resetFields: () => fields.forEach((field) => field.reset()),
  };
}

/** A tap on a button does not blur a field, so an action settles the typed text through this group. */
export function useFieldGroup(): FieldGroup {
  return useState(createFieldGroup)[0];
}
