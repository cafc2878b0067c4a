import { useNavigation } from '@react-navigation/native';

import { useCopy } from '@/hooks/use-copy';
import { useMask } from '@/hooks/use-mask';
import { getValueLabel } from '@/lib/format/labels';
import { formatMeasurement } from '@/lib/format/measurements';
import { createSizeItem } from '@/lib/full-screen-item';
import { getRecordedSize } from '@/lib/measurements';
import type { Measurement } from '@/lib/schemas/measurement';
import { useFormat } from '@/providers/format-provider';

type MeasurementActions = {
  isMasked: boolean;
  revealValue: () => void;
  copyValue: () => void;
  enlargeValue: () => void;
};

export function useMeasurementActions(measurement: Measurement): MeasurementActions {
  const { fieldKey, profileId, sensitive } = measurement;
  const format = useFormat();
  const navigation = useNavigation();
  const copyText = useCopy();
  const { isMasked, revealValue } = useMask(sensitive ? [fieldKey] : []);
  const { text } = formatMeasurement(measurement, format);
  const size = getRecordedSize(measurement);

  return {
    isMasked,
    revealValue,
    copyValue: () => copyText(text, sensitive),
    enlargeValue: () =>
      navigation.navigate('ValueCard', {
        profileId,
        title: getValueLabel(fieldKey, format.t),
        items: [size ? createSizeItem(size, format.t) : { value: text }],
        isSensitive: sensitive,
      }),
  };
}
