import type { ReactNode } from 'react';

import type { ScenarioViewProps } from '@/components/scenarios/scenario-frame';

export function PreferencesScenario(_props: ScenarioViewProps): ReactNode {
  return null;
}
