import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { QueryContent } from '@/components/layout/query-content';
import { Screen } from '@/components/layout/screen';
import { IconButton } from '@/components/ui/icon-button';
import { useProfileValues } from '@/hooks/use-profile-entries';
import type { ProfileValues } from '@/lib/profile-values';
import { getScenarioTitle, type Scenario } from '@/lib/scenarios';
import type { Profile } from '@/lib/schemas/profile';
import { useFormat } from '@/providers/format-provider';

export type ScenarioViewProps = { scenario: Scenario; profile: Profile };

type ScenarioFrameProps = ScenarioViewProps & {
  footer?: ReactNode;
  children: (values: ProfileValues) => ReactNode;
};

export function ScenarioFrame({
  scenario,
  profile,
  footer,
  children,
}: ScenarioFrameProps): ReactNode {
  const { t } = useFormat();
  const navigation = useNavigation();
  const valuesQuery = useProfileValues(profile.id);

  return (
    <Screen
      title={getScenarioTitle(scenario, t)}
      profileId={profile.id}
      footer={footer}
      headerAction={
        <IconButton
          icon="export-variant"
          accessibilityLabel={t('common.share')}
          onPress={() =>
            navigation.navigate('Share', { profileId: profile.id, scenarioId: scenario.id })
          }
        />
      }
    >
      <QueryContent query={valuesQuery}>{children}</QueryContent>
    </Screen>
  );
}
