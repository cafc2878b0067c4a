import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { HistorySection } from '@/components/values/history-section';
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
  const query = usePrescriptionHistory(target);

  return (
    <HistorySection
      query={query}
      renderRow={(prescription) => {
        const date = formatDate(prescription.measuredAt, format);
        const lines = formatPrescriptionLines(prescription, format);
        return (
          <ListRow
            key={prescription.measuredAt}
            title={date}
            caption={lines.join('\n')}
            accessibilityLabel={joinList([date, ...lines], t)}
            accessibilityHint={t('common.editHint')}
            onPress={() => onSelect(prescription.measuredAt)}
          />
        );
      }}
    />
  );
}
