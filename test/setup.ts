import AsyncStorage from '@react-native-async-storage/async-storage';
import { setUpTests } from 'react-native-reanimated';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-safe-area-context', () => {
  const { default: mock } = jest.requireActual('react-native-safe-area-context/jest/mock');
  return mock;
});
// Loading three on a timer would stall whichever test has the editor open.
jest.mock('@/components/pages/viewer/useHomeViewerPreload', () => ({
  useHomeViewerPreload: () => undefined,
}));

setUpTests();
beforeEach(() => AsyncStorage.clear());
