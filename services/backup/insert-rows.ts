import { getKeys } from '@/lib/object-keys';
import type { UserRows } from '@/services/backup/backup-rows';
import type { ReportProgress } from '@/services/backup/task-progress';
import type { Database } from '@/services/database/tables';

/** A row binds at most 20 parameters, and SQLite allows 32,766 in one statement. */
const BATCH_ROW_COUNT = 500;

export async function insertUserRows(
  transaction: Database,
  rows: UserRows,
  reportProgress: ReportProgress,
): Promise<void> {
  const tables = getKeys(rows);
  const totalCount = tables.reduce((count, table) => count + rows[table].length, 0);
  let insertedCount = 0;

  async function insertTableRows<Table extends keyof UserRows>(table: Table): Promise<void> {
    for (let index = 0; index < rows[table].length; index += BATCH_ROW_COUNT) {
      const batch = rows[table].slice(index, index + BATCH_ROW_COUNT);
      await transaction.insertInto(table).values(batch).execute();
      insertedCount += batch.length;
      await reportProgress('restoringRecords', insertedCount, totalCount);
    }
  }

  for (const table of tables) await insertTableRows(table);
}
