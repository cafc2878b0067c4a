import { screen } from '@testing-library/react-native';

import { listCustomTemplates } from '@/services/share-templates';
import { silenceErrorLog } from '@/tests/support/error-log';
import { enterText, press, saveEditor } from '@/tests/support/render-app';
import {
  createSizesContext,
  openShareBuilder,
  seedCustomTemplate,
} from '@/tests/support/share-actions';
import {
  createTestContext,
  expirePremium,
  failStatements,
  grantPremium,
} from '@/tests/support/test-context';

async function openLapsedTemplateList() {
  const context = await createSizesContext();
  await seedCustomTemplate(context, { name: 'Jeweller', fieldKeys: ['ringSizeUs'] });
  await expirePremium(context);
  await openShareBuilder(context);
  return context;
}

test('without Premium, New template opens the Paywall', async () => {
  await openShareBuilder(await createTestContext());

  await press(/New template/);

  expect(await screen.findByRole('heading', { name: /^Make share templates/ })).toBeOnTheScreen();
});

test('a new template offers the chosen fields', async () => {
  const context = await createSizesContext();
  await grantPremium(context);
  await openShareBuilder(context);

  await press(/New template/);
  await enterText('Template name', 'Jeweller');
  await press(/Hands and rings/);
  await press('Ring size', 'checkbox');
  await saveEditor();
  await press('Jeweller');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/Ring size.*US 6/);
});

test('a template can be shared after a lapse', async () => {
  const { shareSheet } = await openLapsedTemplateList();

  await press('Jeweller');
  await press('Preview 1 field');
  await press('Share');

  expect(shareSheet.sharedTexts).toEqual(['Good to know\nJanuary 2027\n\nRing size: US 6']);
});

test('a template can be renamed after a lapse', async () => {
  await openLapsedTemplateList();

  await press('Edit Jeweller');
  await enterText('Template name', 'Goldsmith');
  await saveEditor();

  expect(await screen.findByRole('button', { name: 'Goldsmith' })).toBeOnTheScreen();
});

test('a template is deleted after a confirmation', async () => {
  const { db } = await openLapsedTemplateList();

  await press('Edit Jeweller');
  await press('Delete template');
  await press('Delete');

  await screen.findByText('What’s it for?');
  expect(await listCustomTemplates(db)).toEqual([]);
});

test('a failed save keeps the draft', async () => {
  silenceErrorLog();
  const context = await openLapsedTemplateList();
  await press('Edit Jeweller');
  await enterText('Template name', 'Goldsmith');
  failStatements(context, /^update "customTemplates"/);

  await press('Save');

  expect(await screen.findByText(/^That couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Template name')).toHaveDisplayValue('Goldsmith');
});
