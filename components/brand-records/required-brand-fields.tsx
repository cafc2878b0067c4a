import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BrandFormControl } from '@/components/brand-records/brand-form-control';
import { FitField } from '@/components/brand-records/fit-field';
import { FormCard } from '@/components/form/form-card';
import { FormChoiceField } from '@/components/form/form-choice-field';
import { FormTextField } from '@/components/form/form-text-field';
import { SuggestionChips } from '@/components/form/suggestion-chips';
import { ITEM_TYPES } from '@/constants/records';
import { useBrandSuggestions } from '@/hooks/use-brand-records';
import { useProfile } from '@/hooks/use-profiles';
import { filterRecordTypes } from '@/lib/record-types';

type RequiredBrandFieldsProps = { control: BrandFormControl; profileId: string };

export function RequiredBrandFields({ control, profileId }: RequiredBrandFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { kind } = useProfile(profileId);
  const { defaultValues } = useFormState({ control });
  return (
    <FormCard>
      <FormTextField
        control={control}
        name="brand"
        label={t('brands.editor.brand')}
        autoFocus={defaultValues?.brand === ''}
        autoCapitalize="words"
        autoCorrect={false}
        renderSuggestions={(text, setText) => (
          <BrandSuggestions profileId={profileId} text={text} onSelect={setText} />
        )}
      />
      <FormChoiceField
        control={control}
        name="itemType"
        label={t('brands.editor.type')}
        values={filterRecordTypes(ITEM_TYPES, kind, defaultValues?.itemType)}
        getLabel={(itemType) => t(`common.recordTypes.${itemType}`)}
      />
      <FormTextField
        control={control}
        name="size"
        label={t('brands.editor.size')}
        placeholder={t('brands.editor.sizePlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FitField control={control} />
    </FormCard>
  );
}

type BrandSuggestionsProps = { profileId: string; text: string; onSelect: (brand: string) => void };

function BrandSuggestions({ profileId, text, onSelect }: BrandSuggestionsProps): ReactNode {
  const { data: brands = [] } = useBrandSuggestions(profileId, text);
  return (
    <SuggestionChips
      icon="history"
      suggestions={brands.filter((brand) => brand !== text)}
      onSelect={onSelect}
    />
  );
}
