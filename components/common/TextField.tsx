import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, TextInputProps, ViewStyle } from 'react-native';
import { TextInput } from 'react-native-gesture-handler';
import { COLORS, MAX_FONT_SCALES, RADII, SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { FieldError } from './FieldError';
import { Text } from './Text';

export type TextFieldHandle = TextInput;

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  isLarge?: boolean;
  error?: string | null;
  /** Marks the field when its error is shown elsewhere. */
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextFieldHandle>;
};

export function TextField({
  label,
  isLabelHidden = false,
  isLarge = false,
  error,
  isInvalid = Boolean(error),
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component, which throws outside a sheet.
  const Input = (useBottomSheetInternal(true) ? BottomSheetTextInput : TextInput) as typeof TextInput;

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="captionStrong" color="textSecondary" numberOfLines={1} aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focusedBox, isInvalid && styles.invalidBox]}>
        {leading}
        <Input
          aria-label={label}
          autoCorrect={false}
          disableFullscreenUI
          maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
          placeholderTextColor={COLORS.textSecondary}
          style={[styles.input, isLarge && styles.largeInput]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    height: SIZES.button,
    paddingHorizontal: SPACING.md - SIZES.focusBorder,
    borderWidth: SIZES.focusBorder,
    borderColor: COLORS.page,
    borderRadius: RADII.medium,
    backgroundColor: COLORS.page,
  },
  focusedBox: { borderColor: COLORS.accent, backgroundColor: COLORS.card },
  invalidBox: { borderColor: COLORS.error, backgroundColor: COLORS.card },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: COLORS.text,
    fontFamily: TYPOGRAPHY.title.fontFamily,
    fontSize: TYPOGRAPHY.title.fontSize,
    fontVariant: ['tabular-nums'],
  },
  largeInput: { fontSize: TYPOGRAPHY.value.fontSize },
});
