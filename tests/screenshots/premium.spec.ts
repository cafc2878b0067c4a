import type { Page } from '@playwright/test';

import type { BillingBehaviour } from '@/dev/billing.fake';
import { expect, openApp, test } from '@/tests/e2e/support/preview';
import { captureScreen } from '@/tests/screenshots/support/capture-screen';

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

function setBillingBehaviour(page: Page, behaviour: BillingBehaviour) {
  return page.evaluate((value) => window.previewControls.billing.setBehaviour(value), behaviour);
}

async function openProfiles(page: Page) {
  await clickButton(page, /^Switch profile/);
  await page.getByText('Manage profiles').click();
}

test('paywall', async ({ page }) => {
  await openApp(page, { data: 'limit', billing: 'delay' });
  await clickButton(page, 'Buying shoes');
  await clickButton(page, 'New brand record');
  await captureScreen(page, 'paywall-loading');

  await setBillingBehaviour(page, 'networkError');
  await expect(page.getByText('You seem to be offline')).toBeAttached();
  await captureScreen(page, 'paywall-offline');

  await setBillingBehaviour(page, 'unavailable');
  await clickButton(page, 'Retry');
  await captureScreen(page, 'paywall-unavailable');

  await setBillingBehaviour(page, 'succeed');
  await clickButton(page, 'Retry');
  await captureScreen(page, 'paywall');

  await clickButton(page, 'Restore purchases');
  await captureScreen(page, 'paywall-nothing-to-restore');

  await setBillingBehaviour(page, 'delay');
  await clickButton(page, 'Start free month');
  await captureScreen(page, 'paywall-waiting');

  await setBillingBehaviour(page, 'refuse');
  await captureScreen(page, 'paywall-refused');
});

test('subscribed paywall', async ({ page }) => {
  await openApp(page, { premium: '1' });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await clickButton(page, /^Premium/);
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

  await clickButton(page, /^Biscuit/);
  await clickButton(page, 'Delete profile');
  await captureScreen(page, 'profile-delete');

  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await clickButton(page, 'Add someone');
  await page.getByRole('radio', { name: 'Child', exact: true }).click();
  await captureScreen(page, 'profile-editor');
});

test('pet', async ({ page }) => {
  await openApp(page, { data: 'family' });
  await clickButton(page, /^Switch profile/);
  await captureScreen(page, 'profile-switcher');

  await clickButton(page, 'Biscuit');
  await captureScreen(page, 'pet-home');

  for (const [screenName, buttonName] of Object.entries({
    clothes: 'Buying clothes',
    preferences: 'Telling others',
    basics: 'Filling in',
    travel: 'Travelling abroad',
    details: 'All details',
    'scenario-manager': 'Edit scenarios',
  })) {
    await clickButton(page, buttonName);
    await captureScreen(page, `pet-${screenName}`);
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }
});

test('scenario manager', async ({ page }) => {
  await openApp(page);
  await clickButton(page, 'Edit scenarios');
  await page.getByRole('switch', { name: 'Show Buying rings' }).click();
  await captureScreen(page, 'scenario-manager');
});

test('custom scenario', async ({ page }) => {
  await openApp(page, { data: 'full', premium: '1' });
  await clickButton(page, 'Edit scenarios');
  await clickButton(page, 'New scenario');
  await clickButton(page, 'Save');
  await captureScreen(page, 'scenario-editor-invalid');

  await page.getByRole('textbox', { name: 'Title' }).fill('Ski trip');
  await page.getByRole('radio', { name: 'Skiing' }).click();
  await clickButton(page, 'Feet');
  for (const name of ['Foot length', 'Shoe size', 'Shoes', 'Outfit']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureScreen(page, 'scenario-editor', { height: 1700 });

  await clickButton(page, 'Save');
  await page.getByRole('button', { name: 'Edit Ski trip' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'scenario-manager-custom');

  await clickButton(page, 'Back');
  await clickButton(page, /^Ski trip/);
  await captureScreen(page, 'scenario-custom', { height: 1700 });
});
