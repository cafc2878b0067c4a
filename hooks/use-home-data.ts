import { useIsFocused } from '@react-navigation/native';

import { useProfileValues } from '@/hooks/use-profile-entries';
import { useServiceQuery, type QueryState } from '@/hooks/use-service-query';
import type { ProfileValues } from '@/lib/profile-values';
import type { ScenarioActivity } from '@/lib/scenario-summary';
import { getScenarioActivity } from '@/services/scenario-activity';
import { listScenarios } from '@/services/scenarios';

export type HomeData = { values: ProfileValues; activity: Record<string, ScenarioActivity> };

/** The values are a query of their own, so a scenario opens on what Home has already read. */
export function useHomeData(profileId: string): QueryState<HomeData> {
  // The results are destructured, so that a change of focus alone does not render Home's tiles.
  const {
    data: values,
    isError: isValuesError,
    refetch: refetchValues,
  } = useProfileValues(profileId);
  const isFocused = useIsFocused();
  // A save in an editor does not wait for tiles that nobody can see.
  const {
    data: activity,
    isError: isActivityError,
    refetch: refetchActivity,
  } = useServiceQuery(
    ['scenarioActivity', profileId],
    async ({ db }) => getScenarioActivity(db, profileId, await listScenarios(db)),
    { isPaused: !isFocused },
  );
  return {
    data: values && activity && { values, activity },
    isError: isValuesError || isActivityError,
    refetch: () => Promise.all([refetchValues(), refetchActivity()]),
  };
}
