import { useRef } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '@/components/hooks/useKeyboardHeight';
import type { PaneFrame } from '@/components/layout/paneLayout';
import { PanelScrollView } from '@/components/layout/PanelScrollView';
import type { PanelScrollHandle } from '@/components/layout/PanelScrollView';
import { PlanHeader } from '@/components/layout/PlanHeader';
import { COLORS, SIZES, SPACING } from '@/constants/theme';
import { useAppSelector } from '@/services/redux/hooks';
import { FloorBar } from '../bars/FloorBar';
import { Toolbar } from '../bars/Toolbar';
import { selectIsEditingObject, selectPanelKey } from '../panelSelectors';
import { PanelContent } from './PanelContent';

const MAX_WINDOW_FRACTION = 0.52;
/** With less than this above the keyboard, the header gives its space to the fields. */
const MIN_HEIGHT_WITH_HEADER = 320;

/** The keyboard's height already includes the bottom inset. */
const SECOND_PANE_EDGES = {
  top: 'additive',
  left: 'additive',
  right: 'additive',
  bottom: 'maximum',
} as const;

function PaneBody({ bottomInset }: { bottomInset: number }) {
  const scrollRef = useRef<PanelScrollHandle>(null);
  const panelKey = useAppSelector(selectPanelKey);
  return (
    <PanelScrollView contentKey={panelKey} ref={scrollRef} bottomInset={bottomInset}>
      <PanelContent
        isInSheet={false}
        onScrollRequest={(offset) => scrollRef.current?.scrollToOffset(offset)}
      />
    </PanelScrollView>
  );
}

/** The panel of a landscape phone or a tablet. */
export function SidePane() {
  const windowFrame = useWindowDimensions();
  const { top, right, bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const isEditingObject = useAppSelector(selectIsEditingObject);
  const width = Math.min(SIZES.sidePane, windowFrame.width * MAX_WINDOW_FRACTION) + right;
  const hasHeader = keyboardHeight === 0 || windowFrame.height - keyboardHeight >= MIN_HEIGHT_WITH_HEADER;
  const isShort = windowFrame.height < 2 * MIN_HEIGHT_WITH_HEADER;
  return (
    <View
      style={[
        styles.sidePane,
        { width, paddingTop: top, paddingRight: right, paddingBottom: keyboardHeight },
      ]}
    >
      {hasHeader ? (
        <PlanHeader view="2d" isStacked={!(isShort && isEditingObject)} />
      ) : (
        <View style={styles.gap} />
      )}
      <PaneBody bottomInset={keyboardHeight === 0 ? bottom : 0} />
    </View>
  );
}

/** The pane of a spanned dual screen that holds everything but the canvas. */
export function SecondPane({ frame }: { frame: PaneFrame }) {
  const keyboardHeight = useKeyboardHeight();
  const hasBars = keyboardHeight === 0 || frame.height - keyboardHeight >= MIN_HEIGHT_WITH_HEADER;
  return (
    <SafeAreaView
      edges={SECOND_PANE_EDGES}
      style={[styles.secondPane, frame, { paddingBottom: keyboardHeight }]}
    >
      {hasBars && (
        <PlanHeader view="2d">
          <FloorBar />
        </PlanHeader>
      )}
      <View style={styles.gap} />
      <PaneBody bottomInset={0} />
      {keyboardHeight === 0 && <Toolbar />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  sidePane: { borderLeftWidth: SIZES.border, borderLeftColor: COLORS.track },
  secondPane: { position: 'absolute' },
  gap: { height: SPACING.sm },
});
