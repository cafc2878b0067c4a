import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormCard } from '@/components/form/form-card';
import { FormChoiceField } from '@/components/form/form-choice-field';
import { FormDateField } from '@/components/form/form-date-field';
import { FormTextField } from '@/components/form/form-text-field';
import { FormPhotoField } from '@/components/photos/form-photo-field';
import { SatisfactionField } from '@/components/style-records/satisfaction-field';
import type { StyleFormControl } from '@/components/style-records/style-form-control';
import { StyleNameField } from '@/components/style-records/style-name-field';
import type { StyleCategory } from '@/constants/records';

type StyleFieldsProps = {
  control: StyleFormControl;
  profileId: string;
  categories: StyleCategory[];
};

export function StyleFields({ control, profileId, categories }: StyleFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormCard>
        <FormChoiceField
          control={control}
          name="category"
          label={t('styling.fields.category')}
          values={categories}
          getLabel={(category) => t(`common.recordTypes.${category}`)}
        />
        <FormDateField control={control} name="date" label={t('styling.fields.date')} isPastOnly />
        <FormPhotoField control={control} name="photoNames" />
      </FormCard>
      <FormCard>
        <StyleNameField control={control} name="shop" profileId={profileId} />
        <StyleNameField control={control} name="stylist" profileId={profileId} />
        <FormTextField
          control={control}
          name="colourCode"
          label={t('styling.fields.colourCode')}
          placeholder={t('styling.editor.colourCodePlaceholder')}
          autoCorrect={false}
        />
      </FormCard>
      <FormCard>
        <SatisfactionField control={control} />
        <FormTextField
          control={control}
          name="nextTimeChange"
          label={t('styling.fields.nextTimeChange')}
          multiline
        />
        <FormTextField control={control} name="note" label={t('editor.note')} multiline />
      </FormCard>
    </>
  );
}
