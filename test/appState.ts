import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import type { AppStateStatus } from 'react-native';

/** Calls each listener of the mocked `AppState` that has not been removed. */
export async function changeAppState(appState: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter((_call, index) => results[index].value.remove.mock.calls.length === 0);
  await act(async () => activeCalls.forEach(([, listener]) => listener(appState)));
}
