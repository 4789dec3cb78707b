import { storedSettings } from '../../storage/settings';
import { settingsLoaded } from '../settingsSlice';
import type { StartListening } from '../types';

export function startSettingsSync(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      state.settings !== previousState.settings && !settingsLoaded.match(action),
    effect: (_action, listenerApi) => storedSettings.write(listenerApi.getState().settings),
  });
}
