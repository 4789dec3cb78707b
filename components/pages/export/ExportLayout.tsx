import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { usePaneLayout } from '@/components/layout/usePaneLayout';
import { SIZES, SPACING } from '@/constants/theme';

type Props = { tabs: ReactNode; preview: ReactNode; controls: ReactNode };

/** Points. With large text, the controls scroll rather than squeeze the preview below this. */
const MIN_PREVIEW_HEIGHT = 200;

/** Portrait stacks the three parts; landscape and a dual screen give the preview a pane of its own. */
export function ExportLayout({ tabs, preview, controls }: Props) {
  const { t } = useTranslation();
  const { kind } = usePaneLayout();
  const { width, height } = useSafeAreaFrame();
  const header = <Header title={t('export.title')} />;

  if (kind === 'spanned') {
    return (
      <Screen header={header} isScrollable={false} secondaryContent={tabs} footer={controls}>
        {preview}
      </Screen>
    );
  }
  const isLandscape = width > height;
  return (
    <Screen header={header} isScrollable={false}>
      {!isLandscape && tabs}
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        <View style={[styles.preview, !isLandscape && styles.portraitPreview]}>{preview}</View>
        <ScrollView
          alwaysBounceVertical={false}
          style={[styles.controls, isLandscape && styles.sidePane]}
          contentContainerStyle={isLandscape && styles.sidePaneContent}
        >
          {isLandscape && tabs}
          {controls}
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  landscapeBody: { flexDirection: 'row', gap: SPACING.lg },
  preview: { flex: 1 },
  portraitPreview: { minHeight: MIN_PREVIEW_HEIGHT },
  controls: { flexGrow: 0 },
  sidePane: { width: SIZES.sidePane, maxWidth: '50%' },
  sidePaneContent: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.sm },
});
