import { Text as NativeText, StyleSheet } from 'react-native';
import type { TextProps } from 'react-native';
import { COLORS, MAX_FONT_SCALES, TYPOGRAPHY } from '@/constants/theme';

type Props = TextProps & {
  variant?: keyof typeof TYPOGRAPHY;
  color?: keyof typeof COLORS;
  /** Limits the text to one line and a small font scale, for bars and tabs. */
  isCompact?: boolean;
};

export function Text({ variant = 'body', color = 'text', isCompact = false, style, ...props }: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={isCompact ? MAX_FONT_SCALES.compact : MAX_FONT_SCALES.content}
      numberOfLines={isCompact ? 1 : undefined}
      style={[
        styles.text,
        TYPOGRAPHY[variant],
        { color: COLORS[color] },
        props.adjustsFontSizeToFit && styles.fitted,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
  // iOS does not scale a fixed line height, so a frame that is rounded below it would shrink the font to 4 pt.
  fitted: { lineHeight: undefined },
});
