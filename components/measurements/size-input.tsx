import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormChoiceField } from '@/components/form/form-choice-field';
import { FormTextField } from '@/components/form/form-text-field';
import { SizeSuggestions } from '@/components/measurements/size-suggestions';
import { SizingGroupField } from '@/components/measurements/sizing-group-field';
import { SIZE_FIELDS, type SizeKey } from '@/constants/fields';
import type { MeasurementForm } from '@/hooks/use-measurement-form';
import { getSystemLabel } from '@/lib/format/labels';

type SizeInputProps = {
  control: MeasurementForm['control'];
  /** The systems to choose among: the empty ones for a new size, and only its own for a stored one. */
  sizeKeys: SizeKey[];
};

export function SizeInput({ control, sizeKeys }: SizeInputProps): ReactNode {
  const { t } = useTranslation();
  const [fieldKey, sizingGroup] = useWatch({ control, name: ['fieldKey', 'sizingGroup'] });
  const sizeKey = sizeKeys.find((key) => key === fieldKey);
  if (!sizeKey) return null;

  return (
    <>
      {sizeKeys.length > 1 && (
        <FormChoiceField
          control={control}
          name="fieldKey"
          label={t('sizes.system')}
          values={sizeKeys}
          getLabel={(key) => getSystemLabel(key, t)}
        />
      )}
      <SizingGroupField control={control} name="sizingGroup" scale={SIZE_FIELDS[sizeKey].scale} />
      <FormTextField
        control={control}
        name="value"
        label={t('measurements.size')}
        isLarge
        autoCapitalize="characters"
        autoCorrect={false}
        renderSuggestions={(text, setText) => (
          <SizeSuggestions
            sizeKey={sizeKey}
            sizingGroup={sizingGroup}
            text={text}
            onSelect={setText}
          />
        )}
      />
    </>
  );
}
