import type { Insertable, Selectable } from 'kysely';

import type { ItemType } from '@/constants/records';
import { toCalendarDate } from '@/lib/calendar-date';
import {
  brandRecordSchema,
  type BrandRecord,
  type BrandRecordFields,
  type BrandRecordInput,
} from '@/lib/schemas/brand-record';
import { buildSearchText, getNameKey } from '@/lib/search-text';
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

export type BrandRecordFilter = {
  profileId: string;
  itemTypes: readonly ItemType[];
  brand?: string;
};

/** Newest first. itemTypes must not be empty. */
export async function listBrandRecords(
  db: Database,
  { profileId, itemTypes, brand }: BrandRecordFilter,
  cursor = FIRST_PAGE_CURSOR,
): Promise<Page<BrandRecord>> {
  const brandFilter = brand === undefined ? {} : { brandKey: getNameKey(brand) };
  // One index range for each type. With IN, SQLite walks every record to find a rare type.
  const rows = await itemTypes
    .map((itemType) =>
      db
        .selectFrom('brandRecords')
        .selectAll()
        .where((where) => where.and({ profileId, itemType, ...brandFilter }))
        .where('sortKey', '<', cursor),
    )
    .reduce((union, query) => union.unionAll(query))
    .orderBy('sortKey', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return toPage(rows, toBrandRecord);
}

export async function getBrandRecord(db: Database, recordId: string): Promise<BrandRecord> {
  const query = db.selectFrom('brandRecords').selectAll().where('id', '=', recordId);
  return toBrandRecord(await query.executeTakeFirstOrThrow());
}

/** Resolves to the record's id. Creating rejects with PremiumRequiredError at the free limit. */
export async function saveBrandRecord(
  context: PhotoRecordContext,
  { profileId, recordId }: RecordTarget,
  input: BrandRecordInput,
): Promise<string> {
  const fields = brandRecordSchema.parse(input);
  if (recordId === undefined) {
    const row = toBrandRecordRow(fields, profileId, new Date().toISOString());
    return insertWithinLimit(context.db, 'brandRecords', (transaction) =>
      transaction.insertInto('brandRecords').values(row).returning('id').executeTakeFirstOrThrow(),
    );
  }

  const previous = await getBrandRecord(context.db, recordId);
  const row = toBrandRecordRow(fields, previous.profileId, previous.createdAt);
  await context.db.updateTable('brandRecords').set(row).where('id', '=', recordId).execute();
  await deleteRemovedPhotos(context, previous.photoNames, fields.photoNames);
  return recordId;
}

export function deleteBrandRecord(context: PhotoRecordContext, recordId: string): Promise<void> {
  return deletePhotoRecord(context, 'brandRecords', recordId);
}

export function toBrandRecordRow(
  fields: BrandRecordFields,
  profileId: string,
  createdAt: string,
): Insertable<Tables['brandRecords']> {
  const { brand, itemName, sizeSystem, size, suggestedNextSize, note } = fields;
  return {
    ...fields,
    profileId,
    createdAt,
    photoNames: JSON.stringify(fields.photoNames),
    recordDate: fields.purchasedAt ?? toCalendarDate(new Date(createdAt)),
    brandKey: getNameKey(brand),
    searchText: buildSearchText([brand, itemName, sizeSystem, size, suggestedNextSize, note]),
  };
}

export function toBrandRecord(row: Selectable<Tables['brandRecords']>): BrandRecord {
  const { brandKey, searchText, sortKey, ...record } = row;
  return { ...record, photoNames: parsePhotoNames(row.photoNames) };
}
