import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FloorPreview } from '@/components/common/FloorPreview';
import { RowContent } from '@/components/common/RowContent';
import { Text } from '@/components/common/Text';
import { useFormatters, useLanguage } from '@/components/hooks/useFormatters';
import { usePlanNames } from '@/components/hooks/usePlanNames';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { usePlanActions } from '@/components/pages/home/usePlanActions';
import { SPACING } from '@/constants/theme';
import type { Template } from '@/content/templates';
import { getFloorArea } from '@/domain/plan';
import type { Floor } from '@/domain/plan/types';
import { TemplateThumbnail } from './TemplateThumbnail';
import { useTemplateSummary } from './useTemplateSummary';

const FLOOR_PREVIEW_HEIGHT = 340;

function FloorCard({ floor, floorBelow }: { floor: Floor; floorBelow?: Floor }) {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const { getFloorName } = usePlanNames();
  return (
    <Card style={styles.floorCard}>
      <RowContent
        title={getFloorName(floor)}
        subtitle={t('common.roomCount', { count: floor.rooms.length })}
        trailing={
          <Text variant="bodyStrong" color="primary">
            {formatArea(getFloorArea(floor))}
          </Text>
        }
      />
      <FloorPreview
        floor={floor}
        floorBelow={floorBelow}
        showsFurniture
        showsLabels
        style={styles.floorPreview}
      />
    </Card>
  );
}

export function TemplatePreviewPage({ template }: { template: Template }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const summary = useTemplateSummary(template);
  const { addTemplatePlan } = usePlanActions();
  return (
    <Screen
      header={<Header title={template.names[language]} />}
      footer={<Button label={t('home.useTemplate')} onPress={() => addTemplatePlan(template)} />}
      secondaryContent={template.planJson.floors.map((floor, index, floors) => (
        <FloorCard key={floor.id} floor={floor} floorBelow={floors[index - 1]} />
      ))}
    >
      <Card>
        <TemplateThumbnail templateId={template.id} />
        <Text variant="title" style={styles.summary}>
          {summary}
        </Text>
        <Text color="textSecondary" style={styles.description}>
          {template.descriptions[language]}
        </Text>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  description: { padding: SPACING.lg, paddingTop: SPACING.xs },
  floorCard: { gap: SPACING.sm, padding: SPACING.lg },
  floorPreview: { height: FLOOR_PREVIEW_HEIGHT, marginHorizontal: -SPACING.sm },
});
