import type { UseQueryResult } from '@tanstack/react-query';

import { useServiceMutation } from '@/hooks/use-service-mutation';
import { useSnapshotQuery } from '@/hooks/use-service-query';
import type { ProfileContentCounts } from '@/lib/profiles';
import type { ProfileInput } from '@/lib/schemas/profile';
import { countProfileContents, deleteProfile } from '@/services/profile-deletion';
import { createActiveProfile, updateProfile } from '@/services/profiles';

/** The data is null without a profileId. */
export function useProfileContentCounts(
  profileId: string | undefined,
): UseQueryResult<ProfileContentCounts | null> {
  return useSnapshotQuery(['profileContentCounts', profileId], async ({ db }) =>
    profileId === undefined ? null : countProfileContents(db, profileId),
  );
}

/** Without a profileId, saving creates a profile and makes it the active one. */
export function useSaveProfile(
  profileId: string | undefined,
): (input: ProfileInput) => Promise<void> {
  return useServiceMutation((services, input: ProfileInput) =>
    profileId === undefined
      ? createActiveProfile(services, input)
      : updateProfile(services.db, profileId, input),
  );
}

export function useDeleteProfile(): (profileId: string) => Promise<void> {
  return useServiceMutation(deleteProfile);
}
