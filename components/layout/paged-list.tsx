import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { QueryContent } from '@/components/layout/query-content';
import { usePageStyle } from '@/components/layout/scroll-content';
import { SPACING } from '@/constants/theme';
import type { PagedQuery } from '@/hooks/use-service-query';

type PagedListProps<Item> = Pick<
  FlatListProps<Item>,
  'initialNumToRender' | 'contentContainerStyle'
> & {
  query: PagedQuery<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  /** The sections above the first item. They scroll with the list. */
  header?: ReactElement;
  emptyState?: ReactElement;
};

/** A virtualised page of content that reads the next page as its end comes near. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  header,
  emptyState,
  initialNumToRender = 5,
  contentContainerStyle,
}: PagedListProps<Item>): ReactNode {
  const pageStyle = usePageStyle();
  return (
    <QueryContent query={query}>
      {(items) => (
        <FlatList
          strictMode
          data={items}
          renderItem={({ item, index }) => renderItem(item, index)}
          ListHeaderComponent={header}
          ListHeaderComponentStyle={styles.header}
          ListEmptyComponent={emptyState}
          initialNumToRender={initialNumToRender}
          maxToRenderPerBatch={4}
          windowSize={5}
          onEndReached={query.loadNextPage}
          onEndReachedThreshold={1}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[pageStyle, contentContainerStyle]}
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
