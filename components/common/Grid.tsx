import { Children, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';

type Props = { minCellWidth: number; minColumnCount?: number; children: ReactNode };

/** Equal columns, as many as fit. For short lists: it is not virtualized. */
export function Grid({ minCellWidth, minColumnCount = 2, children }: Props) {
  const [width, setWidth] = useState(0);
  const columnCount = Math.max(minColumnCount, Math.floor(width / minCellWidth));
  // Rounded down to two decimals, so that rounding error never wraps a row.
  const cellPercentage = Math.floor(10_000 / columnCount) / 100;
  return (
    <View style={styles.grid} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width: `${cellPercentage}%` }]}>{child}</View>
      ))}
    </View>
  );
}

const CELL_PADDING = SPACING.md / 2;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { flexDirection: 'row', padding: CELL_PADDING },
});
