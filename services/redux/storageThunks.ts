import { isStorageFullError } from '@/utils/storageErrors';
import { DatabaseTooNewError } from '../storage/migrations';
import { storedSettings } from '../storage/settings';
import { applyPlanListChange, planListChanged, plansLoaded } from './planSlice';
import type { PlanListChange } from './planSlice';
import { settingsLoaded } from './settingsSlice';
import {
  databaseStatusChanged,
  entitlementLoaded,
  planListChangeEnded,
  planListChangeStarted,
  saveFailed,
  saveSucceeded,
} from './storageSlice';
import type { DatabaseStatus, SaveFailure } from './storageSlice';
import type { AppThunk } from './types';

export function classifySaveFailure(error: unknown): SaveFailure {
  return isStorageFullError(error) ? 'storageFull' : 'unknown';
}

function classifyLoadFailure(error: unknown): DatabaseStatus {
  if (error instanceof DatabaseTooNewError) return 'tooNew';
  return isStorageFullError(error) ? 'storageFull' : 'unreadable';
}

export function loadPlans(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { planRepository }) => {
    try {
      dispatch(plansLoaded(await planRepository.loadPlans()));
      dispatch(databaseStatusChanged('ready'));
    } catch (error) {
      dispatch(databaseStatusChanged(classifyLoadFailure(error)));
    }
  };
}

export function loadStoredState(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const [settings, isPremium] = await Promise.all([
      storedSettings.read(),
      services.entitlements.isPremium(),
    ]);
    dispatch(settingsLoaded(settings));
    dispatch(entitlementLoaded({ isPremium }));
    await dispatch(loadPlans());
  };
}

/** Keeps the unusable database under another name and opens an empty one. Resolves to false on failure. */
export function restartDatabase(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { planRepository }) => {
    try {
      await planRepository.archiveDatabase();
    } catch {
      return false;
    }
    await dispatch(loadPlans());
    return true;
  };
}

/** A failure leaves the plans in memory and sets `storage.saveFailure`. */
export function savePlans(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { planRepository }) => {
    try {
      await planRepository.savePlans(() => getState().plan.plans);
      dispatch(saveSucceeded());
    } catch (error) {
      dispatch(saveFailed(classifySaveFailure(error)));
    }
  };
}

/**
 * The store changes only after the database has, so a failure keeps the old plans in both. A call made
 * during another, as by a double tap, resolves to `busy` and changes nothing.
 */
export function changePlanList(change: PlanListChange): AppThunk<Promise<'changed' | 'busy' | SaveFailure>> {
  return async (dispatch, getState, { planRepository }) => {
    if (getState().storage.isChangingPlanList) return 'busy';
    dispatch(planListChangeStarted());
    try {
      await planRepository.savePlans(
        () => applyPlanListChange(getState().plan.plans, change),
        () => dispatch(planListChanged(change)),
      );
      return 'changed';
    } catch (error) {
      return classifySaveFailure(error);
    } finally {
      dispatch(planListChangeEnded());
    }
  };
}
