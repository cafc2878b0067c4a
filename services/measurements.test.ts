import { DuplicateDateError } from '@/services/errors';
import {
  correctMeasurement,
  deleteMeasurement,
  getCurrentMeasurements,
  listMeasurementHistory,
  removeMeasurementFields,
  saveMeasurements,
} from '@/services/measurements';
import { buildMeasurement, SELF } from '@/tests/support/builders';
import { seedMeasurement } from '@/tests/support/seed';
import { createTestContext, type TestContext } from '@/tests/support/test-context';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  await seedMeasurement(context, { value: 240, measuredAt: '2026-06-01' });
});

async function getHistory() {
  return (await listMeasurementHistory(context.db, { ...SELF, fieldKey: 'footLength' })).items;
}

async function getHistoryValues() {
  return (await getHistory()).map(({ value }) => value);
}

async function getCurrentValue() {
  return (await getCurrentMeasurements(context.db, SELF.profileId)).footLength?.value;
}

test('a new value adds a dated row and becomes current', async () => {
  await seedMeasurement(context, { value: 245, measuredAt: '2026-11-03' });

  expect(await getHistoryValues()).toEqual([245, 240]);
  expect(await getCurrentValue()).toBe(245);
});

test('a value with an earlier date does not become current', async () => {
  await seedMeasurement(context, { value: 235, measuredAt: '2025-06-01' });

  expect(await getCurrentValue()).toBe(240);
});

test('a second save on the same day replaces the row', async () => {
  await seedMeasurement(context, { value: 242, measuredAt: '2026-06-01' });

  expect(await getHistoryValues()).toEqual([242]);
});

test('an unchanged value adds nothing', async () => {
  await seedMeasurement(context, { value: 240, measuredAt: '2026-11-03' });

  expect(await getHistory()).toMatchObject([{ measuredAt: '2026-06-01' }]);
});

test('the sensitive mark covers the whole history', async () => {
  await seedMeasurement(context, { value: 245, sensitive: true });

  expect(await getHistory()).toMatchObject([{ sensitive: true }, { sensitive: true }]);
});

test('one invalid input stores none of the batch', async () => {
  const inputs = [
    buildMeasurement({ value: 245 }),
    buildMeasurement({ fieldKey: 'footWidth', value: 9 }),
  ];

  await expect(saveMeasurements(context.db, SELF.profileId, inputs)).rejects.toThrow();

  expect(await getHistoryValues()).toEqual([240]);
});

test('deleting the latest row makes the previous one current', async () => {
  await seedMeasurement(context, { value: 245 });
  const [latest] = await getHistory();

  await deleteMeasurement(context.db, latest!.id);

  expect(await getCurrentValue()).toBe(240);
});

test('a correction cannot overwrite the row of another day', async () => {
  await seedMeasurement(context, { value: 245 });
  const [latest] = await getHistory();

  const correction = correctMeasurement(
    context.db,
    latest!,
    buildMeasurement({ measuredAt: '2026-06-01' }),
  );

  await expect(correction).rejects.toThrow(DuplicateDateError);
  expect(await getHistoryValues()).toEqual([245, 240]);
});

test('removing a field clears its history', async () => {
  await seedMeasurement(context, { value: 245 });

  await removeMeasurementFields(context.db, SELF.profileId, ['footLength']);

  expect(await getHistory()).toEqual([]);
});

test('a numeric size label stays text', async () => {
  await seedMeasurement(context, { fieldKey: 'shoeSizeEu', value: '38' });

  expect((await getCurrentMeasurements(context.db, SELF.profileId)).shoeSizeEu?.value).toBe('38');
});
