import type { ReactNode } from 'react';

import { FormField } from '@/components/form/form-field';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { SizingGroupCard } from '@/components/settings/sizing-group-card';
import { Card } from '@/components/ui/card';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { PREFERRED_LENGTH_UNITS, REGIONAL_SIZE_SYSTEMS } from '@/constants/sizes';
import { useAction } from '@/hooks/use-action';
import { useActiveProfile } from '@/hooks/use-profiles';
import { useUpdateSettings } from '@/hooks/use-settings';
import { useFormat } from '@/providers/format-provider';

export function UnitSettingsScreen(): ReactNode {
  const { t, lengthUnit, sizeSystem } = useFormat();
  const profile = useActiveProfile();
  const updateSettings = useAction(useUpdateSettings());

  return (
    <Screen title={t('settings.units.title')}>
      <ScrollContent>
        <Card>
          <FormField label={t('settings.units.lengthUnit')} hint={t('settings.units.lengthHint')}>
            <ChoiceChips
              accessibilityLabel={t('settings.units.lengthUnit')}
              values={PREFERRED_LENGTH_UNITS}
              selectedValue={lengthUnit}
              getLabel={(unit) => t(`settings.units.lengthUnits.${unit}`)}
              onSelect={(unit) => updateSettings({ lengthUnit: unit })}
            />
          </FormField>
        </Card>
        <Card>
          <FormField
            label={t('settings.units.sizeSystem')}
            hint={t('settings.units.sizeSystemHint')}
          >
            <ChoiceChips
              accessibilityLabel={t('settings.units.sizeSystem')}
              values={REGIONAL_SIZE_SYSTEMS}
              selectedValue={sizeSystem}
              getLabel={(system) => t(`settings.units.regions.${system}`)}
              onSelect={(system) => updateSettings({ sizeSystem: system })}
            />
          </FormField>
        </Card>
        {profile.kind !== 'pet' && <SizingGroupCard profile={profile} />}
      </ScrollContent>
    </Screen>
  );
}
