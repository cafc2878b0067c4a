import { act, screen, waitFor } from '@testing-library/react-native';

import { editFixture, readFixture, takeSnapshot } from '@/tests/support/backup-helpers';
import { createDeferred } from '@/tests/support/deferred';
import { silenceErrorLog } from '@/tests/support/error-log';
import { openSettings, press } from '@/tests/support/render-app';
import { seedBrandRecord } from '@/tests/support/seed';
import { createTestContext, failStatements, type TestContext } from '@/tests/support/test-context';

async function chooseFile(content: Uint8Array | string | null, seededContext?: TestContext) {
  const context = seededContext ?? (await createUsedContext());
  context.files.pickedContent = content;
  await openSettings(context, /^Import a backup/);
  await press('Choose a file');
  return context;
}

async function createUsedContext() {
  const context = await createTestContext();
  await seedBrandRecord(context, {
    photoNames: [await context.photoStore.writePhoto(Uint8Array.of(9))],
  });
  return context;
}

async function confirmImport() {
  await press('Import');
  await press('Replace');
}

test('shows the file’s date and counts beside the phone’s', async () => {
  await chooseFile(readFixture('zip'));

  expect(await screen.findByText(/^Backup from 2[45] Dec 2026/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Brand records: 2 in the file, 1 on this phone')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photos: 3 in the file, 1 on this phone')).toBeOnTheScreen();
});

test('asks before replacing, and names the photos that would go', async () => {
  await chooseFile(readFixture('zip'));

  await press('Import');

  expect(await screen.findByText(/including 1 photo, will be deleted/)).toBeOnTheScreen();
});

test('shows what was restored', async () => {
  await chooseFile(readFixture('zip'));

  await confirmImport();

  expect(await screen.findByText('Your notebook is back')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photos: 3')).toBeOnTheScreen();
});

test('deletes the picked copy after the import', async () => {
  const context = await chooseFile(readFixture('zip'));

  await confirmImport();

  await screen.findByText('Your notebook is back');
  expect(context.files.openInputFileCount).toBe(0);
});

test('ends on Home with the restored scenarios', async () => {
  await chooseFile(readFixture('zip'), await createTestContext());

  await press('Import');
  await press('Done');

  expect(await screen.findByRole('button', { name: /^Ski hire/ })).toBeOnTheScreen();
});

test('updates the widget with the restored sizes', async () => {
  const context = await chooseFile(readFixture('zip'));
  const writeContent = jest.spyOn(context.widgetStore, 'writeContent');

  await confirmImport();

  const rows = [expect.objectContaining({ fieldKey: 'shoeSizeUs' })];
  await waitFor(() =>
    expect(writeContent).toHaveBeenLastCalledWith(expect.objectContaining({ rows })),
  );
});

test('can export first and then carry on with the same file', async () => {
  await chooseFile(readFixture('zip'));

  await press('Export first');
  await press('Export as text');
  await screen.findByText(/is ready/);
  await press('Back');
  await confirmImport();

  expect(await screen.findByLabelText('Photos: 3')).toBeOnTheScreen();
});

test('reports missing photos before the import', async () => {
  await chooseFile(readFixture('txt'));

  expect(await screen.findByText(/^3 photos aren’t in this file/)).toBeOnTheScreen();
});

test('reports missing photos after the import', async () => {
  await chooseFile(readFixture('txt'));

  await confirmImport();

  expect(await screen.findByText(/^3 photos couldn’t be restored/)).toBeOnTheScreen();
});

test('changes nothing when the biometric check is cancelled', async () => {
  const context = await chooseFile(readFixture('zip'));
  const snapshot = await takeSnapshot(context);
  context.authenticator.setResult('cancelled');

  await confirmImport();

  expect(context.authenticator.prompts).toHaveLength(1);
  expect(await takeSnapshot(context)).toEqual(snapshot);
});

test('shows progress', async () => {
  const context = await chooseFile(readFixture('zip'));
  context.photoStore.writePhoto = () => new Promise(() => undefined);

  await confirmImport();

  expect(
    await screen.findByRole('progressbar', { name: 'Restoring photo 1 of 3…' }),
  ).toBeOnTheScreen();
});

test('changes nothing after Cancel', async () => {
  const context = await chooseFile(readFixture('zip'));
  const snapshot = await takeSnapshot(context);
  const deferred = createDeferred();
  const { writePhoto } = context.photoStore;
  context.photoStore.writePhoto = (bytes) => deferred.promise.then(() => writePhoto(bytes));
  await confirmImport();
  await screen.findByRole('progressbar', { name: 'Restoring photo 1 of 3…' });

  await press('Cancel');
  await act(async () => deferred.resolve());

  expect(await screen.findByText('Import cancelled. Nothing was changed.')).toBeOnTheScreen();
  expect(await takeSnapshot(context)).toEqual(snapshot);
});

test('can be tried again after a failed write', async () => {
  silenceErrorLog();
  const context = await chooseFile(readFixture('zip'));
  const stopFailing = failStatements(context, /^insert into "styleRecords"/);
  await confirmImport();
  await screen.findByText(/^The import didn’t finish, and nothing was changed/);

  stopFailing();
  await confirmImport();

  expect(await screen.findByText('Your notebook is back')).toBeOnTheScreen();
});

test('deletes the picked copy when the user leaves', async () => {
  const context = await chooseFile(readFixture('zip'));
  await screen.findByText('Checked and ready to import');

  await press('Back');

  await waitFor(() => expect(context.files.openInputFileCount).toBe(0));
});

test('stays where it was when the picker is cancelled', async () => {
  await chooseFile(null);

  expect(screen.getByText('Bring your notebook back')).toBeOnTheScreen();
});

describe.each([
  ['This isn’t a Fitfolio backup', 'Shopping list'],
  ['This backup is incomplete', readFixture('zip').slice(0, 500)],
  ['This backup is from a newer Fitfolio', editFixture('version: 1', 'version: 2')],
  ['Line 5 can’t be read', editFixture('kind: self', 'kind: self: me')],
  ['Profile 1 (self) › Document 1 › last4', editFixture("'0042'", '12340042')],
])('a bad file with the message "%s"', (message, content) => {
  test('is refused', async () => {
    await chooseFile(content);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('has its copy deleted', async () => {
    const context = await chooseFile(content);

    await screen.findByText(message);
    expect(context.files.openInputFileCount).toBe(0);
  });
});
