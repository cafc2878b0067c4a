import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { FONTS, MAX_FONT_SCALE, RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/providers/theme-provider';

export type TextFieldProps = TextInputProps & {
  accessibilityLabel: string;
  isInvalid?: boolean;
  /** For the one value that an editor is about. */
  isLarge?: boolean;
  ref?: Ref<TextInput>;
};

export function TextField({
  accessibilityLabel,
  isInvalid,
  isLarge,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, tones, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? colors.accent : colors.border;
  const fieldColors = {
    color: colors.text,
    backgroundColor: isFocused ? colors.surface : colors.mutedSurface,
    borderColor: isInvalid ? tones.red.foreground : idleBorderColor,
  };

  return (
    <TextInput
      aria-label={accessibilityLabel}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      {...inputProps}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        isLarge && styles.large,
        inputProps.multiline && styles.multiline,
        fieldColors,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: SIZES.input,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.input,
    borderWidth: 1,
    fontFamily: FONTS.medium,
    fontSize: 16,
  },
  large: { minHeight: 64, fontFamily: FONTS.extraBold, fontSize: 28 },
  multiline: { minHeight: 96, paddingTop: SPACING.md, textAlignVertical: 'top' },
});
