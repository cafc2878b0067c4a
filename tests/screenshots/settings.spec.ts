import type { Page } from '@playwright/test';

import type { PreviewParameters } from '@/dev/preview/url-parameters';
import { expect, openApp, setAppState, test } from '@/tests/e2e/support/preview';
import { captureScreen } from '@/tests/screenshots/support/capture-screen';

async function openSettings(page: Page, parameters: PreviewParameters, rowName?: RegExp) {
  await openApp(page, parameters);
  await page.getByRole('tab', { name: 'Settings' }).click();
  if (rowName) await page.getByRole('button', { name: rowName }).click();
}

test('settings, units and privacy', async ({ page }) => {
  await openSettings(page, { data: 'full', auth: 'noPasscode' });
  await captureScreen(page, 'settings');
  await captureScreen(page, 'settings-whole', { height: 1250 });

  await page.getByRole('button', { name: /^Units and sizes/ }).click();
  await captureScreen(page, 'settings-units');
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await page.getByRole('button', { name: /^Your privacy/ }).click();
  await captureScreen(page, 'settings-privacy', { height: 1600 });
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByText('Set a passcode first')).toBeVisible();
  await captureScreen(page, 'settings-no-passcode');
});

test('widget without sizes', async ({ page }) => {
  await openSettings(page, { data: 'empty' }, /^Widget/);
  await page.getByRole('button', { name: 'Feet' }).click();
  await captureScreen(page, 'settings-widget-empty');
});

test('widget with sizes', async ({ page }) => {
  await openSettings(page, { data: 'full' }, /^Widget/);
  const fieldNames = [/^Shoe size/, /^Foot length/, /^Top size/, /^Height/];
  for (const [index, name] of fieldNames.entries()) {
    await page.getByRole('checkbox', { name }).first().click();
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(index + 1);
    await captureScreen(page, `settings-widget-${index + 1}`);
  }

  await page.getByRole('checkbox', { name: /^Chest/ }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'settings-widget-limit');
});

test('delete all', async ({ page }) => {
  await openSettings(page, { data: 'full', premium: '1' }, /^Delete all data/);
  await captureScreen(page, 'settings-delete');

  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await page.evaluate(
    'previewControls.widgetStore.writeContent = () => Promise.reject(new Error("Injected failure"))',
  );
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await expect(page.getByText('The sizes on the widget')).toBeVisible();
  await captureScreen(page, 'settings-delete-incomplete');
});

test('mask and lock', async ({ page }) => {
  await openSettings(page, { data: 'full' });
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();
  await setAppState(page, 'background');
  await captureScreen(page, 'settings-mask');

  for (const auth of ['cancelled', 'lockout'] as const) {
    await openApp(page, { auth });
    await expect(page.getByText('Fitfolio is locked')).toBeVisible();
    await captureScreen(page, `settings-lock-${auth}`);
  }
});
