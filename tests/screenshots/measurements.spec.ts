import { expect, openApp, test } from '@/tests/e2e/support/preview';
import { captureScreen } from '@/tests/screenshots/support/capture-screen';

test('quick start and new measurements', async ({ page }) => {
  await openApp(page, { data: 'empty' });
  await page.getByRole('button', { name: 'Start with three sizes' }).click();
  await captureScreen(page, 'quick-start');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Buying shoes' }).click();
  await page.getByRole('button', { name: 'Add Shoe size' }).click();
  await captureScreen(page, 'size-editor-new');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Add Foot length' }).click();
  await page.getByRole('textbox', { name: 'Foot length' }).fill('24.5');
  await page.getByRole('textbox', { name: 'Foot length' }).blur();
  await expect(page.getByText('Did you mean')).toBeVisible();
  await captureScreen(page, 'length-editor-invalid');
});

test('the question about inches', async ({ page }) => {
  await openApp(page, { data: 'full' });
  await page.getByRole('button', { name: 'Buying clothes' }).click();
  await page.getByRole('button', { name: 'Hips, 97 cm' }).click();
  await page.getByRole('textbox', { name: 'Hips' }).fill('32');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Did you mean inches?')).toBeVisible();
  await captureScreen(page, 'length-editor-inches');
});

test('the growth of a child', async ({ page }) => {
  await openApp(page, { data: 'family' });
  await page.getByRole('button', { name: 'Switch profile' }).click();
  await page.getByRole('button', { name: 'Mia' }).click();
  await expect(page.getByText('Measure again')).toBeVisible();
  await captureScreen(page, 'home-child');

  await page.getByRole('button', { name: 'Buying shoes' }).click();
  await captureScreen(page, 'scenario-shoes-child');

  await page.getByRole('button', { name: 'Foot length, 16.8 cm' }).click();
  await expect(page.getByText('History')).toBeAttached();
  await captureScreen(page, 'length-editor-history', { height: 1300 });

  await page.getByRole('button', { name: '16.3 cm' }).click();
  await expect(page.getByText('correcting the entry')).toBeVisible();
  await captureScreen(page, 'history-entry-editor');
});

test('the converter and the full-screen card', async ({ page }) => {
  await openApp(page, { data: 'full' });
  await page.getByRole('button', { name: 'Shoe, US women 8' }).click();
  await captureScreen(page, 'full-screen-size');

  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Buying clothes' }).click();
  await captureScreen(page, 'scenario-clothes-whole', { height: 1800 });

  await page.getByRole('button', { name: /^Top size, ≈ EU/ }).click();
  await captureScreen(page, 'full-screen-estimate');

  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Size converter' }).click();
  await captureScreen(page, 'converter');
});

test('long text', async ({ page }) => {
  await openApp(page, { data: 'longText' });
  await expect(page.getByText('Scenarios')).toBeVisible();
  await captureScreen(page, 'home-long-text');

  await page.getByRole('button', { name: 'Buying shoes' }).click();
  await expect(page.getByText('My brands')).toBeAttached();
  await captureScreen(page, 'scenario-shoes-long-text', { height: 1300 });
});

test('a database that will not open', async ({ page }) => {
  await openApp(page, { database: 'broken' });
  await expect(page.getByText('Your notebook won’t open')).toBeVisible();
  await captureScreen(page, 'database-error');
});
