import type { Page } from '@playwright/test';

import { pressButton } from '@/tests/e2e/support/preview';

/** From Home, through the header of a scenario. */
export async function openShareBuilder(page: Page, scenarioTitle: string): Promise<void> {
  await page.getByRole('button', { name: scenarioTitle }).click();
  await pressButton(page, 'Share');
  await page.getByText('What’s it for?').waitFor();
}
