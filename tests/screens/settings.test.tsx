import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { AuthenticationBehaviour } from '@/dev/authenticator.fake';
import { createProfile, listProfiles } from '@/services/profiles';
import { getSettings, updateSettings } from '@/services/settings';
import { setDeviceLocale } from '@/tests/support/device-locale';
import { silenceErrorLog } from '@/tests/support/error-log';
import { openSettings, press } from '@/tests/support/render-app';
import { createTestContext, grantPremium, type TestContext } from '@/tests/support/test-context';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

function readSettings() {
  return getSettings(context.keyValueStore);
}

describe('lock and mask', () => {
  test('turning the lock on prompts once and does not lock', async () => {
    await openSettings(context);

    await press('App lock', 'switch');

    expect(
      await screen.findByRole('switch', { name: 'App lock', checked: true }),
    ).toBeOnTheScreen();
    expect(context.authenticator.prompts).toHaveLength(1);
  });

  test.each<AuthenticationBehaviour>(['cancelled', 'failed', 'lockout', 'noPasscode'])(
    'the result %s leaves the lock off',
    async (result) => {
      await openSettings(context);
      context.authenticator.setResult(result);

      await press('App lock', 'switch');

      expect((await readSettings()).lockEnabled).toBe(false);
    },
  );

  test('a phone without a passcode gets an explanation', async () => {
    await openSettings(context);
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
    await openSettings(context);
    context.authenticator.setResult(result);

    await press('App lock', 'switch');

    await waitFor(async () => expect((await readSettings()).lockEnabled).toBe(expected));
  });

  test('turning the mask off releases the native protection', async () => {
    await openSettings(context);

    await press('Hide in app switcher', 'switch');

    await waitFor(() => expect(context.screenProtection.isEnabled).toBe(false));
  });

  test('the mask row mentions screenshots on Android only', async () => {
    await openSettings(context);

    expect(screen.queryByText(/blocks screenshots/) !== null).toBe(Platform.OS === 'android');
  });

  test('a setting that cannot be saved is reported and stays unchanged', async () => {
    silenceErrorLog();
    await openSettings(context);
    jest.spyOn(context.keyValueStore, 'setItem').mockRejectedValue(new Error('Disk full'));

    await press('Hide in app switcher', 'switch');

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t be saved/);
    expect(screen.getByRole('switch', { name: 'Hide in app switcher' })).toBeChecked();
  });

  test('the Privacy screen says that the lock does not encrypt', async () => {
    await openSettings(context, /^Your privacy/);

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

    await openSettings(context);

    expect(await screen.findByText(expectedSummary)).toBeOnTheScreen();
  });

  test('Settings shows the chosen unit and system', async () => {
    await openSettings(context, /^Units and sizes/);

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
    await openSettings(context, /^Units and sizes/);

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

    await openSettings(context, /^Units and sizes/);

    await screen.findByText('Preferred size system');
    expect(screen.queryByText(/^Sizing group/)).toBeNull();
  });
});
