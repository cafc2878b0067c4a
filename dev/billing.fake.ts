import { addMonths } from 'date-fns/addMonths';

import type { Billing, Entitlement, Plan, PlanId } from '@/services/app-services';
import { BillingError } from '@/services/errors';

export const BILLING_BEHAVIOURS = [
  'succeed',
  'delay',
  'networkError',
  'refuse',
  'unavailable',
] as const;

export type BillingBehaviour = (typeof BILLING_BEHAVIOURS)[number];

export type FakeBilling = Billing & {
  entitlement: Entitlement;
  /** An earlier subscription, which getEntitlement reports only after restore. */
  restorablePlanId: PlanId | null;
  onEntitlementChange?: (entitlement: Entitlement) => void;
  getBehaviour: () => BillingBehaviour;
  /**
   * `delay` keeps calls pending until another behaviour is set, which then decides their result.
   * `refuse` rejects purchase and restore only.
   */
  setBehaviour: (behaviour: BillingBehaviour) => void;
  subscribe: (planId?: PlanId) => void;
  expire: () => void;
};

const PLANS: Plan[] = [
  { id: 'monthly', price: 1.99, currency: 'USD', hasFreeTrial: true },
  { id: 'yearly', price: 14.99, currency: 'USD', hasFreeTrial: false },
];

const PLAN_MONTH_COUNTS: Record<PlanId, number> = { monthly: 1, yearly: 12 };

export function createFakeBilling(): FakeBilling {
  const { getBehaviour, setBehaviour, simulateRequest } = createRequestSimulator();
  const billing: FakeBilling = {
    entitlement: { premiumActive: false, expiresAt: null },
    restorablePlanId: null,
    getBehaviour,
    setBehaviour,
    subscribe(planId = 'monthly') {
      const expiresAt = addMonths(new Date(), PLAN_MONTH_COUNTS[planId]).toISOString();
      billing.entitlement = { premiumActive: true, expiresAt };
      billing.onEntitlementChange?.(billing.entitlement);
    },
    expire() {
      billing.entitlement = { premiumActive: false, expiresAt: new Date().toISOString() };
      billing.restorablePlanId = null;
      billing.onEntitlementChange?.(billing.entitlement);
    },
    async getPlans() {
      await simulateRequest({ isRefusable: false });
      return PLANS;
    },
    async getEntitlement() {
      await simulateRequest({ isRefusable: false });
      return billing.entitlement;
    },
    async purchase(planId) {
      await simulateRequest({ isRefusable: true });
      billing.subscribe(planId);
      return billing.entitlement;
    },
    async restore() {
      await simulateRequest({ isRefusable: true });
      if (billing.restorablePlanId) billing.subscribe(billing.restorablePlanId);
      return billing.entitlement;
    },
  };
  return billing;
}

type RequestSimulator = Pick<FakeBilling, 'getBehaviour' | 'setBehaviour'> & {
  simulateRequest: (request: { isRefusable: boolean }) => Promise<void>;
};

function createRequestSimulator(): RequestSimulator {
  let behaviour: BillingBehaviour = 'succeed';
  const pendingResolvers: (() => void)[] = [];
  return {
    getBehaviour: () => behaviour,
    setBehaviour(nextBehaviour) {
      behaviour = nextBehaviour;
      for (const resolve of pendingResolvers.splice(0)) resolve();
    },
    async simulateRequest({ isRefusable }) {
      while (behaviour === 'delay') {
        await new Promise<void>((resolve) => pendingResolvers.push(resolve));
      }
      if (behaviour === 'networkError') throw new BillingError('network');
      if (behaviour === 'unavailable') throw new BillingError('unavailable');
      if (behaviour === 'refuse' && isRefusable) throw new BillingError('refused');
    },
  };
}
