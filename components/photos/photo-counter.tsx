import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/providers/theme-provider';

export function PhotoCounter({ index, total }: { index: number; total: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.counter, { backgroundColor: colors.scrim }]}>
      <AppText variant="captionLabel" color="onPhoto" accessibilityLiveRegion="polite">
        {t('photos.counter', { position: index + 1, total })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
