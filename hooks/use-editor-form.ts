import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type FieldValues, type UseFormProps, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import { createErrorMap } from '@/lib/schemas/issues';

/** A form validated by an entity's schema. A field shows no error until it is left or saved. */
export function useEditorForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  options: Pick<UseFormProps<Input, unknown, Output>, 'defaultValues' | 'values'>,
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation();
  return useForm({
    ...options,
    mode: 'onTouched',
    resolver: zodResolver(schema, { error: createErrorMap(t) }),
  });
}
