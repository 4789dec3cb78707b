import { StyleSheet } from 'react-native';
import type { ReactNode } from 'react';
import { COLORS, RADII, SIZES, SPACING } from '@/constants/theme';
import type { IconName } from './Icon';
import { IconChip } from './IconChip';
import type { IconChipTone } from './IconChip';
import { RowContent } from './RowContent';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'children' | 'label'> & {
  title: string;
  subtitle?: string;
  /** Defaults to the title and the subtitle. */
  label?: string;
  icon?: IconName;
  tone?: IconChipTone;
  trailing?: ReactNode;
};

const TITLE_COLORS = { normal: 'text', selected: 'accentText', warning: 'text', error: 'error' } as const;

export function ListRow({ title, subtitle, label, icon, tone = 'normal', trailing, style, ...props }: Props) {
  return (
    <Touchable
      {...props}
      label={label ?? (subtitle ? `${title}, ${subtitle}` : title)}
      style={[styles.row, tone === 'selected' && styles.highlighted, style]}
      pressedStyle={styles.highlighted}
    >
      <RowContent
        leading={icon && <IconChip icon={icon} tone={tone} />}
        title={title}
        titleColor={TITLE_COLORS[tone]}
        subtitle={subtitle}
        trailing={trailing}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The highlight extends into the gutter, so that the row's content aligns with its neighbours.
  row: {
    minHeight: SIZES.button,
    justifyContent: 'center',
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs + SPACING.xxs,
    borderRadius: RADII.medium,
  },
  highlighted: { backgroundColor: COLORS.chip },
});
