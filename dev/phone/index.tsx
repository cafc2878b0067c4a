import { registerRootComponent } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import type { ReactElement } from 'react';

import { App } from '@/app/app';
import { BILLING_BEHAVIOURS, createFakeBilling } from '@/dev/billing.fake';
import { createDeviceServices } from '@/services/device/device-services';

const billing = createFakeBilling();
const services = { ...createDeviceServices(), billing };

registerDevMenuItems([
  ...BILLING_BEHAVIOURS.map((behaviour) => ({
    name: `Billing: ${behaviour}`,
    callback: () => billing.setBehaviour(behaviour),
  })),
  { name: 'Billing: expire the subscription', callback: billing.expire },
]).catch(console.error);

function PhoneRoot(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(PhoneRoot);
