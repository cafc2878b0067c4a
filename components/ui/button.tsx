import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import type { IconName } from '@/constants/appearance';
import { RADII, SIZES, SPACING, type Theme } from '@/constants/theme';
import { getForegroundColor, type ForegroundColor } from '@/lib/theme-color';
import { useTheme } from '@/providers/theme-provider';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'onHero';

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
};

type ButtonColors = { backgroundColor: string; borderColor: string; foreground: ForegroundColor };

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const { foreground, ...surfaceColors } = getButtonColors(theme, variant);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, surfaceColors]}
    >
      {isBusy ? (
        <ActivityIndicator color={getForegroundColor(theme, foreground)} />
      ) : (
        icon && <Icon name={icon} color={foreground} size={20} />
      )}
      <AppText variant="label" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

function getButtonColors({ colors, tones }: Theme, variant: ButtonVariant): ButtonColors {
  switch (variant) {
    case 'primary':
      return { backgroundColor: colors.accent, borderColor: colors.accent, foreground: 'onAccent' };
    case 'secondary':
      return { backgroundColor: colors.surface, borderColor: colors.border, foreground: 'text' };
    case 'onHero':
      return { backgroundColor: colors.onHero, borderColor: colors.onHero, foreground: 'hero' };
    case 'destructive':
      return {
        backgroundColor: tones.red.background,
        borderColor: tones.red.background,
        foreground: 'red',
      };
  }
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: 1,
  },
  label: { flexShrink: 1, fontSize: 16, textAlign: 'center' },
});
