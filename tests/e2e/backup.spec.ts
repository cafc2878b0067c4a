import { chooseBackupFile, openSettingsRow } from '@/tests/e2e/support/backup';
import { expect, openApp, test } from '@/tests/e2e/support/preview';

test('a free export moves the user data and its photos to a fresh install', async ({ page }) => {
  await openApp(page, { data: 'full' });
  await openSettingsRow(page, /^Export/);
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export as text' }).click();
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('fitfolio-2027-01-10.zip');
  const downloadPath = await download.path();

  await openApp(page, { data: 'empty' });
  await openSettingsRow(page, /^Import a backup/);
  await chooseBackupFile(page, downloadPath);
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await expect(page.getByText('Your notebook is back')).toBeVisible();

  await openApp(page);
  await page.getByRole('button', { name: 'Last hairstyle' }).click();
  await expect(page.locator('img[src^="blob:"]').first()).toHaveJSProperty('complete', true);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Buying shoes' }).click();
  await expect(page.getByRole('button', { name: /^Nike Pegasus/ })).toBeVisible();
});
