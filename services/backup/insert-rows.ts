import { sql } from 'kysely';

import { getKeys } from '@/lib/object-keys';
import type { UserRows, UserTable } from '@/services/backup/backup-rows';
import type { ReportProgress } from '@/services/backup/task-progress';
import type { Database } from '@/services/database/tables';

const BATCH_ROW_COUNT = 500;

export async function insertUserRows(
  transaction: Database,
  rows: UserRows,
  reportProgress: ReportProgress,
): Promise<void> {
  const tables = getKeys(rows);
  const totalCount = tables.reduce((count, table) => count + rows[table].length, 0);
  let insertedCount = 0;

  for (const table of tables) {
    for (let index = 0; index < rows[table].length; index += BATCH_ROW_COUNT) {
      const batch = rows[table].slice(index, index + BATCH_ROW_COUNT);
      await insertBatch(transaction, table, batch);
      insertedCount += batch.length;
      await reportProgress('restoringRecords', insertedCount, totalCount);
    }
  }
}

/**
 * Every row of batch has the same keys. They are bound as one JSON parameter, because building
 * and binding a parameter for each value is several times slower without a JIT compiler.
 */
async function insertBatch(
  transaction: Database,
  table: UserTable,
  batch: object[],
): Promise<void> {
  const columns = Object.keys(batch[0] ?? {});
  const values = columns.map((column) => sql`value ->> ${sql.lit(column)}`);
  await sql`insert into ${sql.table(table)} (${sql.join(columns.map((column) => sql.id(column)))})
    select ${sql.join(values)} from json_each(${JSON.stringify(batch)})`.execute(transaction);
}
