import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { ControlledFieldProps } from '@/components/form/controlled-field';
import { FormField } from '@/components/form/form-field';
import { ChoiceChips } from '@/components/ui/choice-chips';

type FormChoiceFieldProps<Values extends FieldValues, Output, Value> = ControlledFieldProps<
  Values,
  Output
> & {
  label: string;
  hint?: string;
  values: readonly Value[];
  getLabel: (value: Value) => string;
  /** Tapping the selected chip clears the field. */
  isOptional?: boolean;
};

export function FormChoiceField<Values extends FieldValues, Output, Value extends string>({
  control,
  name,
  label,
  hint,
  values,
  getLabel,
  isOptional,
}: FormChoiceFieldProps<Values, Output, Value>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const selectedValue = values.find((value) => value === field.value);

  return (
    <FormField label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <ChoiceChips
        accessibilityLabel={label}
        values={values}
        selectedValue={selectedValue}
        getLabel={getLabel}
        onSelect={(value) => field.onChange(isOptional && value === selectedValue ? null : value)}
      />
    </FormField>
  );
}
