import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { pageStyles } from '@/components/layout/scroll-content';
import { SearchResultRow } from '@/components/search/search-result-row';
import { SPACING } from '@/constants/theme';
import { useCopy } from '@/hooks/use-copy';
import { useOpenEntry } from '@/hooks/use-open-entry';
import type { SearchGroup, SearchItem } from '@/lib/search/groups';

/** The rows that fit above the keyboard. */
const INITIAL_ROW_COUNT = 5;

type SearchResultListProps = {
  profileId: string;
  items: SearchItem[];
  terms: string[];
  onShowMore: (group: SearchGroup) => void;
};

export function SearchResultList({
  profileId,
  items,
  terms,
  onShowMore,
}: SearchResultListProps): ReactNode {
  const listRef = useRef<FlatList<SearchItem>>(null);
  const isScrolledRef = useRef(false);
  const openEntry = useOpenEntry(profileId);
  const copyText = useCopy();

  const termsKey = terms.join(' ');
  useEffect(() => {
    if (isScrolledRef.current) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [termsKey]);

  return (
    <FlatList
      ref={listRef}
      strictMode
      data={items}
      renderItem={({ item }) => (
        <SearchResultRow
          item={item}
          terms={terms}
          onOpen={openEntry}
          onCopy={copyText}
          onShowMore={onShowMore}
        />
      )}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={4}
      windowSize={3}
      onScroll={({ nativeEvent }) => {
        isScrolledRef.current = nativeEvent.contentOffset.y > 0;
      }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[pageStyles.content, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingTop: SPACING.sm },
});
