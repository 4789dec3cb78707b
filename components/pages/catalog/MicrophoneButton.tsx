import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { COLORS, RADII, SIZES } from '@/constants/theme';
import type { VoiceSearch } from './useVoiceSearch';

const DISC_SIZE = 32;
const PULSE_DURATION_MS = 700;
const PULSE_SCALE = SIZES.touchTarget / DISC_SIZE;

/** Reanimated skips the pulse when the system asks for reduced motion. */
function ListeningIndicator() {
  const scale = useSharedValue(1);
  const haloStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(
    () => scale.set(withRepeat(withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }), -1, true)),
    [scale],
  );

  return (
    <>
      <Animated.View style={[styles.disc, styles.halo, haloStyle]} />
      <View style={styles.disc}>
        <Icon name="stop" color="textOnPrimary" size={SIZES.iconSmall} />
      </View>
    </>
  );
}

export function MicrophoneButton({ voiceSearch: { status, start, stop } }: { voiceSearch: VoiceSearch }) {
  const { t } = useTranslation();
  if (status !== 'starting' && status !== 'listening') {
    return <IconButton icon="microphone" color="accent" label={t('catalog.searchByVoice')} onPress={start} />;
  }
  return (
    <Touchable label={t('catalog.stopListening')} style={styles.button} onPress={stop}>
      {status === 'listening' ? <ListeningIndicator /> : <ActivityIndicator color={COLORS.accent} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.accent,
  },
  halo: { position: 'absolute', backgroundColor: COLORS.chipPressed },
});
