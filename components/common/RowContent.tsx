import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import type { COLORS } from '@/constants/theme';
import { Text } from './Text';

type Props = {
  leading?: ReactNode;
  title: string;
  titleVariant?: 'bodyStrong' | 'title';
  titleColor?: keyof typeof COLORS;
  subtitle?: string;
  trailing?: ReactNode;
};

/** A picture, a title over a subtitle, and a trailing value or control. */
export function RowContent({
  leading,
  title,
  titleVariant = 'bodyStrong',
  titleColor,
  subtitle,
  trailing,
}: Props) {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <Text variant={titleVariant} color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
