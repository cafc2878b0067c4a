import { expect, openApp, test } from '@/tests/e2e/support/preview';
import { captureScreen } from '@/tests/screenshots/support/capture-screen';

for (const data of ['empty', 'full']) {
  test(`shopping scenarios, ${data}`, async ({ page }) => {
    await openApp(page, { data });
    await expect(page.getByText('Scenarios')).toBeVisible();
    await captureScreen(page, `home-${data}`);

    for (const name of ['shoes', 'clothes', 'rings']) {
      await page.getByRole('button', { name: `Buying ${name}` }).click();
      await expect(page.getByText('My brands')).toBeAttached();
      await captureScreen(page, `scenario-${name}-${data}`);
      await page.getByRole('button', { name: 'Back' }).click();
    }
  });
}

test('brand screen and editor', async ({ page }) => {
  await openApp(page, { data: 'full' });
  await page.getByRole('button', { name: 'Buying shoes' }).click();
  await page.getByRole('button', { name: 'New brand record' }).click();
  await page.getByRole('radio', { name: 'Just right' }).click();
  await page.getByRole('textbox', { name: 'Brand' }).fill('N');
  await captureScreen(page, 'brand-editor-new');

  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Fill in this field.')).toBeVisible();
  await captureScreen(page, 'brand-editor-invalid');

  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'brand-editor-discard');

  await page.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('button', { name: /^Nike Pegasus/ }).click();
  await expect(page.getByText('Size to buy')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen(page, 'brand');

  await page.getByRole('button', { name: 'Edit Nike' }).first().click();
  await expect(page.getByText('Delete record')).toBeAttached();
  await captureScreen(page, 'brand-editor-full', { height: 1700 });
});
