import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { notificationAsync } from 'expo-haptics';

import { readFixture } from '@/tests/support/backup-helpers';
import {
  enterText,
  findButton,
  longPress,
  press,
  renderApp,
  renderScenario,
  saveEditor,
} from '@/tests/support/render-app';
import { seedMeasurement } from '@/tests/support/seed';
import { createTestContext, type TestContext } from '@/tests/support/test-context';

const EU_ESTIMATE = 'Shoe size, ≈ EU 38.5 (estimated)';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

describe('Home', () => {
  test('shows a main size without a tap', async () => {
    await seedMeasurement(context, { fieldKey: 'shoeSizeUs', value: '8', sizingGroup: 'women' });

    await renderApp(context);

    expect(screen.getByText('US W 8')).toBeOnTheScreen();
  });

  test('masks a private size in the main sizes and on its tile', async () => {
    await seedMeasurement(context, { fieldKey: 'topSizeLetter', value: 'XXL', sensitive: true });

    await renderApp(context);

    expect(screen.queryByText(/XXL/)).toBeNull();
    expect(screen.queryByLabelText(/XXL/)).toBeNull();
  });
});

describe('the quick start', () => {
  beforeEach(() => renderApp(context));

  test('puts the given sizes on Home and skips the rest', async () => {
    await press(/^Start with three sizes/);
    await press('Women', 'radio');
    await enterText('Top size', 'M');
    await enterText('Shoe size', '6');

    await saveEditor();

    expect(screen.getByRole('button', { name: 'Top, M' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Shoe, UK 6' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add Bottom' })).toBeOnTheScreen();
  });

  test('asks for the sizing group of a US shoe size', async () => {
    await press(/^Start with three sizes/);
    await press('Size system for Shoe size: UK');
    await press('US');
    await enterText('Shoe size', '8');

    await press('Save');

    expect(await screen.findByText('Choose which scale this size is on.')).toBeOnTheScreen();
  });

  test('offers an import for a new phone', async () => {
    await press('New phone? Import a backup');

    expect(await screen.findByRole('heading', { name: 'Import a backup' })).toBeOnTheScreen();
  });

  test('the import offer opens the file picker without another tap', async () => {
    context.files.pickedContent = readFixture('txt');

    await press('New phone? Import a backup');

    expect(await screen.findByText('Checked and ready to import')).toBeOnTheScreen();
  });

  test('gives way to the main sizes when it is dismissed', async () => {
    await press('Dismiss the quick start');

    expect(await screen.findByRole('button', { name: 'Add Top' })).toBeOnTheScreen();
  });
});

describe('estimates', () => {
  test('include the US size once the sizing group is chosen', async () => {
    await seedMeasurement(context);
    await renderScenario(context, 'Buying shoes');

    await press('Women', 'radio');

    expect(
      await screen.findByRole('button', { name: 'Shoe size, ≈ US women 8 (estimated)' }),
    ).toBeOnTheScreen();
  });

  test('name their input and their chart', async () => {
    await seedMeasurement(context);

    await renderScenario(context, 'Buying shoes');

    expect(await screen.findByText('From foot length, by the ISO 19407 chart.')).toBeOnTheScreen();
  });

  test('stay marked on the clipboard', async () => {
    await seedMeasurement(context);
    await renderScenario(context, 'Buying shoes');

    await longPress(EU_ESTIMATE);

    expect(await getStringAsync()).toBe('≈ EU 38.5 (estimated)');
  });

  test('are masked while their input is private', async () => {
    await seedMeasurement(context, { sensitive: true });

    await renderScenario(context, 'Buying shoes');

    await screen.findByRole('button', { name: 'Shoe size, EU, hidden' });
    expect(screen.queryByText(/38\.5|245/)).toBeNull();
  });

  test('are revealed together with their input', async () => {
    await seedMeasurement(context, { sensitive: true });
    await renderScenario(context, 'Buying shoes');

    await press('Foot length, hidden');

    expect(await screen.findByRole('button', { name: EU_ESTIMATE })).toBeOnTheScreen();
  });
});

test('copying a value plays a haptic', async () => {
  await seedMeasurement(context);
  await renderScenario(context, 'Buying shoes');

  await longPress('Foot length, 245 mm');

  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

describe('the full-screen card', () => {
  test('shows a value', async () => {
    await seedMeasurement(context);
    await renderScenario(context, 'Buying shoes');

    await press('Show Foot length full screen');

    await screen.findByRole('button', { name: 'Done' });
    expect(screen.getByText('245 mm')).toBeOnTheScreen();
  });

  test('keeps an estimate marked', async () => {
    await seedMeasurement(context);
    await renderScenario(context, 'Buying shoes');

    await press(EU_ESTIMATE);

    await screen.findByRole('button', { name: 'Done' });
    expect(screen.getByText('≈38.5')).toBeOnTheScreen();
    expect(screen.getByText('Estimated')).toBeOnTheScreen();
  });

  test('withholds a private value when the check is cancelled', async () => {
    await seedMeasurement(context, { sensitive: true });
    context.authenticator.setResult('cancelled');
    await renderScenario(context, 'Buying shoes');

    await press('Show Foot length full screen');

    await screen.findByText('This is private');
    expect(screen.queryByText(/245/)).toBeNull();
  });
});

describe('the size converter', () => {
  beforeEach(async () => {
    await seedMeasurement(context, { fieldKey: 'shoeSizeUk', value: '6' });
    await renderScenario(context, 'Buying shoes');
    await press('Size converter');
  });

  test('shows the estimate for a typed label beside the recorded size', async () => {
    await press('EU', 'radio');

    await enterText('Size on the label', '42,5');

    expect(screen.getByLabelText('≈ UK 9 (estimated), My size: UK 6')).toBeOnTheScreen();
  });

  test('steps up from the recorded size', async () => {
    await press('Next larger size');

    expect(screen.getByLabelText('Size on the label')).toHaveDisplayValue('6.5');
  });

  test('gives the range of the chart for a label outside it', async () => {
    await enterText('Size on the label', '99');

    expect(screen.getByText(/isn’t on the chart, which runs from/)).toBeOnTheScreen();
  });
});

describe('Travelling abroad', () => {
  beforeEach(async () => {
    await seedMeasurement(context);
    await renderScenario(context, 'Travelling abroad');
  });

  test('shows the estimates', async () => {
    expect(await findButton(EU_ESTIMATE)).toBeOnTheScreen();
  });

  test('opens the converter', async () => {
    await press('Size converter');

    expect(await screen.findByRole('heading', { name: 'Size converter' })).toBeOnTheScreen();
  });
});
