import { useRef } from 'react';
import type { RefObject } from 'react';
import { TextInput } from 'react-native';
import type { LayoutChangeEvent, ScrollView, View } from 'react-native';
import { SPACING } from '@/constants/theme';

/** Points below the field, for its error message. */
const FIELD_MARGIN = SPACING.xxl;

/**
 * Scrolls the focused field into view when the keyboard shortens a scroll view, which iOS does not do.
 * Pass `contentRef` to the view that holds the content, and `handleLayout` to the scroll view.
 */
export function useFocusedFieldReveal(scrollRef: RefObject<ScrollView | null>) {
  const contentRef = useRef<View>(null);
  const previousHeight = useRef(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasShrunk = layout.height < previousHeight.current;
    previousHeight.current = layout.height;
    if (!hasShrunk || !contentRef.current) return;
    // The callback does not run for a field outside the content.
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const offset = Math.min(y + height + FIELD_MARGIN - layout.height, y);
      if (offset > 0) scrollRef.current?.scrollTo({ y: offset, animated: false });
    });
  }

  return { contentRef, handleLayout };
}
