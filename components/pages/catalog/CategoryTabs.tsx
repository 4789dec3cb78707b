import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { Chip } from '@/components/common/Chip';
import { useLanguage } from '@/components/hooks/useFormatters';
import { SPACING } from '@/constants/theme';
import { CATALOG_CATEGORIES, getCategoryName } from '@/content/catalog';
import type { CatalogFilter } from '@/content/catalog/browsing';

type Props = { filter: CatalogFilter; onChange: (filter: CatalogFilter) => void };

const FILTERS: CatalogFilter[] = ['all', ...CATALOG_CATEGORIES];
/** Leaves the previous tab in view beside the selected one. */
const SELECTED_TAB_OFFSET = 96;

export function CategoryTabs({ filter, onChange }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const tabOffsets = useRef(new Map<CatalogFilter, number>());

  useEffect(() => {
    const x = Math.max((tabOffsets.current.get(filter) ?? 0) - SELECTED_TAB_OFFSET, 0);
    scrollView.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [filter, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role="tablist"
      aria-label={t('catalog.categories')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.tabs}
    >
      {FILTERS.map((tabFilter) => (
        <Chip
          key={tabFilter}
          label={tabFilter === 'all' ? t('catalog.all') : getCategoryName(tabFilter, language)}
          isSelected={tabFilter === filter}
          onLayout={({ nativeEvent }) => tabOffsets.current.set(tabFilter, nativeEvent.layout.x)}
          onPress={() => onChange(tabFilter)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tabs: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
