import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ProfileCaption } from '@/components/layout/profile-caption';
import { ScreenFooter } from '@/components/layout/screen-footer';
import { SensitiveGate } from '@/components/layout/sensitive-gate';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { SPACING } from '@/constants/theme';
import { useCopy } from '@/hooks/use-copy';
import { useGoBack } from '@/hooks/use-go-back';
import { useTheme } from '@/providers/theme-provider';

/** Keeps titles and labels smaller than the value, which already fills the width. */
export const MAX_FULL_SCREEN_FONT_SCALE = 1.3;

type FullScreenFrameProps = PropsWithChildren<{
  title: string;
  profileId: string;
  clipboardText: string;
  isSensitive?: boolean;
}>;

/** A full-screen card to hold up at a counter. */
export function FullScreenFrame({
  title,
  profileId,
  clipboardText,
  isSensitive = false,
  children,
}: FullScreenFrameProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const copyText = useCopy();

  return (
    <View style={[styles.screen, { paddingTop: insets.top, backgroundColor: colors.surface }]}>
      <View style={styles.screen}>
        <SensitiveGate isSensitive={isSensitive}>
          <ScrollView contentContainerStyle={styles.content}>
            <View style={styles.heading}>
              <ProfileCaption profileId={profileId} />
              <AppText
                role="heading"
                variant="display"
                color="accent"
                maxFontSizeMultiplier={MAX_FULL_SCREEN_FONT_SCALE}
                style={styles.title}
              >
                {title}
              </AppText>
            </View>
            {children}
          </ScrollView>
        </SensitiveGate>
      </View>
      <ScreenFooter>
        <ButtonRow>
          <Button
            variant="secondary"
            icon="content-copy"
            label={t('common.copy')}
            onPress={() => copyText(clipboardText, isSensitive)}
          />
          <Button label={t('common.done')} onPress={goBack} />
        </ButtonRow>
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xxl, padding: SPACING.xl },
  heading: { alignItems: 'center', gap: SPACING.xs },
  title: { textAlign: 'center' },
});
