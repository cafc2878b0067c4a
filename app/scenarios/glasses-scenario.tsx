import type { ReactNode } from 'react';

import type { ScenarioViewProps } from '@/components/scenarios/scenario-frame';

export function GlassesScenario(_props: ScenarioViewProps): ReactNode {
  return null;
}
