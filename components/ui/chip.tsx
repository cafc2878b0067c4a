import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import type { IconName } from '@/constants/appearance';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/providers/theme-provider';

type ChipProps = {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
};

export function Chip({ label, onPress, role = 'button', isSelected, icon }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const surfaceColors = isSelected
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, surfaceColors]}>
        {icon && <Icon name={icon} color={isSelected ? 'onAccent' : 'accent'} size={16} />}
        <AppText
          variant="captionLabel"
          color={isSelected ? 'onAccent' : 'text'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', minHeight: SIZES.touchTarget, paddingVertical: 3 },
  chip: {
    minHeight: 38,
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1, maxWidth: 260 },
});
