import { useMemo, useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';
import { useServices } from '@/components/hooks/useServices';
import { getPaneLayout } from './paneLayout';
import type { PaneLayout } from './paneLayout';

export function usePaneLayout(): PaneLayout {
  const { windowLayout } = useServices();
  const { width, height } = useWindowDimensions();
  const fold = useSyncExternalStore(windowLayout.subscribeToFold, windowLayout.getFold);
  return useMemo(() => getPaneLayout({ width, height }, fold), [width, height, fold]);
}
