import { act, screen, waitFor } from '@testing-library/react-native';

import {
  createFixtureContext,
  editFixture,
  readFixture,
  takeSnapshot,
} from '@/tests/support/backup-helpers';
import { silenceErrorLog } from '@/tests/support/error-log';
import { openSettings, press } from '@/tests/support/render-app';
import { seedBrandRecord } from '@/tests/support/seed';
import {
  createTestContext,
  failStatements,
  grantPremium,
  type TestContext,
} from '@/tests/support/test-context';

function listSharedNames({ shareSheet }: TestContext) {
  return shareSheet.sharedFiles.map(({ uri }) => uri.split('/').at(-1));
}

/** A promise that stays pending until resolve is called. */
function createDeferred() {
  let resolvePromise: () => void;
  const promise = new Promise<void>((resolve) => (resolvePromise = resolve));
  return { promise, resolve: () => act(async () => resolvePromise()) };
}

describe('Export', () => {
  async function openExport(seededContext?: TestContext) {
    const context = seededContext ?? (await createFixtureContext());
    await openSettings(context, /^Export/);
    await screen.findByText('In this export');
    return context;
  }

  async function openPremiumExport() {
    const context = await createFixtureContext();
    await grantPremium(context);
    return openExport(context);
  }

  test('shares a ZIP with the photos by default, on the free tier', async () => {
    const context = await openExport();

    await press('Export as text');

    expect(await screen.findByText(/^fitfolio-2027-01-10.zip is ready/)).toBeOnTheScreen();
    expect(listSharedNames(context)).toEqual(['fitfolio-2027-01-10.zip']);
  });

  test('shares a text file when photos are switched off', async () => {
    const context = await openExport();

    await press('Include photos', 'switch');
    await press('Export as text');

    await waitFor(() => expect(listSharedNames(context)).toEqual(['fitfolio-2027-01-10.txt']));
  });

  test('stops naming the last file when a choice changes', async () => {
    await openExport();
    await press('Export as text');
    await screen.findByText(/is ready/);

    await press('Include photos', 'switch');

    expect(screen.queryByText(/is ready/)).toBeNull();
  });

  test('says that there is no user data, and offers no photos', async () => {
    await openExport(await createTestContext());

    expect(screen.getByText(/still empty/)).toBeOnTheScreen();
    expect(screen.queryByRole('switch', { name: 'Include photos' })).toBeNull();
  });

  test('writes nothing when the biometric check is cancelled', async () => {
    const context = await openExport();
    context.authenticator.setResult('cancelled');

    await press('Export as text');

    expect(context.authenticator.prompts).toHaveLength(1);
    expect(context.files.exportFiles.size).toBe(0);
  });

  test('opens the Paywall for JSON on the free tier', async () => {
    await openExport();

    await press(/^JSON backup/, 'radio');

    expect(await screen.findByRole('button', { name: /Restore/ })).toBeOnTheScreen();
  });

  test('shares the chosen table as CSV with Premium', async () => {
    const context = await openPremiumExport();

    await press(/^CSV/, 'radio');
    await press('Styling records (1)', 'radio');
    await press('Export as CSV');

    await waitFor(() =>
      expect(listSharedNames(context)).toEqual(['fitfolio-style-records-2027-01-10.csv']),
    );
  });

  test('shows progress, and leaves no file after Cancel', async () => {
    const context = await openExport();
    const deferred = createDeferred();
    context.photoStore.readPhoto = () => deferred.promise.then(() => Uint8Array.of(1));
    await press('Export as text');
    await screen.findByRole('progressbar', { name: 'Adding photo 1 of 3…' });

    await press('Cancel');
    await deferred.resolve();

    await screen.findByRole('button', { name: 'Export as text' });
    expect(context.files.exportFiles.size).toBe(0);
    expect(listSharedNames(context)).toEqual([]);
  });

  test('reports photos that are no longer on the phone', async () => {
    const context = await openExport();
    context.photoStore.photos.clear();

    await press('Export as text');

    expect(await screen.findByText(/^3 photos are no longer on this phone/)).toBeOnTheScreen();
  });

  test('says so when the file cannot be written', async () => {
    silenceErrorLog();
    const context = await openExport();
    context.photoStore.readPhoto = () => Promise.reject(new Error('Injected failure'));

    await press('Export as text');

    expect(await screen.findByText(/^The file couldn’t be made/)).toBeOnTheScreen();
  });
});

describe('Import', () => {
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
    expect(
      screen.getByLabelText('Brand records: 2 in the file, 1 on this phone'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Photos: 3 in the file, 1 on this phone')).toBeOnTheScreen();
  });

  test('asks before replacing, and names the photos that would go', async () => {
    await chooseFile(readFixture('zip'));

    await press('Import');

    expect(await screen.findByText(/including 1 photo, will be deleted/)).toBeOnTheScreen();
  });

  test('shows what was restored, and deletes the picked copy', async () => {
    const context = await chooseFile(readFixture('zip'));

    await confirmImport();

    expect(await screen.findByText('Your notebook is back')).toBeOnTheScreen();
    expect(screen.getByLabelText('Photos: 3')).toBeOnTheScreen();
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

  test('reports missing photos before and after the import', async () => {
    await chooseFile(readFixture('txt'));
    expect(await screen.findByText(/^3 photos aren’t in this file/)).toBeOnTheScreen();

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

  test('shows progress, and changes nothing after Cancel', async () => {
    const context = await chooseFile(readFixture('zip'));
    const snapshot = await takeSnapshot(context);
    const deferred = createDeferred();
    const { writePhoto } = context.photoStore;
    context.photoStore.writePhoto = (bytes) => deferred.promise.then(() => writePhoto(bytes));
    await confirmImport();
    await screen.findByRole('progressbar', { name: 'Restoring photo 1 of 3…' });

    await press('Cancel');
    await deferred.resolve();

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

  test.each([
    ['This isn’t a Fitfolio backup', 'Shopping list'],
    ['This backup is incomplete', readFixture('zip').slice(0, 500)],
    ['This backup is from a newer Fitfolio', editFixture('version: 1', 'version: 2')],
    ['Line 5 can’t be read', editFixture('kind: self', 'kind: self: me')],
    ['Profile 1 (self) › Document 1 › last4', editFixture("'0042'", '12340042')],
  ])('refuses a bad file with "%s", and deletes its copy', async (message, content) => {
    const context = await chooseFile(content);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(context.files.openInputFileCount).toBe(0);
  });
});
