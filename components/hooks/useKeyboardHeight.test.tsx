import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from './useKeyboardHeight';

beforeEach(() => jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 0, right: 0, bottom: 48, left: 0 }));

it('is 0 while the keyboard is hidden', () => {
  expect(renderHook(useKeyboardHeight).result.current).toBe(0);
});

it("measures from the window's bottom edge", () => {
  const { result } = renderHook(useKeyboardHeight);
  const [eventName, height] = Platform.OS === 'ios' ? ['keyboardWillShow', 300] : ['keyboardDidShow', 252];
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height } }));
  expect(result.current).toBe(300);
});
