import { renderHook } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { useFocusedFieldReveal } from './useFocusedFieldReveal';

/** Focuses a 44-point field at `fieldY`, lays the scroll view out at each height, and returns its `scrollTo`. */
function resizeScrollView(fieldY: number, heights: number[]): jest.Mock {
  const field = { measureLayout: (_content, onSuccess) => onSuccess(0, fieldY, 100, 44) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  const scrollTo = jest.fn();
  const { result } = renderHook(() => useFocusedFieldReveal({ current: { scrollTo } }));
  result.current.contentRef.current = {};
  heights.forEach((height) => result.current.handleLayout({ nativeEvent: { layout: { height } } }));
  return scrollTo;
}

it('scrolls a field that the keyboard would hide above it, with space for its error', () => {
  expect(resizeScrollView(200, [400, 150])).toHaveBeenCalledWith({ y: 126, animated: false });
});

it('keeps the top of the field in view when the space is shorter than the field and its error', () => {
  expect(resizeScrollView(200, [400, 50])).toHaveBeenCalledWith({ y: 200, animated: false });
});

it('does not scroll for a field that stays in view', () => {
  expect(resizeScrollView(20, [400, 150])).not.toHaveBeenCalled();
});

it('does not scroll when the scroll view grows', () => {
  expect(resizeScrollView(200, [100, 150])).not.toHaveBeenCalled();
});
