import { readFileSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'kysely';

import { createInputFile } from '@/dev/files.fake';
import { BackupError } from '@/lib/backup/backup-error';
import { exportBackup, type BackupRequest } from '@/services/backup/export-data';
import { inspectBackup } from '@/services/backup/inspect-backup';
import { restoreBackup } from '@/services/backup/restore-backup';
import type { TaskOptions } from '@/services/backup/task-progress';
import { parsePhotoNames } from '@/services/database/json-columns';
import { createI18n } from '@/services/i18n';
import { listProfiles } from '@/services/profiles';
import { listScenarios } from '@/services/scenarios';
import { getSettings } from '@/services/settings';
import { createTestContext, type TestContext } from '@/tests/support/test-context';

export const { t } = createI18n('en');

export function readFixture(extension: 'txt' | 'json' | 'zip') {
  return new Uint8Array(
    readFileSync(path.join(__dirname, '../fixtures', `backup-v1.${extension}`)),
  );
}

export function readFixtureText(extension: 'txt' | 'json' = 'txt') {
  return new TextDecoder().decode(readFixture(extension));
}

/** The text fixture after an edit by hand. */
export function editFixture(searchText: string, replacement: string) {
  const text = readFixtureText();
  if (!text.includes(searchText)) throw new Error(`The fixture lacks searchText=${searchText}`);
  return text.replace(searchText, () => replacement);
}

export function inspectContent(content: Uint8Array | string) {
  return inspectBackup(createInputFile(content), t);
}

/** Resolves to why import refuses content, or to null when it accepts it. */
export function getFailure(content: Uint8Array | string) {
  return inspectContent(content).then(
    () => null,
    (error: unknown) => {
      if (error instanceof BackupError) return error.failure;
      throw error;
    },
  );
}

export async function importContent(
  context: TestContext,
  content: Uint8Array | string,
  options?: TaskOptions,
) {
  const backup = await inspectBackup(createInputFile(content), t, options);
  await restoreBackup(context, backup, options);
  return backup;
}

export async function createFixtureContext() {
  const context = await createTestContext();
  await importContent(context, readFixture('zip'));
  return context;
}

export function getExportFile({ files }: TestContext, uri: string) {
  const file = files.exportFiles.get(uri);
  if (!file) throw new Error(`Export file does not exist: uri=${uri}`);
  return file;
}

export async function exportFile(context: TestContext, overrides: Partial<BackupRequest> = {}) {
  const request = { serialization: 'text', shouldIncludePhotos: true, ...overrides } as const;
  return getExportFile(context, (await exportBackup(context, request)).uri);
}

/** Every column that is not an id, with photos as their bytes. It does not use the export code. */
export async function takeSnapshot({ db, keyValueStore, photoStore }: TestContext) {
  async function readRows(table: string, orderColumn: string, profileId?: string) {
    const filter = profileId === undefined ? sql`` : sql`where profileId = ${profileId}`;
    const query = sql<
      Record<string, unknown>
    >`select * from ${sql.table(table)} ${filter} order by ${sql.ref(orderColumn)}`;
    return (await query.execute(db)).rows.map(
      ({ id, profileId, sortKey, photoNames, ...columns }) => ({
        ...columns,
        photos:
          typeof photoNames === 'string' &&
          parsePhotoNames(photoNames).map((name) => photoStore.photos.get(name)),
      }),
    );
  }

  const profiles = (await listProfiles(db)).map(async ({ id, ...profile }) => ({
    ...profile,
    measurements: await readRows('measurements', 'sortKey', id),
    preferences: await readRows('preferences', 'rowid', id),
    details: await readRows('details', 'rowid', id),
    documents: await readRows('documents', 'rowid', id),
    brandRecords: await readRows('brandRecords', 'sortKey', id),
    styleRecords: await readRows('styleRecords', 'sortKey', id),
  }));
  return {
    profiles: await Promise.all(profiles),
    scenarios: (await listScenarios(db)).map(({ id, ...scenario }) => scenario),
    customScenarios: await readRows('customScenarios', 'createdAt'),
    templates: await readRows('customTemplates', 'rowid'),
    settings: await getSettings(keyValueStore),
    photoCount: photoStore.photos.size,
  };
}
