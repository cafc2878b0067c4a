import { seedEverydayData } from '@/dev/sample-data/everyday';
import { seedFamilyData } from '@/dev/sample-data/family';
import { BENCHMARK_RECORD_COUNTS, seedGeneratedData } from '@/dev/sample-data/generated';
import { seedLongTextData } from '@/dev/sample-data/long-text';
import { seedRecordsToLimit } from '@/dev/sample-data/record-limit';
import type { AppServices } from '@/services/app-services';
import { openDatabase } from '@/services/database/open-database';
import { cacheEntitlement } from '@/services/entitlements';
import type { ServiceContext } from '@/services/service-context';

type Seed = (context: ServiceContext) => Promise<void>;

export const SAMPLE_DATA_SETS: Record<string, (services: AppServices) => Promise<void>> = {
  full: createDataSet(seedEverydayData),
  family: createDataSet(seedEverydayData, seedFamilyData),
  limit: createDataSet(seedEverydayData, seedRecordsToLimit),
  longText: createDataSet(seedLongTextData),
  ...Object.fromEntries(
    BENCHMARK_RECORD_COUNTS.map((recordCount) => [
      `generated${recordCount}`,
      createDataSet(({ db }) => seedGeneratedData(db, recordCount)),
    ]),
  ),
};

/** Seeds with Premium, then leaves the entitlement to the billing fake. */
function createDataSet(...seeds: Seed[]): (services: AppServices) => Promise<void> {
  return async (services) => {
    const db = await openDatabase(await services.openConnection());
    await cacheEntitlement(db, { premiumActive: true, expiresAt: null });
    for (const seed of seeds) await seed({ ...services, db });
    await db.deleteFrom('entitlement').execute();
  };
}
