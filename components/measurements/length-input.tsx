import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';

import { FormField } from '@/components/form/form-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TextField } from '@/components/ui/text-field';
import type { LengthKey } from '@/constants/fields';
import { LENGTH_UNITS, type LengthUnit } from '@/constants/sizes';
import { SPACING } from '@/constants/theme';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import type { MeasurementForm } from '@/hooks/use-measurement-form';
import { getFieldLabel } from '@/lib/format/labels';
import { getInputText } from '@/lib/measurement-form';
import type { Measurement } from '@/lib/schemas/measurement';
import { useFormat } from '@/providers/format-provider';

/** The decimal pad has no slash or apostrophe, which 32 1/2 and 5'7" need. */
const INCH_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

type LengthInputProps = {
  form: MeasurementForm;
  fieldKey: LengthKey;
  stored: Measurement | undefined;
};

export function LengthInput({ form, fieldKey, stored }: LengthInputProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  const isStacked = useCompactLayout();
  const { field: unitField } = useController({ control: form.control, name: 'unit' });
  const {
    field: { ref, value: text, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name: 'value' });

  /** A stored value converts. A typed one keeps its digits, since the unit was the mistake. */
  function selectUnit(unit: LengthUnit): void {
    const isUnedited = stored && text === getInputText(stored, unitField.value, format);
    unitField.onChange(unit);
    if (isUnedited) onChange(getInputText(stored, unit, format));
    else if (error) void form.trigger('value');
  }

  return (
    <FormField
      errorMessage={error?.message}
      hint={
        unitField.value === 'in'
          ? t(fieldKey === 'height' ? 'measurements.feetHint' : 'measurements.inchHint')
          : undefined
      }
    >
      <View style={[styles.controls, !isStacked && styles.row]}>
        <View style={!isStacked && styles.column}>
          <TextField
            ref={ref}
            isLarge
            accessibilityLabel={getFieldLabel(fieldKey, t)}
            isInvalid={error !== undefined}
            value={text}
            onChangeText={onChange}
            onBlur={text === '' ? undefined : onBlur}
            keyboardType={unitField.value === 'in' ? INCH_KEYBOARD : 'decimal-pad'}
            autoCorrect={false}
            autoFocus={!stored}
            selectTextOnFocus
          />
        </View>
        <View style={!isStacked && styles.column}>
          <SegmentedControl
            accessibilityLabel={t('measurements.unit')}
            values={LENGTH_UNITS}
            selectedValue={unitField.value}
            getLabel={(unit) => t(`fields.units.${unit}`)}
            onSelect={selectUnit}
          />
        </View>
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
});
