import type { Page } from '@playwright/test';

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

/** From Home, through the header of a scenario. */
export async function openShareBuilder(page: Page, scenarioTitle: string): Promise<void> {
  await page.getByRole('button', { name: scenarioTitle }).click();
  await pressButton(page, 'Share');
  await page.getByText('What’s it for?').waitFor();
}
