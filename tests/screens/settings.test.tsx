import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { AuthenticationBehaviour } from '@/dev/authenticator.fake';
import { countRecords, hasPremium } from '@/services/entitlements';
import { createProfile, listProfiles } from '@/services/profiles';
import { getSettings, updateSettings } from '@/services/settings';
import { setDeviceLocale } from '@/tests/device-locale';
import {
  enterText,
  openScenario,
  press,
  renderApp,
  saveEditor,
  spendTimeInBackground,
} from '@/tests/render-app';
import { seedBrandRecord, seedMeasurement } from '@/tests/seed';
import {
  createTestContext,
  failStatements,
  grantPremium,
  type TestContext,
} from '@/tests/test-context';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

afterEach(() => jest.spyOn(console, 'warn').mockRestore());

async function openSettings(rowName?: RegExp) {
  await renderApp(context);
  await press('Settings', 'tab');
  if (rowName) await press(rowName);
}

function readSettings() {
  return getSettings(context.keyValueStore);
}

function silenceErrorLog() {
  jest.spyOn(console, 'warn').mockImplementation();
}

describe('lock and mask', () => {
  test('turning the lock on prompts once and does not lock', async () => {
    await openSettings();

    await press('App lock', 'switch');

    expect(
      await screen.findByRole('switch', { name: 'App lock', checked: true }),
    ).toBeOnTheScreen();
    expect(context.authenticator.prompts).toHaveLength(1);
  });

  test.each<AuthenticationBehaviour>(['cancelled', 'failed', 'lockout', 'noPasscode'])(
    'the result %s leaves the lock off',
    async (result) => {
      await openSettings();
      context.authenticator.setResult(result);

      await press('App lock', 'switch');

      expect((await readSettings()).lockEnabled).toBe(false);
    },
  );

  test('a phone without a passcode gets an explanation', async () => {
    await openSettings();
    context.authenticator.setResult('noPasscode');

    await press('App lock', 'switch');

    expect(await screen.findByText('Set a passcode first')).toBeOnTheScreen();
  });

  test.each<[AuthenticationBehaviour, boolean]>([
    ['cancelled', true],
    ['success', false],
    ['noPasscode', false],
  ])('turning the lock off with the result %s gives lockEnabled=%s', async (result, expected) => {
    await updateSettings(context.keyValueStore, { lockEnabled: true });
    await openSettings();
    context.authenticator.setResult(result);

    await press('App lock', 'switch');

    await waitFor(async () => expect((await readSettings()).lockEnabled).toBe(expected));
  });

  test('turning the mask off releases the native protection', async () => {
    await openSettings();

    await press('Hide in app switcher', 'switch');

    await waitFor(() => expect(context.screenProtection.isEnabled).toBe(false));
  });

  test('the mask row mentions screenshots on Android only', async () => {
    await openSettings();

    expect(screen.queryByText(/blocks screenshots/) !== null).toBe(Platform.OS === 'android');
  });

  test('a setting that cannot be saved is reported and stays unchanged', async () => {
    silenceErrorLog();
    await openSettings();
    jest.spyOn(context.keyValueStore, 'setItem').mockRejectedValue(new Error('Disk full'));

    await press('Hide in app switcher', 'switch');

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t be saved/);
    expect(screen.getByRole('switch', { name: 'Hide in app switcher' })).toBeChecked();
  });

  test('the Privacy screen says that the lock does not encrypt', async () => {
    await openSettings(/^Your privacy/);

    expect(await screen.findByText(/It doesn’t encrypt the notebook/)).toBeOnTheScreen();
  });
});

describe('units and sizes', () => {
  test.each([
    ['en-US', 'Inches · US'],
    ['en-GB', 'Centimetres · UK'],
    ['de-DE', 'Centimetres · EU'],
  ] as const)('in %s, the defaults are %s', async (languageTag, expectedSummary) => {
    setDeviceLocale(languageTag);

    await openSettings();

    expect(await screen.findByText(expectedSummary)).toBeOnTheScreen();
  });

  test('Settings shows the chosen unit and system', async () => {
    await openSettings(/^Units and sizes/);

    await press('Inches', 'radio');
    await screen.findByRole('radio', { name: 'Inches', checked: true });
    await press('Japan', 'radio');
    await press('Back');

    expect(await screen.findByText('Inches · JP')).toBeOnTheScreen();
  });

  test('the sizing group is saved for the active profile only', async () => {
    await grantPremium(context);
    const activeProfileId = await createProfile(context.db, {
      kind: 'partner',
      displayName: 'Sam',
    });
    await updateSettings(context.keyValueStore, { activeProfileId });
    await openSettings(/^Units and sizes/);

    await press('Men', 'radio');

    await screen.findByRole('radio', { name: 'Men', checked: true });
    expect(await listProfiles(context.db)).toMatchObject([
      { sizingGroup: null },
      { sizingGroup: 'men' },
    ]);
  });

  test('a pet has no sizing group', async () => {
    await grantPremium(context);
    const activeProfileId = await createProfile(context.db, { kind: 'pet', displayName: 'Mochi' });
    await updateSettings(context.keyValueStore, { activeProfileId });

    await openSettings(/^Units and sizes/);

    await screen.findByText('Preferred size system');
    expect(screen.queryByText(/^Sizing group/)).toBeNull();
  });
});

describe('widget', () => {
  beforeEach(async () => {
    await seedMeasurement(context, { fieldKey: 'footLength', value: 254, unit: 'mm' });
    await updateSettings(context.keyValueStore, { widgetFieldKeys: ['footLength'] });
  });

  function waitForWidgetValues(...expectedValues: string[]) {
    return waitFor(() =>
      expect(context.widgetStore.writes.at(-1)?.rows.map(({ value }) => value)).toEqual(
        expectedValues,
      ),
    );
  }

  async function openFootLengthEditor() {
    await renderApp(context);
    await openScenario('Buying shoes');
    await press('Foot length, 254 mm');
  }

  test('a selected field appears in the preview and on the widget', async () => {
    await seedMeasurement(context, { fieldKey: 'shoeSizeEu', value: '39' });
    await openSettings(/^Widget/);

    await press(/^Shoe size \(EU\)/, 'checkbox');

    await waitForWidgetValues('254 mm', 'EU 39');
    expect(within(screen.getByLabelText('Widget preview')).getByText('EU 39')).toBeOnTheScreen();
  });

  test('a deselected field leaves the widget', async () => {
    await openSettings(/^Widget/);

    await press(/^Foot length/, 'checkbox');

    await waitForWidgetValues();
  });

  test('a sensitive field is masked in the list and cannot be selected', async () => {
    await seedMeasurement(context, { fieldKey: 'waist', value: 71, unit: 'cm', sensitive: true });
    await openSettings(/^Widget/);

    await press(/^Waist/, 'checkbox');

    expect(await screen.findByRole('alert')).toHaveTextContent(/You marked this size private/);
    expect(screen.queryByText(/71/)).toBeNull();
  });

  test('an edited value is written', async () => {
    await openFootLengthEditor();

    await enterText('Foot length', '250');
    await saveEditor();

    await waitForWidgetValues('250 mm');
  });

  test('a value that is marked sensitive later becomes a dash', async () => {
    await openFootLengthEditor();

    await press('Keep private', 'switch');
    await saveEditor();

    await waitForWidgetValues('—');
  });

  test('a removed value becomes a dash', async () => {
    await openFootLengthEditor();

    await press(/^Remove/);
    await press('Delete');

    await waitForWidgetValues('—');
  });

  test('a change of unit is written', async () => {
    await openSettings(/^Units and sizes/);

    await press('Inches', 'radio');

    await waitForWidgetValues('10 in');
  });

  test('an unrelated change is not written', async () => {
    await openSettings(/^Units and sizes/);

    await press('Japan', 'radio');

    await screen.findByRole('radio', { name: 'Japan', checked: true });
    expect(context.widgetStore.writes).toHaveLength(1);
  });

  test('a failed write is reported, and repeated on the next return to the app', async () => {
    silenceErrorLog();
    jest.spyOn(context.widgetStore, 'writeContent').mockRejectedValueOnce(new Error('Disk full'));
    await renderApp(context);
    expect(await screen.findByRole('alert')).toHaveTextContent(/widget couldn’t be updated/);

    await spendTimeInBackground(1000);

    await waitForWidgetValues('254 mm');
  });
});

describe('delete all', () => {
  beforeEach(() => seedBrandRecord(context));

  async function confirmDeletion() {
    await enterText('Type DELETE to confirm', ' delete ');
    await press('Delete everything');
  }

  test('the button is disabled until the confirm word is complete', async () => {
    await openSettings(/^Delete all data/);

    await enterText('Type DELETE to confirm', 'DELET');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  test('a cancelled prompt deletes nothing', async () => {
    await openSettings(/^Delete all data/);
    context.authenticator.setResult('cancelled');

    await confirmDeletion();

    expect(await countRecords(context.db, 'brandRecords')).toBe(1);
  });

  test('a double tap deletes once', async () => {
    await openSettings(/^Delete all data/);
    await enterText('Type DELETE to confirm', 'DELETE');
    const button = screen.getByRole('button', { name: 'Delete everything' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByText('Everything was deleted');
    expect(context.photoStore.cacheClearCount).toBe(1);
  });

  test('the search text does not survive', async () => {
    await renderApp(context);
    await press('Search', 'tab');
    fireEvent.changeText(await screen.findByPlaceholderText(/^Search/), 'Nike');
    await press('Settings', 'tab');
    await press(/^Delete all data/);

    await confirmDeletion();

    await screen.findByText('Everything was deleted');
    await press('Search', 'tab');
    expect(await screen.findByPlaceholderText(/^Search/)).toHaveDisplayValue('');
  });

  test('Premium returns without a restart', async () => {
    await grantPremium(context);
    await openSettings(/^Delete all data/);

    await confirmDeletion();

    await screen.findByText('Everything was deleted');
    await waitFor(async () => expect(await hasPremium(context.db)).toBe(true));
  });

  test('a failed step names what is left, and can be repeated', async () => {
    silenceErrorLog();
    await openSettings(/^Delete all data/);
    const restoreStatements = failStatements(context, /delete from "brandRecords"/);
    await confirmDeletion();
    expect(await screen.findByText('Your sizes, records and details')).toBeOnTheScreen();

    restoreStatements();
    await press('Try again');

    expect(await screen.findByText('Everything was deleted')).toBeOnTheScreen();
    expect(await countRecords(context.db, 'brandRecords')).toBe(0);
  });
});
