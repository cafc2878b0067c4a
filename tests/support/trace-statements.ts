import type { SqliteValue } from '@/services/app-services';
import type { TestContext } from '@/tests/support/test-context';

export type StatementTrace = {
  rowCount: number;
  /** The EXPLAIN QUERY PLAN output of each statement. */
  plans: string[];
};

/** Records what read asks of SQLite. */
export async function traceStatements(
  { connection }: TestContext,
  read: () => Promise<unknown>,
): Promise<StatementTrace> {
  const { getAllAsync } = connection;
  const trace: StatementTrace = { rowCount: 0, plans: [] };

  connection.getAllAsync = async <Row>(sql: string, parameters: SqliteValue[]) => {
    const rows = await getAllAsync<Row>(sql, parameters);
    const plan = await getAllAsync<{ detail: string }>(`explain query plan ${sql}`, parameters);
    trace.rowCount += rows.length;
    trace.plans.push(plan.map(({ detail }) => detail).join('\n'));
    return rows;
  };
  try {
    await read();
  } finally {
    connection.getAllAsync = getAllAsync;
  }
  return trace;
}
