import type { MeasurementKey, OpticalKey } from '@/constants/fields';
import { formatDate } from '@/lib/format/dates';
import type { FormatContext } from '@/lib/format/format-context';
import { formatMeasurement } from '@/lib/format/measurements';
import { joinList } from '@/lib/format/text';
import { MASK } from '@/lib/masking';
import { getKeys } from '@/lib/object-keys';
import type { LensType } from '@/lib/optical';
import type { CurrentMeasurements } from '@/lib/schemas/measurement';
import type { FieldItem, TableLayout } from '@/lib/share/share-item';

const EYES = ['right', 'left'] as const;

type Column = Record<(typeof EYES)[number], OpticalKey> & {
  name: 'sphere' | 'cylinder' | 'axis' | 'add' | 'power' | 'baseCurve' | 'diameter';
};

const COLUMNS: Record<LensType, Column[]> = {
  glasses: [
    { name: 'sphere', right: 'sphereRight', left: 'sphereLeft' },
    { name: 'cylinder', right: 'cylinderRight', left: 'cylinderLeft' },
    { name: 'axis', right: 'axisRight', left: 'axisLeft' },
    { name: 'add', right: 'addRight', left: 'addLeft' },
  ],
  contacts: [
    { name: 'power', right: 'contactPowerRight', left: 'contactPowerLeft' },
    { name: 'baseCurve', right: 'contactBaseCurveRight', left: 'contactBaseCurveLeft' },
    { name: 'diameter', right: 'contactDiameterRight', left: 'contactDiameterLeft' },
  ],
};

export const PRESCRIPTION_TABLE_KEYS: MeasurementKey[] = Object.values(COLUMNS)
  .flat()
  .flatMap(getColumnKeys);

/** A prescription is one item, because part of one would mislead an optician. */
export function listPrescriptionItems(
  measurements: CurrentMeasurements,
  format: FormatContext,
): FieldItem[] {
  return getKeys(COLUMNS).flatMap((lensType) => {
    const fieldKeys = COLUMNS[lensType].flatMap(getColumnKeys);
    const dates = fieldKeys.flatMap((key) => measurements[key]?.measuredAt ?? []);
    const latestDate = dates.sort().at(-1);
    if (latestDate === undefined) return [];

    const table: TableLayout = {
      kind: 'table',
      caption: format.t('measurements.measuredOnDate', { date: formatDate(latestDate, format) }),
      ...buildGrid(COLUMNS[lensType], measurements, format),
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

function getColumnKeys({ right, left }: Column): OpticalKey[] {
  return [right, left];
}

/** Leaves out each column and each eye that has no value. */
function buildGrid(
  allColumns: Column[],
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
    columns: columns.map(({ name }) => format.t(`share.prescription.columns.${name}`)),
    rows: rows.filter(({ cells }) => cells.some((cell) => cell !== null)),
  };
}

function formatTable({ caption, columns, rows }: TableLayout, format: FormatContext): string {
  const { t } = format;
  const lines = rows.map(({ label, cells }) => {
    const values = cells.flatMap((value, index) =>
      value === null ? [] : t('share.prescription.cell', { column: columns[index], value }),
    );
    return t('formats.labelledValue', { label, value: joinList(values, format) });
  });
  return [...lines, caption].join('\n');
}
