import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut, SlideInDown, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS, OVERLAY_SHADOW, RADII, SPACING } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useTheme } from '@/providers/theme-provider';

type SheetProps = PropsWithChildren<{ onDismiss: () => void }>;

export function Sheet({ onDismiss, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useAndroidBack(onDismiss);

  return (
    <View role="dialog" aria-modal onAccessibilityEscape={onDismiss} style={styles.overlay}>
      <Animated.View
        entering={FadeIn.duration(ANIMATION_DURATION_MS)}
        exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <Animated.View
        entering={SlideInDown.duration(ANIMATION_DURATION_MS)}
        exiting={SlideOutDown.duration(ANIMATION_DURATION_MS)}
        style={[styles.sheet, { backgroundColor: colors.surface }]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end' },
  sheet: {
    maxHeight: '85%',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: OVERLAY_SHADOW,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xxl },
});
