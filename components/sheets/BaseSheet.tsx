import BottomSheet, { useBottomSheetTimingConfigs } from '@gorhom/bottom-sheet';
import type { BottomSheetProps } from '@gorhom/bottom-sheet';
import { useMemo } from 'react';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenHeight } from '@/components/hooks/useScreenHeight';
import { COLORS, DURATIONS, RADII, SHADOWS, SIZES, SPACING } from '@/constants/theme';

type Props = Omit<BottomSheetProps, 'snapPoints'> & { height: number; ref?: Ref<BottomSheet> };

const HANDLE_WIDTH = 36;

function SheetHandle() {
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

function SheetBackground() {
  return <View style={styles.background} />;
}

/** A bottom sheet of a given `height`, which includes its handle, that stays above the keyboard. */
export function BaseSheet({ height, ...props }: Props) {
  const screenHeight = useScreenHeight();
  const snapPoints = useMemo(() => [height], [height]);
  const animationConfigs = useBottomSheetTimingConfigs({ duration: DURATIONS.medium });
  return (
    <BottomSheet
      // The sheet reads the screen's height once, on mount, and measures every keyboard against it.
      key={screenHeight}
      snapPoints={snapPoints}
      animationConfigs={animationConfigs}
      // An accessible container would hide its controls from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      // Dynamic sizing can keep the sheet closed on a phone.
      enableDynamicSizing={false}
      enableOverDrag={false}
      keyboardBehavior="interactive"
      keyboardBlurBehavior="restore"
      // Makes the sheet move itself: an edge-to-edge window in `adjustResize` mode neither resizes nor pans.
      android_keyboardInputMode="adjustPan"
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  handle: { height: SIZES.sheetHandle, alignItems: 'center', justifyContent: 'center' },
  handleBar: {
    width: HANDLE_WIDTH,
    height: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.handle,
  },
  background: {
    ...StyleSheet.absoluteFill,
    ...SHADOWS.floating,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.card,
    pointerEvents: 'none',
  },
});
