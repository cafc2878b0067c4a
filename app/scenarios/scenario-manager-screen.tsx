import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteProps } from '@/app/routes';
import { Screen } from '@/components/layout/screen';
import { PremiumButton } from '@/components/premium/premium-button';
import { ScenarioList } from '@/components/scenario-manager/scenario-list';

export function ScenarioManagerScreen({ navigation }: RouteProps<'ScenarioManager'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('scenarioManager.title')}
      footer={
        <PremiumButton
          feature="customScenarios"
          icon="plus"
          label={t('scenarioManager.newScenario')}
          onPress={() => navigation.navigate('ScenarioEditor', {})}
        />
      }
    >
      <ScenarioList />
    </Screen>
  );
}
