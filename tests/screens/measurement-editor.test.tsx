import { act, fireEvent, screen } from '@testing-library/react-native';

import type { MeasurementKey } from '@/constants/fields';
import { listMeasurementHistory } from '@/services/measurements';
import { setSizingGroup } from '@/services/profiles';
import { updateSettings } from '@/services/settings';
import { SELF } from '@/tests/support/builders';
import { setDeviceLocale } from '@/tests/support/device-locale';
import { silenceErrorLog } from '@/tests/support/error-log';
import { enterText, press, renderScenario, saveEditor } from '@/tests/support/render-app';
import { seedMeasurement } from '@/tests/support/seed';
import { createTestContext, failStatements, type TestContext } from '@/tests/support/test-context';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function getHistory(fieldKey: MeasurementKey) {
  return (await listMeasurementHistory(context.db, { ...SELF, fieldKey })).items;
}

async function openEditor(scenarioTitle: string, rowName: string | RegExp) {
  await renderScenario(context, scenarioTitle);
  await press(rowName);
}

describe('a new foot length', () => {
  beforeEach(() => openEditor('Buying shoes', 'Add Foot length'));

  test('appears in the scenario after Save', async () => {
    await enterText('Foot length', '24,5 cm');
    await saveEditor();

    expect(screen.getByRole('button', { name: 'Foot length, 24.5 cm' })).toBeOnTheScreen();
  });

  test('of 24.5 with mm selected is refused, and the message suggests cm', async () => {
    await enterText('Foot length', '24.5');
    await press('Save');

    expect(await screen.findByText(/Did you mean 24.5 cm\?/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Foot length')).toHaveDisplayValue('24.5');
  });

  test('keeps its digits when the unit is corrected', async () => {
    await enterText('Foot length', '24.5');
    await press('cm', 'radio');
    await saveEditor();

    expect(await getHistory('footLength')).toMatchObject([{ value: 24.5, unit: 'cm' }]);
  });

  test('shows an error only once the field is left', async () => {
    await enterText('Foot length', '2.');
    expect(screen.queryByText(/100 to 350 mm/)).toBeNull();

    await act(async () => fireEvent(screen.getByLabelText('Foot length'), 'blur'));

    expect(await screen.findByText(/100 to 350 mm/)).toBeOnTheScreen();
  });

  test('is stored with the picked date', async () => {
    await enterText('Foot length', '245');
    await press('Measured on: Today');
    await enterText('Measured on', '2026-12-24');
    await saveEditor();

    expect(await getHistory('footLength')).toMatchObject([{ measuredAt: '2026-12-24' }]);
  });

  test('stays in the open editor when the write fails', async () => {
    silenceErrorLog();
    failStatements(context, /^replace into "measurements"/);
    await enterText('Foot length', '245');

    await press('Save');

    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Foot length')).toHaveDisplayValue('245');
  });
});

describe('a stored length', () => {
  beforeEach(() => seedMeasurement(context, { value: 245.5 }));

  test('is identical after an unchanged save in a German locale', async () => {
    setDeviceLocale('de-DE');
    const before = await getHistory('footLength');
    await openEditor('Buying shoes', 'Foot length, 245,5 mm');

    await saveEditor();

    expect(await getHistory('footLength')).toEqual(before);
  });

  test('converts when the unit is switched', async () => {
    await openEditor('Buying shoes', /^Foot length,/);

    await press('in', 'radio');

    expect(screen.getByLabelText('Foot length')).toHaveDisplayValue('9.67');
  });

  test('is identical after it is saved unedited in another display unit', async () => {
    await updateSettings(context.keyValueStore, { lengthUnit: 'in' });
    const before = await getHistory('footLength');
    await openEditor('Buying shoes', 'Foot length, 9.67 in');

    await saveEditor();

    expect(await getHistory('footLength')).toEqual(before);
  });

  test('is cleared by Remove, after a confirmation', async () => {
    await openEditor('Buying shoes', /^Foot length,/);

    await press('Remove');
    await press('Delete');

    expect(await screen.findByRole('button', { name: 'Add Foot length' })).toBeOnTheScreen();
  });
});

describe('hips of 32 with cm selected', () => {
  async function saveHips() {
    await openEditor('Buying clothes', /^Add more/);
    await press('Add Hips');
    await enterText('Hips', '32');
    await press('Save');
  }

  test.each(['in', 'cm'])('are saved in %s when an adult chooses that', async (unit) => {
    await saveHips();

    await press(`32 ${unit}`);

    await screen.findByText('Saved');
    expect(await getHistory('hips')).toMatchObject([{ value: 32, unit }]);
  });

  test('are saved without a question for a child', async () => {
    await setSizingGroup(context.db, SELF.profileId, 'child');

    await saveHips();

    await screen.findByText('Saved');
    expect(await getHistory('hips')).toMatchObject([{ value: 32, unit: 'cm' }]);
  });
});

describe('a US shoe size', () => {
  beforeEach(async () => {
    await openEditor('Buying shoes', 'Add Shoe size');
    await press('US', 'radio');
    await enterText('Size', '8');
  });

  test('needs its scale', async () => {
    await press('Save');

    expect(await screen.findByText('Choose which scale this size is on.')).toBeOnTheScreen();
  });

  test('is shown with its scale', async () => {
    await press('Women', 'radio');
    await saveEditor();

    expect(screen.getByRole('button', { name: 'Shoe size, US women 8' })).toBeOnTheScreen();
  });
});
