import { FREE_RECORD_LIMIT } from '@/constants/limits';
import { deleteBrandRecord, saveBrandRecord } from '@/services/brand-records';
import { countRecords } from '@/services/entitlements';
import { savePreference } from '@/services/profile-entries';
import { getProfileValues } from '@/services/profile-values';
import { createProfile } from '@/services/profiles';
import { deleteStyleRecord, saveStyleRecord } from '@/services/style-records';
import { buildBrandRecord, buildStyleRecord, SELF } from '@/tests/support/builders';
import { seedBrandRecord, seedStyleRecord } from '@/tests/support/seed';
import {
  createLapsedContext,
  createTestContext,
  expirePremium,
  grantPremium,
  type TestContext,
} from '@/tests/support/test-context';

describe.each([
  {
    table: 'brandRecords',
    seedRecord: seedBrandRecord,
    seedOtherKind: seedStyleRecord,
    deleteRecord: deleteBrandRecord,
    updateRecord: (context: TestContext, recordId: string) =>
      saveBrandRecord(context, { ...SELF, recordId }, buildBrandRecord({ note: 'Edited' })),
  },
  {
    table: 'styleRecords',
    seedRecord: seedStyleRecord,
    seedOtherKind: seedBrandRecord,
    deleteRecord: deleteStyleRecord,
    updateRecord: (context: TestContext, recordId: string) =>
      saveStyleRecord(context, { ...SELF, recordId }, buildStyleRecord({ note: 'Edited' })),
  },
] as const)('$table', ({ table, seedRecord, seedOtherKind, updateRecord, deleteRecord }) => {
  /** A lapsed subscription whose records all belong to a second profile. */
  async function createLapsedRecords(recordCount: number) {
    const lapsed = await createLapsedContext(async (context) => {
      const profileId = await createProfile(context.db, { kind: 'friend', displayName: 'Sam' });
      let recordId = '';
      for (let index = 0; index < recordCount; index += 1) {
        recordId = await seedRecord(context, {}, profileId);
      }
      return recordId;
    });
    return { context: lapsed.context, recordId: lapsed.seeded };
  }

  test('the limit counts the records of every profile', async () => {
    const { context } = await createLapsedRecords(FREE_RECORD_LIMIT);

    await expect(seedRecord(context)).rejects.toMatchObject({ feature: table });
  });

  test('the limit leaves the other kind of record alone', async () => {
    const { context } = await createLapsedRecords(FREE_RECORD_LIMIT);

    await expect(seedOtherKind(context)).resolves.toEqual(expect.any(String));
  });

  test('only one of two concurrent saves takes the last free record', async () => {
    const { context } = await createLapsedRecords(FREE_RECORD_LIMIT - 1);

    const results = await Promise.allSettled([seedRecord(context), seedRecord(context)]);

    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
    expect(await countRecords(context.db, table)).toBe(FREE_RECORD_LIMIT);
  });

  test('a record above the limit stays editable after a lapse', async () => {
    const { context, recordId } = await createLapsedRecords(14);

    await expect(updateRecord(context, recordId)).resolves.toBe(recordId);
  });

  test('deleting a record at the limit allows a new one', async () => {
    const { context, recordId } = await createLapsedRecords(FREE_RECORD_LIMIT);

    await deleteRecord(context, recordId);

    await expect(seedRecord(context)).resolves.toEqual(expect.any(String));
  });
});

test('after a lapse, an allergy can be added to another profile and edited', async () => {
  const context = await createTestContext();
  const { db } = context;
  await grantPremium(context);
  const profileId = await createProfile(db, { kind: 'child', displayName: 'Mia' });
  await expirePremium(context);

  await savePreference(db, { profileId }, { category: 'allergy', text: 'Nuts' });
  const recordId = (await getProfileValues(db, profileId)).preferences[0]?.id;
  await savePreference(db, { profileId, recordId }, { category: 'allergy', text: 'Peanuts' });

  expect((await getProfileValues(db, profileId)).preferences).toMatchObject([{ text: 'Peanuts' }]);
});
