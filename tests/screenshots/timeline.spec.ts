import { expect, openApp, test } from '@/tests/e2e/support/preview';
import { captureScreen } from '@/tests/screenshots/support/capture-screen';

test('timeline, empty', async ({ page }) => {
  await openApp(page, { data: 'empty' });
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await expect(page.getByText('Your story starts here')).toBeVisible();
  await captureScreen(page, 'timeline-empty');

  await page.getByRole('radio', { name: 'Documents' }).click();
  await expect(page.getByText('No documents yet')).toBeVisible();
  await captureScreen(page, 'timeline-empty-documents');
});

test('timeline, full', async ({ page }) => {
  await openApp(page, { data: 'full' });
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await expect(page.getByText('Coming up')).toBeVisible();
  await captureScreen(page, 'timeline-full');

  await page.getByRole('radio', { name: 'Measured' }).click();
  await expect(page.getByText('Coming up')).toBeHidden();
  await captureScreen(page, 'timeline-measured');

  await page.getByRole('button', { name: 'Add a record' }).click();
  await captureScreen(page, 'timeline-add');

  await page.getByRole('button', { name: /^Measurement/ }).click();
  await expect(page.getByText('Which measurement?')).toBeVisible();
  await captureScreen(page, 'timeline-add-measurement');
});

test('timeline and search, long text', async ({ page }) => {
  await openApp(page, { data: 'longText' });
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await expect(page.getByText('January 2027')).toBeVisible();
  await captureScreen(page, 'timeline-long-text');

  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('tres 外套');
  await expect(page.getByText('Brand records')).toBeVisible();
  await captureScreen(page, 'search-long-text');
});

test('search', async ({ page }) => {
  await openApp(page, { data: 'full' });
  await page.getByRole('button', { name: 'Search sizes, brands, notes' }).click();
  const input = page.getByRole('searchbox');
  await expect(input).toBeFocused();
  await captureScreen(page, 'search-first-use');

  for (const query of ['shoe', 'ni', 'foot', 'right', 'pa', 'xylophone']) {
    await input.fill(query);
    await captureScreen(page, `search-${query}`);
  }
});
