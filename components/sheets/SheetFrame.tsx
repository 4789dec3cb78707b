import { createContext, use, useEffect } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { PanelScrollView } from '@/components/layout/PanelScrollView';
import { SIZES, SPACING } from '@/constants/theme';
import { useAppDispatch } from '@/services/redux/hooks';
import { sheetClosed } from '@/services/redux/sheetSlice';

/** Tells the sheet host how tall the content is. The host limits it to the window. */
export const SheetContentHeightContext = createContext<((height: number) => void) | null>(null);

type Props = {
  title: string;
  /** The sheet takes the window's height, and the children bring their own `BottomSheet` scrollable. */
  isFullHeight?: boolean;
  children: ReactNode;
};

/** The root of every sheet's content: a title, a close button and a body that sizes the sheet. */
export function SheetFrame({ title, isFullHeight = false, children }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const setContentHeight = use(SheetContentHeightContext);

  useEffect(() => {
    if (isFullHeight) setContentHeight?.(Infinity);
  }, [isFullHeight, setContentHeight]);

  return (
    <View role="dialog" aria-label={title} style={styles.frame}>
      <View style={styles.header}>
        <Text role="heading" variant="title" isCompact style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('common.close')}
          onPress={() => dispatch(sheetClosed())}
        />
      </View>
      {isFullHeight ? (
        children
      ) : (
        <PanelScrollView
          bottomInset={insets.bottom + SPACING.xs}
          onContentHeightChange={(height) => setContentHeight?.(height + SIZES.touchTarget)}
        >
          {children}
        </PanelScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    height: SIZES.touchTarget,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1, marginLeft: SIZES.touchTarget, textAlign: 'center' },
});
