import { MIGRATIONS } from '@/services/database/migrations';
import { openDatabase } from '@/services/database/open-database';
import { NewerDatabaseError } from '@/services/errors';
import { listProfiles } from '@/services/profiles';
import { seedBrandRecord } from '@/tests/support/seed';
import { createTestContext, type TestContext } from '@/tests/support/test-context';

async function getUserVersion({ connection }: TestContext) {
  const [row] = await connection.getAllAsync<{ user_version: number }>('pragma user_version', []);
  return row?.user_version;
}

function countBrandRecords({ connection }: TestContext) {
  return connection.getAllAsync('select id from brandRecords', []).then((rows) => rows.length);
}

test('opening twice leaves exactly one self profile', async () => {
  const { connection } = await createTestContext();

  const db = await openDatabase(connection);

  expect(await listProfiles(db)).toMatchObject([{ kind: 'self' }]);
});

test('a migration that rebuilds a parent table keeps the child rows', async () => {
  const context = await createTestContext();
  await seedBrandRecord(context);
  const rebuildProfiles = [
    'create table newProfiles (id text primary key, createdAt text, kind text, displayName text, sizingGroup text)',
    'insert into newProfiles select * from profiles',
    'drop table profiles',
    'alter table newProfiles rename to profiles',
  ];

  await openDatabase(context.connection, [...MIGRATIONS, rebuildProfiles]);

  expect(await countBrandRecords(context)).toBe(1);
  expect(await getUserVersion(context)).toBe(MIGRATIONS.length + 1);
});

test.each([
  ['has an invalid statement', ['delete from brandRecords', 'not sql']],
  ['breaks a foreign key', ['delete from profiles']],
])('a migration that %s is rolled back', async (_description, migration) => {
  const context = await createTestContext();
  await seedBrandRecord(context);

  await expect(openDatabase(context.connection, [...MIGRATIONS, migration])).rejects.toThrow();

  expect(await countBrandRecords(context)).toBe(1);
  expect(await getUserVersion(context)).toBe(MIGRATIONS.length);
});

test('a database from a newer version is refused and left as it is', async () => {
  const context = await createTestContext();
  await seedBrandRecord(context);
  await context.connection.runAsync('pragma user_version = 99', []);

  await expect(openDatabase(context.connection)).rejects.toThrow(NewerDatabaseError);

  expect(await countBrandRecords(context)).toBe(1);
});
