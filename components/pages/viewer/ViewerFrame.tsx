import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { PlanHeader } from '@/components/layout/PlanHeader';
import { usePaneLayout } from '@/components/layout/usePaneLayout';
import { COLORS } from '@/constants/theme';

type Props = {
  /** The stage: the 3D view, or a state in its place. */
  children: ReactNode;
  onStageLayout?: (event: LayoutChangeEvent) => void;
  /** Shown under the header on the second pane of a spanned dual screen. */
  paneContent?: ReactNode;
};

/** The header and the stage. The stage keeps its position in the tree, so that folding keeps the GL context. */
export function ViewerFrame({ children, onStageLayout, paneContent }: Props) {
  const layout = usePaneLayout();
  const isSpanned = layout.kind === 'spanned';
  return (
    <View style={styles.screen}>
      {!isSpanned && (
        <SafeAreaView edges={['top', 'left', 'right']}>
          <PlanHeader view="3d" />
        </SafeAreaView>
      )}
      <View
        onLayout={onStageLayout}
        style={[styles.stage, isSpanned ? [styles.pane, layout.primary] : styles.fill]}
      >
        {children}
      </View>
      {isSpanned && (
        <SafeAreaView
          edges={layout.isStacked ? ['left', 'right', 'bottom'] : ['top', 'right', 'bottom']}
          style={[styles.pane, layout.secondary]}
        >
          <PlanHeader view="3d" />
          {paneContent}
        </SafeAreaView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.card },
  stage: { overflow: 'hidden', backgroundColor: COLORS.backdrop3d },
  fill: { flex: 1 },
  pane: { position: 'absolute' },
});
