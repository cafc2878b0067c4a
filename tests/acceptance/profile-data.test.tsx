import { screen, userEvent } from '@testing-library/react-native';

import { openScenario, press, renderApp } from '@/tests/support/render-app';

const SCENARIO_TITLES = [
  'Buying clothes',
  'Buying shoes',
  'Buying rings',
  'Getting glasses',
  'Ordering drinks',
  'Last hairstyle',
  'Last nails',
  'Last lashes',
  'Telling others my preferences',
  'Filling in basic details',
  'Travelling abroad',
];

test('a fresh install shows the eleven scenario tiles in default order', async () => {
  await renderApp();

  const titles = screen.getAllByText(new RegExp(`^(${SCENARIO_TITLES.join('|')})$`));

  expect(titles.flatMap(({ children }) => children)).toEqual(SCENARIO_TITLES);
});

test.each(SCENARIO_TITLES)('on a fresh install, %s shows an Add prompt', async (title) => {
  await renderApp();

  await openScenario(title);

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  expect(await screen.findAllByRole('button', { name: /^Add / })).not.toHaveLength(0);
});

test('the last-four field of a document stops at four characters', async () => {
  await renderApp();
  await openScenario('Travelling abroad');
  await press('Add Document');
  const input = await screen.findByLabelText('Last four characters');

  await userEvent.type(input, '12345');

  expect(input).toHaveDisplayValue('1234');
});
