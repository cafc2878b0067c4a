import { sql, type RawBuilder } from 'kysely';

import { COUNT_NAMES, type CountName, type DataCounts } from '@/lib/backup/backup-counts';
import type { Database } from '@/services/database/tables';

export function countUserData(db: Database): Promise<DataCounts> {
  return db
    .selectNoFrom(COUNT_NAMES.map((name) => buildCountExpression(name).as(name)))
    .executeTakeFirstOrThrow();
}

function buildCountExpression(name: CountName): RawBuilder<number> {
  if (name !== 'photos') return sql`(select count(*) from ${sql.table(name)})`;
  return sql`(
    select coalesce(sum(json_array_length(photoNames)), 0)
    from (select photoNames from brandRecords union all select photoNames from styleRecords)
  )`;
}
