import { useState, type ReactNode } from 'react';

import type { RouteProps } from '@/app/routes';
import { LabelConverter } from '@/components/converter/label-converter';
import { FormField } from '@/components/form/form-field';
import { QueryContent } from '@/components/layout/query-content';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { Notice } from '@/components/ui/notice';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SIZE_FIELDS, type SizeKey } from '@/constants/fields';
import { SIZING_GROUPS } from '@/constants/sizes';
import { useProfile, useProfileValues } from '@/hooks/use-profiles';
import { listConvertibleKeys } from '@/lib/size-converter';
import { selectDefaultSizeKey } from '@/lib/size-keys';
import { useFormat } from '@/providers/format-provider';

export function SizeConverterScreen({ route }: RouteProps<'SizeConverter'>): ReactNode {
  const { profileId, categories } = route.params;
  const { t, sizeSystem } = useFormat();
  const valuesQuery = useProfileValues(profileId);
  const [category, setCategory] = useState(categories[0] ?? 'shoes');
  const [sizingGroup, setSizingGroup] = useState(useProfile(profileId).sizingGroup);
  const [selectedKey, setSelectedKey] = useState<SizeKey | null>(null);

  const sizeKeys = listConvertibleKeys(category, sizingGroup);
  const sizeKey =
    sizeKeys.find((key) => key === selectedKey) ?? selectDefaultSizeKey(sizeKeys, sizeSystem);

  return (
    <Screen title={t('converter.title')} profileId={profileId}>
      <QueryContent query={valuesQuery}>
        {({ measurements }) => (
          <ScrollContent>
            {categories.length > 1 && (
              <ChoiceChips
                isScrollable
                accessibilityLabel={t('converter.category')}
                values={categories}
                selectedValue={category}
                getLabel={(value) => t(`sizes.categories.${value}`)}
                onSelect={setCategory}
              />
            )}
            {category !== 'ring' && category !== 'bra' && (
              <SegmentedControl
                accessibilityLabel={t('sizes.sizingGroup')}
                values={SIZING_GROUPS}
                selectedValue={sizingGroup}
                getLabel={(group) => t(`sizes.groups.${group}`)}
                onSelect={setSizingGroup}
              />
            )}
            {sizeKey ? (
              <LabelConverter
                sizeKey={sizeKey}
                sizingGroup={sizingGroup}
                measurements={measurements}
              >
                <FormField label={t('converter.labelSystem')}>
                  <ChoiceChips
                    isScrollable
                    accessibilityLabel={t('converter.labelSystem')}
                    values={sizeKeys}
                    selectedValue={sizeKey}
                    getLabel={(key) => t(`sizes.systems.${SIZE_FIELDS[key].system}`)}
                    onSelect={setSelectedKey}
                  />
                </FormField>
              </LabelConverter>
            ) : (
              <Notice
                icon="information-outline"
                tone="blue"
                message={t(sizingGroup === null ? 'converter.chooseGroup' : 'converter.noChart')}
              />
            )}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
