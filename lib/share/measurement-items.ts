import { SIZE_CATEGORIES, type SizeCategory, type SizingGroup } from '@/constants/sizes';
import { getSizeKeys, MEASUREMENT_KEYS } from '@/lib/fields';
import type { FormatContext } from '@/lib/format/format-context';
import { getValueLabel } from '@/lib/format/labels';
import { formatMeasurement } from '@/lib/format/measurements';
import { formatSize, formatSizeScale } from '@/lib/format/sizes';
import { joinList } from '@/lib/format/text';
import { MASK } from '@/lib/masking';
import { getRecordedSize } from '@/lib/measurements';
import { getReferenceSizes } from '@/lib/reference-sizes';
import type { CurrentMeasurements, Measurement } from '@/lib/schemas/measurement';
import { listPrescriptionItems, PRESCRIPTION_TABLE_KEYS } from '@/lib/share/prescription-items';
import { chooseValueLayout, type FieldItem, type ItemLayout } from '@/lib/share/share-item';

export function listMeasurementItems(
  measurements: CurrentMeasurements,
  sizingGroup: SizingGroup | null,
  format: FormatContext,
): FieldItem[] {
  return [
    ...MEASUREMENT_KEYS.filter((key) => !PRESCRIPTION_TABLE_KEYS.includes(key))
      .flatMap((key) => measurements[key] ?? [])
      .map((measurement) => createMeasurementItem(measurement, format)),
    ...listPrescriptionItems(measurements, format),
    ...SIZE_CATEGORIES.flatMap(
      (category) => createEstimateItem(measurements, category, sizingGroup, format) ?? [],
    ),
  ];
}

function createMeasurementItem(measurement: Measurement, format: FormatContext): FieldItem {
  const { fieldKey, sensitive } = measurement;
  return {
    id: fieldKey,
    fieldKeys: [fieldKey],
    label: getValueLabel(fieldKey, format.t),
    text: formatMeasurement(measurement, format).text,
    maskedText: sensitive ? MASK : undefined,
    layout: getMeasurementLayout(measurement, format),
  };
}

/** A size's scale moves to the tile's caption, so that the size itself stands out. */
function getMeasurementLayout(measurement: Measurement, format: FormatContext): ItemLayout {
  const { t } = format;
  const label = getValueLabel(measurement.fieldKey, t);
  const { text } = formatMeasurement(measurement, format);
  const size = getRecordedSize(measurement);
  if (!size || text === size.sizeLabel) return chooseValueLayout(label, text);

  const scale = formatSizeScale(size, t);
  return chooseValueLayout(t('share.items.scaledSize', { label, scale }), size.sizeLabel);
}

/** One item holds a category's estimates in every system. It is optional beside a recorded size. */
function createEstimateItem(
  measurements: CurrentMeasurements,
  category: SizeCategory,
  sizingGroup: SizingGroup | null,
  format: FormatContext,
): FieldItem | null {
  const { t } = format;
  const estimates = getReferenceSizes(measurements, category, sizingGroup);
  if (estimates.length === 0) return null;

  const fieldKeys = getSizeKeys(category);
  const sizes = estimates.map((estimate) => formatSize(estimate, t));
  return {
    id: `estimate:${category}`,
    fieldKeys,
    label: t(`sizes.categories.${category}`),
    caption: t('estimates.badge'),
    text: t('estimates.markedSize', { size: joinList(sizes, format.t) }),
    maskedText: estimates.some(({ sensitiveKeys }) => sensitiveKeys.length > 0) ? MASK : undefined,
    isOptional: fieldKeys.some((key) => measurements[key]),
    layout: { kind: 'estimate' },
  };
}
