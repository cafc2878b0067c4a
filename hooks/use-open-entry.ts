import { useNavigation } from '@react-navigation/native';

import type { EntryTarget } from '@/lib/entry-summary';

export function useOpenEntry(profileId: string): (target: EntryTarget) => void {
  const navigation = useNavigation();

  return (target) => {
    const recordId = 'recordId' in target ? target.recordId : undefined;
    switch (target.kind) {
      case 'brandRecord':
        return navigation.navigate('BrandRecordEditor', { profileId, recordId });
      case 'styleRecord':
        return navigation.navigate('StyleRecordEditor', { profileId, recordId });
      case 'document':
        return navigation.navigate('DocumentEditor', { profileId, recordId });
      case 'preference':
        return navigation.navigate('PreferenceEditor', {
          profileId,
          recordId,
          category: target.category,
        });
      case 'detail':
        return navigation.navigate('DetailEditor', {
          profileId,
          recordId,
          detailKey: target.detailKey,
        });
      case 'measurement':
        return navigation.navigate('MeasurementEditor', { profileId, fieldKey: target.fieldKey });
      case 'historyEntry':
        return navigation.navigate('HistoryEntryEditor', { measurementId: target.measurementId });
      case 'prescription':
        return navigation.navigate('PrescriptionEditor', {
          profileId,
          lensType: target.lensType,
          measuredAt: target.measuredAt,
        });
      case 'brand':
        return navigation.navigate('Brand', { profileId, brand: target.brand });
    }
  };
}
