import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';

import type { SqliteConnection, SqliteValue } from '@/services/app-services';
import { logError } from '@/services/logging';

/** Kysely queues every query behind an open transaction, since SqliteAdapter has one connection. */
export function createDialect(sqlite: SqliteConnection): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => createDriver(sqlite),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}

function createDriver(sqlite: SqliteConnection): Driver {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      return { rows: await sqlite.getAllAsync<Row>(sql, parameters.map(toSqliteValue)) };
    },
    streamQuery() {
      throw new Error('streamQuery is not supported by this driver');
    },
  };
  const runStatement = async (sql: string): Promise<void> => {
    await sqlite.runAsync(sql, []);
  };

  return {
    init: () => Promise.resolve(),
    acquireConnection: () => Promise.resolve(connection),
    beginTransaction: () => runStatement('begin'),
    commitTransaction: () => runStatement('commit'),
    // After an error such as a full disk, SQLite has already rolled back and this statement fails.
    // Kysely would then reject with that failure in place of the cause.
    rollbackTransaction: () =>
      runStatement('rollback').catch((error: unknown) => logError('rollback', error)),
    releaseConnection: () => Promise.resolve(),
    destroy: () => Promise.resolve(),
  };
}

function toSqliteValue(value: unknown): SqliteValue {
  if (value === null || typeof value === 'string' || typeof value === 'number') return value;
  throw new TypeError(`Cannot bind a parameter of type ${typeof value}`);
}
