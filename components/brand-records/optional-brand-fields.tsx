import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BrandFormControl } from '@/components/brand-records/brand-form-control';
import { FormChoiceField } from '@/components/form/form-choice-field';
import { FormDateField } from '@/components/form/form-date-field';
import { FormTextField } from '@/components/form/form-text-field';
import { SizingGroupField } from '@/components/measurements/sizing-group-field';
import { FormPhotoField } from '@/components/photos/form-photo-field';
import { CUT_TENDENCIES } from '@/constants/records';
import { SPACING } from '@/constants/theme';
import { getItemSizeScale, listItemSizeSystems } from '@/lib/size-scale';

export function OptionalBrandFields({ control }: { control: BrandFormControl }): ReactNode {
  const { t } = useTranslation();
  const [itemType, sizeSystem] = useWatch({ control, name: ['itemType', 'sizeSystem'] });

  return (
    <>
      <FormTextField control={control} name="itemName" label={t('brands.editor.itemName')} />
      <FormChoiceField
        control={control}
        name="sizeSystem"
        label={t('sizes.system')}
        values={listItemSizeSystems(itemType, sizeSystem ?? null)}
        getLabel={(system) => t(`sizes.systems.${system}`)}
        isOptional
      />
      <SizingGroupField
        control={control}
        name="sizingGroup"
        scale={getItemSizeScale(itemType, sizeSystem ?? null)}
      />
      <FormChoiceField
        control={control}
        name="cutTendency"
        label={t('brands.editor.cut')}
        values={CUT_TENDENCIES}
        getLabel={(cut) => t(`brands.cuts.${cut}`)}
        isOptional
      />
      <FormTextField
        control={control}
        name="suggestedNextSize"
        label={t('brands.editor.nextSize')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormDateField
        control={control}
        name="purchasedAt"
        label={t('brands.editor.purchasedAt')}
        isOptional
        isPastOnly
      />
      <View style={styles.priceRow}>
        <View style={styles.column}>
          <FormTextField
            control={control}
            name="price"
            label={t('brands.editor.price')}
            inputMode="decimal"
          />
        </View>
        <View style={styles.column}>
          <FormTextField
            control={control}
            name="currency"
            label={t('brands.editor.currency')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </View>
      </View>
      <FormPhotoField control={control} name="photoNames" />
      <FormTextField control={control} name="note" label={t('editor.note')} multiline />
    </>
  );
}

const styles = StyleSheet.create({
  priceRow: { flexDirection: 'row', gap: SPACING.md },
  column: { flex: 1 },
});
