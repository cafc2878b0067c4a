import { useNavigation } from '@react-navigation/native';

import type { StyleCategory } from '@/constants/records';
import { usePremiumGate } from '@/hooks/use-premium-gate';

type StartingPoint = { category?: StyleCategory; sourceRecordId?: string };

/** Opens the editor for a new styling record, or the Paywall at the free limit. */
export function useNewStyleRecord(profileId: string): (startingPoint: StartingPoint) => void {
  const navigation = useNavigation();
  const requirePremium = usePremiumGate();

  return (startingPoint) => {
    if (requirePremium('styleRecords')) {
      navigation.navigate('StyleRecordEditor', { profileId, ...startingPoint });
    }
  };
}
