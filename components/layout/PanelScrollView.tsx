import { BottomSheetScrollView, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '@/constants/theme';

type Props = {
  children: ReactNode;
  bottomInset?: number;
  onContentHeightChange?: (height: number) => void;
  ref?: Ref<ScrollView>;
};

/** The scrolling body of a panel, in a sheet or in a side pane. */
export function PanelScrollView({ children, bottomInset = 0, onContentHeightChange, ref }: Props) {
  const Container = (useBottomSheetInternal(true) ? BottomSheetScrollView : ScrollView) as typeof ScrollView;
  return (
    <Container
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + SPACING.md }]}
      onContentSizeChange={(_width, height) => onContentHeightChange?.(height)}
    >
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
