import { FREE_RECORD_LIMIT } from '@/constants/limits';

export type CachedEntitlement = {
  premiumActive: boolean;
  expiresAt: string | null;
  lastCheckedAt: string;
};

const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

/** A lastCheckedAt in the future counts by its distance too, so a clock set back is bounded. */
export function isPremiumActive(entitlement: CachedEntitlement | null, now: Date): boolean {
  if (!entitlement?.premiumActive) return false;
  return Math.abs(now.getTime() - Date.parse(entitlement.lastCheckedAt)) <= CACHE_LIFETIME_MS;
}

export function canCreateRecord(recordCount: number, isPremium: boolean): boolean {
  return isPremium || recordCount < FREE_RECORD_LIMIT;
}

/** Whether the cache holds an answer from after requestedAt. A future one means a changed clock. */
export function isCheckedSince(
  entitlement: CachedEntitlement | null,
  requestedAt: Date,
  now: Date,
): boolean {
  if (!entitlement) return false;
  const lastCheckedMs = Date.parse(entitlement.lastCheckedAt);
  return lastCheckedMs > requestedAt.getTime() && lastCheckedMs <= now.getTime();
}
