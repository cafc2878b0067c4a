import type { Page } from '@playwright/test';

import type { BillingBehaviour } from '@/dev/billing.fake';
import { expect, openApp, pressButton, test } from '@/tests/e2e/support/preview';
import { captureScreen } from '@/tests/screenshots/support/capture-screen';

function setBillingBehaviour(page: Page, behaviour: BillingBehaviour) {
  return page.evaluate((value) => window.previewControls.billing.setBehaviour(value), behaviour);
}

async function openProfiles(page: Page) {
  await pressButton(page, /^Switch profile/);
  await page.getByText('Manage profiles').click();
}

test('paywall', async ({ page }) => {
  await openApp(page, { data: 'limit', billing: 'delay' });
  await pressButton(page, /Buying shoes/);
  await pressButton(page, 'New brand record');
  await captureScreen(page, 'paywall-loading');

  await setBillingBehaviour(page, 'networkError');
  await expect(page.getByText('You seem to be offline')).toBeAttached();
  await captureScreen(page, 'paywall-offline');

  await setBillingBehaviour(page, 'unavailable');
  await pressButton(page, 'Retry');
  await captureScreen(page, 'paywall-unavailable');

  await setBillingBehaviour(page, 'succeed');
  await pressButton(page, 'Retry');
  await captureScreen(page, 'paywall');

  await pressButton(page, /Restore purchases/);
  await captureScreen(page, 'paywall-nothing-to-restore');

  await setBillingBehaviour(page, 'delay');
  await pressButton(page, 'Start free month');
  await captureScreen(page, 'paywall-waiting');

  await setBillingBehaviour(page, 'refuse');
  await captureScreen(page, 'paywall-refused');
});

test('subscribed paywall', async ({ page }) => {
  await openApp(page, { premium: '1' });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /^Premium/);
  await captureScreen(page, 'paywall-subscribed');
});

test('profiles, empty', async ({ page }) => {
  await openApp(page);
  await openProfiles(page);
  await captureScreen(page, 'profiles-empty');
});

test('profiles, family', async ({ page }) => {
  await openApp(page, { data: 'family', premium: '1' });
  await openProfiles(page);
  await captureScreen(page, 'profiles-family');

  await pressButton(page, /^Biscuit/);
  await pressButton(page, /Delete profile/);
  await captureScreen(page, 'profile-delete');

  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await pressButton(page, /Add someone/);
  await page.getByRole('radio', { name: 'Child', exact: true }).click();
  await captureScreen(page, 'profile-editor');
});

test('pet', async ({ page }) => {
  await openApp(page, { data: 'family' });
  await pressButton(page, /^Switch profile/);
  await captureScreen(page, 'profile-switcher');

  await pressButton(page, /Biscuit/);
  await captureScreen(page, 'pet-home');

  for (const [screenName, buttonName] of Object.entries({
    clothes: 'Buying clothes',
    preferences: 'Telling others',
    basics: 'Filling in',
    travel: 'Travelling abroad',
    details: 'All details',
    'scenario-manager': 'Edit scenarios',
  })) {
    await pressButton(page, new RegExp(buttonName));
    await captureScreen(page, `pet-${screenName}`);
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }
});

test('scenario manager', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Edit scenarios');
  await page.getByRole('switch', { name: 'Show Buying rings' }).click();
  await captureScreen(page, 'scenario-manager');
});

test('custom scenario', async ({ page }) => {
  await openApp(page, { data: 'full', premium: '1' });
  await pressButton(page, 'Edit scenarios');
  await pressButton(page, /New scenario/);
  await pressButton(page, 'Save');
  await captureScreen(page, 'scenario-editor-invalid');

  await page.getByRole('textbox', { name: 'Title' }).fill('Ski trip');
  await page.getByRole('radio', { name: 'Skiing' }).click();
  await pressButton(page, /Feet/);
  for (const name of ['Foot length', 'Shoe size', 'Shoes', 'Outfit']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureScreen(page, 'scenario-editor', { height: 1700 });

  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'Edit Ski trip' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'scenario-manager-custom');

  await pressButton(page, 'Back');
  await pressButton(page, /^Ski trip/);
  await captureScreen(page, 'scenario-custom', { height: 1700 });
});
