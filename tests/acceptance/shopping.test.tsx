import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import {
  enterText,
  longPress,
  openScenario,
  press,
  renderApp,
  renderScenario,
  saveEditor,
} from '@/tests/support/render-app';
import { seedMeasurement } from '@/tests/support/seed';
import { createTestContext } from '@/tests/support/test-context';

test('a shoe record with only brand, type, size and fit appears in Buying shoes', async () => {
  await renderApp();
  await openScenario('Buying clothes');
  await press('New brand record');

  await enterText('Brand', 'Nike');
  await press('Shoes', 'radio');
  await enterText('Size', '39');
  await press('Just right', 'radio');
  await saveEditor();
  await press('Back');
  await openScenario('Buying shoes');

  expect(await screen.findByRole('button', { name: 'Nike · 39 · Just right' })).toBeOnTheScreen();
});

test('a foot length of 245 mm gives an EU size that is marked as estimated', async () => {
  const context = await createTestContext();
  await seedMeasurement(context, { fieldKey: 'footLength', value: 245, unit: 'mm' });
  await renderScenario(context, 'Buying shoes');

  expect(await screen.findByRole('button', { name: 'Foot length, 245 mm' })).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Shoe size, ≈ EU 38.5 (estimated)' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Estimated')).toBeOnTheScreen();
});

test('a long press on a ring size copies it and shows a toast', async () => {
  const context = await createTestContext();
  await seedMeasurement(context, { fieldKey: 'ringSizeUs', value: '6' });
  await renderScenario(context, 'Buying rings');

  await longPress('Ring size, US 6');

  expect(await screen.findByText('Copied')).toBeOnTheScreen();
  expect(await getStringAsync()).toBe('US 6');
});
