import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/form/form-field';
import { Card } from '@/components/ui/card';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { SIZING_GROUPS } from '@/constants/sizes';
import { useAction } from '@/hooks/use-action';
import { useSetSizingGroup } from '@/hooks/use-profiles';
import { getProfileName } from '@/lib/format/labels';
import type { Profile } from '@/lib/schemas/profile';

export function SizingGroupCard({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const setSizingGroup = useAction(useSetSizingGroup(profile.id));
  const label =
    profile.kind === 'self'
      ? t('sizes.sizingGroup')
      : t('settings.units.namedSizingGroup', { name: getProfileName(profile, t) });

  return (
    <Card>
      <FormField label={label} hint={t('settings.units.sizingGroupHint')}>
        <ChoiceChips
          accessibilityLabel={label}
          values={SIZING_GROUPS}
          selectedValue={profile.sizingGroup}
          getLabel={(group) => t(`sizes.groups.${group}`)}
          onSelect={setSizingGroup}
        />
      </FormField>
    </Card>
  );
}
