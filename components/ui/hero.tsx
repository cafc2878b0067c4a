import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/providers/theme-provider';

/** The brand-coloured band with its highlight circle. Text on it uses the onHero colour. */
export function Hero({ style, children, ...viewProps }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View {...viewProps} style={[styles.hero, { backgroundColor: colors.hero }, style]}>
      <View style={[styles.circle, { backgroundColor: colors.heroHighlight }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { overflow: 'hidden', paddingHorizontal: SPACING.xl, gap: SPACING.sm },
  circle: {
    position: 'absolute',
    top: -50,
    right: -50,
    width: 230,
    height: 230,
    borderRadius: RADII.pill,
  },
});
