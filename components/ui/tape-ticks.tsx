import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/providers/theme-provider';

const MAJOR_TICK_INTERVAL = 5;

/** The brand's tape-measure marks, for a hero background. */
export function TapeTicks({ tickCount = 41 }: { tickCount?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.ticks}>
      {Array.from({ length: tickCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.tick,
            index % MAJOR_TICK_INTERVAL === 0 && styles.majorTick,
            { backgroundColor: colors.onHero },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ticks: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    opacity: 0.4,
  },
  tick: { width: 2, height: 7, borderRadius: 1 },
  majorTick: { height: 14 },
});
