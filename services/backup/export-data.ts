import type { TFunction } from 'i18next';

import type { RecordList } from '@/constants/records';
import { listPhotoReferences } from '@/lib/backup/backup-counts';
import { FILE_NAME_PREFIX, type Serialization } from '@/lib/backup/backup-format';
import { serializeBackup } from '@/lib/backup/serialize-backup';
import { serializeCsv } from '@/lib/backup/serialize-csv';
import { getToday } from '@/lib/calendar-date';
import type { FileService, OutputFile } from '@/services/app-services';
import { readUserData } from '@/services/backup/read-user-data';
import { createProgressReporter, type TaskOptions } from '@/services/backup/task-progress';
import { writeArchive } from '@/services/backup/write-archive';
import { assertPremium } from '@/services/entitlements';
import type { ServiceContext } from '@/services/service-context';

const MIME_TYPES = {
  txt: 'text/plain',
  json: 'application/json',
  csv: 'text/csv',
  zip: 'application/zip',
};
const PREPARATION_STEP_COUNT = 3;

type Extension = keyof typeof MIME_TYPES;
type ExportContext = Pick<ServiceContext, 'db' | 'keyValueStore' | 'photoStore' | 'files'>;

export type BackupRequest = { serialization: Serialization; shouldIncludePhotos: boolean };

export type ExportedFile = {
  uri: string;
  fileName: string;
  mimeType: string;
  /** The photos that were requested, but whose files no longer exist. */
  missingPhotoCount: number;
};

/** Writes a file that import can restore. JSON rejects with PremiumRequiredError on the free tier. */
export async function exportBackup(
  context: ExportContext,
  { serialization, shouldIncludePhotos }: BackupRequest,
  options: TaskOptions = {},
): Promise<ExportedFile> {
  if (serialization === 'json') await assertPremium(context.db, 'dataExport');
  const reportProgress = createProgressReporter(options);

  await reportProgress('preparing', 0, PREPARATION_STEP_COUNT);
  const backup = await readUserData(context);
  await reportProgress('preparing', 1, PREPARATION_STEP_COUNT);
  const documentBytes = serializeBackup(backup, serialization);
  await reportProgress('preparing', 2, PREPARATION_STEP_COUNT);

  const baseName = `${FILE_NAME_PREFIX}-${getToday()}`;
  const extension = serialization === 'json' ? 'json' : 'txt';
  const photoNames = shouldIncludePhotos ? [...new Set(listPhotoReferences(backup))] : [];
  if (photoNames.length === 0) return writeBytes(context.files, baseName, extension, documentBytes);

  const content = { documentName: `${baseName}.${extension}`, documentBytes, photoNames };
  return writeFile(context.files, baseName, 'zip', (file) =>
    writeArchive(file, content, context.photoStore, reportProgress),
  );
}

/** Writes one table for a spreadsheet. Rejects with PremiumRequiredError on the free tier. */
export async function exportCsv(
  context: ExportContext,
  list: RecordList,
  t: TFunction,
  options: TaskOptions = {},
): Promise<ExportedFile> {
  await assertPremium(context.db, 'dataExport');
  const reportProgress = createProgressReporter(options);

  await reportProgress('preparing', 0, PREPARATION_STEP_COUNT);
  const { profiles } = await readUserData(context);
  await reportProgress('preparing', 1, PREPARATION_STEP_COUNT);
  const bytes = serializeCsv(profiles, list, t);
  await reportProgress('preparing', 2, PREPARATION_STEP_COUNT);

  const listName = list.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
  return writeBytes(context.files, `${FILE_NAME_PREFIX}-${listName}-${getToday()}`, 'csv', bytes);
}

function writeBytes(
  files: FileService,
  baseName: string,
  extension: Extension,
  bytes: Uint8Array,
): Promise<ExportedFile> {
  return writeFile(files, baseName, extension, async (file) => {
    file.appendBytes(bytes);
    return 0;
  });
}

/** writeContent resolves to missingPhotoCount. If it rejects, the partial file is deleted. */
async function writeFile(
  files: FileService,
  baseName: string,
  extension: Extension,
  writeContent: (file: OutputFile) => Promise<number>,
): Promise<ExportedFile> {
  const fileName = `${baseName}.${extension}`;
  const file = files.createExportFile(fileName);
  try {
    const missingPhotoCount = await writeContent(file);
    file.close();
    return { uri: file.uri, fileName, mimeType: MIME_TYPES[extension], missingPhotoCount };
  } catch (error) {
    file.discard();
    throw error;
  }
}
