import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** Binds an input to one field of a form, so that typing re-renders only that input. */
export type ControlledFieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};
