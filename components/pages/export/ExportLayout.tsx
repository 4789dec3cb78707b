import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { usePaneLayout } from '@/components/layout/usePaneLayout';
import { COLORS, SIZES, SPACING } from '@/constants/theme';

type Props = { tabs: ReactNode; preview: ReactNode; controls: ReactNode };

/** Points. With large text, the controls scroll rather than squeeze the preview below this. */
const MIN_PREVIEW_HEIGHT = 200;

/** Portrait stacks the three parts; landscape and a dual screen give the preview a pane of its own. */
export function ExportLayout({ tabs, preview, controls }: Props) {
  const { t } = useTranslation();
  const { kind } = usePaneLayout();
  const { width, height } = useWindowDimensions();
  const header = <Header title={t('export.title')} />;

  if (kind === 'spanned') {
    return (
      <Screen
        header={header}
        isScrollable={false}
        secondaryContent={
          <>
            {tabs}
            {controls}
          </>
        }
      >
        {preview}
      </Screen>
    );
  }
  if (width > height) {
    return (
      <SafeAreaView style={styles.landscapeScreen}>
        {header}
        <View style={styles.landscapeBody}>
          <View style={styles.fill}>{preview}</View>
          <ScrollView
            alwaysBounceVertical={false}
            style={styles.sidePane}
            contentContainerStyle={styles.sidePaneContent}
          >
            {tabs}
            {controls}
          </ScrollView>
        </View>
      </SafeAreaView>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      {tabs}
      <View style={styles.fill}>
        <View style={styles.portraitPreview}>{preview}</View>
        <ScrollView alwaysBounceVertical={false} style={styles.portraitControls}>
          {controls}
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  landscapeScreen: { flex: 1, backgroundColor: COLORS.page },
  landscapeBody: { flex: 1, flexDirection: 'row', gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  sidePane: { flexGrow: 0, width: SIZES.sidePane, maxWidth: '50%' },
  sidePaneContent: { gap: SPACING.sm, paddingBottom: SPACING.lg },
  portraitPreview: { flex: 1, minHeight: MIN_PREVIEW_HEIGHT },
  portraitControls: { flexGrow: 0 },
});
