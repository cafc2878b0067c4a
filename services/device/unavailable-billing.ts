import type { Billing } from '@/services/app-services';
import { BillingError } from '@/services/errors';

/** No store is connected, so no call grants Premium. */
export const unavailableBilling: Billing = {
  getPlans: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
};

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BillingError('unavailable'));
}
