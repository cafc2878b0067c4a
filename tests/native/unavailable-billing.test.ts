import { unavailableBilling } from '@/services/device/unavailable-billing';
import { BillingError } from '@/services/errors';

test.each(Object.entries(unavailableBilling))(
  '%s rejects as unavailable',
  async (_name, method) => {
    await expect(method('monthly')).rejects.toStrictEqual(new BillingError('unavailable'));
  },
);
