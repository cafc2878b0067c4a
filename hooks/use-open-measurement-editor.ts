import { useNavigation } from '@react-navigation/native';

import type { MeasurementKey } from '@/constants/fields';
import { isOpticalKey } from '@/lib/fields';
import { getLensType } from '@/lib/optical';

/** A prescription is edited as a whole grid; every other measurement has the one-value editor. */
export function useOpenMeasurementEditor(profileId: string): (fieldKey: MeasurementKey) => void {
  const navigation = useNavigation();
  return (fieldKey) => {
    if (isOpticalKey(fieldKey)) {
      navigation.navigate('PrescriptionEditor', { profileId, lensType: getLensType(fieldKey) });
    } else {
      navigation.navigate('MeasurementEditor', { profileId, fieldKey });
    }
  };
}
