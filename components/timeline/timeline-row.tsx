import type { ReactNode } from 'react';

import { CardSegment } from '@/components/entries/card-segment';
import { EntryRow, type EntryHandlers } from '@/components/entries/entry-row';
import type { TimelineItem } from '@/lib/timeline/entries';
import { getSectionTitle, summarizeTimelineEntry } from '@/lib/timeline/summaries';
import { useFormat } from '@/providers/format-provider';

type TimelineRowProps = EntryHandlers & { item: TimelineItem };

export function TimelineRow({ item, onOpen, onCopy }: TimelineRowProps): ReactNode {
  const format = useFormat();
  const { entry, isFirst, isLast } = item;
  return (
    <CardSegment heading={isFirst ? getSectionTitle(entry, format) : null} isLast={isLast}>
      <EntryRow summary={summarizeTimelineEntry(entry, format)} onOpen={onOpen} onCopy={onCopy} />
    </CardSegment>
  );
}
