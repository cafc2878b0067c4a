import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { PROFILE_KIND_APPEARANCES } from '@/constants/appearance';
import { SPACING } from '@/constants/theme';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { getProfileName } from '@/lib/format/labels';
import { joinCaption } from '@/lib/format/text';
import type { Profile } from '@/lib/schemas/profile';

type ProfileRowProps = { profile: Profile; isActive: boolean };

export function ProfileRow({ profile, isActive }: ProfileRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useCompactLayout();
  const name = getProfileName(profile, t);
  const activeLabel = isActive && t('profiles.active');
  const caption = joinCaption([
    profile.displayName !== null && t(`common.profileKinds.${profile.kind}`),
    profile.sizingGroup && t(`profiles.sizingGroups.${profile.sizingGroup}`),
  ]);

  return (
    <ListRow
      appearance={PROFILE_KIND_APPEARANCES[profile.kind]}
      title={name}
      caption={joinCaption([caption, isCompact && activeLabel])}
      numberOfLines={2}
      accessibilityLabel={joinCaption([name, caption, activeLabel])}
      accessibilityHint={t('common.editHint')}
      onPress={() => navigation.navigate('ProfileEditor', { profileId: profile.id })}
      trailing={
        <View style={styles.trailing}>
          {!isCompact && activeLabel && <Pill label={activeLabel} tone="green" icon="check" />}
          <Icon name="chevron-right" />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
