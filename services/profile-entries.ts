import type { Insertable } from 'kysely';

import { detailSchema, type DetailInput } from '@/lib/schemas/detail';
import { documentSchema, type DocumentInput } from '@/lib/schemas/document';
import { preferenceSchema, type PreferenceInput } from '@/lib/schemas/preference';
import type { Database, Tables } from '@/services/database/tables';
import type { RecordTarget } from '@/services/service-context';

/** The undated values of a profile. None of them is limited on the free tier. */
export type EntryTable = 'preferences' | 'details' | 'documents';

type EntryColumns = {
  [Table in EntryTable]: Omit<Insertable<Tables[Table]>, 'profileId' | 'createdAt'>;
}[EntryTable];

export async function savePreference(
  db: Database,
  target: RecordTarget,
  input: PreferenceInput,
): Promise<void> {
  await saveEntry(db, 'preferences', target, preferenceSchema.parse(input));
}

export async function saveDetail(
  db: Database,
  target: RecordTarget,
  input: DetailInput,
): Promise<void> {
  const fields = detailSchema.parse(input);
  await saveEntry(db, 'details', target, { ...fields, sensitive: Number(fields.sensitive) });
}

export async function saveDocument(
  db: Database,
  target: RecordTarget,
  input: DocumentInput,
): Promise<void> {
  await saveEntry(db, 'documents', target, documentSchema.parse(input));
}

export async function deleteEntry(
  db: Database,
  table: EntryTable,
  recordId: string,
): Promise<void> {
  await db.deleteFrom(table).where('id', '=', recordId).execute();
}

async function saveEntry(
  db: Database,
  table: EntryTable,
  { profileId, recordId }: RecordTarget,
  columns: EntryColumns,
): Promise<void> {
  if (recordId === undefined) {
    const createdAt = new Date().toISOString();
    await db
      .insertInto(table)
      .values({ ...columns, profileId, createdAt })
      .execute();
  } else {
    const query = db.updateTable(table).set(columns).where('id', '=', recordId);
    await query.returning('id').executeTakeFirstOrThrow();
  }
}
