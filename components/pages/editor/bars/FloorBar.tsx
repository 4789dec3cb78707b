import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '@/constants/theme';
import { FloorTabs } from './FloorTabs';
import { HistoryButtons } from './HistoryButtons';

export function FloorBar() {
  return (
    <View style={styles.bar}>
      <FloorTabs />
      <HistoryButtons />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.xxs,
    backgroundColor: COLORS.card,
  },
});
