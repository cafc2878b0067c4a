import type { FieldKey } from '@/constants/fields';
import { BUILT_IN_SCENARIOS } from '@/constants/scenarios';
import { getPreferenceFieldKey, isMeasurementKey, isOpticalKey, isSizeKey } from '@/lib/fields';
import { formatDate } from '@/lib/format/dates';
import type { FormatContext } from '@/lib/format/format-context';
import { getFieldLabel } from '@/lib/format/labels';
import { formatMaskedMeasurement } from '@/lib/format/measurements';
import { joinCaption } from '@/lib/format/text';
import { findMainSize } from '@/lib/measurements';
import type { ProfileValues } from '@/lib/profile-values';
import type { BuiltInScenario, Scenario } from '@/lib/scenarios';
import type { StyleRecord } from '@/lib/schemas/style-record';

export type ScenarioActivity = { brandCount: number; latestStyleRecord: StyleRecord | null };

/** The key value on a scenario's tile, or null while the scenario has nothing to show. */
export function summarizeScenario(
  scenario: Scenario,
  values: ProfileValues,
  activity: ScenarioActivity | undefined,
  format: FormatContext,
): string | null {
  const keyValue = scenario.builtIn ? findKeyValue(scenario, values, format) : undefined;
  const fieldSummary = keyValue ?? summarizeValueCount(scenario.fieldKeys, values, format);
  const brandSummary = activity?.brandCount
    ? format.t('home.brandCount', { count: activity.brandCount })
    : null;

  const summary = joinCaption([fieldSummary, brandSummary]);
  if (summary !== '') return summary;
  return activity?.latestStyleRecord ? formatLatestStyle(activity.latestStyleRecord, format) : null;
}

function findKeyValue(
  scenario: BuiltInScenario,
  values: ProfileValues,
  format: FormatContext,
): string | undefined {
  switch (scenario.id) {
    case 'clothes':
    case 'shoes':
    case 'rings':
      return findShoppingValue(scenario, values, format);
    case 'glasses':
      return findPrescriptionDate(values, format);
    case 'drinks':
      return values.preferences.find(({ category }) => category === 'drink')?.text;
    case 'travel': {
      const { documents } = values;
      const document =
        documents.find(({ expiresAt }) => expiresAt >= format.today) ?? documents.at(-1);
      return (
        document && joinCaption([document.label, formatDate(document.expiresAt, format, 'month')])
      );
    }
    default:
      return undefined;
  }
}

function findShoppingValue(
  scenario: BuiltInScenario,
  { measurements }: ProfileValues,
  format: FormatContext,
): string | undefined {
  const sizes = BUILT_IN_SCENARIOS[scenario.id].sizeCategories.flatMap(
    (category) => findMainSize(measurements, category, format.sizeSystem) ?? [],
  );
  const others = scenario.fieldKeys
    .filter(isMeasurementKey)
    .flatMap((key) => measurements[key] ?? []);
  const [measurement] = [...sizes, ...others];
  if (!measurement) return undefined;

  const text = formatMaskedMeasurement(measurement, format);
  return isSizeKey(measurement.fieldKey)
    ? text
    : `${getFieldLabel(measurement.fieldKey, format.t)} ${text}`;
}

function findPrescriptionDate(
  { measurements }: ProfileValues,
  format: FormatContext,
): string | undefined {
  const latestDate = Object.values(measurements)
    .filter(({ fieldKey }) => isOpticalKey(fieldKey))
    .map(({ measuredAt }) => measuredAt)
    .sort()
    .at(-1);
  return latestDate && format.t('home.updated', { month: formatDate(latestDate, format, 'month') });
}

function summarizeValueCount(
  fieldKeys: FieldKey[],
  values: ProfileValues,
  { t }: FormatContext,
): string | null {
  const count = [
    ...Object.values(values.measurements).map(({ fieldKey }) => fieldKey),
    ...values.preferences.map(({ category }) => getPreferenceFieldKey(category)),
    ...values.details.map(({ key }) => key),
    ...values.documents.map((): FieldKey => 'docExpiry'),
  ].filter((key) => fieldKeys.includes(key)).length;
  return count > 0 ? t('home.valueCount', { count }) : null;
}

function formatLatestStyle({ category, date }: StyleRecord, format: FormatContext): string {
  const isThisYear = date.slice(0, 4) === format.today.slice(0, 4);
  return joinCaption([
    format.t(`common.recordTypes.${category}`),
    formatDate(date, format, isThisYear ? 'dayMonth' : 'date'),
  ]);
}
