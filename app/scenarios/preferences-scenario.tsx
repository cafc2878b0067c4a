import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MainSizes } from '@/components/home/main-sizes';
import { ScrollContent } from '@/components/layout/scroll-content';
import { FieldSections } from '@/components/profile-data/field-sections';
import { ScenarioFrame, type ScenarioViewProps } from '@/components/scenarios/scenario-frame';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { isSizeKey } from '@/lib/fields';

export function PreferencesScenario({ scenario, profile }: ScenarioViewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const preferenceKeys = scenario.fieldKeys.filter((key) => !isSizeKey(key));

  return (
    <ScenarioFrame
      scenario={scenario}
      profile={profile}
      footer={
        <Button
          icon="export-variant"
          label={t('profileData.sharePreferences')}
          onPress={() =>
            navigation.navigate('Share', { profileId: profile.id, scenarioId: scenario.id })
          }
        />
      }
    >
      {(values) => (
        <ScrollContent>
          <FieldSections profile={profile} values={values} fieldKeys={preferenceKeys} />
          <Section title={t('profileData.mainSizes')}>
            <Card>
              <MainSizes profile={profile} measurements={values.measurements} />
            </Card>
          </Section>
        </ScrollContent>
      )}
    </ScenarioFrame>
  );
}
