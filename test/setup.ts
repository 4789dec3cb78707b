import AsyncStorage from '@react-native-async-storage/async-storage';
import { Animated } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import { memoizeByIdentity } from '@/utils/memoize';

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

// The test renderer creates no native views, so nothing has the tag that a sheet's scrollable asks for.
let nodeCount = 0;
const getNodeTag = memoizeByIdentity(() => ++nodeCount);
Object.defineProperty(jest.requireActual('react-native'), 'findNodeHandle', {
  value: (node: object | null) => node && getNodeTag(node),
});

// On Android the toast's spring runs in JavaScript, where each frame would be a state update outside `act`.
beforeEach(() => {
  jest
    .spyOn(Animated, 'spring')
    .mockImplementation((value, { toValue, useNativeDriver }) =>
      Animated.timing(value, { toValue: Number(toValue), duration: 0, useNativeDriver }),
    );
});

setUpTests();
beforeEach(() => AsyncStorage.clear());
