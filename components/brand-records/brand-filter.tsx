import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { SPACING } from '@/constants/theme';
import type { Brand } from '@/services/brands';

type BrandFilterProps = {
  brands: Brand[];
  selectedId: string | null;
  onSelect: (brandId: string | null) => void;
  onEndReached: () => void;
};

export function BrandFilter({
  brands,
  selectedId,
  onSelect,
  onEndReached,
}: BrandFilterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FlatList
      horizontal
      role="radiogroup"
      accessibilityLabel={t('brands.filter')}
      data={brands}
      extraData={selectedId}
      renderItem={({ item: { id, name } }) => (
        <Chip
          role="radio"
          label={name}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      )}
      ListHeaderComponent={
        <Chip
          role="radio"
          label={t('common.all')}
          isSelected={selectedId === null}
          onPress={() => onSelect(null)}
        />
      }
      initialNumToRender={5}
      windowSize={3}
      onEndReached={onEndReached}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.chips}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
