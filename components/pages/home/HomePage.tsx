import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { IconChip } from '@/components/common/IconChip';
import { ListRow } from '@/components/common/ListRow';
import { Logo } from '@/components/common/Logo';
import { RowContent } from '@/components/common/RowContent';
import { SectionHeading } from '@/components/common/SectionHeading';
import { Text } from '@/components/common/Text';
import { useAppNavigation } from '@/components/hooks/useAppNavigation';
import { SaveFailureBanner } from '@/components/layout/SaveFailureBanner';
import { Screen } from '@/components/layout/Screen';
import { TemplateCard } from '@/components/pages/templates/TemplateCard';
import { APP_NAME } from '@/constants/logo';
import { SIZES, SPACING } from '@/constants/theme';
import { quickStartTemplates } from '@/content/templates';
import { useAppSelector } from '@/services/redux/hooks';
import { selectPlansByRecency } from '@/services/redux/selectors';
import { NewPlanTile } from './NewPlanTile';
import { PlanCard } from './PlanCard';
import { usePlanActions } from './usePlanActions';
import { usePlanFiles } from './usePlanFiles';

const LOGO_SIZE = 28;

function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <View style={styles.header}>
        <View style={styles.brand}>
          <Logo size={LOGO_SIZE} />
          <Text role="heading" variant="display" color="primary" isCompact>
            {APP_NAME}
          </Text>
        </View>
        <IconButton
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <SaveFailureBanner />
    </>
  );
}

function UserPlans() {
  const { t } = useTranslation();
  const plans = useAppSelector(selectPlansByRecency);
  return (
    <>
      <SectionHeading title={t('home.yourPlan', { count: Math.max(plans.length, 1) })} />
      {plans.length === 0 ? <NewPlanTile /> : plans.map((plan) => <PlanCard key={plan.id} plan={plan} />)}
    </>
  );
}

function StartingPoints() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { addTemplatePlan, startTutorial } = usePlanActions();
  const { openPlanFile } = usePlanFiles();
  return (
    <>
      <SectionHeading title={t('home.readyPlans')}>
        <Button
          variant="link"
          isSmall
          label={t('home.browseTemplates')}
          onPress={() => navigation.navigate('Templates')}
        />
      </SectionHeading>
      <View style={styles.templates}>
        {quickStartTemplates.map((template) => (
          <TemplateCard
            key={template.id}
            template={template}
            isSmall
            onPress={() => addTemplatePlan(template)}
          />
        ))}
      </View>
      <Card style={styles.tutorialCard}>
        <RowContent
          leading={<IconChip icon="school-outline" />}
          title={t('home.tutorialTitle')}
          titleVariant="title"
          subtitle={t('home.tutorialSubtitle')}
        />
        <Button variant="secondary" icon="play" label={t('home.startTutorial')} onPress={startTutorial} />
      </Card>
      <Card style={styles.fileCard}>
        <ListRow
          icon="folder-open-outline"
          title={t('home.openPlanFile')}
          subtitle={t('home.openPlanFileHint')}
          onPress={openPlanFile}
        />
      </Card>
    </>
  );
}

export function HomePage() {
  return (
    <Screen header={<HomeHeader />} secondaryContent={<StartingPoints />}>
      <UserPlans />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', height: SIZES.header, paddingHorizontal: SPACING.xs },
  brand: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginLeft: SIZES.touchTarget,
  },
  templates: { flexDirection: 'row', gap: SPACING.sm },
  tutorialCard: { gap: SPACING.md, marginTop: SPACING.xs, padding: SPACING.lg },
  fileCard: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
