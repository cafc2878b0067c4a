import type { ReactNode } from 'react';

import type { RouteProps } from '@/app/routes';
import { ActiveSubscription } from '@/components/premium/active-subscription';
import { PremiumOffer } from '@/components/premium/premium-offer';
import { useAppData } from '@/providers/app-data-provider';

export function PaywallScreen({ route }: RouteProps<'Paywall'>): ReactNode {
  const { isPremium } = useAppData().subscription;
  return isPremium ? <ActiveSubscription /> : <PremiumOffer feature={route.params.feature} />;
}
