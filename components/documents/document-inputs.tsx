import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormCard } from '@/components/form/form-card';
import { FormChoiceField } from '@/components/form/form-choice-field';
import { FormDateField } from '@/components/form/form-date-field';
import { FormTextField } from '@/components/form/form-text-field';
import { SuggestionChips } from '@/components/form/suggestion-chips';
import { NOTICE_PERIODS, type ProfileKind } from '@/constants/records';
import { suggestNames } from '@/lib/name-suggestions';
import { LAST4_LENGTH, type DocumentFields, type DocumentInput } from '@/lib/schemas/document';

const PERSON_DOCUMENTS = [
  'passport',
  'identityCard',
  'drivingLicence',
  'visa',
  'residencePermit',
  'insurance',
] as const;
const PET_DOCUMENTS = ['petPassport', 'vaccination', 'insurance'] as const;

type DocumentInputsProps = {
  control: Control<DocumentInput, unknown, DocumentFields>;
  profileKind: ProfileKind;
};

export function DocumentInputs({ control, profileKind }: DocumentInputsProps): ReactNode {
  const { t } = useTranslation();
  const labels = (profileKind === 'pet' ? PET_DOCUMENTS : PERSON_DOCUMENTS).map((name) =>
    t(`profileData.documents.suggestions.${name}`),
  );

  return (
    <>
      <FormCard>
        <FormTextField
          control={control}
          name="label"
          label={t('profileData.documents.label')}
          renderSuggestions={(text, setText) => (
            <SuggestionChips suggestions={suggestNames(labels, text)} onSelect={setText} />
          )}
        />
        <FormTextField
          control={control}
          name="last4"
          label={t('profileData.documents.last4')}
          hint={t('profileData.documents.last4Hint')}
          maxLength={LAST4_LENGTH}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </FormCard>
      <FormCard>
        <FormDateField
          control={control}
          name="expiresAt"
          label={t('profileData.documents.expiresAt')}
          shouldStartWithYear
        />
        <FormChoiceField
          control={control}
          name="noticePeriod"
          label={t('profileData.documents.noticePeriod')}
          hint={t('profileData.documents.noticePeriodHint')}
          values={NOTICE_PERIODS}
          getLabel={(period) => t(`profileData.documents.noticePeriods.${period}`)}
        />
      </FormCard>
    </>
  );
}
