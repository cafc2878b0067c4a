import path from 'node:path';

import {
  test as baseTest,
  expect,
  type BrowserContext,
  type Locator,
  type Page,
  type Route,
} from '@playwright/test';

import type { PreviewParameters } from '@/dev/preview/url-parameters';
import { getVariantMetadata } from '@/tests/e2e/support/variant-metadata';

export { expect };

// Requests to this origin are answered from disk, so no server or port is needed.
const PREVIEW_ORIGIN = 'http://fitfolio.localhost';
export const EXPORT_DIRECTORY = path.resolve(__dirname, '../../../dev/preview/dist');
const START_TIME = '2027-01-10T10:00:00Z';
const LONG_PRESS_DURATION_MS = 800;

type PreviewFixtures = {
  /** Uncaught errors and console errors. A test fails if any remain at its end. */
  pageErrors: string[];
};

export const test = baseTest.extend<PreviewFixtures>({
  pageErrors: [
    async ({ page }, runTest) => {
      const pageErrors: string[] = [];
      page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.type() === 'error') pageErrors.push(message.text());
      });
      await runTest(pageErrors);
      expect(pageErrors, 'page errors and console errors').toEqual([]);
    },
    { auto: true },
  ],
  context: async ({ context }, runTest) => {
    await servePreview(context);
    // The clock keeps running from this time, because animations measure their progress with it.
    await context.clock.install({ time: START_TIME });
    await runTest(context);
  },
});

async function servePreview(context: BrowserContext): Promise<void> {
  await context.route(`${PREVIEW_ORIGIN}/**`, serveExportedFile);
}

function serveExportedFile(route: Route): Promise<void> {
  const pathname = decodeURIComponent(new URL(route.request().url()).pathname);
  const fileName = pathname === '/' ? 'index.html' : pathname;
  return route.fulfill({ path: path.join(EXPORT_DIRECTORY, fileName) });
}

/** Each test starts with empty storage. Call again without `data` to simulate a restart. */
export async function openApp(page: Page, parameters: PreviewParameters = {}): Promise<void> {
  const { fontScale = 1 } = getVariantMetadata();
  const query = new URLSearchParams({ fontScale: String(fontScale), ...parameters });
  await page.goto(`${PREVIEW_ORIGIN}/?${query.toString()}`);
  await page.waitForFunction(() => 'previewControls' in window);
}

export async function longPress(locator: Locator): Promise<void> {
  await locator.click({ delay: LONG_PRESS_DURATION_MS });
}

/** react-native-web derives AppState from the document's visibility. */
export async function setAppState(page: Page, appState: 'active' | 'background'): Promise<void> {
  await page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    appState === 'active' ? 'visible' : 'hidden',
  );
}

/** A string must equal the whole name. Of several matches, the last is the topmost. */
export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

/** expo-localization reads navigator.languages on languagechange. Null restores the default. */
export async function setLanguages(page: Page, languages: string[] | null): Promise<void> {
  await page.evaluate((value) => {
    if (value) Object.defineProperty(navigator, 'languages', { value, configurable: true });
    else Reflect.deleteProperty(navigator, 'languages');
    window.dispatchEvent(new Event('languagechange'));
  }, languages);
}
