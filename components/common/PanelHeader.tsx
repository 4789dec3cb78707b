import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/theme';
import { Button } from './Button';
import { RowContent } from './RowContent';

type Props = { leading: ReactNode; title: string; subtitle?: string; onDone: () => void };

/** The first row of a properties panel. */
export function PanelHeader({ onDone, ...props }: Props) {
  const { t } = useTranslation();
  return (
    <RowContent
      {...props}
      titleVariant="title"
      trailing={<Button variant="link" label={t('common.done')} onPress={onDone} style={styles.done} />}
    />
  );
}

const styles = StyleSheet.create({
  done: { marginRight: -SPACING.sm },
});
