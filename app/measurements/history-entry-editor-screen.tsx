import type { ReactNode } from 'react';

import type { RouteProps } from '@/app/routes';
import { EditorScreen } from '@/components/layout/editor-screen';
import { ScreenLoader } from '@/components/layout/screen-loader';
import { MeasurementInputs } from '@/components/measurements/measurement-inputs';
import { Notice } from '@/components/ui/notice';
import { useMeasurementForm } from '@/hooks/use-measurement-form';
import {
  useCorrectMeasurement,
  useDeleteMeasurement,
  useMeasurementSnapshot,
} from '@/hooks/use-measurements';
import { useProfile } from '@/hooks/use-profiles';
import { useUnitCheck } from '@/hooks/use-unit-check';
import { formatDate } from '@/lib/format/dates';
import { getFieldLabel } from '@/lib/format/labels';
import type { Measurement } from '@/lib/schemas/measurement';
import { useFormat } from '@/providers/format-provider';

export function HistoryEntryEditorScreen({ route }: RouteProps<'HistoryEntryEditor'>): ReactNode {
  const { t } = useFormat();
  const measurementQuery = useMeasurementSnapshot(route.params.measurementId);
  return (
    <ScreenLoader title={t('common.history')} query={measurementQuery}>
      {(measurement) => <HistoryEntryEditor measurement={measurement} />}
    </ScreenLoader>
  );
}

function HistoryEntryEditor({ measurement }: { measurement: Measurement }): ReactNode {
  const { id, profileId, fieldKey, measuredAt } = measurement;
  const format = useFormat();
  const { t } = format;
  const profile = useProfile(profileId);
  const form = useMeasurementForm(profile, fieldKey, measurement, measuredAt);
  const correctMeasurement = useUnitCheck(profile, measurement, useCorrectMeasurement(measurement));
  const deleteMeasurement = useDeleteMeasurement(id);
  const label = getFieldLabel(fieldKey, t);
  const date = formatDate(measuredAt, format);

  return (
    <EditorScreen
      title={label}
      profileId={profileId}
      form={form}
      isSensitive={measurement.sensitive}
      onSave={correctMeasurement}
      deletion={{
        label: t('measurements.deleteEntry'),
        title: t('measurements.deleteEntryTitle'),
        message: t('measurements.deleteEntryMessage', { name: label, date }),
        onDelete: deleteMeasurement,
      }}
    >
      <Notice icon="history" tone="blue" message={t('measurements.correctionNotice', { date })} />
      <MeasurementInputs form={form} fieldKey={fieldKey} stored={measurement} />
    </EditorScreen>
  );
}
