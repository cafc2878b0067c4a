import { sql, type RawBuilder } from 'kysely';

import { FITS, ITEM_TYPES, SELF_PROFILE_ID, STYLE_CATEGORIES } from '@/constants/records';
import type { Database } from '@/services/database/tables';

const BRAND_COUNT = 41;
const CREATED_AT = '2027-01-01T00:00:00.000Z';
const NOTE = 'a little tight around the toes after a long day';

/**
 * Inserts recordCount rows with four statements: 60% brand records, 25% styling records, 14%
 * measurements and 1% expired documents. Each table has one row a day, going back from 2026.
 */
export async function seedHistory(db: Database, recordCount: number): Promise<void> {
  const selectDays = (share: number) => sql`(
    with recursive days (n) as (
      select 1 union all select n + 1 from days where n < ${Math.round(recordCount * share)}
    )
    select n, date('2027-01-01', '-' || n || ' days') as day from days
  )`;

  await sql`
    insert into brandRecords (profileId, createdAt, recordDate, brand, brandKey, itemType, size, fit, note, photoNames, searchText)
    select ${SELF_PROFILE_ID}, ${CREATED_AT}, day, 'Brand ' || (n % ${BRAND_COUNT}), 'brand ' || (n % ${BRAND_COUNT}),
      ${cycleThrough(ITEM_TYPES)}, 'M', ${cycleThrough(FITS)}, ${NOTE}, '[]',
      'brand ' || (n % ${BRAND_COUNT}) || ' m ' || ${NOTE}
    from ${selectDays(0.6)}`.execute(db);
  await sql`
    insert into styleRecords (profileId, createdAt, date, category, shop, photoNames, searchText)
    select ${SELF_PROFILE_ID}, ${CREATED_AT}, day, ${cycleThrough(STYLE_CATEGORIES)}, 'Studio', '[]', 'studio'
    from ${selectDays(0.25)}`.execute(db);
  await sql`
    insert into measurements (profileId, createdAt, measuredAt, fieldKey, numberValue, unit, sensitive)
    select ${SELF_PROFILE_ID}, ${CREATED_AT}, day, ${cycleThrough(['waist', 'pupillaryDistance'])},
      60 + n % 10, ${cycleThrough(['cm', null])}, 0
    from ${selectDays(0.14)}`.execute(db);
  await sql`
    insert into documents (profileId, createdAt, expiresAt, label, noticePeriod)
    select ${SELF_PROFILE_ID}, ${CREATED_AT}, day, 'Visa', '60days'
    from ${selectDays(0.01)}`.execute(db);
}

function cycleThrough(values: readonly (string | null)[]): RawBuilder<string | null> {
  return sql`(${JSON.stringify(values)} ->> (n % ${values.length}))`;
}
