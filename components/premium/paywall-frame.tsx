import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LightStatusBar } from '@/components/layout/light-status-bar';
import { ScreenFooter } from '@/components/layout/screen-footer';
import { pageStyles } from '@/components/layout/scroll-content';
import { AppText } from '@/components/ui/app-text';
import { Hero } from '@/components/ui/hero';
import { IconButton } from '@/components/ui/icon-button';
import { TapeTicks } from '@/components/ui/tape-ticks';
import { SPACING } from '@/constants/theme';
import { useGoBack } from '@/hooks/use-go-back';
import { useTheme } from '@/providers/theme-provider';

type PaywallFrameProps = PropsWithChildren<{
  heading: string;
  headerAction?: ReactNode;
  footer: ReactNode;
}>;

export function PaywallFrame({
  heading,
  headerAction,
  footer,
  children,
}: PaywallFrameProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <LightStatusBar />
      <Hero style={{ paddingTop: insets.top }}>
        <View style={styles.topRow}>
          <IconButton
            icon="close"
            color="onHero"
            accessibilityLabel={t('common.close')}
            onPress={goBack}
          />
          <AppText
            variant="label"
            color="onHero"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.title}
          >
            {t('premium.title')}
          </AppText>
          {headerAction}
        </View>
        <AppText role="heading" variant="display" color="onHero" maxFontSizeMultiplier={1.1}>
          {heading}
        </AppText>
        <TapeTicks />
      </Hero>
      <ScrollView contentContainerStyle={pageStyles.content}>{children}</ScrollView>
      <ScreenFooter>{footer}</ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  title: { flex: 1 },
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -SPACING.md,
    marginRight: -SPACING.xs,
    marginBottom: -SPACING.xs,
  },
});
