import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollContent } from '@/components/layout/scroll-content';
import { DrinkOrderSection } from '@/components/profile-data/drink-order-section';
import { PreferenceSection } from '@/components/profile-data/preference-section';
import { ScenarioFrame, type ScenarioViewProps } from '@/components/scenarios/scenario-frame';
import { Button } from '@/components/ui/button';

export function DrinksScenario({ scenario, profile }: ScenarioViewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profileId = profile.id;

  return (
    <ScenarioFrame
      scenario={scenario}
      profile={profile}
      footer={
        <Button
          icon="plus"
          label={t('profileData.preferences.addOrder')}
          onPress={() => navigation.navigate('PreferenceEditor', { profileId, category: 'drink' })}
        />
      }
    >
      {({ preferences }) => (
        <ScrollContent>
          <PreferenceSection profileId={profileId} category="allergy" preferences={preferences} />
          <DrinkOrderSection preferences={preferences} />
        </ScrollContent>
      )}
    </ScenarioFrame>
  );
}
