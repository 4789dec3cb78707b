import { requireOptionalNativeModule } from 'expo';
import type { NativeModule } from 'expo';
import { createFoldStore } from './foldStore';
import type { Fold, WindowLayout } from './types';

type WindowLayoutEvents = { onFoldChange(event: { fold: Fold | null }): void };

/** The `window-layout` module exists on Android only. Without it there is never a fold. */
export function createNativeWindowLayout(): WindowLayout {
  const foldStore = createFoldStore();
  const nativeModule =
    requireOptionalNativeModule<InstanceType<typeof NativeModule<WindowLayoutEvents>>>('WindowLayout');
  nativeModule?.addListener('onFoldChange', ({ fold }) => foldStore.setFold(fold));
  return foldStore;
}
