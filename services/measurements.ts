import { sql, type Selectable } from 'kysely';

import type { MeasurementKey } from '@/constants/fields';
import { MEASUREMENT_KEYS } from '@/lib/fields';
import {
  measurementSchema,
  type CurrentMeasurements,
  type Measurement,
  type MeasurementFields,
  type MeasurementInput,
} from '@/lib/schemas/measurement';
import { FIRST_PAGE_CURSOR, PAGE_QUERY_LIMIT, toPage, type Page } from '@/services/database/pages';
import type { Database, Tables } from '@/services/database/tables';
import { DuplicateDateError } from '@/services/errors';
import { toMeasurement, toMeasurementRow } from '@/services/measurement-rows';

export type FieldTarget = { profileId: string; fieldKey: MeasurementKey };

/** One index lookup for each field, however long its history. */
export async function getCurrentMeasurements(
  db: Database,
  profileId: string,
  fieldKeys = MEASUREMENT_KEYS,
): Promise<CurrentMeasurements> {
  const { rows } = await sql<Selectable<Tables['measurements']>>`
    select measurements.* from json_each(${JSON.stringify(fieldKeys)}) as field
    cross join measurements on measurements.rowid = (
      select rowid from measurements
      where profileId = ${profileId} and fieldKey = field.value
      order by measuredAt desc limit 1
    )`.execute(db);
  return Object.fromEntries(rows.map((row) => [row.fieldKey, toMeasurement(row)]));
}

export async function getMeasurement(db: Database, measurementId: string): Promise<Measurement> {
  const query = db.selectFrom('measurements').selectAll().where('id', '=', measurementId);
  return toMeasurement(await query.executeTakeFirstOrThrow());
}

/** Newest first, the current value included. A field has one row a day, so the date is the cursor. */
export async function listMeasurementHistory(
  db: Database,
  { profileId, fieldKey }: FieldTarget,
  cursor = FIRST_PAGE_CURSOR,
): Promise<Page<Measurement>> {
  const rows = await db
    .selectFrom('measurements')
    .selectAll()
    .where((where) => where.and({ profileId, fieldKey }))
    .where('measuredAt', '<', cursor)
    .orderBy('measuredAt', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return toPage(
    rows.map((row) => ({ ...row, sortKey: row.measuredAt })),
    toMeasurement,
  );
}

/** Adds a dated row for each input whose value differs from the field's current one. */
export function saveMeasurements(
  db: Database,
  profileId: string,
  inputs: MeasurementInput[],
): Promise<void> {
  return db
    .transaction()
    .execute((transaction) => writeMeasurements(transaction, profileId, inputs));
}

/** saveMeasurements for a caller that has its own transaction. */
export async function writeMeasurements(
  transaction: Database,
  profileId: string,
  inputs: MeasurementInput[],
): Promise<void> {
  const measurements = inputs.map((input) => measurementSchema.parse(input));
  const fieldKeys = measurements.map(({ fieldKey }) => fieldKey);
  const current = await getCurrentMeasurements(transaction, profileId, fieldKeys);

  for (const fields of measurements) {
    if (!isValueUnchanged(fields, current[fields.fieldKey])) {
      await replaceMeasurement(transaction, profileId, fields);
    }
    await markFieldSensitive(transaction, profileId, fields);
  }
}

/** Records that a value was measured again on measuredAt and had not changed. */
export async function confirmMeasurement(
  db: Database,
  measurement: Measurement,
  measuredAt: string,
): Promise<void> {
  const fields = measurementSchema.parse({ ...measurement, measuredAt });
  await replaceMeasurement(db, measurement.profileId, fields);
}

/** Corrects one row. Rejects with DuplicateDateError when another row has the new date. */
export function correctMeasurement(
  db: Database,
  { id, profileId, createdAt }: Measurement,
  input: MeasurementInput,
): Promise<void> {
  const fields = measurementSchema.parse(input);
  const { fieldKey, measuredAt } = fields;

  return db.transaction().execute(async (transaction) => {
    const otherRow = await transaction
      .selectFrom('measurements')
      .select('id')
      .where((where) => where.and({ profileId, fieldKey, measuredAt }))
      .where('id', '!=', id)
      .executeTakeFirst();
    if (otherRow) throw new DuplicateDateError(fieldKey, measuredAt);

    const row = toMeasurementRow(fields, profileId, createdAt);
    await transaction.updateTable('measurements').set(row).where('id', '=', id).execute();
    await markFieldSensitive(transaction, profileId, fields);
  });
}

export async function deleteMeasurement(db: Database, measurementId: string): Promise<void> {
  await db.deleteFrom('measurements').where('id', '=', measurementId).execute();
}

/** Clears the fields together with their history. */
export async function removeMeasurementFields(
  db: Database,
  profileId: string,
  fieldKeys: MeasurementKey[],
): Promise<void> {
  await db
    .deleteFrom('measurements')
    .where('profileId', '=', profileId)
    .where('fieldKey', 'in', fieldKeys)
    .execute();
}

function isValueUnchanged(fields: MeasurementFields, current: Measurement | undefined): boolean {
  return (
    current?.value === fields.value &&
    current.unit === fields.unit &&
    current.sizingGroup === fields.sizingGroup &&
    current.measuredAt <= fields.measuredAt
  );
}

/** The unique key on (profileId, fieldKey, measuredAt) makes this replace that day's row. */
export async function replaceMeasurement(
  db: Database,
  profileId: string,
  fields: MeasurementFields,
): Promise<void> {
  const row = toMeasurementRow(fields, profileId, new Date().toISOString());
  await db.replaceInto('measurements').values(row).execute();
}

async function markFieldSensitive(
  db: Database,
  profileId: string,
  { fieldKey, sensitive }: MeasurementFields,
): Promise<void> {
  await db
    .updateTable('measurements')
    .set({ sensitive: Number(sensitive) })
    .where((where) => where.and({ profileId, fieldKey, sensitive: Number(!sensitive) }))
    .execute();
}
