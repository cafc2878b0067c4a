import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/constants/appearance';
import { RADII, SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/providers/theme-provider';

type PillProps = { label: string; tone: Tone; icon?: IconName };

export function Pill({ label, tone, icon }: PillProps): ReactNode {
  const { tones } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].background }]}>
      {icon && <Icon name={icon} color={tone} size={14} />}
      <AppText variant="pill" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.iconTile,
  },
  label: { flexShrink: 1 },
});
