import type { ReactNode } from 'react';

import { CheckboxRow } from '@/components/ui/checkbox-row';
import type { MeasurementKey } from '@/constants/fields';
import { useAction } from '@/hooks/use-action';
import { useSelectWidgetField } from '@/hooks/use-widget';
import { getFieldLabel } from '@/lib/format/labels';
import { formatMaskedMeasurement } from '@/lib/format/measurements';
import type { Measurement } from '@/lib/schemas/measurement';
import { useAppData } from '@/providers/app-data-provider';
import { useFormat } from '@/providers/format-provider';

type WidgetFieldRowProps = { fieldKey: MeasurementKey; measurement?: Measurement };

export function WidgetFieldRow({ fieldKey, measurement }: WidgetFieldRowProps): ReactNode {
  const format = useFormat();
  const { widgetFieldKeys } = useAppData().settings;
  const selectField = useAction(useSelectWidgetField());

  return (
    <CheckboxRow
      title={getFieldLabel(fieldKey, format.t)}
      caption={measurement?.sensitive ? format.t('settings.widget.sensitiveCaption') : undefined}
      value={measurement && formatMaskedMeasurement(measurement, format, 'short')}
      isSelected={widgetFieldKeys.includes(fieldKey)}
      onChange={(isSelected) => selectField(fieldKey, isSelected)}
    />
  );
}
