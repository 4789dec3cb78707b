import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { useAppNavigation } from '@/components/hooks/useAppNavigation';
import { SIZES, SPACING } from '@/constants/theme';

type Props = {
  title: string;
  /** Defaults to the previous screen. */
  onBack?: () => void;
  /** Trailing controls. With them, the title starts beside the back button. */
  children?: ReactNode;
};

export function Header({ title, onBack, children }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // A second tap during the transition must not pop the previous screen too.
  const goBack = () => navigation.isFocused() && navigation.goBack();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack ?? goBack} />
      <Text
        role="heading"
        variant="title"
        isCompact
        style={[styles.title, !children && styles.centeredTitle]}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    height: SIZES.header,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1 },
  centeredTitle: { marginRight: SIZES.touchTarget + SPACING.xs, textAlign: 'center' },
});
