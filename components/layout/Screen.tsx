import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, SIZES, SPACING } from '@/constants/theme';
import { usePaneLayout } from './usePaneLayout';

type ColumnProps = {
  /** Stays at the foot of the screen, below the content. */
  footer?: ReactNode;
  /** When false, the content fills the screen and manages its own overflow. */
  isScrollable?: boolean;
  children: ReactNode;
};

type Props = ColumnProps & {
  header?: ReactNode;
  /** The second column of a wide window, or pane of a dual screen. On a portrait phone it follows the content. */
  secondaryContent?: ReactNode;
};

const TOP_AND_SIDE_EDGES = ['top', 'left', 'right'] as const;

function Column({ footer, isScrollable = true, children }: ColumnProps) {
  const { bottom } = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: bottom + SPACING.lg };
  const contentStyle = [styles.column, styles.content, !footer && bottomPadding];
  return (
    <View style={styles.fill}>
      {isScrollable ? (
        <ScrollView contentContainerStyle={contentStyle}>{children}</ScrollView>
      ) : (
        <View style={[contentStyle, styles.fill]}>{children}</View>
      )}
      {footer && <View style={[styles.column, styles.footer, bottomPadding]}>{footer}</View>}
    </View>
  );
}

/** The frame of a page: safe areas, gutters, a readable width, and nothing under a hinge. */
export function Screen({ header, footer, isScrollable, secondaryContent, children }: Props) {
  const layout = usePaneLayout();
  const isSpanned = layout.kind === 'spanned';
  const hasTwoColumns = layout.kind === 'wide' && Boolean(secondaryContent);
  const isSingleColumn = !isSpanned && !hasTwoColumns;
  const secondaryColumn = <Column footer={footer}>{secondaryContent}</Column>;

  return (
    <View style={styles.screen}>
      <SafeAreaView
        edges={TOP_AND_SIDE_EDGES}
        style={isSpanned ? [styles.pane, layout.primary] : styles.fill}
      >
        {header}
        <View style={styles.columns}>
          <Column footer={isSingleColumn && footer} isScrollable={isScrollable}>
            {children}
            {isSingleColumn && secondaryContent}
          </Column>
          {hasTwoColumns && secondaryColumn}
        </View>
      </SafeAreaView>
      {isSpanned && (
        <SafeAreaView
          edges={TOP_AND_SIDE_EDGES}
          style={[styles.pane, styles.secondaryPane, layout.secondary]}
        >
          {secondaryColumn}
        </SafeAreaView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.page },
  fill: { flex: 1 },
  pane: { position: 'absolute' },
  secondaryPane: { paddingTop: SPACING.lg },
  columns: { flex: 1, flexDirection: 'row' },
  column: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, paddingTop: SPACING.md },
});
