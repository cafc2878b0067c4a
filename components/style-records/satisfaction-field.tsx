import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormField } from '@/components/form/form-field';
import type { StyleFormControl } from '@/components/style-records/style-form-control';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { SATISFACTION_LEVELS } from '@/constants/records';
import { SIZES, SPACING } from '@/constants/theme';
import { playSelectionHaptic } from '@/services/device/haptics';

/** In the order of SATISFACTION_LEVELS. */
const LEVEL_NAMES = ['veryLow', 'low', 'neutral', 'high', 'veryHigh'] as const;

/** Tapping the selected star clears the rating. */
export function SatisfactionField({ control }: { control: StyleFormControl }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'satisfaction' });
  const selectedLevel = field.value ?? 0;
  const levelName = LEVEL_NAMES[selectedLevel - 1];
  const label = t('styling.fields.satisfaction');

  function selectLevel(level: number): void {
    playSelectionHaptic();
    field.onChange(level === selectedLevel ? null : level);
  }

  return (
    <FormField label={label} errorMessage={fieldState.error?.message}>
      <View style={styles.row}>
        <View role="radiogroup" aria-label={label} style={styles.stars}>
          {SATISFACTION_LEVELS.map((level) => (
            <Touchable
              key={level}
              role="radio"
              aria-label={t('styling.stars', { count: level })}
              aria-checked={level === selectedLevel}
              onPress={() => selectLevel(level)}
              style={styles.star}
            >
              <Icon
                name={level <= selectedLevel ? 'star' : 'star-outline'}
                color={level <= selectedLevel ? 'amber' : 'secondaryText'}
                size={34}
              />
            </Touchable>
          ))}
        </View>
        {levelName && (
          <AppText variant="captionLabel" color="amber">
            {t(`styling.satisfactionLevels.${levelName}`)}
          </AppText>
        )}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  stars: { flexDirection: 'row', marginLeft: -6 },
  star: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
