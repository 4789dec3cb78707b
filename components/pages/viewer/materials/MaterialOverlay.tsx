import { StyleSheet, View } from 'react-native';
import { PanelScrollView } from '@/components/layout/PanelScrollView';
import { PanelSheet } from '@/components/layout/PanelSheet';
import { COLORS, RADII, SHADOWS, SPACING } from '@/constants/theme';
import { getSidePaneWidth } from '../stageLayout';
import type { StageLayout } from '../stageLayout';
import { MaterialPanel } from './MaterialPanel';
import type { MaterialTarget } from './materialTarget';
import type { MaterialSelector } from './useMaterialSelection';

type Props = {
  target: MaterialTarget;
  selector: MaterialSelector;
  layout: StageLayout;
  onSheetHeightChange: (height: number) => void;
};

const MAX_SHEET_HEIGHT_RATIO = 0.55;

/** The material picker over the stage: a sheet on a portrait phone, and a side pane elsewhere. */
export function MaterialOverlay({ target, selector, layout, onSheetHeightChange }: Props) {
  const { paneKind, size, safeInsets } = layout;
  if (paneKind === 'compact') {
    return (
      <PanelSheet
        maxHeight={size.height * MAX_SHEET_HEIGHT_RATIO}
        onObscuredHeightChange={onSheetHeightChange}
      >
        <MaterialPanel target={target} selector={selector} rowWidth={size.width} />
      </PanelSheet>
    );
  }
  return (
    <View style={[styles.sidePane, { width: getSidePaneWidth(layout), paddingRight: safeInsets.right }]}>
      <PanelScrollView bottomInset={safeInsets.bottom}>
        <MaterialPanel target={target} selector={selector} />
      </PanelScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  sidePane: {
    ...SHADOWS.floating,
    position: 'absolute',
    top: SPACING.sm,
    right: 0,
    bottom: 0,
    paddingTop: SPACING.md,
    borderTopLeftRadius: RADII.sheet,
    backgroundColor: COLORS.card,
  },
});
