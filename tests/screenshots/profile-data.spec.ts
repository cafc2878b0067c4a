import { expect, openApp, pressButton, test } from '@/tests/e2e/support/preview';
import { captureScreen } from '@/tests/screenshots/support/capture-screen';

const SCENARIOS = [
  { name: 'glasses', title: 'Getting glasses', height: 1200 },
  { name: 'drinks', title: 'Ordering drinks' },
  { name: 'preferences', title: 'Telling others my preferences', height: 1200 },
  { name: 'basics', title: 'Filling in basic details' },
  { name: 'travel', title: 'Travelling abroad', height: 1700 },
];

for (const data of ['empty', 'full', 'longText']) {
  test(`profile data scenarios, ${data}`, async ({ page }) => {
    await openApp(page, { data });
    for (const { name, title, height } of SCENARIOS) {
      await pressButton(page, new RegExp(title));
      await expect(page.getByRole('heading', { name: title })).toBeVisible();
      await captureScreen(page, `scenario-${name}-${data}`, { height });
      await pressButton(page, /^Back$/);
    }
    await pressButton(page, 'All details');
    await expect(page.getByText('Hands and rings')).toBeVisible();
    await captureScreen(page, `all-details-${data}`);
    await pressButton(page, /^Basics/);
    await expect(page.getByText('Gift ideas', { exact: true })).toBeAttached();
    await captureScreen(page, `category-basics-${data}`);
  });
}

test('prescription card and editor', async ({ page }) => {
  await openApp(page, { data: 'full' });
  await pressButton(page, /Getting glasses/);
  await pressButton(page, /Show Glasses prescription full screen/);
  await captureScreen(page, 'prescription-card');
  await pressButton(page, 'Done');

  await pressButton(page, /Edit Glasses prescription/);
  await expect(page.getByText('History', { exact: true })).toBeAttached();
  await captureScreen(page, 'prescription-editor', { height: 1700 });
  await page.getByRole('textbox', { name: 'Sphere, right' }).fill('-350');
  await page.getByRole('textbox', { name: 'Axis, right' }).fill('');
  await pressButton(page, 'Save');
  await expect(page.getByText('Did you mean')).toBeAttached();
  await captureScreen(page, 'prescription-editor-invalid');

  await page.getByRole('textbox', { name: 'Sphere, right' }).fill('-10.25');
  await page.getByRole('textbox', { name: 'Axis, right' }).fill('90');
  await page.getByRole('switch', { name: 'Keep private' }).click();
  await pressButton(page, 'Save');
  await expect(page.getByText('Private. Tap to show.')).toBeVisible();
  await captureScreen(page, 'prescription-masked');

  await pressButton(page, /Add Lens details/);
  await captureScreen(page, 'prescription-editor-contacts');
});

test('drink and allergy cards, and the preference editor', async ({ page }) => {
  await openApp(page, { data: 'full' });
  await pressButton(page, /Ordering drinks/);
  await pressButton(page, /^Show Oolong/);
  await captureScreen(page, 'full-screen-drink');
  await pressButton(page, 'Done');
  await pressButton(page, /Show Allergies full screen/);
  await captureScreen(page, 'full-screen-allergies');
  await pressButton(page, 'Done');
  await pressButton(page, /Add Allergy/);
  await captureScreen(page, 'preference-editor');
});

test('detail and document editors', async ({ page }) => {
  await openApp(page, { data: 'full' });
  await pressButton(page, /Filling in basic details/);
  await pressButton(page, /Show all/);
  await expect(page.getByText('Alex Example')).toBeVisible();
  await captureScreen(page, 'scenario-basics-revealed');
  await pressButton(page, /^Birthday, 7/);
  await captureScreen(page, 'detail-editor-birthday');
  await pressButton(page, 'Back');
  await pressButton(page, /^Blood type,/);
  await captureScreen(page, 'detail-editor-blood-type');
  await pressButton(page, 'Back');
  await pressButton(page, /Add Other detail/);
  await captureScreen(page, 'detail-editor-other');
  await pressButton(page, 'Back');
  await pressButton(page, /^Back$/);

  await pressButton(page, /Travelling abroad/);
  await pressButton(page, /Add Document/);
  await captureScreen(page, 'document-editor');
});
