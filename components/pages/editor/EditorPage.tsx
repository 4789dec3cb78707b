import { useMemo, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '@/components/hooks/useKeyboardHeight';
import { PlanHeader } from '@/components/layout/PlanHeader';
import { usePaneLayout } from '@/components/layout/usePaneLayout';
import { COLORS, SIZES } from '@/constants/theme';
import { FLOATING_CONTROLS_WIDTH, FloatingFloorControls } from './bars/FloatingFloorControls';
import { FloorBar } from './bars/FloorBar';
import { Toolbar } from './bars/Toolbar';
import { PlanCanvas } from './canvas/PlanCanvas';
import { EditorBackHandler } from './EditorBackHandler';
import { BottomPanel } from './panels/BottomPanel';
import { SecondPane, SidePane } from './panels/EditorPanes';
import { useDraftRecovery } from './useDraftRecovery';

/** A narrower window has no room beside the plan for the floating floor controls. */
const MIN_FLOATING_CONTROLS_WINDOW_WIDTH = 800;

/** The canvas keeps its position in the tree in every layout, so that its camera survives a rotation. */
export function EditorPage() {
  const layout = usePaneLayout();
  const { width: windowWidth } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const [panelHeight, setPanelHeight] = useState(0);

  useDraftRecovery();

  const isCompact = layout.kind === 'compact';
  const isWide = layout.kind === 'wide';
  const hasFloatingControls = isWide && windowWidth >= MIN_FLOATING_CONTROLS_WINDOW_WIDTH;
  const hasTopBar = isCompact || (isWide && !hasFloatingControls);
  const reachesWindowBottom = layout.kind !== 'spanned' || !layout.isStacked;
  const systemBottom = reachesWindowBottom ? Math.max(bottom, keyboardHeight) : 0;

  const obscuredInsets = useMemo(
    () => ({
      top: hasTopBar ? 0 : top,
      right: 0,
      bottom: isCompact ? panelHeight : systemBottom,
      left: hasFloatingControls ? FLOATING_CONTROLS_WIDTH : 0,
    }),
    [hasFloatingControls, hasTopBar, isCompact, panelHeight, systemBottom, top],
  );

  return (
    <View style={styles.page}>
      <EditorBackHandler />
      {isWide && (
        <SafeAreaView edges={['top', 'left', 'bottom']} style={styles.rail}>
          <Toolbar isVertical />
        </SafeAreaView>
      )}
      <View style={layout.kind === 'spanned' ? [styles.positioned, layout.primary] : styles.fill}>
        {hasTopBar && (
          <View style={[styles.topBar, { paddingTop: top }]}>
            {isCompact ? (
              <PlanHeader view="2d">
                <FloorBar />
              </PlanHeader>
            ) : (
              <FloorBar />
            )}
          </View>
        )}
        <View style={styles.canvas}>
          <PlanCanvas obscuredInsets={obscuredInsets} />
          {hasFloatingControls && <FloatingFloorControls />}
          {isCompact && <BottomPanel onObscuredHeightChange={setPanelHeight} />}
        </View>
      </View>
      {isWide && <SidePane />}
      {layout.kind === 'spanned' && <SecondPane frame={layout.secondary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', backgroundColor: COLORS.card },
  fill: { flex: 1 },
  positioned: { position: 'absolute' },
  rail: { borderRightWidth: SIZES.border, borderRightColor: COLORS.track },
  topBar: { borderBottomWidth: SIZES.border, borderBottomColor: COLORS.track },
  canvas: { flex: 1, overflow: 'hidden' },
});
