import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chooseBackupFile, openSettingsRow } from '@/tests/e2e/support/backup';
import { expect, openApp, test } from '@/tests/e2e/support/preview';
import { captureScreen } from '@/tests/screenshots/support/capture-screen';

const TEXT_FIXTURE_PATH = path.resolve(__dirname, '../fixtures/backup-v1.txt');
const ZIP_FIXTURE_PATH = path.resolve(__dirname, '../fixtures/backup-v1.zip');

function toFile(text: string) {
  return { name: 'backup.txt', mimeType: 'text/plain', buffer: Buffer.from(text) };
}

test('export and import on a fresh install', async ({ page }) => {
  await openApp(page, { data: 'empty' });
  await openSettingsRow(page, /^Export/);
  await expect(page.getByText('In this export')).toBeAttached();
  await captureScreen(page, 'export-empty');

  await page.getByRole('button', { name: 'Back' }).click();
  await openSettingsRow(page, /^Import a backup/);
  await captureScreen(page, 'import');

  await chooseBackupFile(page, ZIP_FIXTURE_PATH);
  await expect(page.getByText('Checked and ready')).toBeVisible();
  await captureScreen(page, 'import-preview-empty');
});

test('export with Premium', async ({ page }) => {
  await openApp(page, { data: 'family', premium: '1' });
  await openSettingsRow(page, /^Export/);
  await expect(page.getByText('In this export')).toBeAttached();
  await captureScreen(page, 'export-full');

  await page.getByRole('radio', { name: /^CSV/ }).click();
  await page.getByRole('button', { name: 'Export as CSV' }).click();
  await expect(page.getByText(/is ready/)).toBeVisible();
  await captureScreen(page, 'export-csv-ready');

  // The preview reads a photo through this method, so the export stops at its first one.
  await page.evaluate(() => (Blob.prototype.arrayBuffer = () => new Promise(() => undefined)));
  await page.getByRole('radio', { name: /^JSON/ }).click();
  await page.getByRole('button', { name: 'Export as JSON' }).click();
  await expect(page.getByText(/^Adding photo/)).toBeVisible();
  await captureScreen(page, 'export-progress');
});

test('import over a full notebook', async ({ page }) => {
  const text = readFileSync(TEXT_FIXTURE_PATH, 'utf8');
  await openApp(page, { data: 'full' });
  await openSettingsRow(page, /^Import a backup/);

  await chooseBackupFile(page, toFile(text.slice(0, 500)));
  await expect(page.getByText('This backup is incomplete')).toBeVisible();
  await captureScreen(page, 'import-truncated');

  await chooseBackupFile(
    page,
    toFile(
      text.replace('justRight', 'snug').replace('0042', '12340042').replace('shop:', 'salon:'),
    ),
  );
  await expect(page.getByText(/needs fixing/)).toBeVisible();
  await captureScreen(page, 'import-invalid');

  await chooseBackupFile(page, TEXT_FIXTURE_PATH);
  await expect(page.getByText('Checked and ready')).toBeVisible();
  await captureScreen(page, 'import-preview');

  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await captureScreen(page, 'import-confirm');

  await page.getByRole('button', { name: 'Replace' }).click();
  await expect(page.getByText('Your notebook is back')).toBeVisible();
  await captureScreen(page, 'import-restored');
});
