import { expect, openApp, test } from '@/tests/e2e/support/preview';

test('a foot length and a brand record are one tap away after a restart', async ({ page }) => {
  await openApp(page, { data: 'empty' });
  await page.getByRole('button', { name: 'Buying shoes' }).click();

  await page.getByRole('button', { name: 'Add Foot length' }).click();
  await page.getByRole('textbox', { name: 'Foot length' }).fill('245');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('≈38.5')).toBeVisible();

  await page.getByRole('button', { name: 'New brand record' }).click();
  await page.getByRole('textbox', { name: 'Brand' }).fill('Nike');
  await page.getByRole('textbox', { name: 'Size' }).fill('39');
  await page.getByRole('radio', { name: 'Slightly tight' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Nike · 39 · Slightly tight' })).toBeVisible();

  await openApp(page);
  await page.getByRole('button', { name: 'Buying shoes' }).click();

  await expect(page.getByRole('button', { name: 'Foot length, 245 mm' })).toBeVisible();
  await expect(page.getByText('≈38.5')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Nike · 39 · Slightly tight' })).toBeVisible();
});
