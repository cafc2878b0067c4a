import { useNavigation } from '@react-navigation/native';

import { canCreateRecord } from '@/lib/entitlement';
import { useSubscription } from '@/providers/app-data-provider';
import type { PremiumFeature } from '@/services/errors';

/** Returns whether the feature can be used now, and opens the Paywall when it cannot. */
export function usePremiumGate(): (feature: PremiumFeature) => boolean {
  const navigation = useNavigation();
  const { isPremium, recordCounts } = useSubscription();

  return (feature) => {
    const isAllowed =
      feature === 'brandRecords' || feature === 'styleRecords'
        ? canCreateRecord(recordCounts[feature], isPremium)
        : isPremium;
    if (!isAllowed) navigation.navigate('Paywall', { feature });
    return isAllowed;
  };
}
