import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/form/form-field';
import { AppText } from '@/components/ui/app-text';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { SIZING_GROUPS, type SizeCategory } from '@/constants/sizes';
import { useAction } from '@/hooks/use-action';
import { useSetSizingGroup } from '@/hooks/use-profiles';
import { listFieldNames } from '@/lib/format/estimates';
import type { CurrentMeasurements } from '@/lib/schemas/measurement';
import type { Profile } from '@/lib/schemas/profile';
import { getEstimateInputKeys } from '@/lib/size-estimates';
import { useFormat } from '@/providers/format-provider';

const MAX_NAMED_INPUT_COUNT = 3;

type EstimatePromptProps = {
  profile: Profile;
  measurements: CurrentMeasurements;
  categories: SizeCategory[];
};

/** Says why there is no estimate: a length is missing, or the charts do not reach it. */
export function EstimatePrompt({
  profile,
  measurements,
  categories,
}: EstimatePromptProps): ReactNode {
  const format = useFormat();
  const inputKeys = [
    ...new Set(
      categories.flatMap((category) => getEstimateInputKeys(category, profile.sizingGroup)),
    ),
  ];
  if (inputKeys.length === 0) return null;

  const missingKeys = inputKeys.filter((key) => !measurements[key]).slice(0, MAX_NAMED_INPUT_COUNT);
  return (
    <AppText>
      {missingKeys.length > 0
        ? format.t('estimates.addInputs', { inputs: listFieldNames(missingKeys, format) })
        : format.t('estimates.noEstimate')}
    </AppText>
  );
}

export function SizingGroupPrompt({ profileId }: { profileId: string }): ReactNode {
  const { t } = useTranslation();
  const setSizingGroup = useAction(useSetSizingGroup(profileId));
  return (
    <FormField label={t('estimates.sizingGroupQuestion')}>
      <ChoiceChips
        accessibilityLabel={t('sizes.sizingGroup')}
        values={SIZING_GROUPS}
        selectedValue={null}
        getLabel={(group) => t(`sizes.groups.${group}`)}
        onSelect={setSizingGroup}
      />
    </FormField>
  );
}
