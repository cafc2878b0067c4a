import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FormField } from '@/components/form/form-field';
import { AppText } from '@/components/ui/app-text';
import { IconTile } from '@/components/ui/icon-tile';
import { Touchable } from '@/components/ui/touchable';
import { PROFILE_KIND_APPEARANCES } from '@/constants/appearance';
import type { ProfileKind } from '@/constants/records';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/providers/theme-provider';

const MAX_THREE_COLUMN_FONT_SCALE = 1.2;

type ProfileKindPickerProps = {
  kinds: ProfileKind[];
  selectedKind: ProfileKind;
  onSelect: (kind: ProfileKind) => void;
};

export function ProfileKindPicker({
  kinds,
  selectedKind,
  onSelect,
}: ProfileKindPickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const width = useWindowDimensions().fontScale > MAX_THREE_COLUMN_FONT_SCALE ? '50%' : '33.33%';

  return (
    <FormField label={t('profiles.kind')}>
      <View role="radiogroup" aria-label={t('profiles.kind')} style={styles.grid}>
        {kinds.map((kind) => {
          const isSelected = kind === selectedKind;
          return (
            <View key={kind} style={[styles.cell, { width }]}>
              <Touchable
                role="radio"
                aria-checked={isSelected}
                aria-label={t(`common.profileKinds.${kind}`)}
                onPress={() => onSelect(kind)}
                style={[
                  styles.option,
                  isSelected && styles.selectedOption,
                  { borderColor: isSelected ? colors.accent : colors.border },
                ]}
              >
                <IconTile {...PROFILE_KIND_APPEARANCES[kind]} />
                <AppText variant="captionLabel" color={isSelected ? 'accent' : 'text'}>
                  {t(`common.profileKinds.${kind}`)}
                </AppText>
              </Touchable>
            </View>
          );
        })}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
  option: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.input,
    borderWidth: 1,
  },
  selectedOption: { borderWidth: 2, paddingVertical: SPACING.md - 1 },
});
