import type { ComponentType, ReactNode } from 'react';

import type { RouteProps } from '@/app/routes';
import { BasicsScenario } from '@/app/scenarios/basics-scenario';
import { CustomScenario } from '@/app/scenarios/custom-scenario';
import { DrinksScenario } from '@/app/scenarios/drinks-scenario';
import { GlassesScenario } from '@/app/scenarios/glasses-scenario';
import { LatestStyleScenario } from '@/app/scenarios/latest-style-scenario';
import { PreferencesScenario } from '@/app/scenarios/preferences-scenario';
import { ShoppingScenario } from '@/app/scenarios/shopping-scenario';
import { TravelScenario } from '@/app/scenarios/travel-scenario';
import type { ScenarioViewProps } from '@/components/scenarios/scenario-frame';
import type { BuiltInScenarioId } from '@/constants/scenarios';
import { useActiveProfile } from '@/hooks/use-profiles';
import { useAppData } from '@/providers/app-data-provider';

const BUILT_IN_VIEWS: Record<BuiltInScenarioId, ComponentType<ScenarioViewProps>> = {
  clothes: ShoppingScenario,
  shoes: ShoppingScenario,
  rings: ShoppingScenario,
  glasses: GlassesScenario,
  drinks: DrinksScenario,
  hair: LatestStyleScenario,
  nails: LatestStyleScenario,
  lashes: LatestStyleScenario,
  preferences: PreferencesScenario,
  basics: BasicsScenario,
  travel: TravelScenario,
};

export function ScenarioScreen({ route }: RouteProps<'Scenario'>): ReactNode {
  const profile = useActiveProfile();
  const scenario = useAppData().scenarios.find(({ id }) => id === route.params.scenarioId);
  // A deleted scenario's screen stays mounted until its closing transition ends.
  if (!scenario) return null;

  const ScenarioView = scenario.builtIn ? BUILT_IN_VIEWS[scenario.id] : CustomScenario;
  return <ScenarioView scenario={scenario} profile={profile} />;
}
