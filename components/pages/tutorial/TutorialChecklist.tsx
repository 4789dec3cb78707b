import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { showToast } from '@/components/common/toast';
import { useKeyboardHeight } from '@/components/hooks/useKeyboardHeight';
import { usePaneLayout } from '@/components/layout/usePaneLayout';
import { COLORS, RADII, SIZES, SPACING } from '@/constants/theme';
import { selectHasDraft } from '@/services/redux/draftSlice';
import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';
import { tutorialVisibilityChanged } from '@/services/redux/settingsSlice';
import type { TutorialKey } from '@/services/redux/settingsSlice';
import { TUTORIAL_TASKS } from '@/services/redux/tutorialTasks';
import type { TutorialTaskId } from '@/services/redux/tutorialTasks';
import { selectIsEditingObject } from '../editor/panelSelectors';
import { ProgressRing } from './ProgressRing';

type Props = { tutorialKey: TutorialKey };

const TOOLBAR_TASK_IDS: TutorialTaskId[] = ['drawRectangle', 'drawFreeShape', 'addOpening', 'addFurniture'];

/** True while a selection's panel stands in for the toolbar, which its Done button brings back. */
function useIsToolbarHidden(): boolean {
  const hasToolRail = usePaneLayout().kind === 'wide';
  return useAppSelector((state) => !hasToolRail && selectIsEditingObject(state) && !selectHasDraft(state));
}

function TaskList({ tutorialKey }: Props) {
  const { t } = useTranslation();
  const ticks = useAppSelector((state) => state.settings[tutorialKey]);
  return (
    <View style={styles.tasks}>
      {TUTORIAL_TASKS[tutorialKey].map(({ id }, index) => (
        <View
          key={id}
          accessible
          role="checkbox"
          aria-checked={ticks[index]}
          aria-label={t(`tutorial.tasks.${id}.title`)}
          style={styles.task}
        >
          <Icon
            name={ticks[index] ? 'check-circle' : 'circle-outline'}
            color={ticks[index] ? 'success' : 'textSecondary'}
            size={SIZES.iconSmall}
          />
          <Text variant="caption" color={ticks[index] ? 'textSecondary' : 'text'} style={styles.texts}>
            {t(`tutorial.tasks.${id}.title`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

function ChecklistCard({ tutorialKey }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isExpanded, setIsExpanded] = useState(false);
  const otherKey = tutorialKey === 'tutorial2d' ? 'tutorial3d' : 'tutorial2d';
  const ticks = useAppSelector((state) => state.settings[tutorialKey]);
  const isOtherFinished = useAppSelector((state) => state.settings[otherKey].every(Boolean));
  const isToolbarHidden = useIsToolbarHidden();
  const nextTask = TUTORIAL_TASKS[tutorialKey].find((_task, index) => !ticks[index]);

  const finishedHint = t(isOtherFinished ? 'tutorial.allFinished' : `tutorial.continueIn.${otherKey}`);
  const title = nextTask ? t(`tutorial.tasks.${nextTask.id}.title`) : t('tutorial.finished');
  const getTaskHint = (id: TutorialTaskId) =>
    t(
      isToolbarHidden && TOOLBAR_TASK_IDS.includes(id) ? 'tutorial.showToolbar' : `tutorial.tasks.${id}.hint`,
    );
  const hint = nextTask ? getTaskHint(nextTask.id) : finishedHint;
  const progress = t('tutorial.progress', { done: ticks.filter(Boolean).length, total: ticks.length });

  function dismissTutorial(): void {
    dispatch(tutorialVisibilityChanged(false));
    if (nextTask || !isOtherFinished) showToast({ message: t('tutorial.dismissed') });
  }

  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <Touchable
          label={`${t(`tutorial.titles.${tutorialKey}`)}, ${progress}. ${title}. ${hint}`}
          aria-expanded={isExpanded}
          aria-live="polite"
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.summary}
        >
          <ProgressRing ticks={ticks} />
          <View style={styles.texts}>
            <Text variant="label" color="primary">
              {title}
            </Text>
            <Text variant="caption" color="textSecondary">
              {hint}
            </Text>
          </View>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={SIZES.iconSmall} />
        </Touchable>
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('tutorial.dismiss')}
          onPress={dismissTutorial}
        />
      </View>
      {isExpanded && <TaskList tutorialKey={tutorialKey} />}
    </View>
  );
}

/** Docks under the header, so that it covers no control. It gives its space to an open keyboard. */
export function TutorialChecklist({ tutorialKey }: Props) {
  const isVisible = useAppSelector((state) => state.settings.isTutorialVisible);
  const isKeyboardOpen = useKeyboardHeight() > 0;
  return isVisible && !isKeyboardOpen && <ChecklistCard tutorialKey={tutorialKey} />;
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SPACING.sm,
    marginBottom: SPACING.sm,
    borderRadius: RADII.medium,
    backgroundColor: COLORS.chip,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
  tasks: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  task: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
});
