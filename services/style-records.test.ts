import { FREE_RECORD_LIMIT, PAGE_SIZE } from '@/constants/limits';
import { PremiumRequiredError } from '@/services/errors';
import { createProfile } from '@/services/profiles';
import { listStyleNames } from '@/services/style-names';
import {
  deleteStyleRecord,
  getStyleRecord,
  listStyleRecords,
  saveStyleRecord,
} from '@/services/style-records';
import { buildStyleRecord, SELF } from '@/tests/support/builders';
import { getStoredPhotoNames, seedPhoto, seedStyleRecord } from '@/tests/support/seed';
import {
  createTestContext,
  failStatements,
  grantPremium,
  type TestContext,
} from '@/tests/support/test-context';

const HAIR_FILTER = { ...SELF, categories: ['haircut', 'colour', 'perm'] } as const;

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

describe('listStyleRecords', () => {
  test('lists the requested categories, newest first', async () => {
    await seedStyleRecord(context, { category: 'colour', date: '2026-12-05' });
    await seedStyleRecord(context, { category: 'nails', date: '2026-12-20' });
    await seedStyleRecord(context, { category: 'haircut', date: '2026-10-02' });

    const { items } = await listStyleRecords(context.db, HAIR_FILTER);

    expect(items.map(({ category }) => category)).toEqual(['colour', 'haircut']);
  });

  test('pages through records of one day without a gap or a duplicate', async () => {
    await grantPremium(context);
    for (let index = 0; index <= PAGE_SIZE; index += 1) await seedStyleRecord(context);

    const firstPage = await listStyleRecords(context.db, HAIR_FILTER);
    const lastPage = await listStyleRecords(context.db, HAIR_FILTER, firstPage.nextCursor!);

    const ids = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
    expect(new Set(ids).size).toBe(PAGE_SIZE + 1);
    expect(lastPage.nextCursor).toBeNull();
  });

  test('reads each category through its index, without sorting', async () => {
    const getAllAsync = jest.spyOn(context.connection, 'getAllAsync');
    await listStyleRecords(context.db, HAIR_FILTER);
    const [sql, parameters] = getAllAsync.mock.calls[0]!;

    const steps = await context.connection.getAllAsync(`explain query plan ${sql}`, parameters);

    expect(JSON.stringify(steps).match(/styleRecordsByCategory/g)).toHaveLength(3);
    expect(JSON.stringify(steps)).not.toMatch(/SCAN|TEMP B-TREE/);
  });
});

describe('saveStyleRecord', () => {
  test.each([0, 6, 2.5])('rejects satisfaction=%s', async (satisfaction) => {
    await expect(seedStyleRecord(context, { satisfaction })).rejects.toThrow();
  });

  test('admits one of two concurrent records when one free record is left', async () => {
    for (let count = 1; count < FREE_RECORD_LIMIT; count += 1) await seedStyleRecord(context);

    const results = await Promise.allSettled([seedStyleRecord(context), seedStyleRecord(context)]);

    expect(results).toEqual([
      { status: 'fulfilled', value: expect.any(String) },
      { status: 'rejected', reason: expect.any(PremiumRequiredError) },
    ]);
  });

  test('deletes the file of a photo that the update removes', async () => {
    const [keptName, removedName] = [await seedPhoto(context), await seedPhoto(context)];
    const recordId = await seedStyleRecord(context, { photoNames: [keptName, removedName] });

    await saveStyleRecord(
      context,
      { ...SELF, recordId },
      buildStyleRecord({ photoNames: [keptName] }),
    );

    expect(getStoredPhotoNames(context)).toEqual([keptName]);
  });

  test('keeps the file of a removed photo when the update fails', async () => {
    const photoNames = [await seedPhoto(context)];
    const recordId = await seedStyleRecord(context, { photoNames });
    failStatements(context, /^update/);

    const saving = saveStyleRecord(context, { ...SELF, recordId }, buildStyleRecord());

    await expect(saving).rejects.toThrow('Injected failure');
    expect(getStoredPhotoNames(context)).toEqual(photoNames);
  });
});

describe('deleteStyleRecord', () => {
  test('deletes the row and its photo files', async () => {
    const recordId = await seedStyleRecord(context, { photoNames: [await seedPhoto(context)] });

    await deleteStyleRecord(context, recordId);

    await expect(getStyleRecord(context.db, recordId)).rejects.toThrow();
    expect(getStoredPhotoNames(context)).toEqual([]);
  });
});

describe('listStyleNames', () => {
  test('lists the names of the category first, then by recency', async () => {
    await seedStyleRecord(context, { category: 'nails', date: '2026-01-01', shop: 'Petal Bar' });
    await seedStyleRecord(context, { date: '2026-02-01', shop: 'Old Barber' });
    await seedStyleRecord(context, { date: '2026-03-01', shop: 'Studio Nine' });
    await seedStyleRecord(context, { date: '2026-04-01', shop: null });

    const names = await listStyleNames(context.db, { ...SELF, column: 'shop', category: 'nails' });

    expect(names).toEqual(['Petal Bar', 'Studio Nine', 'Old Barber']);
  });

  test('omits the names of another profile', async () => {
    await grantPremium(context);
    const profileId = await createProfile(context.db, { kind: 'partner', displayName: 'Sam' });
    await seedStyleRecord(context, { stylist: 'Jo' }, profileId);

    const names = await listStyleNames(context.db, {
      ...SELF,
      column: 'stylist',
      category: undefined,
    });

    expect(names).toEqual([]);
  });
});
