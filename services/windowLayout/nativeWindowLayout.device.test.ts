import { requireOptionalNativeModule } from 'expo';
import { createNativeWindowLayout } from './nativeWindowLayout';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

it('has no fold without the native module', () => {
  requireOptionalNativeModule.mockReturnValue(null);
  expect(createNativeWindowLayout().getFold()).toBeNull();
});

it('reports the fold that the native module emits', () => {
  const addListener = jest.fn();
  requireOptionalNativeModule.mockReturnValue({ addListener });
  const windowLayout = createNativeWindowLayout();
  const fold = { x: 540, y: 0, width: 26, height: 720, orientation: 'vertical', isSeparating: true };
  addListener.mock.calls[0][1]({ fold });
  expect(windowLayout.getFold()).toBe(fold);
});
