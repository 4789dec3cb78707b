import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { NameField } from '@/components/common/NameField';
import { ConfirmationSheet } from '@/components/sheets/ConfirmationSheet';
import { SheetFrame } from '@/components/sheets/SheetFrame';
import type { Plan } from '@/domain/plan/types';
import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';
import { planRenamed } from '@/services/redux/planSlice';
import { selectPlansByRecency } from '@/services/redux/selectors';
import { sheetClosed, sheetOpened } from '@/services/redux/sheetSlice';
import { SaveCopyRows } from './SaveCopyRows';
import { usePlanActions } from './usePlanActions';

type Props = { planId: string };

/** Undefined between the deletion of the plan and the closing of its sheet. */
function usePlan(planId: string): Plan | undefined {
  return useAppSelector((state) => state.plan.plans.find(({ id }) => id === planId));
}

export function PlanMenuSheet({ planId }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { addBlankPlan } = usePlanActions();
  const plan = usePlan(planId);
  if (!plan) return null;
  return (
    <SheetFrame title={plan.name}>
      <View>
        <ListRow
          icon="pencil-outline"
          title={t('common.rename')}
          onPress={() => dispatch(sheetOpened({ key: 'renamePlan', planId }))}
        />
        <SaveCopyRows plan={plan} />
        <ListRow icon="plus" title={t('home.newBlankPlan')} onPress={addBlankPlan} />
        <ListRow
          icon="trash-can-outline"
          tone="error"
          title={t('home.deletePlan')}
          onPress={() => dispatch(sheetOpened({ key: 'deletePlan', planId }))}
        />
      </View>
    </SheetFrame>
  );
}

export function RenamePlanSheet({ planId }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const plan = usePlan(planId);
  const closeSheet = () => dispatch(sheetClosed());
  if (!plan) return null;
  return (
    <SheetFrame title={t('home.renamePlan')}>
      <NameField
        name={plan.name}
        autoFocus
        onRename={(name) => dispatch(planRenamed({ planId, name }))}
        onSubmit={closeSheet}
      />
      <Button label={t('common.done')} onPress={closeSheet} />
    </SheetFrame>
  );
}

export function DeletePlanSheet({ planId }: Props) {
  const { t } = useTranslation();
  const { commitChange } = usePlanActions();
  const plan = usePlan(planId);
  if (!plan) return null;
  return (
    <ConfirmationSheet
      title={t('home.deletePlanTitle')}
      message={t('home.deletePlanMessage', { name: plan.name })}
      confirmLabel={t('common.delete')}
      onConfirm={() => commitChange({ removedPlanIds: [planId] })}
    >
      <SaveCopyRows plan={plan} />
    </ConfirmationSheet>
  );
}

export function ReplacePlanSheet({ newPlan }: { newPlan: Plan }) {
  const { t } = useTranslation();
  const { commitChange } = usePlanActions();
  const oldPlan = useAppSelector((state) => selectPlansByRecency(state).find(({ id }) => id !== newPlan.id));
  if (!oldPlan) return null;
  return (
    <ConfirmationSheet
      title={t('home.replaceTitle')}
      message={t('home.replaceMessage', { oldName: oldPlan.name, newName: newPlan.name })}
      confirmLabel={t('home.replace')}
      onConfirm={() => commitChange({ addedPlan: newPlan, removedPlanIds: [oldPlan.id] })}
    >
      <SaveCopyRows plan={oldPlan} />
    </ConfirmationSheet>
  );
}
