import { useState, type ReactNode } from 'react';

import type { RouteProps } from '@/app/routes';
import { ConverterOptions } from '@/components/converter/converter-options';
import { LabelConverter } from '@/components/converter/label-converter';
import { FormField } from '@/components/form/form-field';
import { QueryContent } from '@/components/layout/query-content';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { Notice } from '@/components/ui/notice';
import type { SizeKey } from '@/constants/fields';
import { useProfileValues } from '@/hooks/use-profile-entries';
import { useProfile } from '@/hooks/use-profiles';
import { listConvertibleKeys } from '@/lib/conversion-rows';
import { getSystemLabel } from '@/lib/format/labels';
import { findMainSize } from '@/lib/measurements';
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
  const ownKey = findMainSize(valuesQuery.data?.measurements ?? {}, category, sizeSystem)?.fieldKey;
  const sizeKey =
    sizeKeys.find((key) => key === selectedKey) ??
    sizeKeys.find((key) => key === ownKey) ??
    selectDefaultSizeKey(sizeKeys, sizeSystem);

  return (
    <Screen title={t('converter.title')} profileId={profileId}>
      <QueryContent query={valuesQuery}>
        {({ measurements }) => (
          <ScrollContent>
            <ConverterOptions
              categories={categories}
              category={category}
              sizingGroup={sizingGroup}
              onSelectCategory={setCategory}
              onSelectGroup={setSizingGroup}
            />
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
                    getLabel={(key) => getSystemLabel(key, t)}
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
