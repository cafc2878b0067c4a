import type { Insertable, Selectable } from 'kysely';

import type { StyleCategory } from '@/constants/records';
import {
  styleRecordSchema,
  type StyleRecord,
  type StyleRecordFields,
  type StyleRecordInput,
} from '@/lib/schemas/style-record';
import { buildSearchText } from '@/lib/search-text';
import { parsePhotoNames } from '@/services/database/json-columns';
import { FIRST_PAGE_CURSOR, PAGE_QUERY_LIMIT, toPage, type Page } from '@/services/database/pages';
import type { Database, Tables } from '@/services/database/tables';
import {
  deletePhotoRecord,
  deleteRemovedPhotos,
  insertWithinLimit,
  type PhotoRecordContext,
} from '@/services/photo-records';
import type { RecordTarget } from '@/services/service-context';

export type StyleRecordFilter = { profileId: string; categories: readonly StyleCategory[] };

/** Newest first. */
export async function listStyleRecords(
  db: Database,
  filter: StyleRecordFilter,
  cursor = FIRST_PAGE_CURSOR,
): Promise<Page<StyleRecord>> {
  return toPage(await selectStyleRows(db, filter, cursor, PAGE_QUERY_LIMIT), toStyleRecord);
}

export async function findLatestStyleRecord(
  db: Database,
  filter: StyleRecordFilter,
): Promise<StyleRecord | null> {
  const [row] = await selectStyleRows(db, filter, FIRST_PAGE_CURSOR, 1);
  return row ? toStyleRecord(row) : null;
}

export async function getStyleRecord(db: Database, recordId: string): Promise<StyleRecord> {
  const query = db.selectFrom('styleRecords').selectAll().where('id', '=', recordId);
  return toStyleRecord(await query.executeTakeFirstOrThrow());
}

/** Resolves to the record's id. Creating rejects with PremiumRequiredError at the free limit. */
export async function saveStyleRecord(
  context: PhotoRecordContext,
  { profileId, recordId }: RecordTarget,
  input: StyleRecordInput,
): Promise<string> {
  const fields = styleRecordSchema.parse(input);
  if (recordId === undefined) {
    const row = toStyleRecordRow(fields, profileId, new Date().toISOString());
    return insertWithinLimit(context.db, 'styleRecords', (transaction) =>
      transaction.insertInto('styleRecords').values(row).returning('id').executeTakeFirstOrThrow(),
    );
  }

  const previous = await getStyleRecord(context.db, recordId);
  const row = toStyleRecordRow(fields, previous.profileId, previous.createdAt);
  await context.db.updateTable('styleRecords').set(row).where('id', '=', recordId).execute();
  await deleteRemovedPhotos(context, previous.photoNames, fields.photoNames);
  return recordId;
}

export function deleteStyleRecord(context: PhotoRecordContext, recordId: string): Promise<void> {
  return deletePhotoRecord(context, 'styleRecords', recordId);
}

export function toStyleRecordRow(
  fields: StyleRecordFields,
  profileId: string,
  createdAt: string,
): Insertable<Tables['styleRecords']> {
  const { shop, stylist, colourCode, nextTimeChange, note } = fields;
  return {
    ...fields,
    profileId,
    createdAt,
    photoNames: JSON.stringify(fields.photoNames),
    searchText: buildSearchText([shop, stylist, colourCode, nextTimeChange, note]),
  };
}

export function toStyleRecord(row: Selectable<Tables['styleRecords']>): StyleRecord {
  const { searchText, sortKey, ...record } = row;
  return { ...record, photoNames: parsePhotoNames(row.photoNames) };
}

/**
 * One index range for each category, which SQLite merges in order. With `category in (...)`, it
 * would read every record of the profile to find a rare category.
 */
async function selectStyleRows(
  db: Database,
  { profileId, categories }: StyleRecordFilter,
  cursor: string,
  limit: number,
): Promise<Selectable<Tables['styleRecords']>[]> {
  if (categories.length === 0) return [];
  return categories
    .map((category) =>
      db
        .selectFrom('styleRecords')
        .selectAll()
        .where('profileId', '=', profileId)
        .where('category', '=', category)
        .where('sortKey', '<', cursor),
    )
    .reduce((union, query) => union.unionAll(query))
    .orderBy('sortKey', 'desc')
    .limit(limit)
    .execute();
}
