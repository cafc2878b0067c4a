import { act, screen, waitFor } from '@testing-library/react-native';

import { createProfile } from '@/services/profiles';
import { getSettings, updateSettings } from '@/services/settings';
import {
  enterText,
  openScenario,
  press,
  renderApp,
  spendTimeInBackground,
} from '@/tests/support/render-app';
import { seedBrandRecord, seedMeasurement } from '@/tests/support/seed';
import { createTestContext, grantPremium } from '@/tests/support/test-context';

test('a fifth widget field is refused with a message', async () => {
  const context = await createTestContext();
  await updateSettings(context.keyValueStore, {
    widgetFieldKeys: ['height', 'chest', 'waist', 'hips'],
  });
  await seedMeasurement(context, { fieldKey: 'footLength' });
  await renderApp(context);
  await press('Settings', 'tab');
  await press(/^Widget/);

  await press(/^Foot length/, 'checkbox');

  expect(await screen.findByRole('alert')).toHaveTextContent(/The widget holds 4 sizes/);
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(4);
  expect((await getSettings(context.keyValueStore)).widgetFieldKeys).toHaveLength(4);
});

test('the widget list offers no allergy, document, contact or address', async () => {
  await renderApp();
  await press('Settings', 'tab');
  await press(/^Widget/);

  for (const category of ['Body', 'Feet', 'Hands and rings', 'Eyes and glasses']) {
    await press(category);
  }

  expect(screen.queryByRole('button', { expanded: false })).toBeNull();
  expect(screen.getByRole('checkbox', { name: 'Frame size' })).toBeOnTheScreen();
  expect(screen.queryByText(/allerg|document|contact|address/i)).toBeNull();
});

test('the widget shows the sizes of the self profile while a pet is active', async () => {
  const context = await createTestContext();
  await grantPremium(context);
  const petId = await createProfile(context.db, { kind: 'pet', displayName: 'Mochi' });
  await seedMeasurement(context, { fieldKey: 'neckGirth', value: 30, unit: 'cm' }, petId);
  await seedMeasurement(context, { fieldKey: 'shoeSizeEu', value: '39' });
  await updateSettings(context.keyValueStore, {
    activeProfileId: petId,
    widgetFieldKeys: ['shoeSizeEu'],
  });

  await renderApp(context);

  await waitFor(() =>
    expect(context.widgetStore.writes.at(-1)?.rows).toEqual([
      { fieldKey: 'shoeSizeEu', label: 'Shoe size', value: 'EU 39' },
    ]),
  );
});

test('after 40 seconds in the background, content is covered until the prompt succeeds', async () => {
  const context = await createTestContext();
  await updateSettings(context.keyValueStore, { lockEnabled: true });
  const { authenticator } = await renderApp(context);
  authenticator.setResult('pending');

  await spendTimeInBackground(40_000);

  expect(authenticator.prompts).toHaveLength(2);
  expect(screen.getByText('Fitfolio is locked')).toBeOnTheScreen();
  expect(screen.queryByText('Scenarios')).toBeNull();

  await act(async () => authenticator.setResult('success'));

  expect(screen.getByText('Scenarios')).toBeOnTheScreen();
});

test('after Delete all, the app is empty and the widget has no rows', async () => {
  const context = await createTestContext();
  await seedMeasurement(context, { fieldKey: 'shoeSizeEu', value: '39' });
  await seedBrandRecord(context, { brand: 'Nike' });
  await updateSettings(context.keyValueStore, { widgetFieldKeys: ['shoeSizeEu'] });
  await renderApp(context);
  await press('Settings', 'tab');
  await press(/^Delete all data/);

  await enterText('Type DELETE to confirm', 'DELETE');
  await press('Delete everything');

  expect(await screen.findByText('Start with three sizes')).toBeOnTheScreen();
  // Both native layouts draw a dash for content without rows.
  expect(context.widgetStore.writes.at(-1)?.rows).toEqual([]);
  await openScenario('Buying shoes');
  await screen.findByText('My brands');
  expect(screen.queryByText(/Nike|39/)).toBeNull();
});
