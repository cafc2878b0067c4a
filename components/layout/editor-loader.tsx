import type { ReactNode } from 'react';

import { QueryContent, type QueryState } from '@/components/layout/query-content';
import { Screen } from '@/components/layout/screen';

type EditorLoaderProps<Data> = {
  title: string;
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
};

/** Holds the frame until query has data. A later read error leaves the editor and its draft. */
export function EditorLoader<Data>({ title, query, children }: EditorLoaderProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <QueryContent query={query}>{children}</QueryContent>
    </Screen>
  );
}
