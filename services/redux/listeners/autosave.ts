import { plansLoaded } from '../planSlice';
import { savePlans } from '../storageThunks';
import type { StartListening } from '../types';

const AUTOSAVE_DELAY_MS = 500;

export function startAutosave(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      state.plan.plans !== previousState.plan.plans && !plansLoaded.match(action),
    effect: async (_action, listenerApi) => {
      listenerApi.cancelActiveListeners();
      await listenerApi.delay(AUTOSAVE_DELAY_MS);
      await listenerApi.dispatch(savePlans());
    },
  });
}
