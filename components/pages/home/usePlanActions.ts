import { CommonActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/common/toast';
import { useAppNavigation } from '@/components/hooks/useAppNavigation';
import { useLanguage } from '@/components/hooks/useFormatters';
import { MAX_FREE_PLAN_COUNT } from '@/constants/limits';
import type { Template } from '@/content/templates';
import { copyPlan, createPlan } from '@/domain/plan';
import type { Plan } from '@/domain/plan/types';
import { useAppStore } from '@/services/redux/hooks';
import { planOpened } from '@/services/redux/planSlice';
import type { PlanListChange } from '@/services/redux/planSlice';
import { selectIsPremium, selectPlansByRecency } from '@/services/redux/selectors';
import { tutorialVisibilityChanged } from '@/services/redux/settingsSlice';
import { sheetClosed, sheetOpened } from '@/services/redux/sheetSlice';
import { changePlanList } from '@/services/redux/storageThunks';

/** Opens, adds, replaces and deletes whole plans, within the plan limit. */
export function usePlanActions() {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { dispatch, getState } = useAppStore();

  /** Back from the editor leads to Home, wherever the plan was opened from. */
  function openPlan(planId: string): void {
    dispatch(planOpened(planId));
    navigation.dispatch((state) =>
      CommonActions.reset({
        index: 1,
        routes: [{ key: state.routes[0].key, name: 'Home' }, { name: 'Editor' }],
      }),
    );
  }

  async function commitChange(change: PlanListChange): Promise<void> {
    const result = await dispatch(changePlanList(change));
    if (result === 'busy') return;
    if (result !== 'changed')
      return showToast({ message: t(`home.changeFailures.${result}`), tone: 'error' });
    dispatch(sheetClosed());
    if (change.addedPlan) openPlan(change.addedPlan.id);
  }

  /** Asks before `newPlan` takes the place of another. */
  function addPlan(newPlan: Plan): void {
    const hasFreeSlot = selectIsPremium(getState()) || getState().plan.plans.length < MAX_FREE_PLAN_COUNT;
    if (hasFreeSlot) void commitChange({ addedPlan: newPlan, removedPlanIds: [] });
    else dispatch(sheetOpened({ key: 'replacePlan', newPlan }));
  }

  function addBlankPlan(): void {
    addPlan(createPlan({ name: t('home.defaultPlanName'), now: new Date().toISOString() }));
  }

  function addPlanCopy(plan: Plan, source: Pick<Plan, 'name' | 'sourceTemplateId'>): void {
    addPlan(
      copyPlan(plan, {
        name: source.name,
        sourceTemplateId: source.sourceTemplateId,
        now: new Date().toISOString(),
      }),
    );
  }

  function addTemplatePlan(template: Template): void {
    addPlanCopy(template.planJson, { name: template.names[language], sourceTemplateId: template.id });
  }

  /** Runs on the latest plan, and creates one only when there is none. */
  function startTutorial(): void {
    dispatch(tutorialVisibilityChanged(true));
    const [latestPlan] = selectPlansByRecency(getState());
    if (latestPlan) openPlan(latestPlan.id);
    else addBlankPlan();
  }

  return { openPlan, addBlankPlan, addPlanCopy, addTemplatePlan, startTutorial, commitChange };
}
