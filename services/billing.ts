import { isCheckedSince, isPremiumActive } from '@/lib/entitlement';
import type { Entitlement, Plan, PlanId } from '@/services/app-services';
import type { Database } from '@/services/database/tables';
import { cacheEntitlement, getCachedEntitlement } from '@/services/entitlements';
import { BillingError } from '@/services/errors';
import type { ServiceContext } from '@/services/service-context';

type BillingContext = Pick<ServiceContext, 'db' | 'billing'>;

export async function listPlans({ billing }: BillingContext): Promise<[Plan, ...Plan[]]> {
  const [firstPlan, ...otherPlans] = await billing.getPlans();
  if (!firstPlan) throw new BillingError('unavailable');
  return [firstPlan, ...otherPlans];
}

/** Resolves to whether the Premium status or its expiry changed. */
export async function refreshEntitlement({ db, billing }: BillingContext): Promise<boolean> {
  const requestedAt = new Date();
  return cacheUnlessSuperseded(db, await billing.getEntitlement(), requestedAt);
}

export function purchasePlan(
  { db, billing }: BillingContext,
  planId: PlanId,
): Promise<Entitlement> {
  return requestPremium(db, () => billing.purchase(planId));
}

export function restorePurchases({ db, billing }: BillingContext): Promise<Entitlement> {
  return requestPremium(db, () => billing.restore());
}

/** A grant is dated at its completion, so it supersedes every refresh that began before then. */
async function requestPremium(
  db: Database,
  sendRequest: () => Promise<Entitlement>,
): Promise<Entitlement> {
  const requestedAt = new Date();
  const entitlement = await sendRequest();
  if (entitlement.premiumActive) await cacheEntitlement(db, entitlement);
  else await cacheUnlessSuperseded(db, entitlement, requestedAt);
  return entitlement;
}

function cacheUnlessSuperseded(
  db: Database,
  entitlement: Entitlement,
  requestedAt: Date,
): Promise<boolean> {
  return db.transaction().execute(async (transaction) => {
    const cached = await getCachedEntitlement(transaction);
    const now = new Date();
    if (isCheckedSince(cached, requestedAt, now)) return false;

    await cacheEntitlement(transaction, entitlement, requestedAt);
    return (
      entitlement.premiumActive !== isPremiumActive(cached, now) ||
      entitlement.premiumActive !== (cached?.premiumActive ?? false) ||
      entitlement.expiresAt !== (cached?.expiresAt ?? null)
    );
  });
}
