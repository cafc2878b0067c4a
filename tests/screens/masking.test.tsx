import { screen } from '@testing-library/react-native';
import { getStringAsync, setStringAsync } from 'expo-clipboard';

import { PHONE } from '@/tests/support/builders';
import { openSeededScenario } from '@/tests/support/profile-data-actions';
import { longPress, press, setAppState } from '@/tests/support/render-app';

function isPhoneInViewTree() {
  const options = { exact: false, includeHiddenElements: true };
  const matches = [
    ...screen.queryAllByText(PHONE, options),
    ...screen.queryAllByLabelText(PHONE, options),
    ...screen.queryAllByDisplayValue(PHONE, options),
  ];
  return matches.length > 0;
}

function openBasics() {
  return openSeededScenario('Filling in basic details');
}

test('a phone number shows only its last four characters', async () => {
  await openBasics();

  expect(await screen.findByText('•••• 0142')).toBeOnTheScreen();
  expect(isPhoneInViewTree()).toBe(false);
});

test('a tap reveals that value alone, after the biometric check', async () => {
  const { authenticator } = await openBasics();

  await press('Phone, hidden');

  expect(await screen.findByText(PHONE)).toBeOnTheScreen();
  expect(screen.queryByText('Alex Example')).toBeNull();
  expect(authenticator.prompts).toHaveLength(1);
});

test('one biometric check covers the screen', async () => {
  const { authenticator } = await openBasics();
  await press('Phone, hidden');

  await press('Show all');

  expect(await screen.findByText('Alex Example')).toBeOnTheScreen();
  expect(authenticator.prompts).toHaveLength(1);
});

test.each(['cancelled', 'failed', 'lockout'] as const)(
  'the value stays masked when the result is %s',
  async (result) => {
    const { authenticator } = await openBasics();
    authenticator.setResult(result);

    await press('Phone, hidden');

    expect(isPhoneInViewTree()).toBe(false);
  },
);

test('a phone without a passcode reveals the value with a notice', async () => {
  const { authenticator } = await openBasics();
  authenticator.setResult('noPasscode');

  await press('Phone, hidden');

  expect(await screen.findByText(PHONE)).toBeOnTheScreen();
  expect(screen.getByText(/This phone has no passcode/)).toBeOnTheScreen();
});

test('a revealed value is masked again when the screen loses focus', async () => {
  await openBasics();
  await press('Phone, hidden');
  await screen.findByText(PHONE);

  await press('Add Address');
  await screen.findByLabelText('Address');

  expect(isPhoneInViewTree()).toBe(false);
});

test('a revealed value is masked again in the background', async () => {
  await openBasics();
  await press('Phone, hidden');
  await screen.findByText(PHONE);

  await setAppState('background');

  expect(isPhoneInViewTree()).toBe(false);
});

test('the editor of a sensitive value has its own biometric check', async () => {
  const { authenticator } = await openBasics();
  await press('Phone, hidden');
  authenticator.setResult('cancelled');

  await press(`Phone, ${PHONE}`);

  expect(await screen.findByText('This is private')).toBeOnTheScreen();
  expect(isPhoneInViewTree()).toBe(false);
});

test('a long press copies a masked value without revealing it', async () => {
  await openBasics();

  await longPress('Phone, hidden');

  expect(await getStringAsync()).toBe(PHONE);
  expect(isPhoneInViewTree()).toBe(false);
});

test.each(['Copy Phone', 'Copy all details'])(
  '"%s" copies nothing when the biometric check is cancelled',
  async (buttonName) => {
    const { authenticator } = await openBasics();
    await setStringAsync('');
    authenticator.setResult('cancelled');

    await press(buttonName);

    expect(await getStringAsync()).toBe('');
  },
);
