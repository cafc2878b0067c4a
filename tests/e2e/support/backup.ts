import type { FileChooser, Page } from '@playwright/test';

export async function openSettingsRow(page: Page, name: RegExp): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name }).click();
}

export async function chooseBackupFile(
  page: Page,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) file/ }).click();
  await (await fileChooser).setFiles(file);
}
