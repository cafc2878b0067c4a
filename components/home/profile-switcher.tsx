import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import type { SheetOption } from '@/components/ui/option-sheet';
import { PremiumPill } from '@/components/ui/premium-pill';
import { Touchable } from '@/components/ui/touchable';
import { PROFILE_KIND_APPEARANCES } from '@/constants/appearance';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { usePremiumGate } from '@/hooks/use-premium-gate';
import { useUpdateSettings } from '@/hooks/use-settings';
import { getProfileName } from '@/lib/format/labels';
import type { Profile } from '@/lib/schemas/profile';
import { useAppData, useSubscription } from '@/providers/app-data-provider';
import { useFormat } from '@/providers/format-provider';
import { useSheets } from '@/providers/sheet-provider';
import { useTheme } from '@/providers/theme-provider';

export function ProfileSwitcher({ activeProfile }: { activeProfile: Profile }): ReactNode {
  const { t } = useFormat();
  const { colors } = useTheme();
  const openProfileSheet = useProfileSheet(activeProfile.id);
  const name = getProfileName(activeProfile, t);

  return (
    <Touchable
      aria-label={t('home.switchProfile', { name })}
      onPress={openProfileSheet}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: colors.heroControl }]}>
        <Icon name={PROFILE_KIND_APPEARANCES[activeProfile.kind].icon} color="onHero" size={18} />
        <AppText variant="label" color="onHero" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        <Icon name="chevron-down" color="onHero" size={18} />
      </View>
    </Touchable>
  );
}

function useProfileSheet(activeProfileId: string): () => void {
  const { t } = useFormat();
  const navigation = useNavigation();
  const { profiles } = useAppData();
  const subscription = useSubscription();
  const { chooseOption } = useSheets();
  const updateSettings = useUpdateSettings();
  const requirePremium = usePremiumGate();

  const options: SheetOption<string>[] = [
    ...profiles.map((profile) => ({
      value: profile.id,
      label: getProfileName(profile, t),
      caption: profile.displayName === null ? undefined : t(`common.profileKinds.${profile.kind}`),
      appearance: PROFILE_KIND_APPEARANCES[profile.kind],
    })),
    {
      value: 'add',
      label: t('home.addProfile'),
      appearance: { icon: 'account-plus-outline', tone: 'green' },
      trailing: !subscription.isPremium && <PremiumPill />,
    },
    {
      value: 'manage',
      label: t('home.manageProfiles'),
      appearance: { icon: 'account-edit-outline', tone: 'blue' },
    },
  ];

  return useAction(async () => {
    const choice = await chooseOption({
      title: t('home.profileSheetTitle'),
      options,
      selectedValue: activeProfileId,
    });
    switch (choice) {
      case null:
        break;
      case 'manage':
        navigation.navigate('Profiles');
        break;
      case 'add':
        if (requirePremium('profiles')) navigation.navigate('ProfileEditor', {});
        break;
      default:
        await updateSettings({ activeProfileId: choice });
    }
  });
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, minHeight: SIZES.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderRadius: RADII.pill,
  },
  name: { flexShrink: 1 },
});
