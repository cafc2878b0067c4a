import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/providers/theme-provider';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const cardStyle = useCardStyle();
  return <View {...viewProps} style={[cardStyle, style]} />;
}

/** For a card that is itself a Touchable. */
export function useCardStyle(): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  return [styles.card, { backgroundColor: colors.surface, borderColor: colors.border }];
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.md, borderRadius: RADII.card, borderWidth: 1 },
});
