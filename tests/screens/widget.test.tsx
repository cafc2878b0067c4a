import { screen, waitFor, within } from '@testing-library/react-native';

import { updateSettings } from '@/services/settings';
import { silenceErrorLog } from '@/tests/support/error-log';
import {
  enterText,
  openSettings,
  press,
  renderApp,
  renderScenario,
  saveEditor,
  spendTimeInBackground,
} from '@/tests/support/render-app';
import { seedMeasurement } from '@/tests/support/seed';
import { createTestContext, type TestContext } from '@/tests/support/test-context';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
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
    await renderScenario(context, 'Buying shoes');
    await press('Foot length, 254 mm');
  }

  test('a selected field appears in the preview and on the widget', async () => {
    await seedMeasurement(context, { fieldKey: 'shoeSizeEu', value: '39' });
    await openSettings(context, /^Widget/);

    await press(/^Shoe size \(EU\)/, 'checkbox');

    await waitForWidgetValues('254 mm', 'EU 39');
    expect(within(screen.getByLabelText('Widget preview')).getByText('EU 39')).toBeOnTheScreen();
  });

  test('a deselected field leaves the widget', async () => {
    await openSettings(context, /^Widget/);
    await waitForWidgetValues('254 mm');

    await press(/^Foot length/, 'checkbox');

    await waitForWidgetValues();
  });

  test('a sensitive field is masked in the list', async () => {
    await seedMeasurement(context, { fieldKey: 'waist', value: 71, unit: 'cm', sensitive: true });
    await openSettings(context, /^Widget/);

    await screen.findByRole('checkbox', { name: /^Waist/ });

    expect(screen.queryByText(/71/)).toBeNull();
  });

  test('a sensitive field cannot be selected', async () => {
    await seedMeasurement(context, { fieldKey: 'waist', value: 71, unit: 'cm', sensitive: true });
    await openSettings(context, /^Widget/);

    await press(/^Waist/, 'checkbox');

    expect(await screen.findByRole('alert')).toHaveTextContent(/You marked this size private/);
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
    await openSettings(context, /^Units and sizes/);

    await press('Inches', 'radio');

    await waitForWidgetValues('10 in');
  });

  test('an unrelated change is not written', async () => {
    await openSettings(context, /^Units and sizes/);

    await press('Japan', 'radio');

    await screen.findByRole('radio', { name: 'Japan', checked: true });
    expect(context.widgetStore.writes).toHaveLength(1);
  });

  test('a failed write is reported', async () => {
    silenceErrorLog();
    jest.spyOn(context.widgetStore, 'writeContent').mockRejectedValueOnce(new Error('Disk full'));

    await renderApp(context);

    expect(await screen.findByRole('alert')).toHaveTextContent(/widget couldn’t be updated/);
  });

  test('a failed write is repeated on the next return to the app', async () => {
    silenceErrorLog();
    jest.spyOn(context.widgetStore, 'writeContent').mockRejectedValueOnce(new Error('Disk full'));

    await renderApp(context);
    await screen.findByRole('alert');

    await spendTimeInBackground(1000);

    await waitForWidgetValues('254 mm');
  });
});
