import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteProps } from '@/app/routes';
import { BrandAdviceCard } from '@/components/brand-records/brand-advice-card';
import { BrandRecordCard } from '@/components/brand-records/brand-record-card';
import { ListHeading } from '@/components/layout/list-heading';
import { PagedList } from '@/components/layout/paged-list';
import { QueryContent } from '@/components/layout/query-content';
import { Screen } from '@/components/layout/screen';
import { EmptyState } from '@/components/ui/empty-state';
import { Section } from '@/components/ui/section';
import { ITEM_TYPES } from '@/constants/records';
import { useBrandAdvice, useBrandRecords } from '@/hooks/use-brand-records';
import { useGoBack } from '@/hooks/use-go-back';
import { sortBrandAdvice } from '@/lib/brand-advice';

export function BrandScreen({ route }: RouteProps<'Brand'>): ReactNode {
  const { profileId, brand, itemType } = route.params;
  const { t } = useTranslation();
  const goBack = useGoBack();
  const adviceQuery = useBrandAdvice(profileId, brand);
  const recordsQuery = useBrandRecords({ profileId, brand, itemTypes: ITEM_TYPES });

  return (
    <Screen title={brand} profileId={profileId}>
      <QueryContent query={adviceQuery}>
        {(adviceList) => (
          <PagedList
            query={recordsQuery}
            initialNumToRender={3}
            renderItem={(record) => <BrandRecordCard record={record} isOnBrandScreen />}
            header={
              adviceList.length === 0 ? undefined : (
                <>
                  <Section title={t('brands.advice.title')}>
                    {sortBrandAdvice(adviceList, itemType).map((advice) => (
                      <BrandAdviceCard key={advice.latestRecord.itemType} advice={advice} />
                    ))}
                  </Section>
                  <ListHeading title={t('common.history')} />
                </>
              )
            }
            emptyState={
              <EmptyState
                icon="tag"
                tone="amber"
                message={t('brands.noRecordsLeft')}
                action={{ label: t('common.back'), onPress: goBack }}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
