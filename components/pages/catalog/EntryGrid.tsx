import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { BottomSheetFlatListMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_FONT_SCALES, SIZES, SPACING } from '@/constants/theme';
import type { CatalogEntry } from '@/content/catalog';
import { clamp } from '@/utils/numbers';
import { EntryTile } from './EntryTile';

type Props = {
  entries: CatalogEntry[];
  header: ReactElement | null;
  emptyState: ReactElement;
  onPress: (entry: CatalogEntry) => void;
};

/** Holds the longest word of any name on one line, at the default font scale. */
const MIN_TILE_WIDTH = 104;
const COLUMN_GAP = SPACING.sm;
const INITIAL_ROW_COUNT = 5;
/** In viewport heights. */
const RENDERED_WINDOW_SIZE = 5;

function getGridLayout(width: number, fontScale: number): { columnCount: number; tileWidth: number } {
  const availableWidth = width - 2 * SPACING.lg + COLUMN_GAP;
  const minTileWidth = MIN_TILE_WIDTH * clamp(fontScale, 1, MAX_FONT_SCALES.content);
  const columnCount = Math.max(Math.floor(availableWidth / (minTileWidth + COLUMN_GAP)), 1);
  return { columnCount, tileWidth: availableWidth / columnCount - COLUMN_GAP };
}

export function EntryGrid({ entries, header, emptyState, onPress }: Props) {
  const insets = useSafeAreaInsets();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Math.min(windowWidth, SIZES.maxSheetWidth));
  const { columnCount, tileWidth } = getGridLayout(width, fontScale);
  const list = useRef<BottomSheetFlatListMethods>(null);

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [entries]);

  return (
    <View style={styles.grid} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <BottomSheetFlatList
        // FlatList cannot change `numColumns` while mounted.
        key={columnCount}
        ref={list}
        data={entries}
        numColumns={columnCount}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <EntryTile entry={item} width={tileWidth} onPress={onPress} />}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={RENDERED_WINDOW_SIZE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  content: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.lg },
  row: { gap: COLUMN_GAP },
});
