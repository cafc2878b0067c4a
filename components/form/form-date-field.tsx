import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import type { ControlledFieldProps } from '@/components/form/controlled-field';
import { FormField } from '@/components/form/form-field';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import { useBackgroundTimeout } from '@/hooks/use-background-timeout';
import { formatDay } from '@/lib/format/dates';
import { formatLabelledValue } from '@/lib/format/text';
import { useFormat } from '@/providers/format-provider';
import { useServices } from '@/providers/services-provider';

type FormDateFieldProps<Values extends FieldValues, Output> = ControlledFieldProps<
  Values,
  Output
> & {
  label: string;
  isOptional?: boolean;
  /** Dates after today cannot be picked. */
  isPastOnly?: boolean;
  shouldStartWithYear?: boolean;
};

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isOptional,
  isPastOnly,
  shouldStartWithYear,
}: FormDateFieldProps<Values, Output>): ReactNode {
  const format = useFormat();
  const { t, today } = format;
  const { DatePicker } = useServices();
  const { field, fieldState } = useController({ control, name });
  const [isPicking, setIsPicking] = useState(false);
  const date = typeof field.value === 'string' && field.value !== '' ? field.value : null;
  const dateText = date ? formatDay(date, format) : t('editor.addDate');

  // Android's dialog is a separate window, which would stay above the lock screen.
  useBackgroundTimeout(() => setIsPicking(false));

  function togglePicker(): void {
    Keyboard.dismiss();
    // The iOS calendar has no empty state, and reports nothing when its initial day is accepted.
    if (date === null && Platform.OS === 'ios') field.onChange(today);
    setIsPicking(!isPicking);
  }

  function clearDate(): void {
    setIsPicking(false);
    field.onChange(null);
  }

  return (
    <FormField errorMessage={fieldState.error?.message}>
      <View style={styles.row}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <TextButton
          icon="calendar-blank-outline"
          label={dateText}
          accessibilityLabel={formatLabelledValue(label, dateText, t)}
          onPress={togglePicker}
        />
        {isOptional && date !== null && (
          <IconButton
            icon="close-circle"
            color="secondaryText"
            size={20}
            accessibilityLabel={t('editor.clearDate')}
            onPress={clearDate}
          />
        )}
      </View>
      {isPicking && (
        <DatePicker
          value={date ?? today}
          accessibilityLabel={label}
          maximumDate={isPastOnly ? today : undefined}
          shouldStartWithYear={shouldStartWithYear}
          onChange={field.onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginVertical: -SPACING.xs,
  },
  label: { flexGrow: 1 },
});
