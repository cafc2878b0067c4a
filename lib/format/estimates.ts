import type { FieldKey } from '@/constants/fields';
import type { FormatContext } from '@/lib/format/format-context';
import { getFieldLabel } from '@/lib/format/labels';
import { joinSentenceList } from '@/lib/format/text';
import type { SizeEstimate } from '@/lib/size-estimates';

export const ESTIMATE_SIGN = '≈';

/** Names the inputs and the charts behind estimates: "From foot length, by the ISO 19407 chart." */
export function describeEstimateSources(estimates: SizeEstimate[], format: FormatContext): string {
  const inputKeys = [...new Set(estimates.flatMap((estimate) => estimate.inputKeys))];
  const chartNames = [
    ...new Set(estimates.map(({ chart }) => format.t(`estimates.charts.${chart}`))),
  ];
  return format.t('estimates.source', {
    count: chartNames.length,
    inputs: listFieldNames(inputKeys, format),
    charts: joinSentenceList(chartNames, format),
  });
}

/** Field labels as they read inside a sentence. */
export function listFieldNames(fieldKeys: FieldKey[], format: FormatContext): string {
  const labels = fieldKeys.map((key) => getFieldLabel(key, format.t));
  return joinSentenceList(
    labels.map((label) => label.charAt(0).toLowerCase() + label.slice(1)),
    format,
  );
}
