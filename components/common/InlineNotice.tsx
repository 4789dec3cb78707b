import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { COLORS, RADII, SIZES, SPACING } from '@/constants/theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  info: { background: 'chip', foreground: 'primary', icon: 'information-outline' },
  success: { background: 'successSurface', foreground: 'success', icon: 'check' },
  warning: { background: 'warningSurface', foreground: 'warningText', icon: 'alert' },
  error: { background: 'errorSurface', foreground: 'error', icon: 'alert' },
} as const;

type Props = {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** A trailing action. */
  children?: ReactNode;
};

export function InlineNotice({ message, tone = 'info', icon, children }: Props) {
  const { background, foreground, icon: toneIcon } = TONES[tone];
  // An `info` notice can appear while the microphone is open, which would transcribe the announcement.
  useAnnouncement(tone === 'info' ? null : message);
  return (
    <View style={[styles.notice, { backgroundColor: COLORS[background] }]}>
      <Icon name={icon ?? toneIcon} color={foreground} size={SIZES.iconSmall} />
      <Text role="alert" variant="caption" color={foreground} style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.medium,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
});
