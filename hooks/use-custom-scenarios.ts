import { useServiceMutation } from '@/hooks/use-service-mutation';
import type { CustomScenarioInput } from '@/lib/schemas/scenario';
import { deleteCustomScenario, saveCustomScenario } from '@/services/scenarios';

export function useSaveCustomScenario(
  scenarioId: string | undefined,
): (input: CustomScenarioInput) => Promise<string> {
  return useServiceMutation(({ db }, input: CustomScenarioInput) =>
    saveCustomScenario(db, scenarioId, input),
  );
}

export function useDeleteCustomScenario(): (scenarioId: string) => Promise<void> {
  return useServiceMutation(({ db }, scenarioId: string) => deleteCustomScenario(db, scenarioId));
}
