import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { longPress, renderApp, renderScenario } from '@/tests/support/render-app';
import { seedMeasurement } from '@/tests/support/seed';
import { createTestContext, type TestContext } from '@/tests/support/test-context';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  await seedMeasurement(context, { fieldKey: 'footLength', value: 231, unit: 'mm' });
});

test('a Home tile keeps a number with its unit', async () => {
  await renderApp(context);

  expect(await screen.findByText(/231\u00A0mm/, { normalizer: (text) => text })).toBeOnTheScreen();
});

test('a copied value has ordinary spaces', async () => {
  await renderScenario(context, 'Buying shoes');

  await longPress(/^Foot length, /);

  expect(await getStringAsync()).toBe('231 mm');
});
