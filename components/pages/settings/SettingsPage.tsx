import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconChip } from '@/components/common/IconChip';
import { ListRow } from '@/components/common/ListRow';
import { RowContent } from '@/components/common/RowContent';
import { SectionHeading } from '@/components/common/SectionHeading';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Text } from '@/components/common/Text';
import { showToast } from '@/components/common/toast';
import { useAppNavigation } from '@/components/hooks/useAppNavigation';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { usePlanActions } from '@/components/pages/home/usePlanActions';
import { LANGUAGES, LANGUAGE_ENDONYMS } from '@/constants/languages';
import { APP_NAME } from '@/constants/logo';
import { SPACING } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';
import { diagnosticsToggled, languageChosen, tutorialReset } from '@/services/redux/settingsSlice';

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <>
      <SectionHeading title={title} />
      <Card style={styles.card}>{children}</Card>
    </>
  );
}

function LanguageSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const chosenLanguage = useAppSelector((state) => state.settings.language);
  return (
    <Section title={t('settings.language')}>
      <View role="radiogroup" aria-label={t('settings.language')}>
        {(['system', ...LANGUAGES] as const).map((language) => (
          <ListRow
            key={language}
            role="radio"
            aria-checked={language === chosenLanguage}
            tone={language === chosenLanguage ? 'selected' : 'normal'}
            title={language === 'system' ? t('settings.systemLanguage') : LANGUAGE_ENDONYMS[language]}
            trailing={language === chosenLanguage && <Icon name="check" color="accent" />}
            onPress={() => dispatch(languageChosen(language))}
          />
        ))}
      </View>
    </Section>
  );
}

function TutorialSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { startTutorial } = usePlanActions();
  const { tutorial2d, tutorial3d } = useAppSelector((state) => state.settings);
  const ticks = [...tutorial2d, ...tutorial3d];
  const doneCount = ticks.filter(Boolean).length;
  return (
    <Section title={t('settings.tutorial')}>
      <ListRow
        icon="play"
        title={t(doneCount === 0 ? 'home.startTutorial' : 'settings.resumeTutorial')}
        subtitle={t('tutorial.progress', { done: doneCount, total: ticks.length })}
        onPress={startTutorial}
      />
      <ListRow
        icon="restore"
        title={t('settings.resetTutorial')}
        disabledReason={doneCount === 0 ? t('settings.nothingToReset') : undefined}
        onPress={() => {
          dispatch(tutorialReset());
          showToast({ message: t('settings.tutorialWasReset'), tone: 'success' });
        }}
      />
    </Section>
  );
}

function AboutSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const diagnosticsOn = useAppSelector((state) => state.settings.diagnosticsOn);
  return (
    <>
      <Section title={t('settings.about')}>
        <View style={styles.staticRow}>
          <RowContent
            leading={<IconChip icon="shield-lock-outline" />}
            title={t('settings.privacy')}
            subtitle={t('settings.privacyStatement')}
          />
        </View>
        <SwitchRow
          icon="pulse"
          title={t('settings.diagnostics')}
          subtitle={t('settings.diagnosticsDetail')}
          isOn={diagnosticsOn}
          onChange={(isOn) => dispatch(diagnosticsToggled(isOn))}
        />
        <ListRow
          icon="text-box-outline"
          title={t('settings.licenses')}
          trailing={<Icon name="chevron-right" color="textSecondary" />}
          onPress={() => navigation.navigate('Licenses')}
        />
      </Section>
      <Text variant="caption" color="textSecondary" style={styles.version}>
        {APP_NAME} · {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </>
  );
}

export function SettingsPage() {
  const { t } = useTranslation();
  return (
    <Screen
      header={<Header title={t('settings.title')} />}
      secondaryContent={
        <>
          <TutorialSection />
          <AboutSection />
        </>
      }
    >
      <LanguageSection />
      <Section title={t('settings.units')}>
        <View style={styles.staticRow}>
          <RowContent
            leading={<IconChip icon="tape-measure" />}
            title={t('settings.metres')}
            subtitle={t('settings.metresDetail')}
          />
        </View>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  staticRow: { paddingVertical: SPACING.sm },
  version: { marginTop: SPACING.xs, textAlign: 'center' },
});
