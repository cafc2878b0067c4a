import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HomeAlerts } from '@/components/home/home-alerts';
import { HERO_OVERLAP, HomeHero } from '@/components/home/home-hero';
import { OverviewCard } from '@/components/home/overview-card';
import { ScenarioGrid } from '@/components/home/scenario-grid';
import { LightStatusBar } from '@/components/layout/light-status-bar';
import { ErrorState } from '@/components/ui/error-state';
import { SPACING } from '@/constants/theme';
import { useHideSplashScreen } from '@/hooks/use-hide-splash-screen';
import { useHomeData } from '@/hooks/use-home-data';
import { useActiveProfile } from '@/hooks/use-profiles';
import { useTheme } from '@/providers/theme-provider';

export function HomeScreen(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const profile = useActiveProfile();
  const { data, isError, refetch } = useHomeData(profile.id);
  const [isScrolled, setIsScrolled] = useState(false);
  useHideSplashScreen(data !== undefined || isError);

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <ScrollView
        bounces={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      >
        <HomeHero profile={profile} />
        <View style={styles.content}>
          {isError && <ErrorState onRetry={() => void refetch()} />}
          {!isError && data && (
            <>
              <OverviewCard profile={profile} measurements={data.values.measurements} />
              <HomeAlerts profile={profile} values={data.values} />
              <ScenarioGrid profile={profile} homeData={data} />
            </>
          )}
        </View>
      </ScrollView>
      {isScrolled && (
        <View
          style={[styles.statusBarBackground, { height: insets.top, backgroundColor: colors.hero }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    marginTop: -HERO_OVERLAP,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xxl,
  },
  statusBarBackground: { position: 'absolute', top: 0, left: 0, right: 0 },
});
