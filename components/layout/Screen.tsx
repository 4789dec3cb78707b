import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, SIZES, SPACING } from '@/constants/theme';
import { usePaneLayout } from './usePaneLayout';

type Props = {
  header?: ReactNode;
  /** Stays at the foot of the screen, below the content. */
  footer?: ReactNode;
  /** When false, the content fills the screen and manages its own overflow. */
  isScrollable?: boolean;
  /** The second pane of a spanned dual screen. Elsewhere it follows the content. */
  secondaryContent?: ReactNode;
  children: ReactNode;
};

function Pane({ header, footer, isScrollable = true, children }: Omit<Props, 'secondaryContent'>) {
  const { bottom } = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: bottom + SPACING.lg };
  const contentStyle = [styles.column, styles.content, !footer && bottomPadding];
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.fill}>
      {header}
      {isScrollable ? (
        <ScrollView contentContainerStyle={contentStyle}>{children}</ScrollView>
      ) : (
        <View style={[contentStyle, styles.fill]}>{children}</View>
      )}
      {footer && <View style={[styles.column, styles.footer, bottomPadding]}>{footer}</View>}
    </SafeAreaView>
  );
}

/** The frame of a page: safe areas, gutters, a readable width, and nothing under a hinge. */
export function Screen({ header, footer, isScrollable, secondaryContent, children }: Props) {
  const layout = usePaneLayout();
  if (layout.kind !== 'spanned') {
    return (
      <View style={styles.screen}>
        <Pane header={header} footer={footer} isScrollable={isScrollable}>
          {children}
          {secondaryContent}
        </Pane>
      </View>
    );
  }
  return (
    <View style={styles.screen}>
      <View style={[styles.positioned, layout.primary]}>
        <Pane header={header} isScrollable={isScrollable}>
          {children}
        </Pane>
      </View>
      <View style={[styles.positioned, layout.secondary]}>
        <Pane header={<View style={styles.secondaryHeader} />} footer={footer}>
          {secondaryContent}
        </Pane>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.page },
  fill: { flex: 1 },
  positioned: { position: 'absolute' },
  column: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, paddingTop: SPACING.md },
  secondaryHeader: { height: SPACING.lg },
});
