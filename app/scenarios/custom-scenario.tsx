import type { ReactNode } from 'react';

import type { ScenarioViewProps } from '@/components/scenarios/scenario-frame';

export function CustomScenario(_props: ScenarioViewProps): ReactNode {
  return null;
}
