import { expect, openApp, pressButton, setLanguages, test } from '@/tests/e2e/support/preview';

test('Retry stays enabled when the language changes the confirmation word', async ({ page }) => {
  await openApp(page, { data: 'full' });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /^Delete all data/);
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await page.evaluate(
    'previewControls.widgetStore.writeContent = () => Promise.reject(new Error("Injected failure"))',
  );
  await pressButton(page, 'Delete everything');
  await page.getByRole('button', { name: 'Retry' }).waitFor();

  await setLanguages(page, ['zh-TW']);

  await expect(page.getByRole('button', { name: '重試' })).toBeEnabled();
});
