import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useLanguage } from '@/components/hooks/useFormatters';
import { SheetFrame } from '@/components/sheets/SheetFrame';
import { SPACING } from '@/constants/theme';
import { listEntriesToBrowse } from '@/content/catalog/browsing';
import type { CatalogFilter } from '@/content/catalog/browsing';
import { searchCatalog } from '@/content/catalog/search';
import { catalogFilterChosen, catalogQueryChanged } from '@/services/redux/catalogSlice';
import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';
import { CategoryTabs } from './CategoryTabs';
import { EntryGrid } from './EntryGrid';
import { NoResults } from './NoResults';
import { RecentEntries } from './RecentEntries';
import { SearchField } from './SearchField';
import { usePlaceEntry } from './usePlaceEntry';
import { useVoiceSearch } from './useVoiceSearch';
import { VoiceNotice } from './VoiceNotice';

/** In a shorter window the search field and the tabs share a row, to leave space for the grid. */
const MIN_STACKED_WINDOW_HEIGHT = 480;

export function CatalogSheet() {
  const { t } = useTranslation();
  const language = useLanguage();
  const isShort = useWindowDimensions().height < MIN_STACKED_WINDOW_HEIGHT;
  const placeEntry = usePlaceEntry();
  const dispatch = useAppDispatch();
  const { filter, query } = useAppSelector((state) => state.catalog);
  const voiceSearch = useVoiceSearch(changeQuery);

  // The field stays responsive while the grid catches up.
  const searchText = useDeferredValue(query).trim();
  const entries = useMemo(
    () => (searchText ? searchCatalog(searchText, language) : listEntriesToBrowse(filter)),
    [filter, language, searchText],
  );

  function changeQuery(text: string): void {
    dispatch(catalogQueryChanged(text));
  }

  function typeQuery(text: string): void {
    voiceSearch.stop();
    changeQuery(text);
  }

  function chooseFilter(chosenFilter: CatalogFilter): void {
    voiceSearch.stop();
    dispatch(catalogFilterChosen(chosenFilter));
  }

  return (
    <SheetFrame title={t('catalog.title')} isFullHeight>
      <View style={isShort ? styles.controlRow : styles.controlStack}>
        <View style={isShort ? styles.rowField : styles.stackedField}>
          <SearchField query={query} voiceSearch={voiceSearch} onChange={typeQuery} />
        </View>
        <View style={isShort && styles.rowTabs}>
          <CategoryTabs filter={filter} onChange={chooseFilter} />
        </View>
      </View>
      <VoiceNotice voiceSearch={voiceSearch} />
      <EntryGrid
        entries={entries}
        header={filter === 'all' && !searchText ? <RecentEntries onPress={placeEntry} /> : null}
        emptyState={<NoResults query={searchText} onShowAll={() => chooseFilter('all')} />}
        onPress={placeEntry}
      />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  controlStack: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  stackedField: { paddingHorizontal: SPACING.lg },
  controlRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.sm },
  rowField: { flex: 1, paddingLeft: SPACING.lg },
  rowTabs: { flex: 1 },
});
