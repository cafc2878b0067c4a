import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useId } from 'react';

import { shareItemsById } from '@/hooks/structural-sharing';
import { useServices } from '@/providers/services-provider';
import type { Page } from '@/services/database/pages';
import type { ServiceContext } from '@/services/service-context';

type Read<Data> = (services: ServiceContext) => Promise<Data>;

type QueryOptions = {
  /** While queryKey changes, as it does with typing, keep showing the previous result. */
  shouldKeepPreviousData?: boolean;
  /** Keeps the last result through writes, and reads again once it is false. */
  isPaused?: boolean;
};

export type QueryState<Data> = {
  data: Data | undefined;
  isError: boolean;
  refetch: () => Promise<unknown>;
};

/** data holds every loaded item, and is undefined until the first page arrives. */
export type PagedQuery<Item> = QueryState<Item[]> & {
  hasNextPage: boolean;
  loadNextPage: () => void;
};

/** A read that is repeated after every write. queryKey must hold every argument of read. */
export function useServiceQuery<Data>(
  queryKey: QueryKey,
  read: Read<Data>,
  { shouldKeepPreviousData, isPaused }: QueryOptions = {},
): UseQueryResult<Data> {
  const services = useServices();
  return useQuery({
    queryKey,
    queryFn: () => read(services),
    enabled: !isPaused,
    placeholderData: shouldKeepPreviousData ? keepPreviousData : undefined,
  });
}

/** A read that happens once for each mount: the record that an editor starts from. */
export function useSnapshotQuery<Data>(queryKey: QueryKey, read: Read<Data>): UseQueryResult<Data> {
  const services = useServices();
  // The previous editor stays mounted during its closing transition, and must not share its data.
  const mountId = useId();
  return useQuery({
    queryKey: [...queryKey, mountId],
    queryFn: () => read(services),
    staleTime: 'static',
  });
}

/** readPage receives an undefined cursor for the first page. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  readPage: (services: ServiceContext, cursor: string | undefined) => Promise<Page<Item>>,
  { shouldKeepPreviousData, isPaused }: QueryOptions = {},
): PagedQuery<Item> {
  const services = useServices();
  const { data, isError, hasNextPage, refetch, fetchNextPage } = useInfiniteQuery<
    Page<Item>,
    Error,
    Item[],
    QueryKey,
    string | undefined
  >({
    queryKey,
    queryFn: ({ pageParam }) => readPage(services, pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    structuralSharing: shareItemsById,
    enabled: !isPaused,
    placeholderData: shouldKeepPreviousData ? keepPreviousData : undefined,
  });

  function loadNextPage(): void {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }
  return { data, isError, hasNextPage, refetch, loadNextPage };
}

function flattenPages<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap((page) => page.items);
}
