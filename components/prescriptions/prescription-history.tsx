import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui/error-state';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { TextButton } from '@/components/ui/text-button';
import { usePrescriptionHistory } from '@/hooks/use-prescriptions';
import type { CalendarDate } from '@/lib/calendar-date';
import { formatDate } from '@/lib/format/dates';
import { formatPrescriptionLines } from '@/lib/format/prescriptions';
import { joinList } from '@/lib/format/text';
import { useFormat } from '@/providers/format-provider';
import type { LensTarget } from '@/services/prescriptions';

type PrescriptionHistoryProps = LensTarget & { onSelect: (measuredAt: CalendarDate) => void };

export function PrescriptionHistory({ onSelect, ...target }: PrescriptionHistoryProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  const {
    data: history = [],
    isError,
    refetch,
    hasNextPage,
    loadNextPage,
  } = usePrescriptionHistory(target);

  if (isError) return <ErrorState onRetry={() => void refetch()} />;
  if (history.length === 0) return null;

  return (
    <Section title={t('common.history')}>
      <RowGroup>
        {history.map((prescription) => {
          const date = formatDate(prescription.measuredAt, format);
          const lines = formatPrescriptionLines(prescription, format);
          return (
            <ListRow
              key={prescription.measuredAt}
              title={date}
              caption={lines.join('\n')}
              accessibilityLabel={joinList([date, ...lines], format)}
              accessibilityHint={t('common.editHint')}
              onPress={() => onSelect(prescription.measuredAt)}
            />
          );
        })}
      </RowGroup>
      {hasNextPage && <TextButton label={t('measurements.showEarlier')} onPress={loadNextPage} />}
    </Section>
  );
}
