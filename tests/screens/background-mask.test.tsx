import { screen } from '@testing-library/react-native';

import { updateSettings } from '@/services/settings';
import { renderApp, setAppState } from '@/tests/support/render-app';
import { createTestContext, type TestContext } from '@/tests/support/test-context';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

describe('background mask', () => {
  test('native protection is on by default, and released on unmount', async () => {
    await renderApp(context);
    expect(context.screenProtection.isEnabled).toBe(true);

    screen.unmount();

    expect(context.screenProtection.isEnabled).toBe(false);
  });

  test.each(['inactive', 'background'] as const)('the overlay shows while %s', async (state) => {
    await renderApp(context);

    await setAppState(state);
    expect(screen.getByTestId('privacy-overlay')).toBeOnTheScreen();

    await setAppState('active');
    expect(screen.queryByTestId('privacy-overlay')).toBeNull();
  });

  test('with the mask off, there is no overlay and no native protection', async () => {
    await updateSettings(context.keyValueStore, { maskEnabled: false });
    await renderApp(context);

    await setAppState('background');

    expect(screen.queryByTestId('privacy-overlay')).toBeNull();
    expect(context.screenProtection.isEnabled).toBe(false);
  });
});
