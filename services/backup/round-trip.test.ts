import { randomBytes } from 'node:crypto';
import { closeSync, fstatSync, mkdtempSync, openSync, readSync, rmSync, writeSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import fc from 'fast-check';

import type { InputFile } from '@/services/app-services';
import { exportBackup } from '@/services/backup/export-data';
import { inspectBackup } from '@/services/backup/inspect-backup';
import { readUserData } from '@/services/backup/read-user-data';
import { restoreBackup } from '@/services/backup/restore-backup';
import { deleteAllData } from '@/services/delete-all';
import { BACKUP_V1_DATA, BACKUP_V1_PHOTOS } from '@/tests/fixtures/backup-v1-data';
import {
  exportFile,
  importContent,
  inspectContent,
  readFixture,
  t,
  takeSnapshot,
} from '@/tests/support/backup-helpers';
import { seedBrandRecord, seedStyleRecord } from '@/tests/support/seed';
import { seedUserData } from '@/tests/support/seed-user-data';
import { createTestContext, grantPremium } from '@/tests/support/test-context';
import { userDataArbitrary } from '@/tests/support/user-data-arbitrary';

const LONG_TIMEOUT_MS = 180_000;

describe('the frozen files of version 1', () => {
  test.each(['txt', 'json', 'zip'] as const)(
    'the %s file holds the data set',
    async (extension) => {
      const { content } = await inspectContent(readFixture(extension));

      expect(content).toEqual(BACKUP_V1_DATA);
    },
  );

  test('the ZIP file restores every field and every photo', async () => {
    const context = await createTestContext();

    await importContent(context, readFixture('zip'));

    const photos = new Map([...Object.entries(BACKUP_V1_PHOTOS), ...context.photoStore.photos]);
    const resolvePhotos = (data: object) =>
      JSON.stringify(data).replace(/[\w-]+\.jpg/g, (name) => String(photos.get(name)));
    const restoredData = {
      ...(await readUserData(context)),
      exportedAt: BACKUP_V1_DATA.exportedAt,
    };
    expect(JSON.parse(resolvePhotos(restoredData))).toEqual(
      JSON.parse(resolvePhotos(BACKUP_V1_DATA)),
    );
  });
});

test.each(['text', 'json'] as const)(
  'export as %s, delete all and import restore any data',
  async (serialization) => {
    const property = fc.asyncProperty(userDataArbitrary, async (data) => {
      const context = await createTestContext();
      await grantPremium(context);
      await seedUserData(context, data);
      const snapshot = await takeSnapshot(context);

      const bytes = (await exportFile(context, { serialization })).getBytes();
      await deleteAllData(context, { rows: [], emptyHint: '' });
      await importContent(context, bytes);

      expect(await takeSnapshot(context)).toEqual(snapshot);
    });

    await fc.assert(property, { seed: 20270110, numRuns: 40 });
  },
  LONG_TIMEOUT_MS,
);

test('a photo that contains ZIP signatures is restored byte for byte', async () => {
  const context = await createTestContext();
  const photo = new TextEncoder().encode(
    ['\x03\x04', '\x07\x08', '\x01\x02', '\x05\x06'].map((code) => `PK${code}`.padEnd(60)).join(''),
  );
  await seedBrandRecord(context, { photoNames: [await context.photoStore.writePhoto(photo)] });

  await importContent(context, (await exportFile(context)).getBytes());

  expect([...context.photoStore.photos.values()].map((bytes) => [...bytes])).toEqual([[...photo]]);
});

describe('1,000 photos of 400 kB', () => {
  const PHOTO_COUNT = 1000;
  const PHOTO_BYTES = 400_000;
  const randomPool = randomBytes(PHOTO_BYTES + PHOTO_COUNT);
  const getPhoto = (index: number) => randomPool.subarray(index, index + PHOTO_BYTES);
  let directory: string;
  let descriptor: number;

  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'fitfolio-'));
    descriptor = openSync(path.join(directory, 'backup.zip'), 'w+');
  });

  afterEach(() => {
    closeSync(descriptor);
    rmSync(directory, { recursive: true });
  });

  /** Counts the bytes that the service has read and not yet written. */
  function createByteMeter() {
    const meter = {
      heldCount: 0,
      peakCount: 0,
      add(byteCount: number) {
        meter.heldCount = Math.max(0, meter.heldCount + byteCount);
        meter.peakCount = Math.max(meter.peakCount, meter.heldCount);
      },
    };
    return meter;
  }

  async function exportPhotos() {
    const context = await createTestContext();
    await grantPremium(context);
    for (let start = 0; start < PHOTO_COUNT; start += 10) {
      const photoNames = Array.from({ length: 10 }, (_, index) => `${start + index}.jpg`);
      await seedStyleRecord(context, { photoNames, date: `${1900 + start / 10}-01-01` });
    }
    const meter = createByteMeter();
    context.photoStore.readPhoto = async (name) => {
      meter.add(PHOTO_BYTES);
      return getPhoto(parseInt(name, 10));
    };
    context.files.createExportFile = () => ({
      uri: 'file:///backup.zip',
      appendBytes: (bytes) => meter.add(-writeSync(descriptor, bytes)),
      close: () => undefined,
      discard: () => undefined,
    });
    await exportBackup(context, { serialization: 'text', shouldIncludePhotos: true });
    return meter.peakCount;
  }

  async function importPhotos() {
    const context = await createTestContext();
    let meter = createByteMeter();
    const file: InputFile = {
      byteCount: fstatSync(descriptor).size,
      readBytes(offset, length) {
        const bytes = new Uint8Array(length);
        meter.add(length);
        return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
      },
      discard: () => undefined,
    };
    const matches: boolean[] = [];
    context.photoStore.writePhoto = async (bytes) => {
      meter.add(-bytes.length);
      return `${matches.push(getPhoto(matches.length).equals(bytes))}.jpg`;
    };
    const backup = await inspectBackup(file, t);
    meter = createByteMeter();
    await restoreBackup(context, backup);
    return { peakCount: meter.peakCount, identicalCount: matches.filter(Boolean).length };
  }

  test(
    'make the round trip while one photo is held at a time',
    async () => {
      const exportPeakCount = await exportPhotos();
      const { peakCount, identicalCount } = await importPhotos();

      expect(identicalCount).toBe(PHOTO_COUNT);
      expect(exportPeakCount).toBeLessThan(2 * PHOTO_BYTES);
      expect(peakCount).toBeLessThan(2 * PHOTO_BYTES);
    },
    LONG_TIMEOUT_MS,
  );
});
