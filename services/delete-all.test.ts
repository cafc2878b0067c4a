import { sql } from 'kysely';
import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import { createFakeServices } from '@/dev/fake-services';
import { createFakeConnection } from '@/dev/sqlite.fake';
import { openDatabase } from '@/services/database/open-database';
import { deleteAllData, type DeletionStep } from '@/services/delete-all';
import { saveDetail, saveDocument, savePreference } from '@/services/profile-entries';
import { createProfile, listProfiles, setSizingGroup } from '@/services/profiles';
import { getSettings, updateSettings } from '@/services/settings';
import { SELF } from '@/tests/support/builders';
import { silenceErrorLog } from '@/tests/support/error-log';
import { seedBrandRecord, seedMeasurement, seedStyleRecord } from '@/tests/support/seed';
import { failStatements, grantPremium, type TestContext } from '@/tests/support/test-context';

const SECRET = 'Zanzibar';
const EMPTY_WIDGET = { rows: [], emptyHint: 'Choose sizes' };
const INJECTED_ERROR = new Error('Injected failure');

let sqlite: SqlJsDatabase;
let context: TestContext;

beforeEach(async () => {
  silenceErrorLog();
  sqlite = new (await initSqlJs()).Database();
  const connection = createFakeConnection(sqlite);
  context = { ...createFakeServices(connection), connection, db: await openDatabase(connection) };
  await seedEveryTable();
  await seedOtherStores();
});

afterEach(() => jest.restoreAllMocks());

async function seedEveryTable() {
  const { db } = context;
  const createdAt = new Date().toISOString();
  await grantPremium(context);
  await setSizingGroup(db, SELF.profileId, 'women');
  await createProfile(db, { kind: 'pet', displayName: SECRET });
  await seedMeasurement(context, { fieldKey: 'frameSize', value: SECRET });
  await seedBrandRecord(context, { brand: SECRET, note: SECRET.repeat(499) });
  await seedStyleRecord(context, { shop: SECRET });
  await savePreference(db, SELF, { category: 'allergy', text: SECRET });
  await saveDetail(db, SELF, { key: 'address', value: SECRET });
  await saveDocument(db, SELF, { label: SECRET, expiresAt: '2030-01-01' });
  await db
    .insertInto('customScenarios')
    .values({ title: SECRET, icon: 'star', fieldKeys: '[]', recordTypes: '[]', createdAt })
    .execute();
  await db.insertInto('scenarioLayout').values({ id: 'shoes', position: 0, hidden: 1 }).execute();
  await db
    .insertInto('customTemplates')
    .values({ name: SECRET, fieldKeys: '[]', createdAt })
    .execute();
}

async function seedOtherStores() {
  await context.photoStore.writePhoto(Uint8Array.of(1));
  await context.photoStore.writePhoto(Uint8Array.of(2));
  context.files.createExportFile('backup.txt');
  await updateSettings(context.keyValueStore, { lockEnabled: true, widgetFieldKeys: ['height'] });
}

/** Reads the schema, so that a table added later is covered. */
async function listTables(state: 'empty' | 'filled') {
  const tableNames = [];
  for (const { name } of await context.db.introspection.getTables()) {
    const { rows } = await sql`select 1 from ${sql.table(name)} limit 1`.execute(context.db);
    if (rows.length > 0 === (state === 'filled')) tableNames.push(name);
  }
  return tableNames;
}

/** The steps whose data is still present, as observed in the stores. */
async function listStepsWithData() {
  const hasData = {
    database: (await listTables('filled')).length > 1,
    photos: context.photoStore.photos.size > 0,
    imageCaches: context.photoStore.cacheClearCount === 0,
    temporaryFiles: context.files.exportFiles.size > 0,
    settings: context.keyValueStore.items.size > 0,
    widget: context.widgetStore.writes.at(-1) !== EMPTY_WIDGET,
  };
  return Object.entries(hasData).flatMap(([step, isPresent]) => (isPresent ? [step] : []));
}

function readDatabaseFile() {
  return Buffer.from(sqlite.export()).toString('latin1').toLowerCase();
}

test('the fixture fills every table', async () => {
  expect(await listTables('empty')).toEqual([]);
  expect(readDatabaseFile()).toContain(SECRET.toLowerCase());
});

test('empties every store', async () => {
  expect(await deleteAllData(context, EMPTY_WIDGET)).toEqual([]);
  expect(await listStepsWithData()).toEqual([]);
});

test('leaves only a new self profile in the database', async () => {
  await deleteAllData(context, EMPTY_WIDGET);

  expect(await listTables('filled')).toEqual(['profiles']);
  expect(await listProfiles(context.db)).toMatchObject([{ kind: 'self', sizingGroup: null }]);
});

test.each(['on', 'off'])('leaves no text in the file, with secure_delete=%s', async (mode) => {
  await sql.raw(`pragma secure_delete = ${mode}`).execute(context.db);

  await deleteAllData(context, EMPTY_WIDGET);

  expect(readDatabaseFile()).not.toContain(SECRET.toLowerCase());
});

test.each<[DeletionStep, () => jest.SpyInstance]>([
  ['photos', () => jest.spyOn(context.photoStore, 'listPhotoNames')],
  ['imageCaches', () => jest.spyOn(context.photoStore, 'clearImageCaches')],
  ['temporaryFiles', () => jest.spyOn(context.files, 'deleteTemporaryFiles')],
  ['settings', () => jest.spyOn(context.keyValueStore, 'clear')],
  ['widget', () => jest.spyOn(context.widgetStore, 'writeContent')],
])('reports a failed %s step, and completes the others', async (step, spyOnStep) => {
  spyOnStep().mockRejectedValue(INJECTED_ERROR);

  expect(await deleteAllData(context, EMPTY_WIDGET)).toEqual([step]);
  expect(await listStepsWithData()).toEqual([step]);
});

test('reports a failed vacuum step, and completes the others', async () => {
  failStatements(context, /vacuum/);

  expect(await deleteAllData(context, EMPTY_WIDGET)).toEqual(['vacuum']);
  expect(await listStepsWithData()).toEqual([]);
});

test('deletes the other photos when one cannot be deleted', async () => {
  jest.spyOn(context.photoStore, 'deletePhoto').mockRejectedValueOnce(INJECTED_ERROR);

  expect(await deleteAllData(context, EMPTY_WIDGET)).toEqual(['photos']);
  expect(context.photoStore.photos.size).toBe(1);
});

describe('when the database step fails', () => {
  beforeEach(() => {
    failStatements(context, /delete from "styleRecords"/);
  });

  test('reports it, and completes the others', async () => {
    expect(await deleteAllData(context, EMPTY_WIDGET)).toEqual(['database', 'settings']);
    expect(await listStepsWithData()).toEqual(['database', 'settings']);
  });

  test('keeps the lock on, and resets the other settings', async () => {
    await deleteAllData(context, EMPTY_WIDGET);

    expect(await getSettings(context.keyValueStore)).toMatchObject({
      lockEnabled: true,
      widgetFieldKeys: [],
    });
  });
});
