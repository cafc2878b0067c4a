import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { FIT_APPEARANCES } from '@/constants/appearance';
import { FITS, type Fit } from '@/constants/records';
import { SPACING } from '@/constants/theme';
import { useFormat } from '@/providers/format-provider';
import { useTheme } from '@/providers/theme-provider';

/** Shows the fit by position and by label, so that colour never carries it alone. */
export function FitIndicator({ fit }: { fit: Fit }): ReactNode {
  const { t } = useFormat();
  const { colors, tones } = useTheme();
  const { tone } = FIT_APPEARANCES[fit];

  return (
    <View style={styles.indicator}>
      {FITS.map((step) => (
        <View
          key={step}
          style={[
            styles.dot,
            step === fit
              ? { width: 16, backgroundColor: tones[tone].foreground }
              : { backgroundColor: colors.border },
          ]}
        />
      ))}
      <AppText variant="captionLabel" color={tone} style={styles.label}>
        {t(`brands.fits.${fit}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 3 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  label: { flexShrink: 1, marginLeft: SPACING.xs },
});
