import type { ReactNode } from 'react';

import type { RouteProps } from '@/app/routes';
import { ActiveSubscription } from '@/components/premium/active-subscription';
import { PremiumOffer } from '@/components/premium/premium-offer';
import { useSubscription } from '@/providers/app-data-provider';

export function PaywallScreen({ route }: RouteProps<'Paywall'>): ReactNode {
  const { isPremium } = useSubscription();
  return isPremium ? <ActiveSubscription /> : <PremiumOffer feature={route.params.feature} />;
}
