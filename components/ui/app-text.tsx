import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALE, TYPOGRAPHY, type TextVariant } from '@/constants/theme';
import { getForegroundColor, type ForegroundColor } from '@/lib/theme-color';
import { useTheme } from '@/providers/theme-provider';

type AppTextProps = TextProps & { variant?: TextVariant; color?: ForegroundColor };

/** The caption variant is secondary unless color says otherwise. */
export function AppText({ variant = 'body', color, style, ...textProps }: AppTextProps): ReactNode {
  const theme = useTheme();
  const colorName = color ?? (variant === 'caption' ? 'secondaryText' : 'text');
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[styles.text, styles[variant], { color: getForegroundColor(theme, colorName) }, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  // Right-to-left text that the user wrote stays in line with the text around it.
  text: { textAlign: 'left' },
});
