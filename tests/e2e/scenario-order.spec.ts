import type { Page } from '@playwright/test';

import { expect, openApp, test } from '@/tests/e2e/support/preview';

const DRAG_ACTIVATION_WAIT_MS = 500;

function getHandle(page: Page, title: string) {
  return page.getByRole('button', { name: `Reorder ${title}` });
}

async function dragScenario(page: Page, title: string, targetTitle: string) {
  // The grid ignores a drag until it has measured its rows and positioned them absolutely.
  await page
    .locator('[style*="position: absolute"]')
    .filter({ has: getHandle(page, title) })
    .waitFor();
  const target = await getHandle(page, targetTitle).boundingBox();
  if (!target) throw new Error(`The handle has no bounding box: targetTitle=${targetTitle}`);
  await getHandle(page, title).hover();
  await page.mouse.down();
  await page.waitForTimeout(DRAG_ACTIVATION_WAIT_MS);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 20 });
  await page.mouse.up();
}

function getShoppingTiles(page: Page) {
  return page.getByRole('button', { name: /^Buying/ });
}

test('a dragged scenario keeps its position after a restart', async ({ page }) => {
  const expectedOrder = [/Buying rings/, /Buying clothes/, /Buying shoes/];
  await openApp(page);
  await page.getByRole('button', { name: 'Edit scenarios' }).click();

  await dragScenario(page, 'Buying rings', 'Buying clothes');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getShoppingTiles(page)).toHaveText(expectedOrder);
  await openApp(page);

  await expect(getShoppingTiles(page)).toHaveText(expectedOrder);
});

test('a tap on the handle moves a scenario without dragging', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Edit scenarios' }).click();

  await getHandle(page, 'Buying clothes').click();
  await page.getByText('Move down').click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getShoppingTiles(page)).toHaveText([/shoes/, /clothes/, /rings/]);
});
