import type { ReactNode } from 'react';

import { ChoiceChips } from '@/components/ui/choice-chips';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SIZING_GROUPS, type SizeCategory, type SizingGroup } from '@/constants/sizes';
import { hasSizingGroups } from '@/lib/conversion-rows';
import { useFormat } from '@/providers/format-provider';

type ConverterOptionsProps = {
  categories: SizeCategory[];
  category: SizeCategory;
  sizingGroup: SizingGroup | null;
  onSelectCategory: (category: SizeCategory) => void;
  onSelectGroup: (sizingGroup: SizingGroup) => void;
};

export function ConverterOptions({
  categories,
  category,
  sizingGroup,
  onSelectCategory,
  onSelectGroup,
}: ConverterOptionsProps): ReactNode {
  const { t } = useFormat();
  return (
    <>
      {categories.length > 1 && (
        <ChoiceChips
          isScrollable
          accessibilityLabel={t('converter.category')}
          values={categories}
          selectedValue={category}
          getLabel={(value) => t(`sizes.categories.${value}`)}
          onSelect={onSelectCategory}
        />
      )}
      {hasSizingGroups(category) && (
        <SegmentedControl
          accessibilityLabel={t('sizes.sizingGroup')}
          values={SIZING_GROUPS}
          selectedValue={sizingGroup}
          getLabel={(group) => t(`sizes.groups.${group}`)}
          onSelect={onSelectGroup}
        />
      )}
    </>
  );
}
