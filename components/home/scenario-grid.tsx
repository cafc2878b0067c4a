import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScenarioTile } from '@/components/home/scenario-tile';
import { EmptyState } from '@/components/ui/empty-state';
import { Section } from '@/components/ui/section';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import type { HomeData } from '@/hooks/use-home-data';
import { summarizeScenario } from '@/lib/scenario-summary';
import { isScenarioApplicable } from '@/lib/scenarios';
import type { Profile } from '@/lib/schemas/profile';
import { useAppData } from '@/providers/app-data-provider';
import { useFormat } from '@/providers/format-provider';

type ScenarioGridProps = { profile: Profile; homeData: HomeData };

export function ScenarioGrid({
  profile,
  homeData: { values, activity },
}: ScenarioGridProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  const navigation = useNavigation();
  const scenarios = useAppData().scenarios.filter(
    (scenario) => !scenario.hidden && isScenarioApplicable(scenario, profile.kind),
  );
  const openManager = (): void => navigation.navigate('ScenarioManager');

  return (
    <Section
      title={t('home.scenarios')}
      trailing={
        <>
          <TextButton
            label={t('home.allDetails')}
            onPress={() => navigation.navigate('ProfileData')}
          />
          <TextButton
            label={t('common.edit')}
            accessibilityLabel={t('home.editScenarios')}
            onPress={openManager}
          />
        </>
      }
    >
      {scenarios.length === 0 ? (
        <EmptyState
          icon="eye-off-outline"
          tone="orange"
          title={t('home.allHiddenTitle')}
          message={t('home.allHidden')}
          action={{ label: t('home.chooseScenarios'), onPress: openManager }}
        />
      ) : (
        <View style={styles.grid}>
          {scenarios.map((scenario) => (
            <ScenarioTile
              key={scenario.id}
              scenario={scenario}
              summary={summarizeScenario(scenario, values, activity[scenario.id], format)}
            />
          ))}
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
