import { SELF_PROFILE_ID } from '@/constants/records';
import type { SizingGroup } from '@/constants/sizes';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import type { Profile } from '@/lib/schemas/profile';
import { useAppData } from '@/providers/app-data-provider';
import { setSizingGroup } from '@/services/profiles';

/** Falls back to the self profile for the id of a profile that has been deleted. */
export function useProfile(profileId: string): Profile {
  const { profiles } = useAppData();
  const profile =
    profiles.find(({ id }) => id === profileId) ??
    profiles.find(({ id }) => id === SELF_PROFILE_ID);
  if (!profile) throw new Error('The self profile is missing from profiles');
  return profile;
}

export function useActiveProfile(): Profile {
  return useProfile(useAppData().settings.activeProfileId);
}

export function useSetSizingGroup(profileId: string): (sizingGroup: SizingGroup) => Promise<void> {
  return useServiceMutation(({ db }, sizingGroup: SizingGroup) =>
    setSizingGroup(db, profileId, sizingGroup),
  );
}
