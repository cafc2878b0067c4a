import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { SPACING } from '@/constants/theme';
import { useFormat } from '@/providers/format-provider';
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
  const { t } = useFormat();
  return (
    <FlatList
      horizontal
      strictMode
      role="radiogroup"
      accessibilityLabel={t('brands.filter')}
      data={brands}
      extraData={selectedId}
      renderItem={({ item: { id, name } }) => (
        <BrandChip id={id} label={name} isSelected={id === selectedId} onSelect={onSelect} />
      )}
      ListHeaderComponent={
        <BrandChip
          id={null}
          label={t('common.all')}
          isSelected={selectedId === null}
          onSelect={onSelect}
        />
      }
      ListHeaderComponentStyle={styles.header}
      ItemSeparatorComponent={ChipSeparator}
      initialNumToRender={5}
      windowSize={3}
      onEndReached={onEndReached}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.chips}
    />
  );
}

type BrandChipProps = Pick<BrandFilterProps, 'onSelect'> & {
  id: string | null;
  label: string;
  isSelected: boolean;
};

/** A component of its own, so that React Compiler keeps each chip when the list changes. */
function BrandChip({ id, label, isSelected, onSelect }: BrandChipProps): ReactNode {
  return <Chip role="radio" label={label} isSelected={isSelected} onPress={() => onSelect(id)} />;
}

function ChipSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.lg },
  chips: { paddingHorizontal: SPACING.lg },
  header: { marginRight: SPACING.sm },
  separator: { width: SPACING.sm },
});
