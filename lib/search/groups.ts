import type { EntrySummary } from '@/lib/entry-summary';
import type { BrandRecord } from '@/lib/schemas/brand-record';
import type { StyleRecord } from '@/lib/schemas/style-record';

/** In display order. */
export const SEARCH_GROUPS = [
  'measurements',
  'brands',
  'brandRecords',
  'styleRecords',
  'preferences',
  'details',
  'documents',
  'emptyFields',
] as const;
export type SearchGroup = (typeof SEARCH_GROUPS)[number];

const INITIAL_RESULT_COUNT = 3;

/** How many results to show of each group that the user has expanded. */
export type GroupLimits = Partial<Record<SearchGroup, number>>;

/** Each list has one item beyond its group's limit when more exist. */
export type RecordMatches = {
  terms: string[];
  limits: GroupLimits;
  brands: string[];
  brandRecords: BrandRecord[];
  styleRecords: StyleRecord[];
};

/** A result with its position in its group. */
export type SearchItem = {
  id: string;
  group: SearchGroup;
  summary: EntrySummary;
  isFirst: boolean;
  isLast: boolean;
  /** Set on the last item of a group that has further results. */
  hasMore: boolean;
};

export function getGroupLimit(limits: GroupLimits, group: SearchGroup): number {
  return limits[group] ?? INITIAL_RESULT_COUNT;
}
