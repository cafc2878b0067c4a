import { SELF_PROFILE_ID, type ProfileKind } from '@/constants/records';
import type { SizingGroup } from '@/constants/sizes';
import { getAllowedKinds } from '@/lib/profiles';
import {
  profileSchema,
  type Profile,
  type ProfileFields,
  type ProfileInput,
} from '@/lib/schemas/profile';
import type { Database } from '@/services/database/tables';
import { assertPremium } from '@/services/entitlements';
import { logError } from '@/services/logging';
import type { ServiceContext } from '@/services/service-context';
import { updateSettings } from '@/services/settings';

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
  const fields = parseProfile(input, undefined);
  await assertPremium(db, 'profiles');
  const { id } = await db
    .insertInto('profiles')
    .values({ ...fields, createdAt: new Date().toISOString() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function createActiveProfile(
  { db, keyValueStore }: Pick<ServiceContext, 'db' | 'keyValueStore'>,
  input: ProfileInput,
): Promise<void> {
  const activeProfileId = await createProfile(db, input);
  // The profile is already stored: reporting a failure here would lead to a duplicate on retry.
  await updateSettings(keyValueStore, { activeProfileId }).catch((error: unknown) => {
    logError(`updateSettings(activeProfileId=${activeProfileId})`, error);
  });
}

export async function updateProfile(
  db: Database,
  profileId: string,
  input: ProfileInput,
): Promise<void> {
  const { kind } = await db
    .selectFrom('profiles')
    .select('kind')
    .where('id', '=', profileId)
    .executeTakeFirstOrThrow();
  await db
    .updateTable('profiles')
    .set(parseProfile(input, kind))
    .where('id', '=', profileId)
    .execute();
}

export async function setSizingGroup(
  db: Database,
  profileId: string,
  sizingGroup: SizingGroup,
): Promise<void> {
  await db.updateTable('profiles').set({ sizingGroup }).where('id', '=', profileId).execute();
}

function parseProfile(input: ProfileInput, storedKind: ProfileKind | undefined): ProfileFields {
  const fields = profileSchema.parse(input);
  if (!getAllowedKinds(storedKind).includes(fields.kind)) {
    throw new RangeError(
      `Profile kind is not allowed: kind=${fields.kind}, storedKind=${storedKind}`,
    );
  }
  return fields.kind === 'pet' ? { ...fields, sizingGroup: null } : fields;
}
