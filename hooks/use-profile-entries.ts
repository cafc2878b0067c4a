import { useQueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { useServiceMutation } from '@/hooks/use-service-mutation';
import { useServiceQuery, useSnapshotQuery } from '@/hooks/use-service-query';
import type { ProfileValues } from '@/lib/profile-values';
import type { DetailInput } from '@/lib/schemas/detail';
import type { DocumentInput } from '@/lib/schemas/document';
import type { PreferenceInput } from '@/lib/schemas/preference';
import { useServices } from '@/providers/services-provider';
import {
  deleteEntry,
  saveDetail,
  saveDocument,
  savePreference,
  type EntryTable,
} from '@/services/profile-entries';
import { getProfileValues } from '@/services/profile-values';
import type { RecordTarget } from '@/services/service-context';

export function useProfileValues(profileId: string): UseQueryResult<ProfileValues> {
  return useServiceQuery(getValuesQueryKey(profileId), ({ db }) => getProfileValues(db, profileId));
}

/** For an event handler: reads through the cache of useProfileValues, without subscribing to it. */
export function useFetchProfileValues(profileId: string): () => Promise<ProfileValues> {
  const queryClient = useQueryClient();
  const { db } = useServices();
  return () =>
    queryClient.fetchQuery({
      queryKey: getValuesQueryKey(profileId),
      queryFn: () => getProfileValues(db, profileId),
    });
}

/** The values as they were when the calling editor opened. */
export function useProfileValuesSnapshot(profileId: string): UseQueryResult<ProfileValues> {
  return useSnapshotQuery(['profileValuesSnapshot', profileId], ({ db }) =>
    getProfileValues(db, profileId),
  );
}

export function useSavePreference(target: RecordTarget): (input: PreferenceInput) => Promise<void> {
  return useServiceMutation(({ db }, input: PreferenceInput) => savePreference(db, target, input));
}

export function useSaveDetail(target: RecordTarget): (input: DetailInput) => Promise<void> {
  return useServiceMutation(({ db }, input: DetailInput) => saveDetail(db, target, input));
}

export function useSaveDocument(target: RecordTarget): (input: DocumentInput) => Promise<void> {
  return useServiceMutation(({ db }, input: DocumentInput) => saveDocument(db, target, input));
}

export function useDeleteEntry(table: EntryTable): (recordId: string) => Promise<void> {
  return useServiceMutation(({ db }, recordId: string) => deleteEntry(db, table, recordId));
}

function getValuesQueryKey(profileId: string): QueryKey {
  return ['profileValues', profileId];
}
