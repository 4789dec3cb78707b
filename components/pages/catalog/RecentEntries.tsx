import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useLanguage } from '@/components/hooks/useFormatters';
import { SPACING } from '@/constants/theme';
import { findCatalogEntry } from '@/content/catalog';
import type { CatalogEntry } from '@/content/catalog';
import { useAppSelector } from '@/services/redux/hooks';
import { EntryThumbnail } from './EntryThumbnail';

const THUMBNAIL_WIDTH = 72;

export function RecentEntries({ onPress }: { onPress: (entry: CatalogEntry) => void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const recentIds = useAppSelector((state) => state.settings.recentCatalogIds);
  const entries = recentIds.flatMap((id) => findCatalogEntry(id) ?? []);
  if (entries.length === 0) return null;

  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" color="textSecondary">
        {t('catalog.recent')}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
      >
        {entries.map((entry) => (
          <Touchable
            key={entry.id}
            label={t('catalog.addAgain', { name: entry.names[language] })}
            onPress={() => onPress(entry)}
          >
            <EntryThumbnail entry={entry} width={THUMBNAIL_WIDTH} />
          </Touchable>
        ))}
      </ScrollView>
      <Text role="heading" variant="label" color="textSecondary">
        {t('catalog.allPieces')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginBottom: SPACING.sm },
  // The strip scrolls under the grid's gutters.
  strip: { marginHorizontal: -SPACING.lg, marginBottom: SPACING.xs },
  stripContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
