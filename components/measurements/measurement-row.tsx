import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { ValueRow } from '@/components/values/value-row';
import { useMeasurementActions } from '@/hooks/use-measurement-actions';
import { useOpenEntry } from '@/hooks/use-open-entry';
import { isLengthKey } from '@/lib/fields';
import { formatDate } from '@/lib/format/dates';
import type { FormatContext } from '@/lib/format/format-context';
import { getValueLabel } from '@/lib/format/labels';
import { formatLength, getDisplayUnit } from '@/lib/format/lengths';
import { insertNoBreakSpaces } from '@/lib/format/line-breaks';
import { formatMeasurement } from '@/lib/format/measurements';
import { formatSizeScale } from '@/lib/format/sizes';
import { joinCaption, joinList } from '@/lib/format/text';
import { MASK } from '@/lib/masking';
import { getLength, getRecordedSize, isDueForRemeasuring } from '@/lib/measurements';
import type { Measurement } from '@/lib/schemas/measurement';
import type { Profile } from '@/lib/schemas/profile';
import { useFormat } from '@/providers/format-provider';

type MeasurementRowProps = { profile: Profile; measurement: Measurement };

export function MeasurementRow({ profile, measurement }: MeasurementRowProps): ReactNode {
  const format = useFormat();
  const { t, today } = format;
  const openEntry = useOpenEntry(profile.id);
  const { isMasked, revealValue, copyValue, enlargeValue } = useMeasurementActions(measurement);

  const label = getValueLabel(measurement.fieldKey, t);
  const { value, unit, text } = formatMeasurement(measurement, format);
  const reminder =
    isDueForRemeasuring(measurement, profile, today) && t('measurements.measureAgain');
  const caption = joinCaption([
    !isMasked && formatValueAsTyped(measurement, format),
    describeSource(measurement, format),
  ]);

  return (
    <ValueRow
      label={label}
      caption={
        reminder ? (
          <AppText variant="captionLabel" color="amber">
            {insertNoBreakSpaces(
              joinCaption([reminder, formatDate(measurement.measuredAt, format, 'month')]),
            )}
          </AppText>
        ) : (
          caption
        )
      }
      value={isMasked ? MASK : value}
      unit={isMasked ? null : unit}
      accessibilityLabel={joinList(
        [label, isMasked ? t('common.hidden') : text, ...(reminder ? [reminder] : [])],
        t,
      )}
      isMasked={isMasked}
      onPress={
        isMasked
          ? revealValue
          : () => openEntry({ kind: 'measurement', fieldKey: measurement.fieldKey })
      }
      onCopy={copyValue}
      onEnlarge={enlargeValue}
    />
  );
}

function describeSource(measurement: Measurement, format: FormatContext): string {
  const size = getRecordedSize(measurement);
  if (size) return formatSizeScale(size, format.t);
  const date = formatDate(measurement.measuredAt, format);
  return isLengthKey(measurement.fieldKey)
    ? format.t('measurements.measuredOnDate', { date })
    : date;
}

/** The length in the unit that the user typed, when the row shows it converted. */
function formatValueAsTyped(measurement: Measurement, format: FormatContext): string | null {
  const { fieldKey } = measurement;
  const length = getLength(measurement);
  if (!length || !isLengthKey(fieldKey)) return null;
  if (getDisplayUnit(fieldKey, length.unit, format) === length.unit) return null;
  return formatLength(length, fieldKey, format, length.unit).text;
}
