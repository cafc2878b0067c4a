import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { ControlledFieldProps } from '@/components/form/controlled-field';

export function FormPhotoField<Values extends FieldValues, Output>(
  _props: ControlledFieldProps<Values, Output>,
): ReactNode {
  return null;
}
