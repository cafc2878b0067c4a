import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteProps } from '@/app/routes';
import { EditorScreen } from '@/components/layout/editor-screen';
import { ScreenLoader } from '@/components/layout/screen-loader';
import { ProfileFormFields } from '@/components/profiles/profile-form-fields';
import { useEditorForm } from '@/hooks/use-editor-form';
import {
  useDeleteProfile,
  useProfileContentCounts,
  useSaveProfile,
} from '@/hooks/use-profile-editor';
import { getProfileName } from '@/lib/format/labels';
import { describeProfileDeletion } from '@/lib/format/profile-contents';
import { getAllowedKinds, type ProfileContentCounts } from '@/lib/profiles';
import {
  profileSchema,
  type Profile,
  type ProfileFields,
  type ProfileInput,
} from '@/lib/schemas/profile';
import { useAppData } from '@/providers/app-data-provider';

export function ProfileEditorScreen({ route }: RouteProps<'ProfileEditor'>): ReactNode {
  const { t } = useTranslation();
  const { profiles } = useAppData();
  // Kept in state: after a deletion, the screen stays mounted until its closing transition ends.
  const [profile] = useState(() => profiles.find(({ id }) => id === route.params.profileId));
  const countsQuery = useProfileContentCounts(profile?.id);
  const title = t(profile ? 'profiles.editProfile' : 'profiles.newProfile');

  return (
    <ScreenLoader title={title} query={countsQuery}>
      {(counts) => <ProfileEditor title={title} profile={profile} counts={counts} />}
    </ScreenLoader>
  );
}

type ProfileEditorProps = {
  title: string;
  profile: Profile | undefined;
  counts: ProfileContentCounts | null;
};

function ProfileEditor({ title, profile, counts }: ProfileEditorProps): ReactNode {
  const { t } = useTranslation();
  const saveProfile = useSaveProfile(profile?.id);
  const deleteProfile = useDeleteProfile();
  const form = useEditorForm<ProfileInput, ProfileFields>(profileSchema, {
    defaultValues: {
      kind: profile?.kind ?? 'partner',
      displayName: profile?.displayName ?? '',
      sizingGroup: profile?.sizingGroup ?? null,
    },
  });

  return (
    <EditorScreen
      title={title}
      form={form}
      onSave={saveProfile}
      deletion={
        profile && counts && profile.kind !== 'self'
          ? {
              label: t('profiles.deleteProfile'),
              title: t('profiles.deleteTitle', { name: getProfileName(profile, t) }),
              message: describeProfileDeletion(counts, t),
              onDelete: () => deleteProfile(profile.id),
            }
          : undefined
      }
    >
      <ProfileFormFields
        form={form}
        allowedKinds={getAllowedKinds(profile?.kind)}
        isNew={!profile}
      />
    </EditorScreen>
  );
}
