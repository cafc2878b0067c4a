import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConversionTable } from '@/components/converter/conversion-table';
import { LabelStepper } from '@/components/converter/label-stepper';
import { FormCard } from '@/components/form/form-card';
import { Notice } from '@/components/ui/notice';
import { SIZE_FIELDS, type SizeKey } from '@/constants/fields';
import type { SizingGroup } from '@/constants/sizes';
import { getInitialLabel, listConversionRows } from '@/lib/conversion-rows';
import type { CurrentMeasurements } from '@/lib/schemas/measurement';
import { listSizeLabels } from '@/lib/size-conversion';

/** children is the system picker, which shares the input's card. */
type LabelConverterProps = PropsWithChildren<{
  sizeKey: SizeKey;
  sizingGroup: SizingGroup | null;
  measurements: CurrentMeasurements;
}>;

export function LabelConverter({
  sizeKey,
  sizingGroup,
  measurements,
  children,
}: LabelConverterProps): ReactNode {
  const { t } = useTranslation();
  const { sizeCategory: category, system } = SIZE_FIELDS[sizeKey];
  const labels = listSizeLabels(category, system, sizingGroup);
  // Each chart keeps its own text, so a change of system never reinterprets a label.
  const chartId = `${sizeKey}.${sizingGroup}`;
  const [textByChart, setTextByChart] = useState<Record<string, string>>({});
  const sizeLabel = textByChart[chartId] ?? getInitialLabel(labels, measurements[sizeKey]);

  const size = { category, system, sizeLabel, sizingGroup };
  const rows = listConversionRows(size, measurements);
  return (
    <>
      <FormCard>
        {children}
        <LabelStepper
          labels={labels}
          text={sizeLabel}
          onChange={(text) => setTextByChart({ ...textByChart, [chartId]: text })}
        />
      </FormCard>
      {rows.length > 0 ? (
        <ConversionTable size={size} rows={rows} />
      ) : (
        <Notice
          icon="information-outline"
          tone="amber"
          message={t('converter.unknownLabel', { first: labels[0], last: labels.at(-1) })}
        />
      )}
    </>
  );
}
