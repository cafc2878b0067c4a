import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormCard } from '@/components/form/form-card';
import { FormDateField } from '@/components/form/form-date-field';
import { FormTextField } from '@/components/form/form-text-field';
import { LengthInput } from '@/components/measurements/length-input';
import { SizeInput } from '@/components/measurements/size-input';
import type { MeasurementKey, SizeKey } from '@/constants/fields';
import type { MeasurementForm } from '@/hooks/use-measurement-form';
import { isLengthKey, isSizeKey } from '@/lib/fields';
import { getFieldLabel } from '@/lib/format/labels';
import type { Measurement } from '@/lib/schemas/measurement';

type MeasurementInputsProps = {
  form: MeasurementForm;
  fieldKey: MeasurementKey;
  stored: Measurement | undefined;
  /** For a new size, the systems that it can be in. */
  sizeKeys?: SizeKey[];
};

export function MeasurementInputs({
  form,
  fieldKey,
  stored,
  sizeKeys,
}: MeasurementInputsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;

  return (
    <FormCard>
      {isLengthKey(fieldKey) && <LengthInput form={form} fieldKey={fieldKey} stored={stored} />}
      {isSizeKey(fieldKey) && <SizeInput control={control} sizeKeys={sizeKeys ?? [fieldKey]} />}
      {!isLengthKey(fieldKey) && !isSizeKey(fieldKey) && (
        <FormTextField
          control={control}
          name="value"
          label={getFieldLabel(fieldKey, t)}
          isLarge
          autoCorrect={false}
          autoFocus={!stored}
        />
      )}
      <FormDateField
        control={control}
        name="measuredAt"
        label={t(isLengthKey(fieldKey) ? 'measurements.measuredOn' : 'measurements.recordedOn')}
        isPastOnly
      />
    </FormCard>
  );
}
