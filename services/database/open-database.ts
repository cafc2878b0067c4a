import { Kysely, sql } from 'kysely';

import type { SqliteConnection } from '@/services/app-services';
import { NewerDatabaseError } from '@/services/errors';
import { ensureSelfProfile } from '@/services/profiles';

import { createDialect } from './driver';
import { MIGRATIONS } from './migrations';
import type { Database, Tables } from './tables';

/** Applies pending migrations. A database that fails to open or migrate is never reset. */
export async function openDatabase(
  connection: SqliteConnection,
  migrations = MIGRATIONS,
): Promise<Database> {
  const db = new Kysely<Tables>({ dialect: createDialect(connection) });
  // Without secure_delete, deleted text stays readable in the file.
  await sql`pragma secure_delete = on`.execute(db);
  // 8 MB. With the default 2 MB, a search of 20,000 records rereads its indexes on each keystroke.
  await sql`pragma cache_size = -8000`.execute(db);
  // A table rebuild would cascade-delete child rows, and a transaction ignores this pragma.
  await sql`pragma foreign_keys = off`.execute(db);
  await applyMigrations(db, migrations);
  await sql`pragma foreign_keys = on`.execute(db);
  await ensureSelfProfile(db);
  return db;
}

async function applyMigrations(db: Database, migrations: string[][]): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  const storedVersion = rows[0]?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(storedVersion, migrations.length);
  }

  for (const [index, statements] of migrations.entries()) {
    if (index >= storedVersion) await applyMigration(db, statements, index + 1);
  }
}

function applyMigration(db: Database, statements: string[], version: number): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    for (const statement of statements) await sql.raw(statement).execute(transaction);

    const violations = await sql`pragma foreign_key_check`.execute(transaction);
    if (violations.rows.length > 0) {
      throw new Error(`Migration ${version} breaks ${violations.rows.length} foreign keys`);
    }
    await sql`pragma user_version = ${sql.lit(version)}`.execute(transaction);
  });
}
