import { screen } from '@testing-library/react-native';

import { FREE_RECORD_LIMIT } from '@/constants/limits';
import { silenceErrorLog } from '@/tests/support/error-log';
import {
  openScenario,
  press,
  renderApp,
  renderScenario,
  saveEditor,
} from '@/tests/support/render-app';
import { seedStyleRecords } from '@/tests/support/seed';
import {
  findCheckbox,
  openGiftChecklist,
  openShareBuilder,
  pressBack,
  toggleField,
} from '@/tests/support/share-actions';
import { createTestContext, failStatements } from '@/tests/support/test-context';

test('the template that suits the scenario comes first', async () => {
  await openShareBuilder(await createTestContext(), 'Buying shoes');

  const [firstRow] = screen.getAllByRole('button', { name: /^(Gift sizes|Clothes and shoes)$/ });

  expect(firstRow).toHaveAccessibleName('Clothes and shoes');
});

test('Back goes one step at a time and keeps the selection', async () => {
  await openGiftChecklist();
  await toggleField('Top size');
  await press('Preview 1 field');

  await pressBack('footer');
  await pressBack('header');
  await press('Gift sizes');

  expect(await findCheckbox('Top size')).not.toBeChecked();
});

test('Back on the first step returns to the scenario', async () => {
  await openGiftChecklist();

  await pressBack();
  await pressBack();

  expect(await screen.findByText('My brands')).toBeOnTheScreen();
});

test('a sensitive selection does not carry over to another template', async () => {
  await openGiftChecklist();
  await toggleField('Phone');

  await pressBack();
  await press('Emergency details');

  expect(await findCheckbox('Phone')).not.toBeChecked();
});

test('a template with nothing recorded cannot be previewed', async () => {
  await openShareBuilder(await createTestContext());

  await press('Drink order');

  expect(screen.getByText('Nothing recorded for this yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Preview' })).toBeDisabled();
});

test('a field added from the checklist is offered at once', async () => {
  await openShareBuilder(await createTestContext());
  await press('Gift sizes');

  await press('Add Top size');
  await press('M');
  await press('Save');

  expect(await findCheckbox('Top size')).toBeChecked();
});

test('a visit added from the empty stylist template is offered at once', async () => {
  await openShareBuilder(await createTestContext(), 'Last nails');
  await press('For my stylist');

  await press('Add a visit');
  await saveEditor();

  expect(await findCheckbox('Last visit')).toHaveTextContent(/Nails · 10 Jan 2027/);
});

test('the empty stylist template opens the Paywall at the free limit', async () => {
  const context = await createTestContext();
  await seedStyleRecords(context, FREE_RECORD_LIMIT);
  await openShareBuilder(context, 'Last nails');
  await press('For my stylist');

  await press('Add a visit');

  expect(await screen.findByText(/used all 10 free styling records/)).toBeOnTheScreen();
});

test('Telling others my preferences opens the builder from its footer', async () => {
  await renderScenario(await createTestContext(), 'Telling others my preferences');

  await press('Choose what to share');

  expect(await screen.findByText('What’s it for?')).toBeOnTheScreen();
});

test('a failed read can be retried', async () => {
  silenceErrorLog();
  const context = await renderApp();
  await openScenario('Buying rings');
  const restoreStatements = failStatements(context, /customTemplates/);
  await press('Share');
  await screen.findByText('This couldn’t be loaded');

  restoreStatements();
  await press('Retry');

  expect(await screen.findByText('What’s it for?')).toBeOnTheScreen();
});
