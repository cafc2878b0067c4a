import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Keyboard, Platform } from 'react-native';

import type { AuthenticationBehaviour } from '@/dev/authenticator.fake';
import { updateSettings } from '@/services/settings';
import { silenceErrorLog } from '@/tests/support/error-log';
import { addPhoto, deferNextPick } from '@/tests/support/pick-photos';
import {
  enterText,
  longPress,
  mountApp,
  press,
  renderApp,
  renderScenario,
  setAppState,
  spendTimeInBackground,
} from '@/tests/support/render-app';
import { seedMeasurement } from '@/tests/support/seed';
import { createTestContext, type TestContext } from '@/tests/support/test-context';

const LOCK_TITLE = 'Fitfolio is locked';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  await updateSettings(context.keyValueStore, { lockEnabled: true });
});

async function launchLocked(result: AuthenticationBehaviour) {
  context.authenticator.setResult(result);
  mountApp(context);
  await screen.findByText(LOCK_TITLE);
}

function setPromptResult(result: AuthenticationBehaviour) {
  return act(async () => context.authenticator.setResult(result));
}

/** Leaves the app locked, with its prompt open. */
async function lockApp() {
  context.authenticator.setResult('pending');
  await spendTimeInBackground(40_000);
}

async function openBrandEditor() {
  await renderScenario(context, 'Buying shoes');
  await press('New brand record');
}

describe('at launch', () => {
  test('no content is mounted before the first unlock', async () => {
    await launchLocked('pending');

    expect(screen.queryByText('Home', { includeHiddenElements: true })).toBeNull();
  });

  test('a cancelled prompt stays locked until Unlock succeeds', async () => {
    await launchLocked('cancelled');
    expect(context.authenticator.prompts).toHaveLength(1);

    context.authenticator.setResult('success');
    await press('Unlock');

    expect(await screen.findByText('Scenarios')).toBeOnTheScreen();
  });

  test.each<[AuthenticationBehaviour, RegExp]>([
    ['lockout', /^Too many attempts/],
    ['failed', /^We couldn’t confirm it’s you/],
  ])('the result %s stays locked and is explained', async (result, expectedMessage) => {
    await launchLocked(result);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  test('the app opens with a notice after the passcode was removed', async () => {
    context.authenticator.setResult('noPasscode');

    await renderApp(context);

    expect(screen.getByRole('alert')).toHaveTextContent(/This phone has no passcode/);
  });

  test('the prompt waits until the app is active', async () => {
    context.authenticator.setResult('pending');
    mountApp(context);
    await setAppState('background');
    await screen.findByText(LOCK_TITLE);
    expect(context.authenticator.prompts).toEqual([]);

    await setAppState('active');

    expect(context.authenticator.prompts).toHaveLength(1);
  });

  test('the prompt has a translated cancel label', async () => {
    const authenticate = jest.spyOn(context.authenticator, 'authenticate');

    await renderApp(context);

    expect(authenticate).toHaveBeenCalledWith('Unlock Fitfolio', 'Cancel');
  });

  test.each<AuthenticationBehaviour>(['success', 'cancelled'])(
    'the inactive state of a Face ID prompt that ends in %s causes no second prompt',
    async (result) => {
      await launchLocked('pending');

      await setAppState('inactive');
      jest.setSystemTime(Date.now() + 40_000);
      await setPromptResult(result);
      await setAppState('active');

      expect(context.authenticator.prompts).toHaveLength(1);
    },
  );

  test('a slow passcode screen that backgrounds the app causes no second lock', async () => {
    await launchLocked('pending');

    await setAppState('background');
    jest.setSystemTime(Date.now() + 40_000);
    await setPromptResult('success');
    await setAppState('active');

    expect(await screen.findByText('Scenarios')).toBeOnTheScreen();
    expect(context.authenticator.prompts).toHaveLength(1);
  });

  test('a success that arrives in the background does not stop the timer', async () => {
    await launchLocked('pending');
    await setAppState('background');
    await setPromptResult('success');
    await screen.findByText('Scenarios');

    await lockApp();

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });
});

describe('after the background', () => {
  test.each([
    [29_000, false],
    [30_000, true],
    [-3_600_000, true],
  ])('a clock difference of %i ms gives isLocked=%s', async (elapsedMs, isLocked) => {
    await renderApp(context);
    context.authenticator.setResult('pending');

    await spendTimeInBackground(elapsedMs);

    expect(screen.queryByText(LOCK_TITLE) !== null).toBe(isLocked);
  });

  test('the app does not lock while the lock is off', async () => {
    await updateSettings(context.keyValueStore, { lockEnabled: false });
    await renderApp(context);

    await lockApp();

    expect(screen.getByText('Scenarios')).toBeOnTheScreen();
    expect(context.authenticator.prompts).toEqual([]);
  });

  test('content is covered until the timeout is checked, also without the mask', async () => {
    await updateSettings(context.keyValueStore, { maskEnabled: false });
    await renderApp(context);

    await setAppState('background');
    await setAppState('inactive');

    expect(screen.getByTestId('privacy-overlay')).toBeOnTheScreen();
  });

  test('an editor keeps its draft and its photo after 40 seconds in the camera', async () => {
    const finishPick = deferNextPick(context);
    await openBrandEditor();
    await enterText('Brand', 'Nike');
    await press('More details');
    await addPhoto();

    await lockApp();
    await act(async () => finishPick());
    await setPromptResult('success');

    expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Nike');
  });

  test('the editor of a sensitive value keeps its draft', async () => {
    await seedMeasurement(context, { fieldKey: 'footLength', sensitive: true });
    await renderScenario(context, 'Buying shoes');
    await press(/^Foot length/);
    await press('Foot length, 245 mm');
    await enterText('Foot length', '250');

    await lockApp();
    await setPromptResult('success');
    await press('Show');

    expect(await screen.findByLabelText('Foot length')).toHaveDisplayValue('250');
  });

  test('an open sheet is hidden until the unlock', async () => {
    await openBrandEditor();
    await enterText('Brand', 'Nike');
    await press('Cancel');

    await lockApp();
    expect(screen.queryByText('Discard your changes?')).toBeNull();

    await setPromptResult('success');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a toast is hidden while locked', async () => {
    await seedMeasurement(context, { fieldKey: 'footLength' });
    await renderScenario(context, 'Buying shoes');
    await longPress('Foot length, 245 mm');

    await lockApp();

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('alert', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('a toast is not announced while locked', async () => {
    silenceErrorLog();
    jest.spyOn(context.screenProtection, 'setEnabled').mockRejectedValueOnce(new Error('Failed'));

    await launchLocked('pending');
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();

    await setPromptResult('success');
    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t be hidden/);
  });

  test('the lock dismisses the keyboard', async () => {
    await openBrandEditor();
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await lockApp();

    expect(dismiss).toHaveBeenCalled();
  });

  test('the lock closes the date picker', async () => {
    await openBrandEditor();
    await press('More details');
    await press(/: Add date$/);
    expect(screen.getByDisplayValue('2027-01-10')).toBeOnTheScreen();

    await lockApp();

    expect(screen.queryByDisplayValue('2027-01-10', { includeHiddenElements: true })).toBeNull();
  });

  test('the lock consumes Back on Android only', async () => {
    await openBrandEditor();
    const addListener = jest.spyOn(BackHandler, 'addEventListener').mockClear();

    await lockApp();

    const results = addListener.mock.calls.map(([, handleBack]) => handleBack({} as never));
    expect(results).toEqual(Platform.OS === 'android' ? [true] : []);
  });

  test('Retry on the crash screen starts locked', async () => {
    silenceErrorLog('error');
    context.DatePicker = () => {
      throw new Error('Injected render failure');
    };
    await openBrandEditor();
    await press('More details');
    await press(/: Add date$/);
    context.authenticator.setResult('cancelled');

    await press('Retry');

    expect(await screen.findByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('Home', { includeHiddenElements: true })).toBeNull();
  });
});
