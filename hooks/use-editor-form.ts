import {
  set,
  useForm,
  type FieldValues,
  type Resolver,
  type UseFormProps,
  type UseFormReturn,
} from 'react-hook-form';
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
    // A change of options.values leaves the fields that the user has edited.
    resetOptions: options.values && { keepDirtyValues: true },
    resolver: createResolver(schema, createErrorMap(t)),
  });
}

/** Under Metro, `@hookform/resolvers` would bundle a second copy of react-hook-form. */
function createResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  errorMap: z.core.$ZodErrorMap,
): Resolver<Input, unknown, Output> {
  return (values) => {
    const result = schema.safeParse(values, { error: errorMap });
    if (result.success) return { values: result.data, errors: {} };

    const errors = {};
    // In reverse, so that a field keeps its first issue.
    for (const { path, code, message } of [...result.error.issues].reverse()) {
      set(errors, path.join('.'), { type: code, message });
    }
    return { values: {}, errors };
  };
}
