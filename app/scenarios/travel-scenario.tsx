import type { ReactNode } from 'react';

import type { ScenarioViewProps } from '@/components/scenarios/scenario-frame';

export function TravelScenario(_props: ScenarioViewProps): ReactNode {
  return null;
}
