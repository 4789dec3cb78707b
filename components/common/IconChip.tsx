import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES } from '@/constants/theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';

const TONES = {
  normal: { background: 'chip', foreground: 'primary' },
  selected: { background: 'accent', foreground: 'textOnPrimary' },
  warning: { background: 'warningSurface', foreground: 'warningText' },
  error: { background: 'errorSurface', foreground: 'error' },
} as const;

export type IconChipTone = keyof typeof TONES;

type Props = { icon: IconName; tone?: IconChipTone };

export function IconChip({ icon, tone = 'normal' }: Props) {
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: COLORS[background] }]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    width: SIZES.iconChip,
    height: SIZES.iconChip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.medium,
  },
});
