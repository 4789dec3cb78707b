import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { Text } from './Text';

/** `children` is a trailing link. */
export function SectionHeading({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      {children && <View style={styles.link}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginTop: SPACING.sm },
  title: { flexGrow: 1 },
  // The link's touch target overlaps the gaps around the heading.
  link: { marginVertical: -SPACING.md, marginRight: -SPACING.sm },
});
