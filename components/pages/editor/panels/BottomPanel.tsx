import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PanelSheet } from '@/components/layout/PanelSheet';
import { COLORS } from '@/constants/theme';
import { useAppSelector } from '@/services/redux/hooks';
import { TOOLBAR_HEIGHT, Toolbar } from '../bars/Toolbar';
import { selectIsEditingObject, selectPanelKey } from '../panelSelectors';
import { PanelContent } from './PanelContent';

const MAX_WINDOW_FRACTION = 0.54;

/** The panel of a portrait phone: a sheet over the canvas, with the toolbar at its foot. */
export function BottomPanel({
  onObscuredHeightChange,
}: {
  onObscuredHeightChange: (height: number) => void;
}) {
  const { height: windowHeight } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const hasToolbar = !useAppSelector(selectIsEditingObject);
  const panelKey = useAppSelector(selectPanelKey);
  return (
    <>
      <PanelSheet
        contentKey={panelKey}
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
