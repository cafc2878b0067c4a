import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServiceMutation } from '@/hooks/use-service-mutation';
import { arrangeScenarios, type Scenario, type ScenarioLayoutEntry } from '@/lib/scenarios';
import { useAppData } from '@/providers/app-data-provider';
import { useToast } from '@/providers/toast-provider';
import { logError } from '@/services/logging';
import { saveScenarioLayout } from '@/services/scenarios';

export type ScenarioLayout = {
  scenarios: Scenario[];
  /** How many changes have been undone because their write failed. */
  rollbackCount: number;
  moveScenario: (fromIndex: number, toIndex: number) => void;
  toggleScenario: (scenarioId: string) => void;
};

/** Shows each change at once and saves it. A failed write falls back to the stored layout. */
export function useScenarioLayout(): ScenarioLayout {
  const { t } = useTranslation();
  const showToast = useToast();
  const storedScenarios = useAppData().scenarios;
  const saveLayout = useServiceMutation(({ db }, layout: ScenarioLayoutEntry[]) =>
    saveScenarioLayout(db, layout),
  );
  const [optimisticLayout, setOptimisticLayout] = useState<ScenarioLayoutEntry[] | null>(null);
  const [rollbackCount, setRollbackCount] = useState(0);
  const latestLayoutRef = useRef<ScenarioLayoutEntry[]>(null);

  const customScenarios = storedScenarios.filter((scenario) => !scenario.builtIn);
  const scenarios = arrangeScenarios(customScenarios, optimisticLayout ?? storedScenarios);

  function changeLayout(layout: ScenarioLayoutEntry[]): void {
    latestLayoutRef.current = layout;
    setOptimisticLayout(layout);
    saveLayout(layout).catch((error: unknown) => {
      logError('saveScenarioLayout', error);
      // A later write holds the whole layout, this change included, so its result decides.
      if (latestLayoutRef.current !== layout) return;
      setOptimisticLayout(null);
      setRollbackCount((count) => count + 1);
      showToast({ kind: 'error', text: t('scenarioManager.saveFailed') });
    });
  }

  return {
    scenarios,
    rollbackCount,
    moveScenario(fromIndex, toIndex) {
      if (fromIndex === toIndex) return;
      const layout = [...scenarios];
      layout.splice(toIndex, 0, ...layout.splice(fromIndex, 1));
      changeLayout(layout);
    },
    toggleScenario(scenarioId) {
      changeLayout(
        scenarios.map(({ id, hidden }) => ({ id, hidden: id === scenarioId ? !hidden : hidden })),
      );
    },
  };
}
