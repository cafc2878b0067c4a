import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RouteProps, StackParamList } from '@/app/routes';
import { FormCard } from '@/components/form/form-card';
import { FormChoiceField } from '@/components/form/form-choice-field';
import { FormTextField } from '@/components/form/form-text-field';
import { SuggestionChips } from '@/components/form/suggestion-chips';
import { EditorScreen } from '@/components/layout/editor-screen';
import { ScreenLoader } from '@/components/layout/screen-loader';
import { PREFERENCE_CATEGORIES } from '@/constants/records';
import { useEditorForm } from '@/hooks/use-editor-form';
import {
  useDeleteEntry,
  useProfileValuesSnapshot,
  useSavePreference,
} from '@/hooks/use-profile-entries';
import { useProfile } from '@/hooks/use-profiles';
import { getPreferenceFieldKey, isFieldApplicable } from '@/lib/fields';
import { truncateText } from '@/lib/format/text';
import { suggestNames } from '@/lib/name-suggestions';
import { preferenceSchema, type Preference } from '@/lib/schemas/preference';

const COMMON_ALLERGIES = [
  'peanuts',
  'treeNuts',
  'milk',
  'shellfish',
  'penicillin',
  'wheat',
  'eggs',
  'soya',
  'sesame',
  'fish',
  'latex',
] as const;

export function PreferenceEditorScreen({
  route: { params },
}: RouteProps<'PreferenceEditor'>): ReactNode {
  const { t } = useTranslation();
  const valuesQuery = useProfileValuesSnapshot(params.profileId);
  return (
    <ScreenLoader title={t(`profileData.preferences.names.${params.category}`)} query={valuesQuery}>
      {({ preferences }) => (
        <PreferenceEditor
          params={params}
          stored={preferences.find(({ id }) => id === params.recordId)}
        />
      )}
    </ScreenLoader>
  );
}

type PreferenceEditorProps = {
  params: StackParamList['PreferenceEditor'];
  stored: Preference | undefined;
};

function PreferenceEditor({ params, stored }: PreferenceEditorProps): ReactNode {
  const { profileId } = params;
  const { t } = useTranslation();
  const { kind } = useProfile(profileId);
  const savePreference = useSavePreference({ profileId, recordId: stored?.id });
  const deletePreference = useDeleteEntry('preferences');
  const form = useEditorForm(preferenceSchema, {
    defaultValues: { category: stored?.category ?? params.category, text: stored?.text ?? '' },
  });
  const category = useWatch({ control: form.control, name: 'category' });

  const categories = PREFERENCE_CATEGORIES.filter((candidate) =>
    isFieldApplicable(getPreferenceFieldKey(candidate), kind),
  );
  const suggestions = (category === 'allergy' ? COMMON_ALLERGIES : []).map((name) =>
    t(`profileData.preferences.commonAllergies.${name}`),
  );

  return (
    <EditorScreen
      title={t(`profileData.preferences.names.${category}`)}
      profileId={profileId}
      form={form}
      onSave={savePreference}
      deletion={
        stored && {
          label: t('common.delete'),
          title: t(
            stored.category === 'allergy'
              ? 'profileData.preferences.deleteAllergyTitle'
              : 'profileData.preferences.deleteTitle',
          ),
          message: t('profileData.deleteMessage', { name: truncateText(stored.text) }),
          onDelete: () => deletePreference(stored.id),
        }
      }
    >
      <FormCard>
        <FormTextField
          control={form.control}
          name="text"
          label={t(`profileData.preferences.questions.${category}`)}
          placeholder={t(`profileData.preferences.examples.${category}`)}
          multiline
          autoFocus={!stored}
          renderSuggestions={(text, setText) => (
            <SuggestionChips suggestions={suggestNames(suggestions, text)} onSelect={setText} />
          )}
        />
        <FormChoiceField
          control={form.control}
          name="category"
          label={t('profileData.preferences.kind')}
          values={categories}
          getLabel={(value) => t(`profileData.preferences.kinds.${value}`)}
        />
      </FormCard>
    </EditorScreen>
  );
}
