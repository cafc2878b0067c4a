import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { FormChoiceField } from '@/components/form/form-choice-field';
import { FormDateField } from '@/components/form/form-date-field';
import { FormTextField } from '@/components/form/form-text-field';
import { BLOOD_TYPES } from '@/constants/blood-types';
import { DETAIL_FIELDS } from '@/constants/fields';
import type { DetailKey } from '@/constants/records';
import { getFieldLabel } from '@/lib/format/labels';
import type { DetailFields, DetailInput } from '@/lib/schemas/detail';

const KEYBOARD_PROPS: Partial<Record<DetailKey, TextInputProps>> = {
  name: { autoComplete: 'name', autoCapitalize: 'words' },
  phone: { autoComplete: 'tel', keyboardType: 'phone-pad' },
  address: { autoComplete: 'street-address', autoCapitalize: 'words' },
  emergencyContact: { autoCapitalize: 'words' },
};

type DetailInputsProps = {
  control: Control<DetailInput, unknown, DetailFields>;
  detailKey: DetailKey;
  storedValue: string | undefined;
};

export function DetailInputs({ control, detailKey, storedValue }: DetailInputsProps): ReactNode {
  const { t } = useTranslation();
  const { inputType, isRepeatable } = DETAIL_FIELDS[detailKey];
  const isNew = storedValue === undefined;
  const valueProps = { control, name: 'value', label: getFieldLabel(detailKey, t) } as const;

  if (inputType === 'date') return <FormDateField {...valueProps} isPastOnly shouldStartWithYear />;
  if (inputType === 'bloodType') {
    // An imported value can be one that has no chip of its own.
    const values = [...new Set([...BLOOD_TYPES, ...(isNew ? [] : [storedValue])])];
    return (
      <FormChoiceField
        {...valueProps}
        hint={t('profileData.details.bloodTypeHint')}
        values={values}
        getLabel={(value) => value}
      />
    );
  }
  if (isRepeatable) {
    return (
      <>
        <FormTextField
          control={control}
          name="label"
          label={t('profileData.details.label')}
          placeholder={t('profileData.details.labelExample')}
          autoFocus={isNew}
        />
        <FormTextField
          {...valueProps}
          label={t('profileData.details.value')}
          hint={t('profileData.details.otherHint')}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
        />
      </>
    );
  }
  return (
    <FormTextField
      {...KEYBOARD_PROPS[detailKey]}
      {...valueProps}
      hint={
        detailKey === 'emergencyContact' ? t('profileData.details.emergencyContactHint') : undefined
      }
      multiline={inputType === 'multiline'}
      autoCorrect={false}
      autoFocus={isNew}
    />
  );
}
