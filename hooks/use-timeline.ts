import { usePagedQuery, type PagedQuery } from '@/hooks/use-service-query';
import type { Profile } from '@/lib/schemas/profile';
import { toTimelineItems, type TimelineFilter, type TimelineItem } from '@/lib/timeline/entries';
import { useFormat } from '@/providers/format-provider';
import { listTimelineEntries } from '@/services/timeline';

export function useTimeline(profile: Profile, filter: TimelineFilter): PagedQuery<TimelineItem> {
  const { today } = useFormat();
  const request = { profile, filter, today };
  const { data: entries, ...query } = usePagedQuery(['timeline', request], ({ db }, cursor) =>
    listTimelineEntries(db, request, cursor),
  );
  return { ...query, data: entries && toTimelineItems(entries) };
}
