import { get, set } from 'idb-keyval';
import initSqlJs, { type Database } from 'sql.js';
import sqliteWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import { getUrlParameter } from '@/dev/preview/url-parameters';
import { createFakeConnection } from '@/dev/sqlite.fake';
import type { SqliteConnection } from '@/services/app-services';

const DATABASE_KEY = 'database';
const CONNECTION_PRAGMAS = ['foreign_keys', 'secure_delete', 'cache_size'];

/** Opens the database from IndexedDB. A write resolves only after it has been stored there. */
export async function openBrowserConnection(): Promise<SqliteConnection> {
  const sqlJs = await initSqlJs({ locateFile: () => sqliteWasmUrl });
  const database = new sqlJs.Database(await get<Uint8Array>(DATABASE_KEY));
  const connection = createFakeConnection(database);
  if (getUrlParameter('writes') === 'memory') return connection;

  let isInTransaction = false;

  async function persistAfter<Result>(sql: string, execution: Promise<Result>): Promise<Result> {
    const result = await execution;
    if (/^\s*begin\b/i.test(sql)) isInTransaction = true;
    if (/^\s*(commit|rollback(?!\s+to))\b/i.test(sql)) isInTransaction = false;
    if (!isInTransaction && !/^\s*select\b/i.test(sql)) {
      await set(DATABASE_KEY, exportDatabase(database));
    }
    return result;
  }

  return {
    getAllAsync: (sql, parameters) => persistAfter(sql, connection.getAllAsync(sql, parameters)),
    runAsync: (sql, parameters) => persistAfter(sql, connection.runAsync(sql, parameters)),
  };
}

/** sql.js reopens the database to export it, which ends any transaction and resets pragmas. */
function exportDatabase(database: Database): Uint8Array {
  const pragmaStatements = CONNECTION_PRAGMAS.map((pragma) => {
    const [result] = database.exec(`PRAGMA ${pragma}`);
    return `PRAGMA ${pragma} = ${Number(result?.values[0]?.[0])}`;
  });
  const bytes = database.export();
  database.exec(pragmaStatements.join(';'));
  return bytes;
}
