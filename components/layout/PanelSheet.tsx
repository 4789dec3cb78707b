import type BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '@/components/hooks/useKeyboardHeight';
import { BaseSheet } from '@/components/sheets/BaseSheet';
import { DURATIONS, SIZES } from '@/constants/theme';
import { PanelScrollView } from './PanelScrollView';

type Props = {
  children: ReactNode;
  /** A change scrolls back to the top. */
  contentKey?: string;
  maxHeight: number;
  /** Reports how much of the parent's bottom the sheet and the keyboard cover. */
  onObscuredHeightChange: (height: number) => void;
  /** Height of a bar that the parent draws over the sheet's foot, above the home indicator. */
  footerHeight?: number;
};

const INITIAL_CONTENT_HEIGHT = 64;

/** A non-modal sheet over the canvas or the 3D view, as short as its content. */
export function PanelSheet({
  children,
  contentKey,
  maxHeight,
  onObscuredHeightChange,
  footerHeight = 0,
}: Props) {
  const sheetRef = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const [contentHeight, setContentHeight] = useState(INITIAL_CONTENT_HEIGHT);
  const height = Math.min(Math.ceil(contentHeight) + SIZES.sheetHandle, maxHeight);

  useEffect(
    () => onObscuredHeightChange(height + keyboardHeight),
    [height, keyboardHeight, onObscuredHeightChange],
  );

  // The sheet ignores a snap point that equals its current position, even while it is animating away from it.
  useEffect(() => {
    if (keyboardHeight > 0) return;
    const timeout = setTimeout(() => sheetRef.current?.snapToIndex(0), DURATIONS.medium);
    return () => clearTimeout(timeout);
  }, [height, keyboardHeight]);

  return (
    <BaseSheet ref={sheetRef} height={height} animateOnMount={false} enableContentPanningGesture={false}>
      <PanelScrollView
        contentKey={contentKey}
        bottomInset={keyboardHeight === 0 ? insets.bottom + footerHeight : 0}
        onContentHeightChange={setContentHeight}
      >
        {children}
      </PanelScrollView>
    </BaseSheet>
  );
}
