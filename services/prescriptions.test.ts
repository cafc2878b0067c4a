import { PAGE_SIZE } from '@/constants/limits';
import { DuplicateDateError } from '@/services/errors';
import {
  correctPrescription,
  deletePrescription,
  listPrescriptions,
  removePrescriptions,
} from '@/services/prescriptions';
import { getProfileValues } from '@/services/profile-values';
import { SELF } from '@/tests/support/builders';
import { buildPrescription, seedPrescription } from '@/tests/support/prescription-fixtures';
import { createTestContext, failStatements, type TestContext } from '@/tests/support/test-context';

const GLASSES = { ...SELF, lensType: 'glasses' } as const;
const EARLIER = { measuredAt: '2025-03-01' };
const LATER = { measuredAt: '2026-03-01' };
const EARLIER_ENTRY = { ...EARLIER, sphereRight: -2, cylinderRight: -0.5, axisRight: 90 };

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  const texts = { sphereRight: '-2', cylinderRight: '-0.5', axisRight: '90' };
  await seedPrescription(context, texts, EARLIER);
});

async function readHistory() {
  const { items } = await listPrescriptions(context.db, GLASSES);
  return items.map(({ measuredAt, measurements }) => ({
    measuredAt,
    ...Object.fromEntries(measurements.map(({ fieldKey, value }) => [fieldKey, value])),
  }));
}

async function readCurrentKeys() {
  const { measurements } = await getProfileValues(context.db, SELF.profileId);
  return Object.keys(measurements).sort();
}

describe('savePrescription', () => {
  test('stores unchanged values again, and keeps a cleared value in the history', async () => {
    await seedPrescription(context, { sphereRight: '-2' }, LATER);

    expect(await readHistory()).toEqual([{ ...LATER, sphereRight: -2 }, EARLIER_ENTRY]);
  });

  test('makes a cleared value no longer current', async () => {
    await seedPrescription(context, { sphereRight: '-2' }, LATER);

    expect(await readCurrentKeys()).toEqual(['sphereRight']);
  });

  test('adds nothing when no value changed', async () => {
    const texts = { sphereRight: '-2', cylinderRight: '-0.5', axisRight: '90' };

    await seedPrescription(context, texts, LATER);

    expect(await readHistory()).toEqual([EARLIER_ENTRY]);
  });

  test('adds a missing pupillary distance to the current prescription', async () => {
    const texts = { sphereRight: '-2', cylinderRight: '-0.5', axisRight: '90' };

    await seedPrescription(context, { ...texts, pupillaryDistance: '62' }, LATER);

    expect(await readHistory()).toEqual([{ ...EARLIER_ENTRY, pupillaryDistance: 62 }]);
  });

  test('makes a new prescription of an added power', async () => {
    const texts = { sphereRight: '-2', cylinderRight: '-0.5', axisRight: '90' };

    await seedPrescription(context, { ...texts, addRight: '+1' }, LATER);

    expect(await readHistory()).toEqual([
      { ...EARLIER_ENTRY, ...LATER, addRight: 1 },
      EARLIER_ENTRY,
    ]);
  });

  test('replaces the prescription of the same day', async () => {
    await seedPrescription(context, { sphereLeft: '+1' }, EARLIER);

    expect(await readHistory()).toEqual([{ ...EARLIER, sphereLeft: 1 }]);
  });

  test('keeps the current prescription when an older one is added', async () => {
    await seedPrescription(context, { sphereLeft: '+1' }, { measuredAt: '2020-01-01' });

    expect(await readCurrentKeys()).toEqual(['axisRight', 'cylinderRight', 'sphereRight']);
  });

  test('leaves the glasses prescription current when contact lenses are saved', async () => {
    await seedPrescription(context, { contactPowerLeft: '-1' }, { ...LATER, lensType: 'contacts' });

    expect(await readCurrentKeys()).toContain('sphereRight');
  });

  test('marks the history of a blank field as sensitive too', async () => {
    await seedPrescription(context, { sphereLeft: '-1' }, { ...LATER, sensitive: true });

    const rows = await context.db.selectFrom('measurements').select('sensitive').execute();
    expect(rows.map(({ sensitive }) => sensitive)).toEqual([1, 1, 1, 1]);
  });

  test('changes nothing when a write fails', async () => {
    failStatements(context, /^replace into/);

    await expect(seedPrescription(context, { sphereLeft: '+1' }, EARLIER)).rejects.toThrow();

    expect(await readHistory()).toEqual([EARLIER_ENTRY]);
  });
});

describe('correctPrescription', () => {
  test('moves a prescription to another date with its corrected values', async () => {
    const corrected = buildPrescription({ sphereRight: '-2.5' }, LATER);

    await correctPrescription(context.db, { ...GLASSES, ...EARLIER }, corrected);

    expect(await readHistory()).toEqual([{ ...LATER, sphereRight: -2.5 }]);
  });

  test('refuses the date of another prescription and keeps both', async () => {
    await seedPrescription(context, { sphereLeft: '-3' }, LATER);
    const corrected = buildPrescription({ sphereRight: '-2' }, LATER);

    const correction = correctPrescription(context.db, { ...GLASSES, ...EARLIER }, corrected);

    await expect(correction).rejects.toThrow(DuplicateDateError);
    expect(await readHistory()).toEqual([{ ...LATER, sphereLeft: -3 }, EARLIER_ENTRY]);
  });
});

test('deleting the current prescription makes the previous one current', async () => {
  await seedPrescription(context, { sphereLeft: '-3' }, LATER);

  await deletePrescription(context.db, { ...GLASSES, ...LATER });

  expect(await readCurrentKeys()).toEqual(['axisRight', 'cylinderRight', 'sphereRight']);
});

test('removing the glasses prescriptions keeps the contact lenses', async () => {
  await seedPrescription(context, { contactPowerLeft: '-1' }, { lensType: 'contacts' });

  await removePrescriptions(context.db, GLASSES);

  expect(await readCurrentKeys()).toEqual(['contactPowerLeft']);
});

test('the history continues on a second page', async () => {
  for (let index = 0; index < PAGE_SIZE; index += 1) {
    await seedPrescription(context, { sphereLeft: '-1' }, { measuredAt: `${2020 - index}-01-01` });
  }

  const { items, nextCursor } = await listPrescriptions(context.db, GLASSES);
  const secondPage = await listPrescriptions(context.db, GLASSES, nextCursor ?? undefined);

  expect(items).toHaveLength(PAGE_SIZE);
  expect(secondPage).toMatchObject({ items: [{ measuredAt: '2001-01-01' }], nextCursor: null });
});
