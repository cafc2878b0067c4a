import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '@/hooks/use-go-back';
import { useSnapshotQuery } from '@/hooks/use-service-query';
import { useServices } from '@/providers/services-provider';
import { useToast } from '@/providers/toast-provider';
import type { Entitlement, Plan, PlanId } from '@/services/app-services';
import { listPlans, purchasePlan, restorePurchases } from '@/services/billing';
import { BillingError, type BillingFailure } from '@/services/errors';
import { logError } from '@/services/logging';

/** How a purchase or a restore ended without granting Premium. */
export type CheckoutOutcome =
  BillingFailure | 'failed' | 'nothingToRestore' | 'awaitingApproval' | 'cancelled';

export type Checkout = {
  status: 'idle' | 'waiting' | CheckoutOutcome;
  purchase: (planId: PlanId) => void;
  restore: () => void;
  /** Stops waiting. The store's call cannot be aborted, so a later grant still takes effect. */
  cancel: () => void;
};

export function usePlans(): UseQueryResult<[Plan, ...Plan[]]> {
  return useSnapshotQuery(['plans'], listPlans);
}

/** A grant closes the screen, if it is still open. */
export function useCheckout(): Checkout {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const goBack = useGoBack();
  const [status, setStatus] = useState<Checkout['status']>('idle');
  const awaitedRequestRef = useRef<Promise<Entitlement>>(null);

  function stopWaiting(outcome: CheckoutOutcome): void {
    awaitedRequestRef.current = null;
    setStatus(outcome);
  }

  async function runRequest(
    sendRequest: () => Promise<Entitlement>,
    outcomeWithoutGrant: CheckoutOutcome,
  ): Promise<void> {
    if (awaitedRequestRef.current) return;
    const request = sendRequest();
    awaitedRequestRef.current = request;
    setStatus('waiting');

    const outcome = await request.then(
      ({ premiumActive }) => (premiumActive ? 'granted' : outcomeWithoutGrant),
      toFailureOutcome,
    );
    await queryClient.invalidateQueries();
    if (outcome === 'granted') {
      showToast({ kind: 'success', text: t('premium.activated') });
      goBack();
    } else if (awaitedRequestRef.current === request) stopWaiting(outcome);
  }

  return {
    status,
    purchase: (planId) => void runRequest(() => purchasePlan(services, planId), 'awaitingApproval'),
    restore: () => void runRequest(() => restorePurchases(services), 'nothingToRestore'),
    cancel: () => stopWaiting('cancelled'),
  };
}

function toFailureOutcome(error: unknown): CheckoutOutcome {
  if (error instanceof BillingError) return error.failure;
  logError('Checkout', error);
  return 'failed';
}
