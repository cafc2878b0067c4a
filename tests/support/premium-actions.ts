import { act, screen } from '@testing-library/react-native';

import type { BillingBehaviour } from '@/dev/billing.fake';
import type { TestContext } from '@/tests/support/test-context';

export async function setBillingBehaviour({ billing }: TestContext, behaviour: BillingBehaviour) {
  await act(async () => billing.setBehaviour(behaviour));
}

export function findPremiumRow() {
  return screen.findByRole('button', { name: /^Premium/ });
}
