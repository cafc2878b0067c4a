import { useRoute } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';

import { QueryContent } from '@/components/layout/query-content';
import { Screen } from '@/components/layout/screen';
import type { QueryState } from '@/hooks/use-service-query';

type ScreenLoaderProps<Data> = {
  title: string;
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
};

/** Holds the frame until query has data. A later read error leaves the editor and its draft. */
export function ScreenLoader<Data>({ title, query, children }: ScreenLoaderProps<Data>): ReactNode {
  const { params } = useRoute();
  if (query.data !== undefined) {
    // A quick tap on a second row changes the params of the open editor. Without the key, it would
    // keep the first row's draft and sensitive gate, and save that draft over the second row.
    return <Fragment key={JSON.stringify(params)}>{children(query.data)}</Fragment>;
  }
  return (
    <Screen title={title}>
      <QueryContent query={query}>{children}</QueryContent>
    </Screen>
  );
}
