import type { ReactNode } from 'react';

import { CardSegment } from '@/components/entries/card-segment';
import { EntryRow, type EntryHandlers } from '@/components/entries/entry-row';
import { Divider } from '@/components/ui/divider';
import { TextButton } from '@/components/ui/text-button';
import type { SearchGroup, SearchItem } from '@/lib/search/groups';
import { useFormat } from '@/providers/format-provider';

type SearchResultRowProps = EntryHandlers & {
  item: SearchItem;
  terms: string[];
  onShowMore: (group: SearchGroup) => void;
};

export function SearchResultRow({
  item,
  terms,
  onOpen,
  onCopy,
  onShowMore,
}: SearchResultRowProps): ReactNode {
  const { t } = useFormat();
  const { group, summary, isFirst, isLast, hasMore } = item;
  const groupTitle = t(`search.groups.${group}`);

  return (
    <CardSegment heading={isFirst ? groupTitle : null} isLast={isLast}>
      <EntryRow summary={summary} terms={terms} onOpen={onOpen} onCopy={onCopy} />
      {hasMore && (
        <>
          <Divider />
          <TextButton
            icon="chevron-down"
            label={t('search.showMore')}
            accessibilityLabel={t('search.showMoreNamed', { name: groupTitle })}
            onPress={() => onShowMore(group)}
          />
        </>
      )}
    </CardSegment>
  );
}
