import type { ReactNode } from 'react';

import { ScrollContent } from '@/components/layout/scroll-content';
import { ErrorState } from '@/components/ui/error-state';
import type { QueryState } from '@/hooks/use-service-query';

type QueryContentProps<Data> = { query: QueryState<Data>; children: (data: Data) => ReactNode };

/** A local read takes milliseconds, so loading shows nothing rather than a flash of spinner. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  if (query.isError) {
    return (
      <ScrollContent>
        <ErrorState onRetry={() => void query.refetch()} />
      </ScrollContent>
    );
  }
  return query.data === undefined ? null : children(query.data);
}
