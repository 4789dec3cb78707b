import { useState } from 'react';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { FieldError } from './FieldError';
import { MeasurementField } from './MeasurementField';

type Props = { fields: Omit<ComponentProps<typeof MeasurementField>, 'onErrorChange' | 'style'>[] };

/** Measurement fields side by side, with their errors at full width below. */
export function MeasurementRow({ fields }: Props) {
  const [errorsByLabel, setErrorsByLabel] = useState<Record<string, string | null>>({});
  const messages = new Set(fields.map(({ label }) => errorsByLabel[label]).filter(Boolean));
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {fields.map((field) => (
          <MeasurementField
            key={field.label}
            {...field}
            style={styles.field}
            onErrorChange={(message) => setErrorsByLabel((errors) => ({ ...errors, [field.label]: message }))}
          />
        ))}
      </View>
      {[...messages].map((message) => (
        <FieldError key={message} message={message} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1 },
});
