import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '@/components/privacy/brand-mark';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Hero } from '@/components/ui/hero';
import { TapeTicks } from '@/components/ui/tape-ticks';
import { SPACING } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useHideSplashScreen } from '@/hooks/use-hide-splash-screen';
import { useUnlock } from '@/hooks/use-unlock';

export function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { failure, unlock } = useUnlock();
  const failureMessage = failure && t(`authentication.${failure}`);

  useHideSplashScreen();
  // Back would otherwise close the screen or the sheet underneath.
  useAndroidBack(() => undefined);
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (failureMessage) AccessibilityInfo.announceForAccessibility(failureMessage);
  }, [failureMessage]);

  return (
    <Hero
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom + SPACING.md }]}
    >
      <StatusBar style="light" />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <BrandMark />
        <AppText
          role="heading"
          variant="display"
          color="onHero"
          maxFontSizeMultiplier={1.4}
          style={styles.text}
        >
          {t('privacy.lock.title')}
        </AppText>
        <AppText color="onHero" style={styles.text}>
          {failureMessage ?? t('privacy.lock.message')}
        </AppText>
        <View style={styles.ticks}>
          <TapeTicks tickCount={21} />
        </View>
      </ScrollView>
      <Button
        variant="onHero"
        icon="lock-open-outline"
        label={t('privacy.lock.unlock')}
        onPress={unlock}
      />
    </Hero>
  );
}

const styles = StyleSheet.create({
  screen: { ...StyleSheet.absoluteFill, paddingHorizontal: SPACING.lg },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  text: { textAlign: 'center' },
  ticks: { width: 180 },
});
