import { use } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { Button } from './Button';
import { NarrowPanelContext } from './NarrowPanelContext';
import { RowContent } from './RowContent';

type Props = {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  onDone: () => void;
  /** An action before Done. */ action?: ReactNode;
};

/** The first row of a properties panel. */
export function PanelHeader({ leading, onDone, action, ...props }: Props) {
  const { t } = useTranslation();
  const isLeadingHidden = use(NarrowPanelContext) && Boolean(action);
  return (
    <RowContent
      {...props}
      leading={!isLeadingHidden && leading}
      titleVariant="title"
      trailing={
        <View style={styles.actions}>
          {action}
          <Button variant="link" label={t('common.done')} onPress={onDone} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginRight: -SPACING.sm },
});
