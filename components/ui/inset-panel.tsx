import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/providers/theme-provider';

type InsetPanelProps = ViewProps & { tone?: Tone };

export function InsetPanel({ tone, style, ...viewProps }: InsetPanelProps): ReactNode {
  const { colors, tones } = useTheme();
  const backgroundColor = tone ? tones[tone].background : colors.mutedSurface;
  return <View {...viewProps} style={[styles.panel, { backgroundColor }, style]} />;
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.md, gap: SPACING.xs, borderRadius: RADII.input },
});
