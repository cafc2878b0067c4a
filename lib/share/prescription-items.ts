import type { MeasurementKey, OpticalKey } from '@/constants/fields';
import { LENS_TYPES } from '@/constants/records';
import type { FormatContext } from '@/lib/format/format-context';
import { formatMeasurement } from '@/lib/format/measurements';
import { formatPrescriptionDate } from '@/lib/format/prescriptions';
import { formatLabelledValue, joinList } from '@/lib/format/text';
import { MASK } from '@/lib/masking';
import {
  EYES,
  findCurrentPrescription,
  LENS_PARAMETERS,
  type LensParameter,
} from '@/lib/prescription';
import type { CurrentMeasurements } from '@/lib/schemas/measurement';
import type { FieldItem, TableLayout } from '@/lib/share/share-item';

export const PRESCRIPTION_TABLE_KEYS: MeasurementKey[] = Object.values(LENS_PARAMETERS)
  .flat()
  .flatMap(getColumnKeys);

/** A prescription is one item, because part of one would mislead an optician. */
export function listPrescriptionItems(
  measurements: CurrentMeasurements,
  format: FormatContext,
): FieldItem[] {
  return LENS_TYPES.flatMap((lensType) => {
    const fieldKeys = LENS_PARAMETERS[lensType].flatMap(getColumnKeys);
    const prescription = findCurrentPrescription(measurements, lensType);
    if (!prescription || !fieldKeys.some((key) => key in measurements)) return [];

    const table: TableLayout = {
      kind: 'table',
      caption: formatPrescriptionDate(prescription, format),
      ...buildGrid(LENS_PARAMETERS[lensType], measurements, format),
    };
    return {
      id: `prescription:${lensType}`,
      fieldKeys,
      label: format.t(`fields.lensTypes.${lensType}`),
      text: formatTable(table, format),
      maskedText: fieldKeys.some((key) => measurements[key]?.sensitive) ? MASK : undefined,
      layout: table,
    };
  });
}

function getColumnKeys({ right, left }: LensParameter): OpticalKey[] {
  return [right, left];
}

/** Leaves out each column and each eye that has no value. */
function buildGrid(
  allColumns: LensParameter[],
  measurements: CurrentMeasurements,
  format: FormatContext,
): Pick<TableLayout, 'columns' | 'rows'> {
  const columns = allColumns.filter(({ right, left }) => measurements[right] ?? measurements[left]);
  const rows = EYES.map((eye) => ({
    label: format.t(`share.prescription.eyes.${eye}`),
    cells: columns.map((column) => {
      const measurement = measurements[column[eye]];
      return measurement ? formatMeasurement(measurement, format).text : null;
    }),
  }));
  return {
    columns: columns.map(({ name }) => format.t(`profileData.prescription.codes.${name}`)),
    rows: rows.filter(({ cells }) => cells.some((cell) => cell !== null)),
  };
}

function formatTable({ caption, columns, rows }: TableLayout, format: FormatContext): string {
  const { t } = format;
  const lines = rows.map(({ label, cells }) => {
    const values = cells.flatMap((value, index) =>
      value === null ? [] : t('share.prescription.cell', { column: columns[index], value }),
    );
    return formatLabelledValue(label, joinList(values, t), t);
  });
  return [...lines, caption].join('\n');
}
