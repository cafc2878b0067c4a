import type { UseQueryResult } from '@tanstack/react-query';

import { useServiceMutation } from '@/hooks/use-service-mutation';
import {
  usePagedQuery,
  useServiceQuery,
  useSnapshotQuery,
  type PagedQuery,
} from '@/hooks/use-service-query';
import type { BrandAdvice } from '@/lib/brand-advice';
import type { BrandRecord, BrandRecordInput } from '@/lib/schemas/brand-record';
import {
  deleteBrandRecord,
  getBrandRecord,
  listBrandRecords,
  saveBrandRecord,
  type BrandRecordFilter,
} from '@/services/brand-records';
import { listBrandAdvice, listBrands, suggestBrands, type Brand } from '@/services/brands';
import type { RecordTarget } from '@/services/service-context';

export function useBrandRecords(filter: BrandRecordFilter): PagedQuery<BrandRecord> {
  return usePagedQuery(
    ['brandRecords', filter],
    ({ db }, cursor) => listBrandRecords(db, filter, cursor),
    {
      shouldKeepPreviousData: true,
    },
  );
}

/** The data is null without a recordId. */
export function useBrandRecordSnapshot(
  recordId: string | undefined,
): UseQueryResult<BrandRecord | null> {
  return useSnapshotQuery(['brandRecord', recordId], async ({ db }) =>
    recordId === undefined ? null : getBrandRecord(db, recordId),
  );
}

export function useBrands(filter: BrandRecordFilter): PagedQuery<Brand> {
  return usePagedQuery(['brands', filter], ({ db }, cursor) => listBrands(db, filter, cursor));
}

export function useBrandSuggestions(profileId: string, text: string): UseQueryResult<string[]> {
  return useServiceQuery(
    ['brandSuggestions', profileId, text],
    ({ db }) => suggestBrands(db, profileId, text),
    {
      shouldKeepPreviousData: true,
    },
  );
}

export function useBrandAdvice(profileId: string, brand: string): UseQueryResult<BrandAdvice[]> {
  return useServiceQuery(['brandAdvice', profileId, brand], ({ db }) =>
    listBrandAdvice(db, profileId, brand),
  );
}

export function useSaveBrandRecord(): (
  target: RecordTarget,
  input: BrandRecordInput,
) => Promise<string> {
  return useServiceMutation(saveBrandRecord);
}

export function useDeleteBrandRecord(): (recordId: string) => Promise<void> {
  return useServiceMutation(deleteBrandRecord);
}
