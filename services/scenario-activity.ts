import type { ScenarioActivity } from '@/lib/scenario-summary';
import { getScenarioItemTypes, getScenarioStyleCategories, type Scenario } from '@/lib/scenarios';
import { countBrands } from '@/services/brands';
import type { Database } from '@/services/database/tables';
import { findLatestStyleRecord } from '@/services/style-records';

/** Keyed by scenario id. It runs at most two statements a scenario, however many records exist. */
export async function getScenarioActivity(
  db: Database,
  profileId: string,
  scenarios: Scenario[],
): Promise<Record<string, ScenarioActivity>> {
  const entries = scenarios.map(async (scenario): Promise<[string, ScenarioActivity]> => {
    const itemTypes = getScenarioItemTypes(scenario);
    const categories = getScenarioStyleCategories(scenario);
    const [brandCount, latestStyleRecord] = await Promise.all([
      itemTypes.length > 0 ? countBrands(db, { profileId, itemTypes }) : 0,
      categories.length > 0 ? findLatestStyleRecord(db, { profileId, categories }) : null,
    ]);
    return [scenario.id, { brandCount, latestStyleRecord }];
  });
  return Object.fromEntries(await Promise.all(entries));
}
