import { strToU8, unzipSync, zipSync } from 'fflate';

import { createInputFile } from '@/dev/files.fake';
import { countUserData } from '@/services/backup/count-user-data';
import { inspectBackup } from '@/services/backup/inspect-backup';
import { restoreBackup } from '@/services/backup/restore-backup';
import { TaskCancelledError } from '@/services/backup/task-progress';
import { hasPremium } from '@/services/entitlements';
import { getSettings, updateSettings } from '@/services/settings';
import {
  createFixtureContext,
  editFixture,
  exportFile,
  importContent,
  readFixture,
  t,
  takeSnapshot,
} from '@/tests/support/backup-helpers';
import { silenceErrorLog } from '@/tests/support/error-log';
import { seedBrandRecord, seedMeasurement } from '@/tests/support/seed';
import { createTestContext, grantPremium, type TestContext } from '@/tests/support/test-context';

async function createUsedContext() {
  const context = await createTestContext();
  const photoName = await context.photoStore.writePhoto(Uint8Array.of(9));
  await seedBrandRecord(context, { brand: 'Old brand', photoNames: [photoName] });
  await seedMeasurement(context);
  await updateSettings(context.keyValueStore, {
    lengthUnit: 'cm',
    widgetFieldKeys: ['footLength'],
  });
  return context;
}

/** Imports the ZIP fixture, and calls onCall before each database, settings, file and photo call. */
async function importWithInterceptor(context: TestContext, onCall: (description: string) => void) {
  const file = createInputFile(readFixture('zip'));
  let isIntercepting = true;

  for (const service of [context.connection, context.keyValueStore, context.photoStore, file]) {
    for (const [name, method] of Object.entries<unknown>(service)) {
      if (typeof method !== 'function') continue;
      const callMethod = (...args: unknown[]): unknown => {
        if (isIntercepting) onCall(`${name} ${String(args[0])}`);
        return Reflect.apply(method, service, args);
      };
      const callAsyncMethod = async (...args: unknown[]) => callMethod(...args);
      Reflect.set(service, name, service === file ? callMethod : callAsyncMethod);
    }
  }
  try {
    await restoreBackup(context, await inspectBackup(file, t));
  } finally {
    isIntercepting = false;
  }
}

async function listImportCalls() {
  const calls: string[] = [];
  await importWithInterceptor(await createUsedContext(), (description) => calls.push(description));
  return { callCount: calls.length, commitIndex: calls.indexOf('runAsync commit') };
}

function importWithFailure(context: TestContext, failingIndex: number) {
  let callIndex = -1;
  return importWithInterceptor(context, (description) => {
    callIndex += 1;
    if (callIndex === failingIndex) throw new Error(`Injected failure: ${description}`);
  });
}

test('an import replaces the data and the photos, and merges nothing', async () => {
  const context = await createUsedContext();

  await importContent(context, readFixture('zip'));

  expect(await takeSnapshot(context)).toEqual(await takeSnapshot(await createFixtureContext()));
});

test('a failure of any call up to the commit changes nothing and leaves no photo', async () => {
  const { commitIndex } = await listImportCalls();
  expect(commitIndex).toBeGreaterThan(40);

  for (let failingIndex = 0; failingIndex <= commitIndex; failingIndex += 1) {
    const context = await createUsedContext();
    const snapshot = await takeSnapshot(context);

    await expect(importWithFailure(context, failingIndex)).rejects.toThrow('Injected failure');

    expect(await takeSnapshot(context)).toEqual(snapshot);
  }
});

test('a failure of any call after the commit is logged, and the import stands', async () => {
  const warn = silenceErrorLog();
  const { callCount, commitIndex } = await listImportCalls();
  const { profiles } = await takeSnapshot(await createFixtureContext());

  for (let failingIndex = commitIndex + 1; failingIndex < callCount; failingIndex += 1) {
    const context = await createUsedContext();

    await importWithFailure(context, failingIndex);

    expect((await takeSnapshot(context)).profiles).toEqual(profiles);
  }
  expect(warn).toHaveBeenCalledTimes(2);
});

test('cancelling at any step changes nothing and leaves no photo', async () => {
  const onProgress = jest.fn();
  await importContent(await createUsedContext(), readFixture('zip'), { onProgress });
  expect(onProgress).toHaveBeenCalled();

  for (let stepCount = 1; stepCount <= onProgress.mock.calls.length; stepCount += 1) {
    const context = await createUsedContext();
    const snapshot = await takeSnapshot(context);
    const controller = new AbortController();
    let remainingCount = stepCount;

    const result = importContent(context, readFixture('zip'), {
      signal: controller.signal,
      onProgress: () => (remainingCount -= 1) === 0 && controller.abort(),
    });

    await expect(result).rejects.toThrow(TaskCancelledError);
    expect(await takeSnapshot(context)).toEqual(snapshot);
  }
});

test('an import ignores the free limits, across several insert batches', async () => {
  const context = await createTestContext();
  const record = '      - {brand: Nike, itemType: shoes, size: 39, fit: justRight}\n';

  await importContent(
    context,
    editFixture('    brandRecords:\n', `    brandRecords:\n${record.repeat(1200)}`),
  );

  expect(await countUserData(context.db)).toMatchObject({ profiles: 2, brandRecords: 1202 });
});

test('Premium and the privacy settings stay with the phone', async () => {
  const source = await createUsedContext();
  await grantPremium(source);
  await updateSettings(source.keyValueStore, { lockEnabled: false, maskEnabled: false });
  const target = await createTestContext();
  await updateSettings(target.keyValueStore, { lockEnabled: true });

  await importContent(target, (await exportFile(source)).getBytes());

  expect(await hasPremium(target.db)).toBe(false);
  expect(await getSettings(target.keyValueStore)).toMatchObject({
    lockEnabled: true,
    maskEnabled: true,
  });
});

test('an import keeps Premium on a phone that has it', async () => {
  const context = await createTestContext();
  await grantPremium(context);

  await importContent(context, readFixture('txt'));

  expect(await hasPremium(context.db)).toBe(true);
});

test('records whose photos are missing are restored without them', async () => {
  const context = await createTestContext();

  await importContent(context, readFixture('txt'));

  expect(await countUserData(context.db)).toMatchObject({
    brandRecords: 2,
    styleRecords: 1,
    photos: 0,
  });
});

test('two records that name one photo each get their own file', async () => {
  const context = await createTestContext();
  const document = strToU8(editFixture('hair-back.jpg', 'shoe.jpg'));

  await importContent(
    context,
    zipSync({ ...unzipSync(readFixture('zip')), 'fitfolio-2026-12-24.txt': document }),
  );

  expect([...context.photoStore.photos.values()].map((bytes) => bytes[2])).toEqual([1, 2, 1]);
});
