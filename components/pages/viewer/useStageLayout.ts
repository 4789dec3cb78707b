import { useCallback, useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePaneLayout } from '@/components/layout/usePaneLayout';
import type { Size } from '@/rendering/drawing/viewTransform';
import type { StageLayout } from './stageLayout';

/** Returns the stage's layout and its `onLayout` handler. The window's size stands in until the first layout. */
export function useStageLayout(): [StageLayout, (event: LayoutChangeEvent) => void] {
  const panes = usePaneLayout();
  const frame = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [size, setSize] = useState<Size>({ width: frame.width, height: frame.height });

  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen that another one covers can be laid out with no size.
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }, []);

  const layout = useMemo(() => {
    const safeInsets =
      panes.kind === 'spanned'
        ? { top, left, right: panes.isStacked ? right : 0, bottom: panes.isStacked ? 0 : bottom }
        : { top: 0, left, right, bottom };
    return { size, paneKind: panes.kind, safeInsets };
  }, [size, panes, top, right, bottom, left]);

  return [layout, handleLayout];
}
