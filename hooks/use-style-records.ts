import type { UseQueryResult } from '@tanstack/react-query';

import { useServiceMutation } from '@/hooks/use-service-mutation';
import {
  usePagedQuery,
  useServiceQuery,
  useSnapshotQuery,
  type PagedQuery,
} from '@/hooks/use-service-query';
import type { StyleRecord, StyleRecordInput } from '@/lib/schemas/style-record';
import type { RecordTarget } from '@/services/service-context';
import { listStyleNames, type StyleNameFilter } from '@/services/style-names';
import {
  deleteStyleRecord,
  getStyleRecord,
  listStyleRecords,
  saveStyleRecord,
  type StyleRecordFilter,
} from '@/services/style-records';

export function useStyleRecords(filter: StyleRecordFilter): PagedQuery<StyleRecord> {
  return usePagedQuery(['styleRecords', filter], ({ db }, cursor) =>
    listStyleRecords(db, filter, cursor),
  );
}

/** The data is null without a recordId. */
export function useStyleRecordSnapshot(
  recordId: string | undefined,
): UseQueryResult<StyleRecord | null> {
  return useSnapshotQuery(['styleRecord', recordId], async ({ db }) =>
    recordId === undefined ? null : getStyleRecord(db, recordId),
  );
}

export function useStyleNames(filter: StyleNameFilter): UseQueryResult<string[]> {
  return useServiceQuery(['styleNames', filter], ({ db }) => listStyleNames(db, filter), {
    shouldKeepPreviousData: true,
  });
}

export function useSaveStyleRecord(): (
  target: RecordTarget,
  input: StyleRecordInput,
) => Promise<string> {
  return useServiceMutation(saveStyleRecord);
}

export function useDeleteStyleRecord(): (recordId: string) => Promise<void> {
  return useServiceMutation(deleteStyleRecord);
}
