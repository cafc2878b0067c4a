import { getKeys } from '@/lib/object-keys';
import type { UserRows } from '@/services/backup/backup-rows';
import type { ReportProgress } from '@/services/backup/task-progress';
import type { Database } from '@/services/database/tables';

/** The widest table has 21 columns, and SQLite binds at most 32,766 parameters. */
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
      await transaction.insertInto(table).values(batch).execute();
      insertedCount += batch.length;
      await reportProgress('restoringRecords', insertedCount, totalCount);
    }
  }
}
