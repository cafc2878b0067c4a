import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ProfileSwitcher } from '@/components/home/profile-switcher';
import { AppText } from '@/components/ui/app-text';
import { Hero } from '@/components/ui/hero';
import { TapeTicks } from '@/components/ui/tape-ticks';
import { SPACING } from '@/constants/theme';
import type { Profile } from '@/lib/schemas/profile';
import { useFormat } from '@/providers/format-provider';

/** How far the first card reaches up into the hero. */
export const HERO_OVERLAP = 42;

export function HomeHero({ profile }: { profile: Profile }): ReactNode {
  const { t } = useFormat();
  const insets = useSafeAreaInsets();

  return (
    <Hero style={[styles.hero, { paddingTop: insets.top + SPACING.xs }]}>
      <View style={styles.topRow}>
        <AppText variant="heading" color="onHero">
          {t('common.appName')}
        </AppText>
        <ProfileSwitcher activeProfile={profile} />
      </View>
      <AppText role="heading" variant="display" color="onHero" maxFontSizeMultiplier={1.2}>
        {t('home.question')}
      </AppText>
      <TapeTicks />
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { paddingBottom: HERO_OVERLAP + 10 },
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.lg,
  },
});
