import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormField } from '@/components/form/form-field';
import type { ScenarioFormControl } from '@/components/scenario-manager/scenario-form-control';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { CUSTOM_SCENARIO_ICONS, CUSTOM_SCENARIO_TONE } from '@/constants/scenarios';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/providers/theme-provider';

export function ScenarioIconField({ control }: { control: ScenarioFormControl }): ReactNode {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { field } = useController({ control, name: 'icon' });
  const label = t('scenarioManager.editor.icon');

  return (
    <FormField label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {CUSTOM_SCENARIO_ICONS.map((icon) => {
          const isSelected = icon === field.value;
          const backgroundColor = isSelected
            ? colors.accent
            : tones[CUSTOM_SCENARIO_TONE].background;
          return (
            <Touchable
              key={icon}
              role="radio"
              aria-checked={isSelected}
              aria-label={t(`scenarioManager.icons.${icon}`)}
              onPress={() => field.onChange(icon)}
              style={[styles.option, { backgroundColor }]}
            >
              <Icon name={icon} color={isSelected ? 'onAccent' : CUSTOM_SCENARIO_TONE} size={24} />
            </Touchable>
          );
        })}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    minWidth: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.iconTile,
  },
});
