import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { COLORS, SIZES } from '@/constants/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type Props = { name: IconName; color?: keyof typeof COLORS; size?: number };

/** Decorative: the control that contains it carries the label. */
export function Icon({ name, color = 'primary', size = SIZES.icon }: Props) {
  return <MaterialCommunityIcons name={name} color={COLORS[color]} size={size} aria-hidden />;
}
