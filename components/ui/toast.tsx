import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { useCardStyle } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import type { Appearance } from '@/constants/appearance';
import { ANIMATION_DURATION_MS, OVERLAY_SHADOW, RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/providers/theme-provider';

export type ToastMessage = {
  kind: 'success' | 'info' | 'error';
  text: string; /** For a prompt that the screen itself repeats. */
  isBrief?: boolean;
};

const APPEARANCES: Record<ToastMessage['kind'], Appearance> = {
  success: { icon: 'check-circle', tone: 'green' },
  info: { icon: 'information', tone: 'blue' },
  error: { icon: 'alert-circle', tone: 'red' },
};

const HEADER_BUTTON_WIDTH = SPACING.sm + SIZES.touchTarget;

type ToastProps = { message: ToastMessage; onDismiss: () => void };

export function Toast({ message, onDismiss }: ToastProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { tones } = useTheme();
  const cardStyle = useCardStyle();
  const { icon, tone } = APPEARANCES[message.kind];

  return (
    <Animated.View
      entering={FadeInUp.duration(ANIMATION_DURATION_MS)}
      exiting={FadeOutUp.duration(ANIMATION_DURATION_MS)}
      style={[styles.position, { top: insets.top + SPACING.xs }]}
    >
      <Pressable
        role="alert"
        onPress={onDismiss}
        style={[cardStyle, styles.toast, { borderColor: tones[tone].foreground }]}
      >
        <Icon name={icon} color={tone} />
        <AppText variant="label" style={styles.text}>
          {message.text}
        </AppText>
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // The toast leaves the header's buttons, at either side of it, tappable.
  position: {
    position: 'absolute',
    left: HEADER_BUTTON_WIDTH,
    right: HEADER_BUTTON_WIDTH,
  },
  toast: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
    boxShadow: OVERLAY_SHADOW,
  },
  text: { flexShrink: 1 },
});
