import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PagedList } from '@/components/layout/paged-list';
import { TimelineEmptyState } from '@/components/timeline/timeline-empty-state';
import { TimelineRow } from '@/components/timeline/timeline-row';
import { SPACING } from '@/constants/theme';
import { useCopy } from '@/hooks/use-copy';
import { useOpenEntry } from '@/hooks/use-open-entry';
import { useTimeline } from '@/hooks/use-timeline';
import type { Profile } from '@/lib/schemas/profile';
import type { TimelineFilter } from '@/lib/timeline/entries';
import type { NewEntryKind } from '@/lib/timeline/new-entries';

const INITIAL_ROW_COUNT = 8;

type TimelineListProps = {
  profile: Profile;
  filter: TimelineFilter;
  onAdd: (kind?: NewEntryKind) => void;
};

export function TimelineList({ profile, filter, onAdd }: TimelineListProps): ReactNode {
  const query = useTimeline(profile, filter);
  const openEntry = useOpenEntry(profile.id);
  const copyText = useCopy();

  return (
    <PagedList
      query={query}
      renderItem={(item) => <TimelineRow item={item} onOpen={openEntry} onCopy={copyText} />}
      emptyState={<TimelineEmptyState filter={filter} onAdd={onAdd} />}
      hasSeparators={false}
      initialNumToRender={INITIAL_ROW_COUNT}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.sm },
});
