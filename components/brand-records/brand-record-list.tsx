import { useState, type PropsWithChildren, type ReactNode } from 'react';

import { BrandFilter } from '@/components/brand-records/brand-filter';
import { BrandRecordCard } from '@/components/brand-records/brand-record-card';
import { ListHeading } from '@/components/layout/list-heading';
import { PagedList } from '@/components/layout/paged-list';
import { AppText } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { RECORD_TYPE_APPEARANCES } from '@/constants/appearance';
import type { ItemType } from '@/constants/records';
import { useBrandRecords, useBrands } from '@/hooks/use-brand-records';
import { useFormat } from '@/providers/format-provider';

const MIN_BRAND_COUNT_FOR_FILTER = 5;

/** children are the sections above the records. */
type BrandRecordListProps = PropsWithChildren<{ profileId: string; itemTypes: ItemType[] }>;

export function BrandRecordList({
  profileId,
  itemTypes,
  children,
}: BrandRecordListProps): ReactNode {
  const { t } = useFormat();
  const [selectedBrandId, setSelectedBrandId] = useState<string | null>(null);
  const brandsQuery = useBrands({ profileId, itemTypes });
  const brands = brandsQuery.data ?? [];
  const hasFilter = brands.length >= MIN_BRAND_COUNT_FOR_FILTER;
  // The selection lapses when an edit removes its brand, or the filter itself.
  const selectedBrand = hasFilter ? brands.find(({ id }) => id === selectedBrandId) : undefined;
  const recordsQuery = useBrandRecords({ profileId, itemTypes, brand: selectedBrand?.name });

  return (
    <PagedList
      query={recordsQuery}
      initialNumToRender={1}
      renderItem={(record) => <BrandRecordCard record={record} />}
      header={
        <>
          {children}
          <ListHeading
            title={t('brands.title')}
            trailing={
              brands.length > 1 && <AppText variant="caption">{t('brands.newestFirst')}</AppText>
            }
          />
          {brandsQuery.isError && !recordsQuery.isError && (
            <ErrorState onRetry={() => void brandsQuery.refetch()} />
          )}
          {hasFilter && (
            <BrandFilter
              brands={brands}
              selectedId={selectedBrand?.id ?? null}
              onSelect={setSelectedBrandId}
              onEndReached={brandsQuery.loadNextPage}
            />
          )}
        </>
      }
      emptyState={
        <EmptyState
          {...RECORD_TYPE_APPEARANCES[itemTypes[0] ?? 'other']}
          message={t('brands.empty')}
        />
      }
    />
  );
}
