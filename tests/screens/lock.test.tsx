import { screen } from '@testing-library/react-native';

import type { AuthenticationBehaviour } from '@/dev/authenticator.fake';
import { updateSettings } from '@/services/settings';
import { silenceErrorLog } from '@/tests/support/error-log';
import {
  createLockEnabledContext,
  launchLocked,
  LOCK_TITLE,
  lockApp,
  setPromptResult,
} from '@/tests/support/lock-actions';
import { openNewBrandRecord } from '@/tests/support/record-actions';
import {
  mountApp,
  press,
  renderApp,
  setAppState,
  spendTimeInBackground,
} from '@/tests/support/render-app';
import type { TestContext } from '@/tests/support/test-context';

let context: TestContext;

beforeEach(async () => {
  context = await createLockEnabledContext();
});

describe('at launch', () => {
  test('no content is mounted before the first unlock', async () => {
    await launchLocked(context, 'pending');

    expect(screen.queryByText('Home', { includeHiddenElements: true })).toBeNull();
  });

  test('a cancelled prompt is not repeated', async () => {
    await launchLocked(context, 'cancelled');

    expect(context.authenticator.prompts).toHaveLength(1);
  });

  test('Unlock opens the app after a cancelled prompt', async () => {
    await launchLocked(context, 'cancelled');
    context.authenticator.setResult('success');

    await press('Unlock');

    expect(await screen.findByText('Scenarios')).toBeOnTheScreen();
  });

  test.each<[AuthenticationBehaviour, RegExp]>([
    ['lockout', /^Too many attempts/],
    ['failed', /^We couldn’t confirm it’s you/],
  ])('the result %s stays locked and is explained', async (result, expectedMessage) => {
    await launchLocked(context, result);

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
      await launchLocked(context, 'pending');

      await setAppState('inactive');
      jest.setSystemTime(Date.now() + 40_000);
      await setPromptResult(context, result);
      await setAppState('active');

      expect(context.authenticator.prompts).toHaveLength(1);
    },
  );

  test('a slow passcode screen that backgrounds the app causes no second lock', async () => {
    await launchLocked(context, 'pending');

    await setAppState('background');
    jest.setSystemTime(Date.now() + 40_000);
    await setPromptResult(context, 'success');
    await setAppState('active');

    expect(await screen.findByText('Scenarios')).toBeOnTheScreen();
    expect(context.authenticator.prompts).toHaveLength(1);
  });

  test('a success that arrives in the background does not stop the timer', async () => {
    await launchLocked(context, 'pending');
    await setAppState('background');
    await setPromptResult(context, 'success');
    await screen.findByText('Scenarios');

    await lockApp(context);

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  test('Retry on the crash screen starts locked', async () => {
    silenceErrorLog('error');
    context.DatePicker = () => {
      throw new Error('Injected render failure');
    };
    await openNewBrandRecord(context);
    await press('More details');
    await press(/: Add date$/);
    context.authenticator.setResult('cancelled');

    await press('Retry');

    expect(await screen.findByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('Home', { includeHiddenElements: true })).toBeNull();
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

    await lockApp(context);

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
});
