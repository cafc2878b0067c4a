import { useNavigation } from '@react-navigation/native';

import type { ItemType, StyleCategory } from '@/constants/records';
import { usePremiumGate } from '@/hooks/use-premium-gate';

type BrandDefaults = { itemType?: ItemType; sourceRecordId?: string };
type StyleDefaults = { category?: StyleCategory; sourceRecordId?: string };

/** Opens the editor for a new brand record, or the Paywall at the free limit. */
export function useNewBrandRecord(profileId: string): (defaults?: BrandDefaults) => void {
  const navigation = useNavigation();
  const requirePremium = usePremiumGate();

  return (defaults) => {
    if (requirePremium('brandRecords')) {
      navigation.navigate('BrandRecordEditor', { profileId, ...defaults });
    }
  };
}

/** Opens the editor for a new styling record, or the Paywall at the free limit. */
export function useNewStyleRecord(profileId: string): (defaults?: StyleDefaults) => void {
  const navigation = useNavigation();
  const requirePremium = usePremiumGate();

  return (defaults) => {
    if (requirePremium('styleRecords')) {
      navigation.navigate('StyleRecordEditor', { profileId, ...defaults });
    }
  };
}
