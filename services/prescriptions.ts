import { PAGE_SIZE } from '@/constants/limits';
import type { LensType } from '@/constants/records';
import type { CalendarDate } from '@/lib/calendar-date';
import {
  findCurrentPrescription,
  getPrescriptionKeys,
  groupPrescriptions,
  isRepeatOf,
  type Prescription,
} from '@/lib/prescription';
import { measurementSchema } from '@/lib/schemas/measurement';
import { FIRST_PAGE_CURSOR, PAGE_QUERY_LIMIT, type Page } from '@/services/database/pages';
import type { Database } from '@/services/database/tables';
import { DuplicateDateError } from '@/services/errors';
import { toMeasurement } from '@/services/measurement-rows';
import {
  getCurrentMeasurements,
  removeMeasurementFields,
  replaceMeasurement,
} from '@/services/measurements';

export type LensTarget = { profileId: string; lensType: LensType };
export type PrescriptionTarget = LensTarget & { measuredAt: CalendarDate };

export async function findPrescription(
  db: Database,
  { profileId, lensType, measuredAt }: PrescriptionTarget,
): Promise<Prescription | null> {
  const rows = await db
    .selectFrom('measurements')
    .selectAll()
    .where((where) => where.and({ profileId, measuredAt }))
    .where('fieldKey', 'in', getPrescriptionKeys(lensType))
    .execute();
  return groupPrescriptions(lensType, rows.map(toMeasurement))[0] ?? null;
}

/** Newest first, the current one included. The cursor is a date. */
export async function listPrescriptions(
  db: Database,
  { profileId, lensType }: LensTarget,
  cursor = FIRST_PAGE_CURSOR,
): Promise<Page<Prescription>> {
  const fieldKeys = getPrescriptionKeys(lensType);
  // A prescription has at most one row for each key, so the limit covers a full page of them.
  const rows = await db
    .selectFrom('measurements')
    .selectAll()
    .where('profileId', '=', profileId)
    .where('fieldKey', 'in', fieldKeys)
    .where('measuredAt', '<', cursor)
    .orderBy('measuredAt', 'desc')
    .limit(PAGE_QUERY_LIMIT * fieldKeys.length)
    .execute();

  const prescriptions = groupPrescriptions(lensType, rows.map(toMeasurement));
  const items = prescriptions.slice(0, PAGE_SIZE);
  const lastItem = prescriptions.length > PAGE_SIZE ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem?.measuredAt ?? null };
}

/**
 * Adds a prescription, or replaces that day's. One that repeats the current one keeps the current
 * date, because a pupillary distance that is added later does not make a new prescription.
 */
export function savePrescription(
  db: Database,
  profileId: string,
  prescription: Prescription,
): Promise<void> {
  const { lensType } = prescription;
  return db.transaction().execute(async (transaction) => {
    const latest = await getCurrentMeasurements(
      transaction,
      profileId,
      getPrescriptionKeys(lensType),
    );
    const current = findCurrentPrescription(latest, lensType);
    const isRepeat =
      current && current.measuredAt <= prescription.measuredAt && isRepeatOf(current, prescription);
    const { measuredAt } = isRepeat ? current : prescription;

    await deletePrescription(transaction, { profileId, lensType, measuredAt });
    await writePrescription(transaction, profileId, { ...prescription, measuredAt });
    await markPrescriptionsSensitive(transaction, profileId, prescription);
  });
}

/** Replaces target. Rejects with DuplicateDateError when another one has the new date. */
export function correctPrescription(
  db: Database,
  target: PrescriptionTarget,
  prescription: Prescription,
): Promise<void> {
  const { measuredAt } = prescription;
  return db.transaction().execute(async (transaction) => {
    await deletePrescription(transaction, target);
    if (await findPrescription(transaction, { ...target, measuredAt })) {
      throw new DuplicateDateError(target.lensType, measuredAt);
    }
    await writePrescription(transaction, target.profileId, prescription);
    await markPrescriptionsSensitive(transaction, target.profileId, prescription);
  });
}

export async function deletePrescription(
  db: Database,
  { profileId, lensType, measuredAt }: PrescriptionTarget,
): Promise<void> {
  await db
    .deleteFrom('measurements')
    .where((where) => where.and({ profileId, measuredAt }))
    .where('fieldKey', 'in', getPrescriptionKeys(lensType))
    .execute();
}

/** Deletes the current prescription together with its history. */
export function removePrescriptions(
  db: Database,
  { profileId, lensType }: LensTarget,
): Promise<void> {
  return removeMeasurementFields(db, profileId, getPrescriptionKeys(lensType));
}

async function writePrescription(
  transaction: Database,
  profileId: string,
  { measurements, measuredAt }: Prescription,
): Promise<void> {
  // An unchanged value is written too, since a field without a row reads as blank on this date.
  for (const input of measurements) {
    await replaceMeasurement(
      transaction,
      profileId,
      measurementSchema.parse({ ...input, measuredAt }),
    );
  }
}

/** The mark also covers the history of the fields that prescription leaves blank. */
async function markPrescriptionsSensitive(
  transaction: Database,
  profileId: string,
  { lensType, sensitive }: Prescription,
): Promise<void> {
  await transaction
    .updateTable('measurements')
    .set({ sensitive: Number(sensitive) })
    .where((where) => where.and({ profileId, sensitive: Number(!sensitive) }))
    .where('fieldKey', 'in', getPrescriptionKeys(lensType))
    .execute();
}
