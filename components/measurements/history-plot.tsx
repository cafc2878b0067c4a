import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/theme';
import { formatDate } from '@/lib/format/dates';
import type { TrendPoint } from '@/lib/length-trend';
import { useFormat } from '@/providers/format-provider';
import { useTheme } from '@/providers/theme-provider';

const MIN_STEM_HEIGHT = 14;
const STEM_HEIGHT_RANGE = 48;

/** Hidden from screen readers, which get the same values from the list below it. */
export function HistoryPlot({ points }: { points: TrendPoint[] }): ReactNode {
  const format = useFormat();
  const { colors } = useTheme();

  return (
    <Card aria-hidden style={styles.card}>
      <View style={styles.row}>
        {points.map(({ measuredAt, label, level }) => (
          <View key={measuredAt} style={styles.point}>
            <AppText variant="pill" color="secondaryText" maxFontSizeMultiplier={1.2}>
              {label}
            </AppText>
            <View style={[styles.dot, { backgroundColor: colors.accent }]} />
            <View
              style={[
                styles.stem,
                {
                  height: MIN_STEM_HEIGHT + level * STEM_HEIGHT_RANGE,
                  backgroundColor: colors.border,
                },
              ]}
            />
          </View>
        ))}
      </View>
      <View style={styles.row}>
        {points
          .filter((_, index) => index === 0 || index === points.length - 1)
          .map(({ measuredAt }) => (
            <AppText key={measuredAt} variant="caption">
              {formatDate(measuredAt, format, 'month')}
            </AppText>
          ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  point: { minWidth: 40, alignItems: 'center' },
  dot: { width: 12, height: 12, marginTop: SPACING.xs, borderRadius: 6 },
  stem: { width: 2 },
});
