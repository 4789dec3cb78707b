import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/layout/Screen';

export function CrashPage({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState isError icon="alert" title={t('common.crash.title')} message={t('common.crash.message')}>
        <Button label={t('common.crash.action')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
