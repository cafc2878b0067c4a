import type { TFunction } from 'i18next';

import type { MeasurementKey } from '@/constants/fields';
import { MAX_WIDGET_FIELD_COUNT } from '@/constants/limits';
import { isWidgetFieldKey } from '@/lib/fields';
import type { FormatContext } from '@/lib/format/format-context';
import { getValueLabel } from '@/lib/format/labels';
import { formatMeasurement } from '@/lib/format/measurements';
import { EMPTY_VALUE } from '@/lib/format/text';
import type { CurrentMeasurements } from '@/lib/schemas/measurement';

/** Widgets cannot translate or format, so `label` and `value` are final text. */
export type WidgetRow = { fieldKey: string; label: string; value: string };

export type WidgetContent = {
  rows: WidgetRow[];
  /** Shown under a dash when `rows` is empty. */
  emptyHint: string;
};

export type WidgetRefusal = 'sensitive' | 'limitReached';

const SHORT_LABEL_KEYS = [
  'shoulderWidth',
  'sleeveLength',
  'ringCircumference',
  'bottomSizeJeans',
] as const satisfies MeasurementKey[];

/** Shows recorded values only: a missing or sensitive one becomes a dash, never an estimate. */
export function buildWidgetContent(
  fieldKeys: MeasurementKey[],
  measurements: CurrentMeasurements,
  format: FormatContext,
): WidgetContent {
  const rows = fieldKeys.map((fieldKey) => {
    const measurement = measurements[fieldKey];
    const value =
      measurement && !measurement.sensitive
        ? formatMeasurement(measurement, format, 'short').text
        : EMPTY_VALUE;
    return { fieldKey, label: getWidgetLabel(fieldKey, format.t), value };
  });
  return { rows, emptyHint: format.t('settings.widget.emptyHint') };
}

/** Returns why fieldKey cannot be added to selectedKeys, or null when it can. */
export function getWidgetRefusal(
  fieldKey: MeasurementKey,
  selectedKeys: MeasurementKey[],
  measurements: CurrentMeasurements,
): WidgetRefusal | null {
  if (measurements[fieldKey]?.sensitive) return 'sensitive';
  return selectedKeys.length >= MAX_WIDGET_FIELD_COUNT ? 'limitReached' : null;
}

export function formatWidgetSelection(selectedCount: number, t: TFunction): string {
  return selectedCount === 0
    ? t('settings.widget.noneChosen')
    : t('settings.widget.chosenCount', { selectedCount, limit: MAX_WIDGET_FIELD_COUNT });
}

/** Widgets are visible without unlocking, so every store calls this before it writes. */
export function assertWidgetContent(content: { rows: readonly { fieldKey: string }[] }): void {
  const rowCount = content.rows.length;
  if (rowCount > MAX_WIDGET_FIELD_COUNT) {
    throw new RangeError(
      `Widget content has too many rows: rowCount=${rowCount}, maximum=${MAX_WIDGET_FIELD_COUNT}`,
    );
  }

  const disallowedRow = content.rows.find((row) => !isWidgetFieldKey(row.fieldKey));
  if (disallowedRow) {
    throw new Error(`Widget field is not in the allow-list: fieldKey=${disallowedRow.fieldKey}`);
  }
}

function getWidgetLabel(fieldKey: MeasurementKey, t: TFunction): string {
  const shortLabelKey = SHORT_LABEL_KEYS.find((key) => key === fieldKey);
  return shortLabelKey
    ? t(`settings.widget.shortLabels.${shortLabelKey}`)
    : getValueLabel(fieldKey, t);
}
