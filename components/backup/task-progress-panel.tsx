import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/providers/theme-provider';
import type { TaskProgress } from '@/services/backup/task-progress';

/** The bar is never empty, so that a task shows as started. */
const MIN_PERCENTAGE = 4;

type TaskProgressPanelProps = { progress: TaskProgress; onCancel: () => void };

/** Takes the place of a screen's footer buttons while a task runs. */
export function TaskProgressPanel({ progress, onCancel }: TaskProgressPanelProps): ReactNode {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { stage, completedCount, totalCount } = progress;
  const percentage = Math.round((100 * completedCount) / totalCount);
  const label = t(`backup.progress.${stage}`, { position: completedCount + 1, total: totalCount });

  return (
    <>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.progress}
      >
        <AppText variant="label">{label}</AppText>
        <View style={[styles.track, { backgroundColor: tones.orange.background }]}>
          <View
            style={[
              styles.bar,
              { width: `${Math.max(percentage, MIN_PERCENTAGE)}%`, backgroundColor: colors.accent },
            ]}
          />
        </View>
      </View>
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
  track: { height: SPACING.sm, borderRadius: RADII.pill, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: RADII.pill },
});
