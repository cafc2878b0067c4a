import type { Page } from '@playwright/test';

import { expect, openApp, pressButton, test } from '@/tests/e2e/support/preview';
import { openShareBuilder } from '@/tests/e2e/support/share-builder';
import { captureScreen } from '@/tests/screenshots/support/capture-screen';

async function previewCard(page: Page) {
  await pressButton(page, /^Preview/);
  await page.getByRole('radio', { name: 'Image card' }).click();
}

async function returnToTemplates(page: Page) {
  await pressButton(page, 'Back');
  await expect(page.getByText('What goes in?')).toBeVisible();
  await pressButton(page, 'Back');
}

async function selectEveryField(page: Page) {
  const unselectedRows = page.getByRole('checkbox', { checked: false });
  while ((await unselectedRows.count()) > 0) await unselectedRows.first().click();
}

test('share builder, free', async ({ page }) => {
  await openApp(page, { data: 'full' });
  await openShareBuilder(page, 'Buying rings');
  await captureScreen(page, 'share-templates', { height: 1000 });

  await pressButton(page, 'Gift sizes');
  await captureScreen(page, 'share-checklist', { height: 1400 });

  await pressButton(page, /^Preview/);
  await captureScreen(page, 'share-text');
});

test('share builder, empty', async ({ page }) => {
  await openApp(page, { data: 'empty' });
  await openShareBuilder(page, 'Buying rings');
  await pressButton(page, 'Gift sizes');
  await captureScreen(page, 'share-checklist-empty');
});

test('image cards', async ({ page }) => {
  await openApp(page, { data: 'full', premium: '1' });
  await openShareBuilder(page, 'Buying rings');
  const templateTitles = {
    gift: 'Gift sizes',
    food: 'Food and allergies',
    stylist: 'For my stylist',
    glasses: 'Glasses prescription',
  };
  for (const [name, title] of Object.entries(templateTitles)) {
    await pressButton(page, title);
    if (name === 'glasses') await captureScreen(page, 'share-checklist-glasses');
    await previewCard(page);
    await captureScreen(page, `share-card-${name}`, { height: 1200 });
    await returnToTemplates(page);
  }

  await pressButton(page, 'Clothes and shoes');
  await selectEveryField(page);
  await previewCard(page);
  await captureScreen(page, 'share-card-every-field', { height: 1900 });
});

test('share builder, long text', async ({ page }) => {
  await openApp(page, { data: 'longText', premium: '1' });
  await openShareBuilder(page, 'Buying shoes');
  await pressButton(page, 'Clothes and shoes');
  await captureScreen(page, 'share-checklist-long');
  await previewCard(page);
  await captureScreen(page, 'share-card-long');

  await returnToTemplates(page);
  await pressButton(page, 'Drink order');
  await selectEveryField(page);
  await previewCard(page);
  await captureScreen(page, 'share-card-long-note');
});

test('custom template', async ({ page }) => {
  await openApp(page, { data: 'full', premium: '1' });
  await openShareBuilder(page, 'Buying rings');
  await pressButton(page, /New template/);
  await pressButton(page, 'Save');
  await captureScreen(page, 'share-editor-invalid', { height: 1300 });

  await page.getByRole('textbox', { name: 'Template name' }).fill('Jeweller');
  await pressButton(page, /Hands and rings/);
  await page.getByRole('checkbox', { name: 'Ring size' }).click();
  await captureScreen(page, 'share-editor');

  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Edit Jeweller' })).toBeAttached();
  await captureScreen(page, 'share-templates-custom', { height: 1000 });

  await pressButton(page, 'Jeweller');
  await previewCard(page);
  await captureScreen(page, 'share-card-one-field');
});
