import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/common/toast';
import { useAppStore } from '@/services/redux/hooks';
import { selectOpenPlan } from '@/services/redux/selectors';
import type { RootState } from '@/services/redux/types';

function selectOpenFloors(state: RootState) {
  return selectOpenPlan(state)?.floors;
}

/** Shows a toast with an Undo button. It closes at the plan's next change, which Undo would revert instead. */
export function useUndoToast() {
  const { t } = useTranslation();
  const store = useAppStore();
  return useCallback(
    (message: string, onUndo: () => void) => {
      const floors = selectOpenFloors(store.getState());
      showToast({
        message,
        action: { label: t('common.undo'), onPress: onUndo },
        selectIsObsolete: (state) => selectOpenFloors(state) !== floors,
      });
    },
    [store, t],
  );
}
