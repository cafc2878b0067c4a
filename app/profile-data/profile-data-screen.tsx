import type { ReactNode } from 'react';

import type { RouteProps } from '@/app/routes';
import { QueryContent } from '@/components/layout/query-content';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { AddPrompt } from '@/components/values/add-prompt';
import { FIELD_CATEGORY_APPEARANCES } from '@/constants/appearance';
import { useLargeText } from '@/hooks/use-large-text';
import { useProfileValues } from '@/hooks/use-profile-entries';
import { useActiveProfile } from '@/hooks/use-profiles';
import { getCategoryFieldKeys, listFieldCategories, summarizeFields } from '@/lib/field-categories';
import { useFormat } from '@/providers/format-provider';

export function ProfileDataScreen({ navigation }: RouteProps<'ProfileData'>): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { id, kind } = useActiveProfile();
  const valuesQuery = useProfileValues(id);
  const isLargeText = useLargeText();

  return (
    <Screen title={t('home.allDetails')} profileId={id}>
      <QueryContent query={valuesQuery}>
        {(values) => (
          <ScrollContent>
            <RowGroup>
              {listFieldCategories(kind).map((category) => {
                const summary = summarizeFields(
                  getCategoryFieldKeys(category, kind),
                  values,
                  format,
                );
                return (
                  <ListRow
                    key={category}
                    appearance={FIELD_CATEGORY_APPEARANCES[category]}
                    title={t(`fields.categories.${category}`)}
                    caption={summary ?? t(`profileData.categoryHints.${category}`)}
                    numberOfLines={2}
                    trailing={summary === null ? <AddPrompt /> : undefined}
                    isStacked={isLargeText && summary === null}
                    onPress={() => navigation.navigate('FieldCategory', { category })}
                  />
                );
              })}
            </RowGroup>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
