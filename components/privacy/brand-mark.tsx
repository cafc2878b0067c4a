import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/providers/theme-provider';

/** The app's icon, for a hero background. */
export function BrandMark(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.onHero }]}>
      <Icon name="tape-measure" color="hero" size={46} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sheet,
  },
});
