import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, test, type Page } from '@playwright/test';

import { setLanguages } from '@/tests/e2e/support/preview';
import { getVariantMetadata } from '@/tests/e2e/support/variant-metadata';
import { findControlViolations } from '@/tests/screenshots/support/control-audit';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');
const SETTLE_INTERVAL_MS = 150;
const MAX_CAPTURE_COUNT = 10;

type CaptureOptions = {
  /** A taller viewport for this capture, to show the whole of a scrolling screen. */
  height?: number;
};

/**
 * Writes screenshots/<project name>/<name>.png, and checks the role, label and size of each control.
 * Wait for the expected content first.
 * captureLocale applies only during the capture, so that specs keep their English locators. Text
 * translated at an earlier event (sheets, toasts, field errors) therefore stays in English.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { height }: CaptureOptions = {},
): Promise<void> {
  const { captureLocale } = getVariantMetadata();
  const viewport = page.viewportSize();

  if (viewport && height) await page.setViewportSize({ ...viewport, height });
  if (captureLocale) await setLanguages(page, [captureLocale]);
  await writeScreenshot(name, await captureSettledPage(page));
  expect.soft(await findControlViolations(page), `controls in ${name}`).toEqual([]);
  if (captureLocale) await setLanguages(page, null);
  if (viewport && height) await page.setViewportSize(viewport);
}

/** Captures until two images are equal, so that fonts, photos and transitions have finished. */
async function captureSettledPage(page: Page): Promise<Buffer> {
  let image = await page.screenshot({ animations: 'disabled' });
  for (let captureCount = 1; captureCount < MAX_CAPTURE_COUNT; captureCount += 1) {
    const previousImage = image;
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    image = await page.screenshot({ animations: 'disabled' });
    if (image.equals(previousImage)) break;
  }
  return image;
}

async function writeScreenshot(name: string, image: Buffer): Promise<void> {
  const directory = path.join(OUTPUT_DIRECTORY, test.info().project.name);
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, `${name}.png`), image);
}
