import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { getToday } from '@/lib/calendar-date';
import { listPrescriptions } from '@/services/prescriptions';
import { SELF } from '@/tests/support/builders';
import { silenceErrorLog } from '@/tests/support/error-log';
import { seedPrescription } from '@/tests/support/prescription-fixtures';
import { openNewPrescription } from '@/tests/support/record-actions';
import {
  enterText,
  longPress,
  openScenario,
  press,
  renderApp,
  renderScenario,
  saveEditor,
} from '@/tests/support/render-app';
import { createTestContext, failStatements } from '@/tests/support/test-context';

const STORED_TEXTS = { sphereRight: '-2.25', cylinderRight: '-0.5', axisRight: '175' };

async function openStoredPrescription({ sensitive } = { sensitive: false }) {
  const context = await createTestContext();
  await seedPrescription(context, STORED_TEXTS, { measuredAt: '2026-03-16', sensitive });
  await renderScenario(context, 'Getting glasses');
  return context;
}

test('the sign control makes a typed power negative', async () => {
  await openNewPrescription();
  await enterText('Sphere, right', '2.25');
  const signControl = within(screen.getByLabelText('Sign for Sphere, right'));

  await act(async () => fireEvent.press(signControl.getByRole('radio', { name: '−' })));
  await saveEditor();

  expect(await screen.findByText('−2.25')).toBeOnTheScreen();
});

test('a cylinder without an axis asks for the axis', async () => {
  await openNewPrescription();
  await enterText('Cylinder, left', '-0.75');

  await press('Save');

  expect(await screen.findByText(/A cylinder needs its axis/)).toBeOnTheScreen();
});

test('clearing the cylinder withdraws the request for its axis', async () => {
  await openNewPrescription();
  await enterText('Cylinder, left', '-0.75');
  await press('Save');
  await screen.findByText(/A cylinder needs its axis/);

  await enterText('Cylinder, left', '');

  expect(screen.queryByText(/A cylinder needs its axis/)).toBeNull();
});

test('a failed save is shown and keeps the input', async () => {
  silenceErrorLog();
  const context = await openNewPrescription();
  await enterText('Sphere, right', '-1');
  failStatements(context, /^replace into/);

  await press('Save');

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Sphere, right')).toHaveDisplayValue('-1');
});

test('contact lenses are saved from their own form', async () => {
  await renderApp();
  await openScenario('Getting glasses');
  await press('Add Lens details');

  await enterText('Base curve, left', '8,6');
  await saveEditor();

  expect(await screen.findByRole('button', { name: /OS: BC 8.6 mm/ })).toBeOnTheScreen();
});

test('a cleared cylinder leaves the grid and stays in the history', async () => {
  await openStoredPrescription();
  await press('Edit Glasses prescription');

  await enterText('Cylinder, right', '');
  await enterText('Axis, right', '');
  await saveEditor();

  expect(screen.queryByText('−0.50')).toBeNull();
  await press('Edit Glasses prescription');
  expect(await screen.findByText('OD: SPH −2.25 · CYL −0.50 · AXIS 175°')).toBeOnTheScreen();
});

test('a correction changes a prescription and keeps its date', async () => {
  await openStoredPrescription();
  await press('Edit Glasses prescription');
  await press(/^16 Mar 2026/);
  await screen.findByText(/You’re correcting/);

  await enterText('Sphere, right', '-2.5');
  await press('Save');

  expect(await screen.findByRole('button', { name: /^16 Mar 2026.*SPH −2.50/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Sphere, right')).toHaveDisplayValue('−2.50');
});

test('a new date alone moves the prescription that was entered today', async () => {
  const context = await createTestContext();
  await seedPrescription(context, STORED_TEXTS, { measuredAt: getToday() });
  await renderScenario(context, 'Getting glasses');
  await press('Edit Glasses prescription');

  await press(/^Prescribed on: /);
  await enterText('Prescribed on', '2026-03-16');
  await saveEditor();

  const { items } = await listPrescriptions(context.db, { ...SELF, lensType: 'glasses' });
  expect(items.map(({ measuredAt }) => measuredAt)).toEqual(['2026-03-16']);
});

test('removing the prescription brings back its Add prompt', async () => {
  await openStoredPrescription();
  await press('Edit Glasses prescription');

  await press('Remove');
  await press('Delete');

  expect(await screen.findByRole('button', { name: 'Add Prescription' })).toBeOnTheScreen();
});

test('a long press copies the whole prescription', async () => {
  await openStoredPrescription();

  await longPress(/OD: SPH/);

  expect(await getStringAsync()).toContain('OD: SPH −2.25 · CYL −0.50 · AXIS 175°');
});

test('the full-screen card shows the grid', async () => {
  await openStoredPrescription();

  await press('Show Glasses prescription full screen');

  await screen.findByRole('button', { name: 'Done' });
  expect(screen.getByLabelText('Axis, right, 175°')).toBeOnTheScreen();
});

test('a private prescription appears after the biometric check', async () => {
  await openStoredPrescription({ sensitive: true });

  await press('Glasses prescription, hidden');

  expect(await screen.findByText('−2.25')).toBeOnTheScreen();
});

test.each(['Show Glasses prescription full screen', 'Edit Glasses prescription'])(
  '"%s" shows no private value when the biometric check is cancelled',
  async (buttonName) => {
    const { authenticator } = await openStoredPrescription({ sensitive: true });
    authenticator.setResult('cancelled');

    await press(buttonName);

    expect(await screen.findByText('This is private')).toBeOnTheScreen();
    expect(screen.queryByText(/2.25/, { includeHiddenElements: true })).toBeNull();
    expect(screen.queryByLabelText(/2.25/, { includeHiddenElements: true })).toBeNull();
  },
);
