import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { InlineNotice } from '@/components/common/InlineNotice';
import { SPACING } from '@/constants/theme';
import type { VoiceSearch } from './useVoiceSearch';

const NOTICES = {
  listening: { tone: 'info', icon: 'microphone' },
  silence: { tone: 'info', icon: 'ear-hearing' },
  denied: { tone: 'info', icon: 'microphone-off' },
  unavailable: { tone: 'warning', icon: 'microphone-off' },
  failed: { tone: 'warning', icon: 'alert' },
} as const;

export function VoiceNotice({ voiceSearch: { status } }: { voiceSearch: VoiceSearch }) {
  const { t } = useTranslation();
  if (status === 'idle' || status === 'starting') return null;

  return (
    <View style={styles.notice}>
      <InlineNotice {...NOTICES[status]} message={t(`catalog.voice.${status}`)}>
        {status === 'denied' && (
          <Button
            variant="link"
            isSmall
            label={t('catalog.allowMicrophone')}
            onPress={() => void Linking.openSettings()}
          />
        )}
      </InlineNotice>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
