import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Keyboard, Platform } from 'react-native';

import { silenceErrorLog } from '@/tests/support/error-log';
import {
  createLockEnabledContext,
  launchLocked,
  lockApp,
  setPromptResult,
} from '@/tests/support/lock-actions';
import { addPhoto, deferNextPick } from '@/tests/support/pick-photos';
import { openNewBrandRecord } from '@/tests/support/record-actions';
import { enterText, longPress, press, renderScenario } from '@/tests/support/render-app';
import { seedMeasurement } from '@/tests/support/seed';
import type { TestContext } from '@/tests/support/test-context';

let context: TestContext;

beforeEach(async () => {
  context = await createLockEnabledContext();
});

test('an editor keeps its draft and its photo after 40 seconds in the camera', async () => {
  const finishPick = deferNextPick(context);
  await openNewBrandRecord(context);
  await enterText('Brand', 'Nike');
  await press('More details');
  await addPhoto();

  await lockApp(context);
  await act(async () => finishPick());
  await setPromptResult(context, 'success');

  expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Nike');
});

test('the editor of a sensitive value keeps its draft', async () => {
  await seedMeasurement(context, { fieldKey: 'footLength', sensitive: true });
  await renderScenario(context, 'Buying shoes');
  await press(/^Foot length/);
  await press('Foot length, 245 mm');
  await enterText('Foot length', '250');

  await lockApp(context);
  await setPromptResult(context, 'success');
  await press('Show');

  expect(await screen.findByLabelText('Foot length')).toHaveDisplayValue('250');
});

test('an open sheet is hidden until the unlock', async () => {
  await openNewBrandRecord(context);
  await enterText('Brand', 'Nike');
  await press('Cancel');

  await lockApp(context);
  expect(screen.queryByText('Discard your changes?')).toBeNull();

  await setPromptResult(context, 'success');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a toast is hidden while locked', async () => {
  await seedMeasurement(context, { fieldKey: 'footLength' });
  await renderScenario(context, 'Buying shoes');
  await longPress('Foot length, 245 mm');

  await lockApp(context);

  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByRole('alert', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a toast is withheld until the unlock', async () => {
  silenceErrorLog();
  jest.spyOn(context.screenProtection, 'setEnabled').mockRejectedValueOnce(new Error('Failed'));

  await launchLocked(context, 'pending');
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();

  await setPromptResult(context, 'success');
  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t be hidden/);
});

test('the lock dismisses the keyboard', async () => {
  await openNewBrandRecord(context);
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await lockApp(context);

  expect(dismiss).toHaveBeenCalled();
});

test('the lock closes the date picker', async () => {
  await openNewBrandRecord(context);
  await press('More details');
  await press(/: Add date$/);
  expect(screen.getByDisplayValue('2027-01-10')).toBeOnTheScreen();

  await lockApp(context);

  expect(screen.queryByDisplayValue('2027-01-10', { includeHiddenElements: true })).toBeNull();
});

test('the lock consumes Back on Android only', async () => {
  await openNewBrandRecord(context);
  const addListener = jest.spyOn(BackHandler, 'addEventListener').mockClear();

  await lockApp(context);

  const results = addListener.mock.calls.map(([, handleBack]) => handleBack({} as never));
  expect(results).toEqual(Platform.OS === 'android' ? [true] : []);
});
