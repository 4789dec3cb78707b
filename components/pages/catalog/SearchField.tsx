import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { TextField } from '@/components/common/TextField';
import { useLanguage } from '@/components/hooks/useFormatters';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { SPACING } from '@/constants/theme';
import { catalogEntries } from '@/content/catalog';
import { getSearchIndex } from '@/content/catalog/search';
import { MicrophoneButton } from './MicrophoneButton';
import type { VoiceSearch } from './useVoiceSearch';

type Props = { query: string; voiceSearch: VoiceSearch; onChange: (query: string) => void };

export function SearchField({ query, voiceSearch, onChange }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isListening = voiceSearch.status === 'listening';

  return (
    <TextField
      label={t('catalog.search')}
      isLabelHidden
      placeholder={
        isListening
          ? t('catalog.listening')
          : t('catalog.searchPlaceholder', { total: catalogEntries.length })
      }
      value={query}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="none"
      returnKeyType="search"
      onChangeText={onChange}
      // Builds the index while the keyboard opens, instead of on the first keystroke.
      onFocus={() => getSearchIndex(language)}
      leading={<Icon name="magnify" color="textSecondary" />}
      trailing={
        <View style={styles.actions}>
          {query !== '' && !isListening && (
            <IconButton
              icon="close-circle"
              color="textSecondary"
              label={t('catalog.clearSearch')}
              onPress={() => onChange('')}
            />
          )}
          {voiceSearch.isOffered && <MicrophoneButton voiceSearch={voiceSearch} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  // The buttons' touch targets extend into the field's padding.
  actions: { flexDirection: 'row', marginRight: -SPACING.sm },
});
