import { createAction } from '@reduxjs/toolkit';
import type { UnknownAction } from '@reduxjs/toolkit';
import type { DiagnosticsEvent } from '../../diagnostics/types';
import { diagnosticsToggled, settingsLoaded } from '../settingsSlice';
import { databaseStatusChanged, saveFailed } from '../storageSlice';
import type { StartListening } from '../types';

export const screenCrashed = createAction('screenCrashed');

const DATABASE_STATUS_EVENTS = {
  loading: null,
  ready: null,
  unreadable: 'databaseUnreadable',
  tooNew: 'databaseTooNew',
  storageFull: 'storageFull',
} as const;

function getEventName(action: UnknownAction): DiagnosticsEvent['name'] | null {
  if (settingsLoaded.match(action)) return 'appStarted';
  if (screenCrashed.match(action)) return 'screenCrashed';
  if (saveFailed.match(action)) return action.payload === 'storageFull' ? 'storageFull' : 'saveFailed';
  if (databaseStatusChanged.match(action)) return DATABASE_STATUS_EVENTS[action.payload];
  return null;
}

export function startDiagnostics(startListening: StartListening): void {
  startListening({
    predicate: (_action, state) => state.settings.diagnosticsOn,
    effect: async (action, { extra }) => {
      const name = getEventName(action);
      if (name) await extra.services.diagnostics.send({ name });
    },
  });
  startListening({
    actionCreator: diagnosticsToggled,
    effect: async ({ payload: isOn }, { extra }) => {
      if (!isOn) await extra.services.diagnostics.clear();
    },
  });
}
