import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';

type Props = { query: string; onShowAll: () => void };

export function NoResults({ query, onShowAll }: Props) {
  const { t } = useTranslation();
  return (
    <EmptyState icon="magnify" title={t('catalog.noResults', { query })} message={t('catalog.noResultsHint')}>
      <Button variant="secondary" label={t('catalog.showAll')} onPress={onShowAll} />
    </EmptyState>
  );
}
