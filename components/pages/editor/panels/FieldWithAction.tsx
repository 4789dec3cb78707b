import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '@/components/common/FieldError';
import { SIZES, SPACING } from '@/constants/theme';

type Props = {
  renderField: (onErrorChange: (message: string | null) => void) => ReactNode;
  /** Buttons that share the row's second half. */
  children: ReactNode;
};

/** A measurement field beside its actions, with the field's error at full width below. */
export function FieldWithAction({ renderField, children }: Props) {
  const [error, setError] = useState<string | null>(null);
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.field}>{renderField(setError)}</View>
        <View style={styles.actions}>{children}</View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  field: { flex: 6 },
  actions: { flex: 5, flexDirection: 'row', gap: SPACING.sm, minHeight: SIZES.button },
});
