import { unzipSync } from 'fflate';

import { RECORD_LISTS, type RecordList } from '@/constants/records';
import { toTextCell } from '@/lib/backup/csv-tables';
import { MAX_RECORD_COUNT } from '@/lib/backup/limits';
import { serializeBackup } from '@/lib/backup/serialize-backup';
import { exportBackup, exportCsv } from '@/services/backup/export-data';
import { TaskCancelledError } from '@/services/backup/task-progress';
import { PremiumRequiredError } from '@/services/errors';
import { BACKUP_V1_DATA } from '@/tests/fixtures/backup-v1-data';
import {
  createFixtureContext,
  exportFile,
  getExportFile,
  inspectContent,
  readFixtureText,
  t,
} from '@/tests/support/backup-helpers';
import { createTestContext, grantPremium } from '@/tests/support/test-context';

const ZIP_REQUEST = { serialization: 'text', shouldIncludePhotos: true } as const;

async function exportFixtureCsv(list: RecordList) {
  const context = await createFixtureContext();
  await grantPremium(context);
  return getExportFile(context, (await exportCsv(context, list, t)).uri);
}

describe('a backup', () => {
  test.each([
    ['text', 'txt'],
    ['json', 'json'],
  ] as const)('as %s is laid out like the frozen file', (serialization, extension) => {
    const bytes = serializeBackup(BACKUP_V1_DATA, serialization);

    expect(new TextDecoder().decode(bytes)).toBe(readFixtureText(extension));
  });

  test.each([
    ['text', false, 'fitfolio-2027-01-10.txt', 'text/plain'],
    ['json', false, 'fitfolio-2027-01-10.json', 'application/json'],
    ['json', true, 'fitfolio-2027-01-10.zip', 'application/zip'],
  ] as const)(
    'as %s with photos=%s is named %s',
    async (serialization, shouldIncludePhotos, fileName, mimeType) => {
      const context = await createFixtureContext();
      await grantPremium(context);

      const file = await exportBackup(context, { serialization, shouldIncludePhotos });

      expect(file).toMatchObject({ fileName, mimeType });
    },
  );

  test('of a fresh install is a text file that can be imported', async () => {
    const file = await exportFile(await createTestContext());

    const { counts } = await inspectContent(file.getText());

    expect(counts).toMatchObject({ profiles: 1, measurements: 0 });
  });

  test('with photos is a standard ZIP of the document and a photo directory', async () => {
    const context = await createFixtureContext();

    const entries = unzipSync((await exportFile(context)).getBytes());

    const photoPaths = [...context.photoStore.photos.keys()].map((name) => `photos/${name}`);
    expect(Object.keys(entries)).toEqual(['fitfolio-2027-01-10.txt', ...photoPaths]);
  });

  test('reports the photos whose files are missing', async () => {
    const context = await createFixtureContext();
    context.photoStore.photos.clear();

    expect(await exportBackup(context, ZIP_REQUEST)).toMatchObject({ missingPhotoCount: 3 });
  });

  test('that is cancelled among its photos leaves no file', async () => {
    const context = await createFixtureContext();
    const controller = new AbortController();

    const result = exportBackup(context, ZIP_REQUEST, {
      signal: controller.signal,
      onProgress: ({ stage }) => stage === 'writingPhotos' && controller.abort(),
    });

    await expect(result).rejects.toThrow(TaskCancelledError);
    expect(context.files.exportFiles.size).toBe(0);
  });

  test.each([0, 1, 4, 12])('whose write number %i fails leaves no file', async (failingIndex) => {
    const context = await createFixtureContext();
    const { createExportFile } = context.files;
    let writeCount = 0;
    context.files.createExportFile = (fileName) => ({
      ...createExportFile(fileName),
      appendBytes: () => {
        writeCount += 1;
        if (writeCount > failingIndex) throw new Error('No space left');
      },
    });

    await expect(exportBackup(context, ZIP_REQUEST)).rejects.toThrow('No space left');
    expect(context.files.exportFiles.size).toBe(0);
  });

  test('that import would refuse is not written', () => {
    const profiles = BACKUP_V1_DATA.profiles.map((profile) => ({
      ...profile,
      preferences: Array.from({ length: MAX_RECORD_COUNT }, () => ({
        category: 'food' as const,
        text: 'Rice',
        createdAt: profile.createdAt,
      })),
    }));

    expect(() => serializeBackup({ ...BACKUP_V1_DATA, profiles }, 'text')).toThrow(
      'tooManyRecords',
    );
  });

  test('as JSON needs Premium', async () => {
    const result = exportFile(await createTestContext(), { serialization: 'json' });

    await expect(result).rejects.toThrow(PremiumRequiredError);
  });
});

describe('a CSV table', () => {
  test('needs Premium', async () => {
    await expect(exportCsv(await createTestContext(), 'details', t)).rejects.toThrow(
      PremiumRequiredError,
    );
  });

  test('is named after its table and the date', async () => {
    expect((await exportFixtureCsv('brandRecords')).fileName).toBe(
      'fitfolio-brand-records-2027-01-10.csv',
    );
  });

  test.each(RECORD_LISTS)('of %s starts with a UTF-8 byte-order mark', async (list) => {
    expect([...(await exportFixtureCsv(list)).getBytes().slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  test.each<[RecordList, string[]]>([
    [
      'measurements',
      [
        'Profile,Date,Field,Value,Unit,Scale',
        'Me,2026-02-01,Waist,28.5,in,',
        'Me,2026-11-03,Waist,71,cm,',
        'Me,2026-11-03,Shoe size (US),8,,Women',
        'Me,2026-11-03,"Sphere, right",-2.25,,',
        'Me,2026-11-03,"Sphere, left",0,,',
        'Biscuit,2026-11-03,Harness size,M,,',
      ],
    ],
    [
      'preferences',
      ['Profile,Category,Text', 'Me,Allergies,Peanuts', 'Me,Drinks,Oat latte: no sugar #1'],
    ],
    [
      'details',
      [
        'Profile,Field,Value',
        "Me,Phone,'+353 85 123 4567",
        'Me,Address,"\'12 Quay Street\nGalway"',
        'Me,Birthday,1990-04-07',
        'Me,Locker,null',
      ],
    ],
    ['documents', ['Profile,Document,Last four,Expires on', "Me,Passport,'0042,2031-05-20"]],
    [
      'brandRecords',
      [
        'Profile,Brand,Item name,Type,Size,Size system,Scale,Fit,Cut,Size for next time,Bought on,Price,Currency,Note',
        "Me,No,Pegasus 41,Shoes,39,EU,,Slightly tight,Runs small,'39.50,2026-10-12,19.90,EUR,'=1+1",
        "Me,優衣庫,,Tops,'8-10,,,Just right,,,,,,",
      ],
    ],
    [
      'styleRecords',
      [
        'Profile,Date,Category,Shop,Stylist,Colour code,Stars,Change next time,Note',
        'Me,2026-09-14,Colour,Salon Décor,Aoife,\'7/43,4,A little cooler,"Said ""half an inch"",\ntook two"',
      ],
    ],
  ])('of %s has a row for each record of each profile', async (list, lines) => {
    expect((await exportFixtureCsv(list)).getText().split('\r\n')).toEqual([...lines, '']);
  });

  test.each([
    '8-10',
    '7/43',
    '0042',
    '+353851234567',
    '=1+1',
    '-1',
    '@home',
    '=A1\nB',
    '＝1+1',
    '1e5',
    '$5',
    'TRUE',
    'March 3',
    '353851234567',
  ])('marks %j as text', (text) => {
    expect(toTextCell(text)).toBe(`'${text}`);
  });

  test.each(['優衣庫', 'M', '39', 'Marks & Spencer', 'Pegasus 41'])(
    'leaves %j as it is',
    (text) => {
      expect(toTextCell(text)).toBe(text);
    },
  );
});
