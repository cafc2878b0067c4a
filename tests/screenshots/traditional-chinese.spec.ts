import { expect, openApp, test } from '@/tests/e2e/support/preview';
import { captureScreen } from '@/tests/screenshots/support/capture-screen';

// Sheets, toasts, field errors and full-screen cards are translated when they open, so the zh-TW
// project, which changes the language for each capture, shows them in English.
test.use({ locale: 'zh-TW' });

test('Home and its sheets in Chinese', async ({ page }) => {
  await openApp(page, { data: 'family' });
  await expect(page.getByText('情境')).toBeVisible();
  await captureScreen(page, 'chinese-home');

  await page.getByRole('button', { name: '切換成員' }).click();
  await captureScreen(page, 'chinese-profile-switcher');

  await page.getByRole('button', { name: 'Mia' }).click();
  await page.getByRole('tab', { name: '時間軸' }).click();
  await page.getByRole('button', { name: '新增紀錄' }).click();
  await captureScreen(page, 'chinese-timeline-add');
});

test('a field error and the discard question in Chinese', async ({ page }) => {
  await openApp(page, { data: 'empty' });
  await page.getByRole('button', { name: '買鞋子' }).click();
  await page.getByRole('button', { name: '新增腳長' }).click();
  await page.getByRole('textbox', { name: '腳長' }).fill('24.5');
  await page.getByRole('button', { name: '儲存' }).click();
  await expect(page.getByText('你是指')).toBeVisible();
  await captureScreen(page, 'chinese-length-editor-invalid');

  await page.getByRole('button', { name: '返回' }).click();
  await captureScreen(page, 'chinese-discard');
});

test('the full-screen card and search in Chinese', async ({ page }) => {
  await openApp(page, { data: 'full' });
  await page.getByRole('button', { name: /^鞋子/ }).click();
  await captureScreen(page, 'chinese-full-screen-size');

  await page.getByRole('button', { name: '完成' }).click();
  await page.getByRole('tab', { name: '搜尋' }).click();
  await page.getByPlaceholder('搜尋尺寸').fill('鞋');
  await expect(page.getByText('尺寸與測量')).toBeVisible();
  await captureScreen(page, 'chinese-search');
});
