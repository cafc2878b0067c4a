import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import type { IconName } from '@/constants/appearance';
import { SIZES, SPACING } from '@/constants/theme';
import type { ForegroundColor } from '@/lib/theme-color';

type TextButtonProps = {
  label: string;
  onPress: () => void;
  /** Needed when label alone does not say what the button acts on. */
  accessibilityLabel?: string;
  icon?: IconName;
  color?: ForegroundColor;
};

export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  color = 'accent',
}: TextButtonProps): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.button}>
      {icon && <Icon name={icon} color={color} size={18} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
