import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteProps } from '@/app/routes';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { PremiumButton } from '@/components/premium/premium-button';
import { ProfileRow } from '@/components/profiles/profile-row';
import { EmptyState } from '@/components/ui/empty-state';
import { FinePrint } from '@/components/ui/fine-print';
import { RowGroup } from '@/components/ui/row-group';
import { useActiveProfile } from '@/hooks/use-profiles';
import { useAppData } from '@/providers/app-data-provider';

export function ProfilesScreen({ navigation }: RouteProps<'Profiles'>): ReactNode {
  const { t } = useTranslation();
  const { profiles } = useAppData();
  const activeProfile = useActiveProfile();
  const hasOtherProfiles = profiles.length > 1;

  return (
    <Screen
      title={t('profiles.title')}
      footer={
        <PremiumButton
          feature="profiles"
          icon="plus"
          label={t('home.addProfile')}
          onPress={() => navigation.navigate('ProfileEditor', {})}
        />
      }
    >
      <ScrollContent>
        <RowGroup>
          {profiles.map((profile) => (
            <ProfileRow
              key={profile.id}
              profile={profile}
              isActive={hasOtherProfiles && profile.id === activeProfile.id}
            />
          ))}
        </RowGroup>
        {hasOtherProfiles ? (
          <FinePrint>{t('profiles.intro')}</FinePrint>
        ) : (
          <EmptyState
            icon="account-multiple"
            tone="blue"
            title={t('profiles.emptyTitle')}
            message={t('profiles.empty')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
