import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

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
  /** False for items that are the segments of one card. */
  hasSeparators?: boolean;
};

/** A virtualised page of content that reads the next page as its end comes near. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  header,
  emptyState,
  hasSeparators = true,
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
          ItemSeparatorComponent={hasSeparators ? ItemSeparator : null}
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
          contentContainerStyle={[pageStyle, styles.content, contentContainerStyle]}
        />
      )}
    </QueryContent>
  );
}

function ItemSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  // When the edge of its window falls in a gap between two cells, FlatList mounts every item.
  content: { gap: 0 },
  separator: { height: SPACING.md },
  header: { gap: SPACING.md, marginBottom: SPACING.md },
});
