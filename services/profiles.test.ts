import { SELF_PROFILE_ID } from '@/constants/records';
import { countRecords } from '@/services/entitlements';
import { countProfileContents, deleteProfile } from '@/services/profile-deletion';
import { savePreference } from '@/services/profile-entries';
import {
  createActiveProfile,
  createProfile,
  listProfiles,
  updateProfile,
} from '@/services/profiles';
import { getSettings, updateSettings } from '@/services/settings';
import { silenceErrorLog } from '@/tests/support/error-log';
import { seedBrandRecord, seedMeasurement, seedStyleRecord } from '@/tests/support/seed';
import {
  createPremiumContext,
  createTestContext,
  expirePremium,
  failStatements,
} from '@/tests/support/test-context';

const FRIEND = { kind: 'friend', displayName: 'Sam' } as const;

/** A friend with two photos, beside one photo of the self profile. */
async function createContextWithFriend() {
  const context = await createPremiumContext();
  const writePhoto = () => context.photoStore.writePhoto(new Uint8Array([1]));
  const profileId = await createProfile(context.db, FRIEND);
  const selfPhotoName = await writePhoto();
  await seedBrandRecord(context, { photoNames: [selfPhotoName] });
  await seedBrandRecord(context, { photoNames: [await writePhoto()] }, profileId);
  await seedStyleRecord(context, { photoNames: [await writePhoto()] }, profileId);
  await seedMeasurement(context, { measuredAt: '2026-01-01' }, profileId);
  await seedMeasurement(context, { measuredAt: '2026-06-01', value: 250 }, profileId);
  await savePreference(context.db, { profileId }, { category: 'allergy', text: 'Nuts' });
  return { context, profileId, selfPhotoName };
}

describe('creating', () => {
  test('needs Premium', async () => {
    const { db } = await createTestContext();

    await expect(createProfile(db, FRIEND)).rejects.toMatchObject({ feature: 'profiles' });
  });

  test.each([
    ['a second self profile', { kind: 'self', displayName: 'Twin' }],
    ['a blank name', { kind: 'friend', displayName: '  ' }],
  ] as const)('refuses %s', async (_description, input) => {
    const { db } = await createPremiumContext();

    await expect(createProfile(db, input)).rejects.toThrow();
  });

  test('stores no sizing group for a pet', async () => {
    const { db } = await createPremiumContext();

    await createProfile(db, { kind: 'pet', displayName: 'Biscuit', sizingGroup: 'men' });

    expect((await listProfiles(db))[1]?.sizingGroup).toBeNull();
  });

  test('resolves when the profile is stored but cannot be made active', async () => {
    const context = await createPremiumContext();
    jest.spyOn(context.keyValueStore, 'setItem').mockRejectedValue(new Error('Injected failure'));
    silenceErrorLog();

    await createActiveProfile(context, FRIEND);

    expect(await listProfiles(context.db)).toHaveLength(2);
  });
});

describe('updating', () => {
  test('works after a lapse', async () => {
    const context = await createPremiumContext();
    const profileId = await createProfile(context.db, FRIEND);
    await expirePremium(context);

    await updateProfile(context.db, profileId, { kind: 'partner', displayName: 'Samuel' });

    const [, profile] = await listProfiles(context.db);
    expect(profile).toMatchObject({ kind: 'partner', displayName: 'Samuel' });
  });

  test.each([
    ['friend', 'pet'],
    ['pet', 'child'],
    ['friend', 'self'],
  ] as const)('refuses a change of kind from %s to %s', async (storedKind, kind) => {
    const { db } = await createPremiumContext();
    const profileId = await createProfile(db, { ...FRIEND, kind: storedKind });

    await expect(updateProfile(db, profileId, { ...FRIEND, kind })).rejects.toThrow(RangeError);
  });
});

describe('deleting', () => {
  test('counts only the contents of that profile, and a field with history once', async () => {
    const { context, profileId } = await createContextWithFriend();

    expect(await countProfileContents(context.db, profileId)).toEqual({
      measurements: 1,
      preferences: 1,
      details: 0,
      documents: 0,
      brandRecords: 1,
      styleRecords: 1,
      photos: 2,
    });
  });

  test('removes the records and photos of that profile only', async () => {
    const { context, profileId, selfPhotoName } = await createContextWithFriend();

    await deleteProfile(context, profileId);

    expect(await countRecords(context.db, 'brandRecords')).toBe(1);
    expect(await countRecords(context.db, 'styleRecords')).toBe(0);
    expect(await context.photoStore.listPhotoNames()).toEqual([selfPhotoName]);
  });

  test('the active profile makes the self profile active', async () => {
    const { context, profileId } = await createContextWithFriend();
    await updateSettings(context.keyValueStore, { activeProfileId: profileId });

    await deleteProfile(context, profileId);

    expect((await getSettings(context.keyValueStore)).activeProfileId).toBe(SELF_PROFILE_ID);
  });

  test('keeps the photos when the rows cannot be deleted', async () => {
    const { context, profileId } = await createContextWithFriend();
    failStatements(context, /^delete from "profiles"/);

    await expect(deleteProfile(context, profileId)).rejects.toThrow('Injected failure');

    expect(await context.photoStore.listPhotoNames()).toHaveLength(3);
  });

  test('refuses the self profile', async () => {
    const context = await createTestContext();

    await expect(deleteProfile(context, SELF_PROFILE_ID)).rejects.toThrow(RangeError);
  });
});
