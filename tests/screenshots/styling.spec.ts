import path from 'node:path';

import type { Page } from '@playwright/test';

import { expect, openApp, pressButton, test } from '@/tests/e2e/support/preview';
import { captureScreen } from '@/tests/screenshots/support/capture-screen';

const PHOTO_PATH = path.resolve(__dirname, '../../assets/images/icon.png');

async function addLibraryPhoto(page: Page): Promise<void> {
  await pressButton(page, 'Add photo');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (await fileChooser).setFiles(PHOTO_PATH);
}

test('last look and editor, empty', async ({ page }) => {
  await openApp(page, { data: 'empty', camera: 'denied' });
  await pressButton(page, /^Last hairstyle/);
  await expect(page.getByText('Remember what worked')).toBeVisible();
  await captureScreen(page, 'last-look-empty');

  await pressButton(page, 'Add a visit');
  await expect(page.getByText('New styling record')).toBeVisible();
  await captureScreen(page, 'style-editor-new');

  await pressButton(page, 'Add photo');
  await captureScreen(page, 'photo-source');

  await pressButton(page, 'Take a photo');
  await expect(page.getByText('Open Settings')).toBeAttached();
  await captureScreen(page, 'photo-denied');

  await page.getByRole('textbox', { name: 'Shop' }).fill('Studio Nine');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await pressButton(page, 'Save');
  await expect(page.getByText('Same again')).toBeVisible();
  await captureScreen(page, 'last-look-without-photos');
});

test('last look, viewer and editor, full', async ({ page }) => {
  await openApp(page, { data: 'full' });
  await pressButton(page, /^Last hairstyle/);
  await expect(page.getByText('1 / 3')).toBeVisible();
  await captureScreen(page, 'last-look-full');

  await pressButton(page, 'Photo 1 of 3');
  await pressButton(page, 'Next photo');
  await expect(page.getByText('2 / 3')).toBeVisible();
  await captureScreen(page, 'photo-viewer');

  await pressButton(page, 'Close');
  await pressButton(page, /^Next time/);
  await captureScreen(page, 'last-look-next-time');

  await pressButton(page, 'Done');
  await pressButton(page, 'Same again');
  await expect(page.getByText(/^Your note from/)).toBeVisible();
  await captureScreen(page, 'style-editor-same-again');

  await pressButton(page, 'Back');
  await pressButton(page, 'Edit Colour');
  await addLibraryPhoto(page);
  await expect(page.getByRole('button', { name: 'Photo 4 of 4' })).toBeAttached();
  await page.getByRole('textbox', { name: 'Shop' }).fill('');
  await captureScreen(page, 'style-editor-full', { height: 1500 });

  await pressButton(page, 'Delete record');
  await captureScreen(page, 'style-editor-delete');
});

test('last look, long text and a missing photo', async ({ page }) => {
  await openApp(page, { data: 'longText' });
  await pressButton(page, /^Last hairstyle/);
  await expect(page.getByText('This photo is no longer on this phone')).toBeVisible();
  await captureScreen(page, 'last-look-long-text', { height: 1100 });

  await pressButton(page, 'Photo 1 of 1');
  await captureScreen(page, 'photo-viewer-missing');
});

test('photo field of the brand editor', async ({ page }) => {
  await openApp(page, { data: 'empty' });
  await pressButton(page, /^Buying shoes/);
  await pressButton(page, 'New brand record');
  await pressButton(page, 'More details');
  await addLibraryPhoto(page);
  await page.getByRole('button', { name: 'Photo 1 of 1' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'brand-editor-photos');
});

for (const data of ['empty', 'full']) {
  test(`recent outfits, ${data}`, async ({ page }) => {
    await openApp(page, { data });
    await pressButton(page, /^Buying clothes/);
    await page.getByRole('button', { name: 'Add Outfit' }).scrollIntoViewIfNeeded();
    await captureScreen(page, `recent-outfits-${data}`);
  });
}
