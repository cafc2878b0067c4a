import { isPremiumActive, type CachedEntitlement } from '@/lib/entitlement';
import type { Scenario } from '@/lib/scenarios';
import type { Profile } from '@/lib/schemas/profile';
import type { Settings } from '@/lib/schemas/settings';
import { countRecords, getCachedEntitlement, type LimitedTable } from '@/services/entitlements';
import { listProfiles } from '@/services/profiles';
import { listScenarios } from '@/services/scenarios';
import type { ServiceContext } from '@/services/service-context';
import { getSettings } from '@/services/settings';

/** The small data that is loaded before the first screen, so that screens read it synchronously. */
export type AppData = {
  settings: Settings;
  profiles: Profile[];
  scenarios: Scenario[];
  subscription: Subscription;
};

export type Subscription = {
  isPremium: boolean;
  entitlement: CachedEntitlement | null;
  recordCounts: Record<LimitedTable, number>;
};

export async function getAppData({ db, keyValueStore }: ServiceContext): Promise<AppData> {
  const [settings, profiles, scenarios, entitlement, brandRecords, styleRecords] =
    await Promise.all([
      getSettings(keyValueStore),
      listProfiles(db),
      listScenarios(db),
      getCachedEntitlement(db),
      countRecords(db, 'brandRecords'),
      countRecords(db, 'styleRecords'),
    ]);
  const isPremium = isPremiumActive(entitlement, new Date());
  return {
    settings,
    profiles,
    scenarios,
    subscription: { isPremium, entitlement, recordCounts: { brandRecords, styleRecords } },
  };
}
