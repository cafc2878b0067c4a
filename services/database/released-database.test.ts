import { readFileSync } from 'node:fs';

import initSqlJs from 'sql.js';

import { createFakeKeyValueStore } from '@/dev/key-value-store.fake';
import { createFakeConnection } from '@/dev/sqlite.fake';
import { readUserData } from '@/services/backup/read-user-data';
import { openDatabase } from '@/services/database/open-database';
import { BACKUP_V1_DATA } from '@/tests/fixtures/backup-v1-data';

/** The user_version of each release. Its fixture is a frozen database that holds BACKUP_V1_DATA. */
const RELEASED_VERSIONS = [1];

async function openDatabaseFile(bytes?: Uint8Array) {
  const { Database } = await initSqlJs();
  const connection = createFakeConnection(new Database(bytes));
  return { connection, db: await openDatabase(connection) };
}

async function readSchema(bytes?: Uint8Array) {
  const { connection } = await openDatabaseFile(bytes);
  return connection.getAllAsync('select name, sql from sqlite_schema order by name', []);
}

describe.each(RELEASED_VERSIONS)('a database of version %d', (version) => {
  const readFixture = () => readFileSync(`tests/fixtures/database-v${version}.sqlite`);

  test('opens with all of its data', async () => {
    const { db } = await openDatabaseFile(readFixture());

    const { profiles, scenarios, templates } = await readUserData({
      db,
      keyValueStore: createFakeKeyValueStore(),
    });

    expect(profiles).toEqual(BACKUP_V1_DATA.profiles);
    expect(scenarios).toEqual(BACKUP_V1_DATA.scenarios);
    expect(templates).toEqual(BACKUP_V1_DATA.templates);
  });

  test('migrates to the schema of a fresh install', async () => {
    expect(await readSchema(readFixture())).toEqual(await readSchema());
  });
});
