import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

function subscribeToDimensions(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The height of the display, which a rotation changes and a split window does not. */
export function useScreenHeight(): number {
  return useSyncExternalStore(subscribeToDimensions, () => Dimensions.get('screen').height);
}
