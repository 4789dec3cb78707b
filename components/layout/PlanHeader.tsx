import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { SegmentedTabs } from '@/components/common/SegmentedTabs';
import { useAppNavigation } from '@/components/hooks/useAppNavigation';
import { TutorialChecklist } from '@/components/pages/tutorial/TutorialChecklist';
import { SPACING } from '@/constants/theme';
import { draftCancelled, selectHasDraft } from '@/services/redux/draftSlice';
import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';
import { selectPlan } from '@/services/redux/selectors';
import { Header } from './Header';
import { SaveFailureBanner } from './SaveFailureBanner';

type PlanView = '2d' | '3d';

type Props = {
  view: PlanView;
  /** Puts the 2D/3D switch on a row of its own, for a side pane. */
  isStacked?: boolean;
  /** A bar between the title and the notices. */
  children?: ReactNode;
};

/** The header of the editor and the 3D view. The parent applies the safe-area insets. */
export function PlanHeader({ view, isStacked = false, children }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const hasDraft = useAppSelector(selectHasDraft);
  const planName = useAppSelector((state) => selectPlan(state).name);

  /** Leaving the editor would lose an unfinished drawing, so the first press ends it and offers Undo. */
  function goBack(): void {
    if (view === '3d') navigation.popTo('Editor');
    else if (hasDraft) dispatch(draftCancelled());
    else navigation.popTo('Home');
  }

  const viewSwitch = (
    <SegmentedTabs<PlanView>
      value={view}
      options={[
        { value: '2d', label: t('common.view2d') },
        { value: '3d', label: t('common.view3d') },
      ]}
      onChange={(nextView) =>
        nextView === '3d' ? navigation.navigate('Viewer') : navigation.popTo('Editor')
      }
      style={isStacked && styles.stackedSwitch}
    />
  );

  return (
    <View>
      <Header title={planName} onBack={goBack}>
        {!isStacked && viewSwitch}
        <IconButton
          icon="export-variant"
          label={t('common.export')}
          onPress={() => navigation.navigate('Export', { source: view })}
        />
      </Header>
      {isStacked && viewSwitch}
      {children}
      <SaveFailureBanner />
      <TutorialChecklist tutorialKey={view === '2d' ? 'tutorial2d' : 'tutorial3d'} />
    </View>
  );
}

const styles = StyleSheet.create({
  stackedSwitch: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
