import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BrandFormControl } from '@/components/brand-records/brand-form-control';
import { FormField } from '@/components/form/form-field';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { FIT_APPEARANCES } from '@/constants/appearance';
import { FITS, type Fit } from '@/constants/records';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useTheme } from '@/providers/theme-provider';

export function FitField({ control }: { control: BrandFormControl }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'fit' });
  const isStacked = useCompactLayout();

  return (
    <FormField label={t('brands.editor.fit')} errorMessage={fieldState.error?.message}>
      <View
        role="radiogroup"
        aria-label={t('brands.editor.fit')}
        style={[styles.options, !isStacked && styles.row]}
      >
        {FITS.map((fit) => (
          <FitOption
            key={fit}
            fit={fit}
            isSelected={fit === field.value}
            isStacked={isStacked}
            onPress={() => field.onChange(fit)}
          />
        ))}
      </View>
    </FormField>
  );
}

type FitOptionProps = { fit: Fit; isSelected: boolean; isStacked: boolean; onPress: () => void };

function FitOption({ fit, isSelected, isStacked, onPress }: FitOptionProps): ReactNode {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { icon, tone } = FIT_APPEARANCES[fit];
  const color = isSelected ? tone : 'secondaryText';
  const surfaceColors = isSelected
    ? { backgroundColor: tones[tone].background, borderColor: tones[tone].foreground }
    : { backgroundColor: colors.mutedSurface, borderColor: colors.mutedSurface };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isStacked ? styles.stacked : styles.cell, surfaceColors]}
    >
      <Icon name={icon} color={color} size={20} />
      <AppText variant="pill" color={color} style={!isStacked && styles.cellLabel}>
        {t(`brands.fits.${fit}`)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  options: { gap: 6 },
  row: { flexDirection: 'row' },
  option: {
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    borderRadius: RADII.iconTile,
    borderWidth: 1,
  },
  cell: { flex: 1, gap: SPACING.xs, paddingVertical: 10 },
  stacked: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.md },
  cellLabel: { maxWidth: 50, textAlign: 'center' },
});
