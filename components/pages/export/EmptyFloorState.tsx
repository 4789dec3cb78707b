import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { useAppNavigation } from '@/components/hooks/useAppNavigation';

export function EmptyFloorState() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState icon="floor-plan" title={t('export.empty.title')} message={t('export.empty.message')}>
      <Button label={t('export.empty.action')} onPress={() => navigation.popTo('Editor')} />
    </EmptyState>
  );
}
