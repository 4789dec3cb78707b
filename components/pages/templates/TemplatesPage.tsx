import { useTranslation } from 'react-i18next';
import { Grid } from '@/components/common/Grid';
import { useAppNavigation } from '@/components/hooks/useAppNavigation';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { usePaneLayout } from '@/components/layout/usePaneLayout';
import { templates } from '@/content/templates';
import type { Template } from '@/content/templates';
import { TemplateCard } from './TemplateCard';

const MIN_CARD_WIDTH = 200;

function TemplateGrid({ templates: gridTemplates }: { templates: Template[] }) {
  const navigation = useAppNavigation();
  return (
    <Grid minCellWidth={MIN_CARD_WIDTH}>
      {gridTemplates.map((template) => (
        <TemplateCard
          key={template.id}
          template={template}
          onPress={() => navigation.navigate('TemplatePreview', { templateId: template.id })}
        />
      ))}
    </Grid>
  );
}

export function TemplatesPage() {
  const { t } = useTranslation();
  const isSpanned = usePaneLayout().kind === 'spanned';
  const primaryCount = isSpanned ? templates.length / 2 : templates.length;
  return (
    <Screen
      header={<Header title={t('home.templates')} />}
      secondaryContent={isSpanned && <TemplateGrid templates={templates.slice(primaryCount)} />}
    >
      <TemplateGrid templates={templates.slice(0, primaryCount)} />
    </Screen>
  );
}
