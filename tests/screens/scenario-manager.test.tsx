import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listScenarios, saveCustomScenario } from '@/services/scenarios';
import { silenceErrorLog } from '@/tests/support/error-log';
import {
  enterText,
  press,
  renderApp,
  renderScenario,
  saveEditor,
} from '@/tests/support/render-app';
import { seedBrandRecord, seedMeasurement } from '@/tests/support/seed';
import {
  createLapsedContext,
  createTestContext,
  failStatements,
  grantPremium,
  type TestContext,
} from '@/tests/support/test-context';

// The test renderer has no native view tags, so Reanimated warns about the scroll view's ref.
beforeEach(() => {
  silenceErrorLog();
});

async function openManager(seededContext?: TestContext) {
  const context = await renderApp(seededContext);
  await press('Edit scenarios');
  return context;
}

async function openNewScenarioEditor() {
  const context = await createTestContext();
  await grantPremium(context);
  await openManager(context);
  await press('New scenario');
  return context;
}

async function createLapsedScenario() {
  const { context } = await createLapsedContext(({ db }) =>
    saveCustomScenario(db, undefined, {
      title: 'Ski trip',
      icon: 'ski',
      fieldKeys: ['footLength', 'shoeSizeEu'],
      recordTypes: ['shoes'],
    }),
  );
  return context;
}

async function performHandleAction(title: string, actionName: string) {
  const handle = await screen.findByRole('button', { name: `Reorder ${title}` });
  await act(async () => fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName } }));
}

async function listLeadingIds({ db }: TestContext) {
  return (await listScenarios(db)).slice(0, 3).map(({ id }) => id);
}

describe('arranging', () => {
  test.each([
    ['moveUp', ['shoes', 'clothes', 'rings']],
    ['moveDown', ['clothes', 'rings', 'shoes']],
  ])('the %s accessibility action saves the new order', async (actionName, expectedIds) => {
    const context = await openManager();

    await performHandleAction('Buying shoes', actionName);

    expect(await listLeadingIds(context)).toEqual(expectedIds);
  });

  test('the first scenario offers no move up', async () => {
    await openManager();

    await performHandleAction('Buying clothes', 'activate');

    expect(await screen.findByText('Move down')).toBeOnTheScreen();
    expect(screen.queryByText('Move up')).toBeNull();
  });

  test('hidden scenarios leave Home', async () => {
    await openManager();

    await press('Show Buying rings', 'switch');
    await press('Show Buying shoes', 'switch');
    await press('Back');

    await screen.findByText('Scenarios');
    await waitFor(() => expect(screen.queryByText(/^Buying (rings|shoes)/)).toBeNull());
  });

  test('a failed write is shown and undone', async () => {
    failStatements(await openManager(), /^insert into "scenarioLayout"/);

    await press('Show Buying rings', 'switch');

    expect(await screen.findByText(/couldn’t be saved, so it was undone/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Show Buying rings' })).toBeChecked();
  });
});

describe('a new scenario', () => {
  test('opens the Paywall on the free tier', async () => {
    await openManager();

    await press('New scenario');

    expect(await screen.findByRole('heading', { name: /^Make scenarios/ })).toBeOnTheScreen();
  });

  test('is saved with its title, icon, fields and record types', async () => {
    const { db } = await openNewScenarioEditor();

    await enterText('Title', 'Marathon');
    await press('Running', 'radio');
    await press('Feet');
    await press(/Foot length/, 'checkbox');
    await press('Shoes', 'checkbox');
    await saveEditor();

    expect((await listScenarios(db)).at(-1)).toMatchObject({
      title: 'Marathon',
      icon: 'run',
      fieldKeys: ['footLength'],
      recordTypes: ['shoes'],
    });
  });

  test('starts with the title focused', async () => {
    await openNewScenarioEditor();

    expect(await screen.findByLabelText('Title')).toHaveProp('autoFocus', true);
  });

  test('asks for a field or a record type until one is chosen', async () => {
    await openNewScenarioEditor();
    await enterText('Title', 'Marathon');
    await press('Save');
    await screen.findByText(/^Choose at least one size/);

    await press('Shoes', 'checkbox');

    await waitFor(() => expect(screen.queryByText(/^Choose at least one/)).toBeNull());
  });
});

describe('a custom scenario, after a lapse', () => {
  test('shows its fields, estimates and records, and no others', async () => {
    const context = await createLapsedScenario();
    await seedMeasurement(context);
    await seedBrandRecord(context);
    await seedBrandRecord(context, { brand: 'Uniqlo', itemType: 'tops' });
    await renderScenario(context, 'Ski trip');

    expect(await screen.findByRole('button', { name: /^Nike · 39/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Foot length, 245 mm' })).toBeOnTheScreen();
    expect(screen.getByText('Estimated')).toBeOnTheScreen();
    expect(screen.queryByText(/Uniqlo|Foot width/)).toBeNull();
  });

  test('can be renamed', async () => {
    await openManager(await createLapsedScenario());
    await press('Edit Ski trip');

    await enterText('Title', 'Winter holiday');
    await saveEditor();

    expect(await screen.findByRole('switch', { name: 'Show Winter holiday' })).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    await openManager(await createLapsedScenario());
    await press('Edit Ski trip');

    await press('Delete scenario');
    await press('Delete');

    await screen.findByRole('button', { name: 'New scenario' });
    await waitFor(() => expect(screen.queryByText('Ski trip')).toBeNull());
  });
});
