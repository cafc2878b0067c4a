import type { TFunction } from 'i18next';

import type { backup } from '@/constants/locales/en/backup';
import type { RecordList } from '@/constants/records';
import type { BackupProfile } from '@/lib/backup/backup-schema';
import { getFieldLabel } from '@/lib/format/labels';

type Cell = string | number | null;
type ColumnName = keyof typeof backup.columns;

export type CsvTable = { columns: ColumnName[]; getRows: (profile: BackupProfile) => Cell[][] };

/** What a spreadsheet reads as a formula, a number, a date, a boolean or an error value. */
const CONVERTIBLE_TEXT_PATTERN =
  /^([=+\-@#(.,\p{Sc}\p{Nd}]|(true|false)$|(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*[\s./-]*\d)/iu;
/** A size such as 39 looks the same as a number. */
const SHORT_INTEGER_PATTERN = /^[1-9]\d{0,3}$/;

/** Quoting does not stop a spreadsheet from converting a cell. A leading apostrophe does. */
export function toTextCell(text: string | null): Cell {
  if (text === null || SHORT_INTEGER_PATTERN.test(text)) return text;
  return CONVERTIBLE_TEXT_PATTERN.test(text.normalize('NFKC')) ? `'${text}` : text;
}

export const CSV_TABLES: Record<RecordList, (t: TFunction) => CsvTable> = {
  measurements: createMeasurementTable,
  preferences: createPreferenceTable,
  details: createDetailTable,
  documents: createDocumentTable,
  brandRecords: createBrandRecordTable,
  styleRecords: createStyleRecordTable,
};

function createMeasurementTable(t: TFunction): CsvTable {
  return {
    columns: ['date', 'field', 'value', 'unit', 'sizingGroup'],
    getRows: ({ measurements }) =>
      measurements.map(({ measuredAt, fieldKey, value, unit, sizingGroup }) => [
        measuredAt,
        getFieldLabel(fieldKey, t),
        typeof value === 'string' ? toTextCell(value) : value,
        unit,
        sizingGroup && t(`sizes.groups.${sizingGroup}`),
      ]),
  };
}

function createPreferenceTable(t: TFunction): CsvTable {
  return {
    columns: ['category', 'text'],
    getRows: ({ preferences }) =>
      preferences.map(({ category, text }) => [
        getFieldLabel(`${category}Preference`, t),
        toTextCell(text),
      ]),
  };
}

function createDetailTable(t: TFunction): CsvTable {
  return {
    columns: ['field', 'value'],
    getRows: ({ details }) =>
      details.map(({ key, label, value }) => [
        toTextCell(label) ?? getFieldLabel(key, t),
        key === 'birthday' ? value : toTextCell(value),
      ]),
  };
}

function createDocumentTable(): CsvTable {
  return {
    columns: ['document', 'last4', 'expiresAt'],
    getRows: ({ documents }) =>
      documents.map(({ label, last4, expiresAt }) => [
        toTextCell(label),
        toTextCell(last4),
        expiresAt,
      ]),
  };
}

function createBrandRecordTable(t: TFunction): CsvTable {
  return {
    columns: [
      'brand',
      'itemName',
      'itemType',
      'size',
      'sizeSystem',
      'sizingGroup',
      'fit',
      'cut',
      'nextSize',
      'purchasedAt',
      'price',
      'currency',
      'note',
    ],
    getRows: ({ brandRecords }) =>
      brandRecords.map((record) => [
        toTextCell(record.brand),
        toTextCell(record.itemName),
        t(`common.recordTypes.${record.itemType}`),
        toTextCell(record.size),
        record.sizeSystem && t(`sizes.systems.${record.sizeSystem}`),
        record.sizingGroup && t(`sizes.groups.${record.sizingGroup}`),
        t(`brands.fits.${record.fit}`),
        record.cutTendency && t(`brands.cuts.${record.cutTendency}`),
        toTextCell(record.suggestedNextSize),
        record.purchasedAt,
        record.price,
        record.currency,
        toTextCell(record.note),
      ]),
  };
}

function createStyleRecordTable(t: TFunction): CsvTable {
  return {
    columns: [
      'date',
      'category',
      'shop',
      'stylist',
      'colourCode',
      'satisfaction',
      'nextTimeChange',
      'note',
    ],
    getRows: ({ styleRecords }) =>
      styleRecords.map((record) => [
        record.date,
        t(`common.recordTypes.${record.category}`),
        toTextCell(record.shop),
        toTextCell(record.stylist),
        toTextCell(record.colourCode),
        record.satisfaction,
        toTextCell(record.nextTimeChange),
        toTextCell(record.note),
      ]),
  };
}
