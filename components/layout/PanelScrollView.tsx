import { BottomSheetScrollView, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { NarrowPanelContext } from '@/components/common/NarrowPanelContext';
import { SPACING } from '@/constants/theme';
import { useFocusedFieldReveal } from './useFocusedFieldReveal';

export type PanelScrollHandle = { scrollToOffset(offset: number): void };

type Props = {
  children: ReactNode;
  /** A change scrolls back to the top. */
  contentKey?: string;
  bottomInset?: number;
  onContentHeightChange?: (height: number) => void;
  ref?: Ref<PanelScrollHandle>;
};

const MIN_REGULAR_WIDTH = 360;

/** The scrolling body of a panel, in a sheet or in a side pane. */
export function PanelScrollView({
  children,
  contentKey,
  bottomInset = 0,
  onContentHeightChange,
  ref,
}: Props) {
  const Container = (useBottomSheetInternal(true) ? BottomSheetScrollView : ScrollView) as typeof ScrollView;
  const scrollRef = useRef<ScrollView>(null);
  const [isNarrow, setIsNarrow] = useState(false);
  const { contentRef, handleLayout } = useFocusedFieldReveal(scrollRef);

  useImperativeHandle(ref, () => ({
    scrollToOffset: (y) => scrollRef.current?.scrollTo({ y, animated: false }),
  }));
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [contentKey]);

  return (
    <Container
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottomInset + SPACING.md }}
      onLayout={handleLayout}
      onContentSizeChange={(width, height) => {
        setIsNarrow(width < MIN_REGULAR_WIDTH);
        onContentHeightChange?.(height);
      }}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <NarrowPanelContext value={isNarrow}>{children}</NarrowPanelContext>
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
