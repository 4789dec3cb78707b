import type { Plan } from '@/domain/plan';
import { planOpened } from '@/services/redux/planSlice';
import { changePlanList, loadStoredState } from '@/services/redux/storageThunks';
import { createAppStore } from '@/services/redux/store';
import { createFakeServices } from './fakes/services';

/** Starts the store as the app does, and opens `plan` when one is given. */
export async function createLoadedStore(plan?: Plan, services = createFakeServices()) {
  const store = createAppStore(services);
  await store.dispatch(loadStoredState());
  if (plan) {
    await store.dispatch(changePlanList({ addedPlan: plan, removedPlanIds: [] }));
    store.dispatch(planOpened(plan.id));
  }
  return { store, services };
}
