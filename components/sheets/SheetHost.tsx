import { useEffect, useState } from 'react';
import { Keyboard, Pressable, StyleSheet, View, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { acceptPress } from '@/components/common/doubleTapGuard';
import { useBackHandler } from '@/components/hooks/useBackHandler';
import { usePaneLayout } from '@/components/layout/usePaneLayout';
import { COLORS, DURATIONS, OPACITIES, SIZES, SPACING } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';
import { sheetClosed } from '@/services/redux/sheetSlice';
import type { Sheet } from '@/services/redux/sheetSlice';
import { clamp } from '@/utils/numbers';
import { BaseSheet } from './BaseSheet';
import { SheetContent } from './SheetContent';
import { SheetContentHeightContext } from './SheetFrame';

const INITIAL_CONTENT_HEIGHT = 200;

/** True while the sheet slides to new content. The second tap of a double tap must not land on it or close it. */
function useIsMoving(sheet: Sheet): boolean {
  const [settledSheet, setSettledSheet] = useState<Sheet | null>(null);
  useEffect(() => {
    const timeout = setTimeout(() => setSettledSheet(sheet), DURATIONS.medium);
    return () => clearTimeout(timeout);
  }, [sheet]);
  return settledSheet !== sheet;
}

function OpenSheet({ sheet }: { sheet: Sheet }) {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const layout = usePaneLayout();
  const windowFrame = useWindowDimensions();
  const [contentHeight, setContentHeight] = useState(INITIAL_CONTENT_HEIGHT);
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: clamp(animatedIndex.get() + 1, 0, 1) * OPACITIES.scrim,
  }));

  const isMoving = useIsMoving(sheet);

  const closeSheet = () => dispatch(sheetClosed());
  useBackHandler(true, closeSheet);
  useEffect(() => {
    // A keyboard that is already open would cover the sheet.
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, []);

  const pane = layout.kind === 'spanned' ? layout.secondary : { left: 0, top: 0, ...windowFrame };
  const width = Math.min(pane.width - 2 * Math.max(insets.left, insets.right), SIZES.maxSheetWidth);
  const topInset = insets.top + (layout.kind === 'compact' ? SIZES.header : SPACING.sm);
  const frame = { left: pane.left + (pane.width - width) / 2, top: pane.top, width, height: pane.height };

  return (
    <View aria-modal onAccessibilityEscape={closeSheet} style={StyleSheet.absoluteFill}>
      <Animated.View style={[styles.scrim, scrimStyle]} />
      <Pressable
        aria-hidden
        style={StyleSheet.absoluteFill}
        onPress={(event) => acceptPress(event) && closeSheet()}
      />
      <View style={[styles.pane, frame]}>
        <BaseSheet
          height={Math.min(Math.ceil(contentHeight) + SIZES.sheetHandle, pane.height - topInset)}
          topInset={topInset}
          animatedIndex={animatedIndex}
          enablePanDownToClose
          onClose={closeSheet}
        >
          <SheetContentHeightContext value={setContentHeight}>
            <SheetContent sheet={sheet} />
          </SheetContentHeightContext>
        </BaseSheet>
      </View>
      {isMoving && <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />}
    </View>
  );
}

/** The app's one modal sheet. Its content mounts when it opens and unmounts when it closes. */
export function SheetHost() {
  const sheet = useAppSelector((state) => state.sheet);
  return sheet && <OpenSheet sheet={sheet} />;
}

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: COLORS.scrim },
  pane: { position: 'absolute', pointerEvents: 'box-none' },
});
