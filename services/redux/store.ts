import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { createPlanRepository } from '../storage/planRepository';
import type { Services } from '../types';
import { startAutosave } from './listeners/autosave';
import { startDiagnostics } from './listeners/diagnostics';
import { startSettingsSync } from './listeners/settingsSync';
import { startTutorialTicking } from './listeners/tutorialTicking';
import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState, ThunkExtra } from './types';

export function createAppStore(services: Services) {
  const extra: ThunkExtra = { services, planRepository: createPlanRepository(services.database) };
  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkExtra>({ extra });
  startAutosave(listeners.startListening);
  startSettingsSync(listeners.startListening);
  startTutorialTicking(listeners.startListening);
  startDiagnostics(listeners.startListening);

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // Both checks traverse every undo snapshot on each action.
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
