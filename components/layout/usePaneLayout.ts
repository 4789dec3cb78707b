import { useMemo, useSyncExternalStore } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useServices } from '@/components/hooks/useServices';
import { getPaneLayout } from './paneLayout';
import type { PaneLayout } from './paneLayout';

export function usePaneLayout(): PaneLayout {
  const { windowLayout } = useServices();
  const { width, height } = useSafeAreaFrame();
  const fold = useSyncExternalStore(windowLayout.subscribeToFold, windowLayout.getFold);
  return useMemo(() => getPaneLayout({ width, height }, fold), [width, height, fold]);
}
