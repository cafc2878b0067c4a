import { act, screen, waitFor } from '@testing-library/react-native';

import { createFixtureContext } from '@/tests/support/backup-helpers';
import { createDeferred } from '@/tests/support/deferred';
import { silenceErrorLog } from '@/tests/support/error-log';
import { openSettings, press } from '@/tests/support/render-app';
import { createTestContext, grantPremium, type TestContext } from '@/tests/support/test-context';

function listSharedNames({ shareSheet }: TestContext) {
  return shareSheet.sharedFiles.map(({ uri }) => uri.split('/').at(-1));
}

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

test('says that there is no user data', async () => {
  await openExport(await createTestContext());

  expect(screen.getByText(/still empty/)).toBeOnTheScreen();
});

test('offers no photos when there are none', async () => {
  await openExport(await createTestContext());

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

test('shows progress', async () => {
  const context = await openExport();
  context.photoStore.readPhoto = () => new Promise(() => undefined);

  await press('Export as text');

  expect(
    await screen.findByRole('progressbar', { name: 'Adding photo 1 of 3…' }),
  ).toBeOnTheScreen();
});

test('leaves no file after Cancel', async () => {
  const context = await openExport();
  const deferred = createDeferred();
  context.photoStore.readPhoto = () => deferred.promise.then(() => Uint8Array.of(1));
  await press('Export as text');
  await screen.findByRole('progressbar', { name: 'Adding photo 1 of 3…' });

  await press('Cancel');
  await act(async () => deferred.resolve());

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
