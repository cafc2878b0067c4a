import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useAppStateChange } from '@/hooks/use-app-state-change';
import { useSubscription } from '@/providers/app-data-provider';
import { useServices } from '@/providers/services-provider';
import { refreshEntitlement } from '@/services/billing';
import { hasPremium } from '@/services/entitlements';
import { BillingError } from '@/services/errors';
import { logError } from '@/services/logging';

/** Asks the store at launch and on each return to the foreground. No screen waits for it. */
export function useEntitlementRefresh(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const { isPremium } = useSubscription();

  async function checkCacheAge(): Promise<void> {
    if ((await hasPremium(services.db)) !== isPremium) await queryClient.invalidateQueries();
  }

  async function checkStore(): Promise<void> {
    const hasChanged = await refreshEntitlement(services);
    if (hasChanged) await queryClient.invalidateQueries();
  }

  const checkStoreAtLaunch = useEffectEvent(checkStore);
  useEffect(() => {
    checkStoreAtLaunch().catch(logUnexpectedError);
  }, []);

  useAppStateChange((state) => {
    if (state !== 'active') return;
    // Independent, because the store's call may fail or never settle.
    checkCacheAge().catch(logUnexpectedError);
    checkStore().catch(logUnexpectedError);
  });
}

/** An unreachable store is normal for an offline app: the cache stays as it is. */
function logUnexpectedError(error: unknown): void {
  if (!(error instanceof BillingError)) logError('Entitlement refresh', error);
}
