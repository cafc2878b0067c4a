import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RADII, SPACING } from '@/constants/theme';
import { SHARE_STEPS, type ShareStep } from '@/hooks/use-share-steps';
import { useTheme } from '@/providers/theme-provider';

type StepHeadingProps = { step: ShareStep; title: string; caption?: string };

/** The progress bar and the question that open each step. */
export function StepHeading({ step, title, caption }: StepHeadingProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const stepIndex = SHARE_STEPS.indexOf(step);

  return (
    <View style={styles.heading}>
      <View
        accessible
        role="progressbar"
        aria-label={t('share.progress', { step: stepIndex + 1, stepCount: SHARE_STEPS.length })}
        style={styles.progress}
      >
        {SHARE_STEPS.map((name, index) => (
          <View
            key={name}
            style={[
              styles.segment,
              { backgroundColor: index <= stepIndex ? colors.accent : colors.border },
            ]}
          />
        ))}
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="value">
          {title}
        </AppText>
        {caption !== undefined && <AppText variant="caption">{caption}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.lg },
  progress: { flexDirection: 'row', gap: 6 },
  segment: { flex: 1, height: 4, borderRadius: RADII.pill },
  text: { gap: 2, paddingHorizontal: SPACING.xs },
});
