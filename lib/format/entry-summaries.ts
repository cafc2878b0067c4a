import {
  FIELD_CATEGORY_APPEARANCES,
  RECORD_TYPE_APPEARANCES,
  type Appearance,
} from '@/constants/appearance';
import { FIELDS, type FieldKey } from '@/constants/fields';
import type { LensType } from '@/constants/records';
import type { EntrySummary } from '@/lib/entry-summary';
import { formatBrandRecord } from '@/lib/format/brand-records';
import { formatDate } from '@/lib/format/dates';
import { formatDocument, formatDocumentNumber } from '@/lib/format/documents';
import type { FormatContext } from '@/lib/format/format-context';
import { getValueLabel } from '@/lib/format/labels';
import { formatMeasurement } from '@/lib/format/measurements';
import { formatBrandSize } from '@/lib/format/sizes';
import { joinCaption } from '@/lib/format/text';
import { MASK } from '@/lib/masking';
import { EYES, LENS_PARAMETERS, type Eye } from '@/lib/prescription';
import type { BrandRecord } from '@/lib/schemas/brand-record';
import type { DocumentRecord } from '@/lib/schemas/document';
import type { Measurement } from '@/lib/schemas/measurement';
import type { StyleRecord } from '@/lib/schemas/style-record';

export const MEASUREMENT_APPEARANCE: Appearance = { icon: 'tape-measure', tone: 'teal' };
const ALLERGY_APPEARANCE: Appearance = { icon: 'alert', tone: 'red' };
const GIFT_APPEARANCE: Appearance = { icon: 'gift', tone: 'rose' };

export function getFieldAppearance(key: FieldKey): Appearance {
  if (key === 'allergyPreference') return ALLERGY_APPEARANCE;
  if (key === 'giftPreference') return GIFT_APPEARANCE;

  const field = FIELDS[key];
  if (field.valueType === 'length') return MEASUREMENT_APPEARANCE;
  if (field.valueType !== 'size') return FIELD_CATEGORY_APPEARANCES[field.category];
  return RECORD_TYPE_APPEARANCES[field.sizeCategory === 'dresses' ? 'outfit' : field.sizeCategory];
}

export function summarizeBrandRecord(record: BrandRecord, { t }: FormatContext): EntrySummary {
  return {
    id: record.id,
    target: { kind: 'brandRecord', recordId: record.id },
    appearance: RECORD_TYPE_APPEARANCES[record.itemType],
    title: record.brand,
    accessory: { kind: 'value', value: formatBrandSize(record, t, 'short'), unit: null },
    clipboard: { text: formatBrandRecord(record, t), isSensitive: false },
  };
}

export function summarizeStyleRecord(
  { id, category, satisfaction }: StyleRecord,
  { t }: FormatContext,
): EntrySummary {
  return {
    id,
    target: { kind: 'styleRecord', recordId: id },
    appearance: RECORD_TYPE_APPEARANCES[category],
    title: t(`common.recordTypes.${category}`),
    accessory: satisfaction === null ? undefined : { kind: 'rating', satisfaction },
  };
}

export function summarizeMeasurement(
  measurement: Measurement,
  format: FormatContext,
): EntrySummary {
  const { id, fieldKey, sensitive } = measurement;
  const { value, unit, text } = formatMeasurement(measurement, format, 'short');
  return {
    id,
    target: { kind: 'measurement', fieldKey },
    appearance: getFieldAppearance(fieldKey),
    title: getValueLabel(fieldKey, format.t),
    accessory: sensitive ? { kind: 'mask' } : { kind: 'value', value: unit ? value : text, unit },
    clipboard: { text: formatMeasurement(measurement, format).text, isSensitive: sensitive },
  };
}

export function summarizeDocument(document: DocumentRecord, format: FormatContext): EntrySummary {
  return {
    id: document.id,
    target: { kind: 'document', recordId: document.id },
    appearance: FIELD_CATEGORY_APPEARANCES.documents,
    title: document.label,
    caption: joinCaption([formatDocumentNumber(document), formatDate(document.expiresAt, format)]),
    accessory: { kind: 'expiry', document },
    clipboard: { text: formatDocument(document, format), isSensitive: true },
  };
}

/** The caption has the power of each eye, or else the number of values. */
export function summarizePrescription(
  lensType: LensType,
  measurements: Measurement[],
  format: FormatContext,
): EntrySummary {
  const { t } = format;
  const [powerKeys] = LENS_PARAMETERS[lensType];
  const formatPower = (eye: Eye): string | undefined => {
    const power = measurements.find(({ fieldKey }) => fieldKey === powerKeys[eye]);
    return power && t(`timeline.${eye}Power`, { power: formatMeasurement(power, format).text });
  };
  const powers = joinCaption(EYES.map(formatPower));

  return {
    id: lensType,
    target: { kind: 'prescription', lensType },
    appearance: FIELD_CATEGORY_APPEARANCES.eyes,
    title: t(`fields.lensTypes.${lensType}`),
    caption: measurements.some(({ sensitive }) => sensitive)
      ? MASK
      : powers || t('timeline.valueCount', { count: measurements.length }),
  };
}
