import { expect, openApp, pressButton, test } from '@/tests/e2e/support/preview';
import { openShareBuilder } from '@/tests/e2e/support/share-builder';

test('the last look is shared as the previewed text and as a captured card', async ({ page }) => {
  const shareDialog = page.getByRole('dialog', { name: 'System share sheet' });
  await openApp(page, { data: 'full', premium: '1' });
  await openShareBuilder(page, 'Last hairstyle');
  await pressButton(page, 'For my stylist');
  await pressButton(page, /^Preview/);
  const previewedText = await page.getByText(/^For my stylist\s+January 2027/).innerText();

  await pressButton(page, 'Share');

  await expect(shareDialog).toContainText(previewedText);
  await expect(shareDialog).toContainText('Colour code: 7/43 + 7/0');
  await expect(shareDialog).not.toContainText('Stylist: Jo');

  await shareDialog.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('radio', { name: 'Image card' }).click();
  await pressButton(page, 'Share');

  const card = shareDialog.getByRole('img', { name: 'fitfolio-card-2027-01-10.png' });
  await expect(card).toHaveAttribute('src', /^data:image\/png;base64,/);
});
