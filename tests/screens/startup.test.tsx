import { screen } from '@testing-library/react-native';

import { silenceErrorLog } from '@/tests/support/error-log';
import {
  mountApp,
  openScenario,
  press,
  renderApp,
  renderScenario,
} from '@/tests/support/render-app';
import { seedMeasurement } from '@/tests/support/seed';
import { createTestContext, failStatements, type TestContext } from '@/tests/support/test-context';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  silenceErrorLog();
});

test('a database that will not open shows an error screen, and Retry opens it', async () => {
  jest.spyOn(context, 'openConnection').mockRejectedValueOnce(new Error('disk I/O error'));
  mountApp(context);
  await screen.findByText('Your notebook won’t open');

  await press('Retry');

  expect(await screen.findByText('Scenarios')).toBeOnTheScreen();
});

test('a database from a newer version asks for an update', async () => {
  await context.connection.runAsync('pragma user_version = 99', []);

  mountApp(context);

  expect(await screen.findByText(/newer version of Fitfolio/)).toBeOnTheScreen();
});

test('a failed read shows an error instead of an empty list, and Retry reads again', async () => {
  await renderApp(context);
  const restoreStatements = failStatements(context, /from "brandRecords"/);
  await openScenario('Buying shoes');
  await screen.findByText('This couldn’t be loaded');
  restoreStatements();

  await press('Retry');

  expect(await screen.findByText('My brands')).toBeOnTheScreen();
});

test('an error while rendering shows the error screen', async () => {
  silenceErrorLog('error');
  await seedMeasurement(context);
  await context.connection.runAsync(`update measurements set measuredAt = 'corrupt'`, []);
  await renderScenario(context, 'Buying shoes');

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});
