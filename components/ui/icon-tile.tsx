import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import type { Appearance } from '@/constants/appearance';
import { RADII, SIZES } from '@/constants/theme';
import { useTheme } from '@/providers/theme-provider';

type IconTileProps = Appearance & { isLarge?: boolean };

export function IconTile({ icon, tone, isLarge }: IconTileProps): ReactNode {
  const { tones } = useTheme();
  return (
    <View
      style={[styles.tile, isLarge && styles.large, { backgroundColor: tones[tone].background }]}
    >
      <Icon name={icon} color={tone} size={isLarge ? 30 : 22} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZES.iconTile,
    height: SIZES.iconTile,
    borderRadius: RADII.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 60, height: 60, borderRadius: RADII.button },
});
