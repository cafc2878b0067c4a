import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { HistoryPlot } from '@/components/measurements/history-plot';
import { AppText } from '@/components/ui/app-text';
import { ErrorState } from '@/components/ui/error-state';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { TextButton } from '@/components/ui/text-button';
import { useMeasurementHistory } from '@/hooks/use-measurements';
import { formatDate } from '@/lib/format/dates';
import { formatMeasurement } from '@/lib/format/measurements';
import { getLengthTrend } from '@/lib/length-trend';
import { useFormat } from '@/providers/format-provider';
import type { FieldTarget } from '@/services/measurements';

export function MeasurementHistory({ profileId, fieldKey }: FieldTarget): ReactNode {
  const format = useFormat();
  const { t } = format;
  const navigation = useNavigation();
  const {
    data: history = [],
    isError,
    refetch,
    hasNextPage,
    loadNextPage,
  } = useMeasurementHistory({ profileId, fieldKey });

  if (isError) return <ErrorState onRetry={() => void refetch()} />;
  if (history.length === 0) return null;

  const trend = getLengthTrend(history, format);
  return (
    <Section
      title={t('common.history')}
      trailing={trend && <Pill tone="green" label={trend.changeText} />}
    >
      {trend && <HistoryPlot points={trend.points} />}
      <RowGroup>
        {history.map((measurement) => (
          <ListRow
            key={measurement.id}
            title={formatDate(measurement.measuredAt, format)}
            accessibilityHint={t('common.editHint')}
            trailing={
              <AppText variant="label">{formatMeasurement(measurement, format).text}</AppText>
            }
            onPress={() =>
              navigation.navigate('HistoryEntryEditor', { measurementId: measurement.id })
            }
          />
        ))}
      </RowGroup>
      {hasNextPage && <TextButton label={t('measurements.showEarlier')} onPress={loadNextPage} />}
    </Section>
  );
}
