import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import type { ChoiceProps } from '@/components/ui/choice-chips';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/providers/theme-provider';

/** Segments cannot wrap, and a larger label would break inside a word. */
const MAX_LABEL_FONT_SCALE = 1.5;

type SegmentedControlProps<Value extends string> = ChoiceProps<Value> & {
  /** For labels of one symbol. */
  isLarge?: boolean;
};

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  values,
  selectedValue,
  getLabel,
  onSelect,
  isLarge,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  const selectedColors = { backgroundColor: colors.surface, borderColor: colors.accent };
  const idleColors = { borderColor: colors.mutedSurface };

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, { backgroundColor: colors.mutedSurface }]}
    >
      {values.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          onPress={() => onSelect(value)}
          style={[styles.segment, value === selectedValue ? selectedColors : idleColors]}
        >
          <AppText
            variant={isLarge ? 'value' : 'label'}
            color={value === selectedValue ? 'accent' : 'secondaryText'}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.label}
          >
            {getLabel(value)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 3, borderRadius: RADII.input },
  segment: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.iconTile,
    borderWidth: 1,
  },
  label: { textAlign: 'center' },
});
