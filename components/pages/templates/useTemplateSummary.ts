import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/components/hooks/useFormatters';
import type { Template } from '@/content/templates';

export function useTemplateSummary({ area, floorCount }: Template): string {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  // A narrow card wraps between the two parts, never inside one.
  return [formatArea(area, 0), t('common.floorCount', { count: floorCount })]
    .map((part) => part.replace(' ', '\u00a0'))
    .join('\u00a0· ');
}
