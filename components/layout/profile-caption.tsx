import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { PROFILE_KIND_APPEARANCES } from '@/constants/appearance';
import { SPACING } from '@/constants/theme';
import { useProfile } from '@/hooks/use-profiles';
import { getProfileName } from '@/lib/format/labels';
import { useAppData } from '@/providers/app-data-provider';
import { useFormat } from '@/providers/format-provider';

export function ProfileCaption({ profileId }: { profileId: string }): ReactNode {
  const { t } = useFormat();
  const { profiles } = useAppData();
  const profile = useProfile(profileId);
  if (profiles.length === 1) return null;

  const { icon, tone } = PROFILE_KIND_APPEARANCES[profile.kind];
  return (
    <View style={styles.caption}>
      <Icon name={icon} color={tone} size={14} />
      <AppText
        variant="pill"
        color={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.name}
      >
        {getProfileName(profile, t)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
});
