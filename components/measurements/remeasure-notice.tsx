import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { TextButton } from '@/components/ui/text-button';
import { useAction } from '@/hooks/use-action';
import { useConfirmMeasurement } from '@/hooks/use-measurements';
import type { Measurement } from '@/lib/schemas/measurement';
import { useFormat } from '@/providers/format-provider';

/** Saving an unchanged value adds no row, so a child who has not grown needs this action. */
export function RemeasureNotice({ measurement }: { measurement: Measurement }): ReactNode {
  const { t, today } = useFormat();
  const confirmMeasurement = useAction(useConfirmMeasurement(measurement));
  return (
    <Notice icon="tape-measure" tone="amber" message={t('measurements.remeasureNotice')}>
      <TextButton
        color="amber"
        icon="check"
        label={t('measurements.stillTheSame')}
        onPress={() => confirmMeasurement(today)}
      />
    </Notice>
  );
}
