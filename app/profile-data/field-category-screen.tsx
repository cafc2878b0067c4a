import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteProps } from '@/app/routes';
import { QueryContent } from '@/components/layout/query-content';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { FieldSections } from '@/components/profile-data/field-sections';
import { useProfileValues } from '@/hooks/use-profile-entries';
import { useActiveProfile } from '@/hooks/use-profiles';
import { getCategoryFieldKeys } from '@/lib/field-categories';

export function FieldCategoryScreen({ route }: RouteProps<'FieldCategory'>): ReactNode {
  const { category } = route.params;
  const { t } = useTranslation();
  const profile = useActiveProfile();
  const valuesQuery = useProfileValues(profile.id);

  return (
    <Screen title={t(`fields.categories.${category}`)} profileId={profile.id}>
      <QueryContent query={valuesQuery}>
        {(values) => (
          <ScrollContent>
            <FieldSections
              profile={profile}
              values={values}
              fieldKeys={getCategoryFieldKeys(category, profile.kind)}
              isInitiallyExpanded
            />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
