import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormCard } from '@/components/form/form-card';
import { FormChoiceField } from '@/components/form/form-choice-field';
import { FormTextField } from '@/components/form/form-text-field';
import { ProfileKindPicker } from '@/components/profiles/profile-kind-picker';
import { Notice } from '@/components/ui/notice';
import { PROFILE_KIND_APPEARANCES } from '@/constants/appearance';
import type { ProfileKind } from '@/constants/records';
import { SIZING_GROUPS } from '@/constants/sizes';
import type { ProfileFields, ProfileInput } from '@/lib/schemas/profile';

type ProfileFormFieldsProps = {
  form: UseFormReturn<ProfileInput, unknown, ProfileFields>;
  allowedKinds: ProfileKind[];
  isNew: boolean;
};

export function ProfileFormFields({
  form,
  allowedKinds,
  isNew,
}: ProfileFormFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control, getValues, setValue } = form;
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;

  function selectKind(nextKind: ProfileKind): void {
    if (nextKind === kind) return;
    if (nextKind === 'child') setValue('sizingGroup', 'child', { shouldDirty: true });
    else if (kind === 'child' && getValues('sizingGroup') === 'child') {
      setValue('sizingGroup', null, { shouldDirty: true });
    }
    setKind(nextKind);
  }

  return (
    <FormCard>
      <FormTextField
        control={control}
        name="displayName"
        label={t('profiles.name')}
        hint={kind === 'self' ? t('profiles.selfNameHint') : undefined}
        autoFocus={isNew}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {allowedKinds.length > 1 && (
        <ProfileKindPicker kinds={allowedKinds} selectedKind={kind} onSelect={selectKind} />
      )}
      {kind === 'pet' ? (
        <Notice {...PROFILE_KIND_APPEARANCES.pet} message={t('profiles.petHint')} />
      ) : (
        <FormChoiceField
          control={control}
          name="sizingGroup"
          label={t('sizes.sizingGroup')}
          hint={t('profiles.sizingGroupHint')}
          values={SIZING_GROUPS}
          getLabel={(group) => t(`sizes.groups.${group}`)}
          isOptional
        />
      )}
    </FormCard>
  );
}
