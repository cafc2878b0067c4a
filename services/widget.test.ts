import type { MeasurementKey } from '@/constants/fields';
import { getSettings, updateSettings } from '@/services/settings';
import { setWidgetFieldSelected } from '@/services/widget';
import { seedMeasurement } from '@/tests/support/seed';
import { createTestContext, type TestContext } from '@/tests/support/test-context';

const FOUR_KEYS: MeasurementKey[] = ['height', 'chest', 'waist', 'hips'];

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function getSelectedKeys() {
  return (await getSettings(context.keyValueStore)).widgetFieldKeys;
}

test('no field is selected by default', async () => {
  expect(await getSelectedKeys()).toEqual([]);
});

test('keeps fields in the order of selection, once each', async () => {
  await setWidgetFieldSelected(context, 'waist', true);
  await setWidgetFieldSelected(context, 'height', true);
  await setWidgetFieldSelected(context, 'height', true);

  expect(await getSelectedKeys()).toEqual(['waist', 'height']);
});

test('keeps both of two fields that are selected at once', async () => {
  await Promise.all([
    setWidgetFieldSelected(context, 'waist', true),
    setWidgetFieldSelected(context, 'height', true),
  ]);

  expect(await getSelectedKeys()).toEqual(['waist', 'height']);
});

test('refuses a fifth field', async () => {
  await updateSettings(context.keyValueStore, { widgetFieldKeys: FOUR_KEYS });

  expect(await setWidgetFieldSelected(context, 'neck', true)).toBe('limitReached');
  expect(await getSelectedKeys()).toEqual(FOUR_KEYS);
});

test('refuses a sensitive field', async () => {
  await seedMeasurement(context, { fieldKey: 'footLength', sensitive: true });

  expect(await setWidgetFieldSelected(context, 'footLength', true)).toBe('sensitive');
  expect(await getSelectedKeys()).toEqual([]);
});

test('deselects a field that was marked sensitive after its selection', async () => {
  await setWidgetFieldSelected(context, 'footLength', true);
  await seedMeasurement(context, { fieldKey: 'footLength', sensitive: true });

  await setWidgetFieldSelected(context, 'footLength', false);

  expect(await getSelectedKeys()).toEqual([]);
});

test.each<MeasurementKey>(['sphereLeft', 'neckGirth'])(
  'rejects %s, which is outside the allow-list',
  async (fieldKey) => {
    await expect(setWidgetFieldSelected(context, fieldKey, true)).rejects.toThrow();
  },
);
