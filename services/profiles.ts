import { SELF_PROFILE_ID } from '@/constants/records';
import type { SizingGroup } from '@/constants/sizes';
import { profileSchema, type Profile, type ProfileInput } from '@/lib/schemas/profile';
import type { Database } from '@/services/database/tables';
import { assertPremium } from '@/services/entitlements';

/** The self profile first, then oldest first. */
export function listProfiles(db: Database): Promise<Profile[]> {
  return db
    .selectFrom('profiles')
    .selectAll()
    .orderBy((expression) => expression('id', '!=', SELF_PROFILE_ID))
    .orderBy('createdAt')
    .execute();
}

export async function ensureSelfProfile(db: Database): Promise<void> {
  await db
    .insertInto('profiles')
    .values({ id: SELF_PROFILE_ID, kind: 'self', createdAt: new Date().toISOString() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Resolves to the new profile's id. */
export async function createProfile(db: Database, input: ProfileInput): Promise<string> {
  const fields = profileSchema.parse(input);
  await assertPremium(db, 'profiles');
  const { id } = await db
    .insertInto('profiles')
    .values({ ...fields, createdAt: new Date().toISOString() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function setSizingGroup(
  db: Database,
  profileId: string,
  sizingGroup: SizingGroup,
): Promise<void> {
  await db.updateTable('profiles').set({ sizingGroup }).where('id', '=', profileId).execute();
}
