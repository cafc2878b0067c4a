import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/row-group';
import { RowLayout } from '@/components/ui/row-layout';
import type { MeasurementKey } from '@/constants/fields';
import { isLengthKey, isOpticalKey, isSizeKey } from '@/lib/fields';

export function MeasuringGuide({ fieldKey }: { fieldKey: MeasurementKey }): ReactNode {
  const { t } = useTranslation();
  if (isSizeKey(fieldKey) || isOpticalKey(fieldKey)) return null;
  return (
    <RowGroup>
      <RowLayout
        appearance={{ icon: 'ruler', tone: 'teal' }}
        title={t(isLengthKey(fieldKey) ? 'measurements.howToMeasure' : 'measurements.whereToFind')}
        caption={t(`fields.guides.${fieldKey}`)}
      />
    </RowGroup>
  );
}
