import type { Database } from 'sql.js';

import type { SqliteConnection, SqliteValue } from '@/services/app-services';

/** Runs statements on a real SQLite engine, compiled to WebAssembly. */
export function createFakeConnection(database: Database): SqliteConnection {
  return {
    async getAllAsync<Row>(sql: string, parameters: SqliteValue[]) {
      // As in expo-sqlite, the caller declares the row type and nothing verifies it.
      return selectRows(database, sql, parameters) as Row[];
    },
    async runAsync(sql, parameters) {
      database.run(sql, parameters);
      return { changes: database.getRowsModified() };
    },
  };
}

function selectRows(database: Database, sql: string, parameters: SqliteValue[]): unknown[] {
  const statement = database.prepare(sql);
  try {
    statement.bind(parameters);
    const rows: unknown[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
}
