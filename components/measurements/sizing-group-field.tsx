import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ControlledFieldProps } from '@/components/form/controlled-field';
import { FormChoiceField } from '@/components/form/form-choice-field';
import { FormField } from '@/components/form/form-field';
import { ChoiceChips } from '@/components/ui/choice-chips';
import type { SizeScale } from '@/constants/fields';
import { SIZING_GROUPS } from '@/constants/sizes';

const AGE_GROUPS = ['adult', 'child'] as const;

type SizingGroupFieldProps<Values extends FieldValues, Output> = ControlledFieldProps<
  Values,
  Output
> & { scale: SizeScale };

/** Asks for as much of the sizing group as the size's scale depends on. */
export function SizingGroupField<Values extends FieldValues, Output>({
  scale,
  ...fieldProps
}: SizingGroupFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { field } = useController(fieldProps);

  if (scale === 'shared') return null;
  if (scale === 'byGroup') {
    return (
      <FormChoiceField
        {...fieldProps}
        label={t('sizes.scale')}
        values={SIZING_GROUPS}
        getLabel={(group) => t(`sizes.groups.${group}`)}
      />
    );
  }
  return (
    <FormField label={t('sizes.scale')}>
      <ChoiceChips
        accessibilityLabel={t('sizes.scale')}
        values={AGE_GROUPS}
        selectedValue={field.value === 'child' ? 'child' : 'adult'}
        getLabel={(group) => t(`sizes.groups.${group}`)}
        onSelect={(group) => field.onChange(group === 'child' ? group : null)}
      />
    </FormField>
  );
}
