import { canCreateRecord, isPremiumActive, type CachedEntitlement } from '@/lib/entitlement';
import type { Entitlement } from '@/services/app-services';
import type { Database } from '@/services/database/tables';
import { PremiumRequiredError, type PremiumFeature } from '@/services/errors';

export type LimitedTable = 'brandRecords' | 'styleRecords';

export async function getCachedEntitlement(db: Database): Promise<CachedEntitlement | null> {
  const row = await db
    .selectFrom('entitlement')
    .select(['premiumActive', 'expiresAt', 'lastCheckedAt'])
    .executeTakeFirst();
  return row ? { ...row, premiumActive: Boolean(row.premiumActive) } : null;
}

export async function cacheEntitlement(
  db: Database,
  entitlement: Entitlement,
  checkedAt = new Date(),
): Promise<void> {
  await db
    .replaceInto('entitlement')
    .values({
      id: 1,
      premiumActive: Number(entitlement.premiumActive),
      expiresAt: entitlement.expiresAt,
      lastCheckedAt: checkedAt.toISOString(),
    })
    .execute();
}

export async function hasPremium(db: Database): Promise<boolean> {
  return isPremiumActive(await getCachedEntitlement(db), new Date());
}

export async function assertPremium(db: Database, feature: PremiumFeature): Promise<void> {
  if (!(await hasPremium(db))) throw new PremiumRequiredError(feature);
}

/** Counts across all profiles. */
export async function countRecords(db: Database, table: LimitedTable): Promise<number> {
  const { recordCount } = await db
    .selectFrom(table)
    .select(({ fn }) => fn.countAll<number>().as('recordCount'))
    .executeTakeFirstOrThrow();
  return recordCount;
}

/** Call it in the transaction that inserts the record, so that two saves cannot both pass. */
export async function assertRecordAllowed(
  transaction: Database,
  table: LimitedTable,
): Promise<void> {
  if (!canCreateRecord(await countRecords(transaction, table), await hasPremium(transaction))) {
    throw new PremiumRequiredError(table);
  }
}
