import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { ControlledFieldProps } from '@/components/form/controlled-field';
import { FormField } from '@/components/form/form-field';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';

type FormTextFieldProps<Values extends FieldValues, Output> = ControlledFieldProps<Values, Output> &
  Omit<TextFieldProps, 'accessibilityLabel' | 'value' | 'onChangeText' | 'children'> & {
    label: string;
    /** For an input whose label is already the heading of its card. */
    isLabelHidden?: boolean;
    hint?: string;
    /** Suggestions under the input, given the current text and a way to replace it. */
    renderSuggestions?: (text: string, setText: (text: string) => void) => ReactNode;
  };

/** Too-long text gets the schema's message: maxLength would silently cut a paste. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isLabelHidden,
  hint,
  renderSuggestions,
  ...inputProps
}: FormTextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const text = typeof value === 'string' ? value : '';

  return (
    <FormField label={isLabelHidden ? undefined : label} hint={hint} errorMessage={error?.message}>
      <TextField
        {...inputProps}
        ref={ref}
        accessibilityLabel={label}
        isInvalid={error !== undefined}
        value={text}
        onChangeText={onChange}
        // An empty field is reported on Save, so that moving on to another field shifts nothing.
        onBlur={text === '' ? undefined : onBlur}
      />
      {renderSuggestions?.(text, onChange)}
    </FormField>
  );
}
