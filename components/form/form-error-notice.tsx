import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { ControlledFieldProps } from '@/components/form/controlled-field';
import { Notice } from '@/components/ui/notice';

type FormErrorNoticeProps<Values extends FieldValues, Output> = ControlledFieldProps<
  Values,
  Output
> & {
  /** Default: the schema's message. */
  message?: string;
};

/** Goes above a field that is taller than the screen, where an error under it would be missed. */
export function FormErrorNotice<Values extends FieldValues, Output>({
  message,
  ...fieldProps
}: FormErrorNoticeProps<Values, Output>): ReactNode {
  const { error } = useController(fieldProps).fieldState;
  if (error?.message === undefined) return null;
  return <Notice icon="alert-circle-outline" tone="red" message={message ?? error.message} />;
}
