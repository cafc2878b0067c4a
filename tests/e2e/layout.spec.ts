import { MAX_FONT_SCALE } from '@/constants/theme';
import { expect, openApp, pressButton, test } from '@/tests/e2e/support/preview';
import { openShareBuilder } from '@/tests/e2e/support/share-builder';

test('the quick start shows its third size without scrolling', async ({ page }) => {
  await openApp(page, { data: 'empty' });

  await pressButton(page, /^Start with three sizes/);

  await expect(page.getByRole('textbox', { name: 'Shoe size' })).toBeInViewport({ ratio: 1 });
});

test('a Home alert is not truncated at the largest font scale', async ({ page }) => {
  await openApp(page, { data: 'full', fontScale: String(MAX_FONT_SCALE) });

  const overflow = await page
    .getByText('Passport', { exact: true })
    .evaluate(({ scrollWidth, clientWidth }) => scrollWidth - clientWidth);

  expect(overflow).toBe(0);
});

test('the image card ignores the font scale', async ({ page }) => {
  await openApp(page, { data: 'full', premium: '1', fontScale: String(MAX_FONT_SCALE) });
  await openShareBuilder(page, 'Buying rings');
  await pressButton(page, /^Gift sizes/);
  await pressButton(page, /^Preview/);

  await page.getByRole('radio', { name: 'Image card' }).click();

  await expect(page.getByText('Linen, silver')).toHaveCSS('zoom', '1');
});
