import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { showToast } from '@/components/common/toast';
import { Screen } from '@/components/layout/Screen';
import { useAppDispatch } from '@/services/redux/hooks';
import type { DatabaseStatus } from '@/services/redux/storageSlice';
import { loadPlans, restartDatabase } from '@/services/redux/storageThunks';

export function DatabaseFailurePage({ status }: { status: Exclude<DatabaseStatus, 'loading' | 'ready'> }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isRestarting, setIsRestarting] = useState(false);

  async function startAgain(): Promise<void> {
    setIsRestarting(true);
    const isRestarted = await dispatch(restartDatabase());
    setIsRestarting(false);
    if (!isRestarted) showToast({ message: t('home.changeFailures.unknown'), tone: 'error' });
  }

  return (
    <Screen>
      <EmptyState
        isError
        icon="database-alert-outline"
        title={t(`home.database.${status}.title`)}
        message={t(`home.database.${status}.message`)}
      >
        {status !== 'tooNew' && <Button label={t('common.retry')} onPress={() => dispatch(loadPlans())} />}
        {status !== 'storageFull' && (
          <Button
            variant="outline"
            label={t('home.startAgain')}
            isLoading={isRestarting}
            onPress={startAgain}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
