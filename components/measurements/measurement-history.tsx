import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { HistoryPlot } from '@/components/measurements/history-plot';
import { AppText } from '@/components/ui/app-text';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { HistorySection } from '@/components/values/history-section';
import { useMeasurementHistory } from '@/hooks/use-measurements';
import { formatDate } from '@/lib/format/dates';
import { formatMeasurement } from '@/lib/format/measurements';
import { getLengthTrend } from '@/lib/length-trend';
import { useFormat } from '@/providers/format-provider';
import type { FieldTarget } from '@/services/measurements';

export function MeasurementHistory({ profileId, fieldKey }: FieldTarget): ReactNode {
  const format = useFormat();
  const navigation = useNavigation();
  const query = useMeasurementHistory({ profileId, fieldKey });
  const trend = query.data && getLengthTrend(query.data, format);

  return (
    <HistorySection
      query={query}
      trailing={trend && <Pill tone="green" label={trend.changeText} />}
      renderRow={(measurement) => (
        <ListRow
          key={measurement.id}
          title={formatDate(measurement.measuredAt, format)}
          accessibilityHint={format.t('common.editHint')}
          trailing={
            <AppText variant="label">{formatMeasurement(measurement, format).text}</AppText>
          }
          onPress={() =>
            navigation.navigate('HistoryEntryEditor', { measurementId: measurement.id })
          }
        />
      )}
    >
      {trend && <HistoryPlot points={trend.points} />}
    </HistorySection>
  );
}
