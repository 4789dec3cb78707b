import type { Fold, WindowLayout } from './types';

export function createFoldStore(): WindowLayout & { setFold(fold: Fold | null): void } {
  let currentFold: Fold | null = null;
  const listeners = new Set<() => void>();
  return {
    getFold: () => currentFold,
    subscribeToFold(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
    setFold(fold) {
      currentFold = fold;
      listeners.forEach((listener) => listener());
    },
  };
}
