import { useState, type ReactNode } from 'react';

import type { RouteProps } from '@/app/routes';
import { FormSensitiveSwitch } from '@/components/form/form-sensitive-switch';
import { EditorScreen } from '@/components/layout/editor-screen';
import { ScreenLoader } from '@/components/layout/screen-loader';
import { MeasurementHistory } from '@/components/measurements/measurement-history';
import { MeasurementInputs } from '@/components/measurements/measurement-inputs';
import { MeasuringGuide } from '@/components/measurements/measuring-guide';
import { RemeasureNotice } from '@/components/measurements/remeasure-notice';
import { SIZE_FIELDS } from '@/constants/fields';
import { useMeasurementForm } from '@/hooks/use-measurement-form';
import { useRemoveMeasurementField, useSaveMeasurement } from '@/hooks/use-measurements';
import { useProfileValues } from '@/hooks/use-profile-entries';
import { useProfile } from '@/hooks/use-profiles';
import { useUnitCheck } from '@/hooks/use-unit-check';
import { getNewEntryDate, getToday } from '@/lib/calendar-date';
import { isSizeKey } from '@/lib/fields';
import { getFieldLabel, getValueLabel } from '@/lib/format/labels';
import { isDueForRemeasuring } from '@/lib/measurements';
import type { CurrentMeasurements } from '@/lib/schemas/measurement';
import { getEmptySizeKeys } from '@/lib/size-keys';
import { useFormat } from '@/providers/format-provider';
import type { FieldTarget } from '@/services/measurements';

export function MeasurementEditorScreen({
  route: { params },
}: RouteProps<'MeasurementEditor'>): ReactNode {
  const { t } = useFormat();
  const valuesQuery = useProfileValues(params.profileId);
  return (
    <ScreenLoader title={getValueLabel(params.fieldKey, t)} query={valuesQuery}>
      {({ measurements }) => <MeasurementEditor {...params} measurements={measurements} />}
    </ScreenLoader>
  );
}

type MeasurementEditorProps = FieldTarget & { measurements: CurrentMeasurements };

function MeasurementEditor({
  profileId,
  fieldKey,
  measurements,
}: MeasurementEditorProps): ReactNode {
  const { t } = useFormat();
  const profile = useProfile(profileId);
  const current = measurements[fieldKey];
  const label = getFieldLabel(fieldKey, t);

  // Fixed at mount, so that midnight or the save itself does not change the open form.
  const [today] = useState(getToday);
  const [newSizeKeys] = useState(() =>
    isSizeKey(fieldKey) && !current
      ? getEmptySizeKeys(measurements, SIZE_FIELDS[fieldKey].sizeCategory)
      : undefined,
  );

  const measuredAt = getNewEntryDate(current?.measuredAt, today);
  const form = useMeasurementForm(profile, fieldKey, current, measuredAt);
  const saveMeasurement = useUnitCheck(profile, current, useSaveMeasurement(profileId));
  const removeField = useRemoveMeasurementField({ profileId, fieldKey });

  return (
    <EditorScreen
      title={newSizeKeys ? getValueLabel(fieldKey, t) : label}
      profileId={profileId}
      form={form}
      isSensitive={current?.sensitive}
      onSave={saveMeasurement}
      deletion={
        current && {
          label: t('measurements.remove'),
          title: t('measurements.removeTitle'),
          message: t('measurements.removeMessage', { name: label }),
          onDelete: removeField,
        }
      }
    >
      {current && isDueForRemeasuring(current, profile, today) && (
        <RemeasureNotice measurement={current} />
      )}
      <MeasurementInputs form={form} fieldKey={fieldKey} stored={current} sizeKeys={newSizeKeys} />
      <MeasuringGuide fieldKey={fieldKey} />
      {current && <MeasurementHistory profileId={profileId} fieldKey={fieldKey} />}
      <FormSensitiveSwitch control={form.control} name="sensitive" />
    </EditorScreen>
  );
}
