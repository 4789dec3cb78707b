import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { PanelSheet } from '@/components/layout/PanelSheet';
import { COLORS } from '@/constants/theme';
import { useAppSelector } from '@/services/redux/hooks';
import { TOOLBAR_HEIGHT, Toolbar } from '../bars/Toolbar';
import { selectIsEditingObject } from '../useEditorMode';
import { PanelContent } from './PanelContent';

const MAX_WINDOW_FRACTION = 0.52;

/** The panel of a portrait phone: a sheet over the canvas, with the toolbar at its foot. */
export function BottomPanel({
  onObscuredHeightChange,
}: {
  onObscuredHeightChange: (height: number) => void;
}) {
  const { height: windowHeight } = useSafeAreaFrame();
  const { bottom } = useSafeAreaInsets();
  const hasToolbar = !useAppSelector(selectIsEditingObject);
  return (
    <>
      <PanelSheet
        maxHeight={Math.round(windowHeight * MAX_WINDOW_FRACTION)}
        footerHeight={hasToolbar ? TOOLBAR_HEIGHT : 0}
        onObscuredHeightChange={onObscuredHeightChange}
      >
        <PanelContent isInSheet />
      </PanelSheet>
      {hasToolbar && (
        <View style={[styles.toolbar, { paddingBottom: bottom }]}>
          <Toolbar />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: COLORS.card },
});
