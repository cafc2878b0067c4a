import type { EntrySummary } from '@/lib/entry-summary';
import { formatDate } from '@/lib/format/dates';
import { summarizeBrandRecord, summarizeStyleRecord } from '@/lib/format/entry-summaries';
import type { FormatContext } from '@/lib/format/format-context';
import { formatLabelledValue, joinCaption } from '@/lib/format/text';
import type { BrandRecord } from '@/lib/schemas/brand-record';
import type { StyleRecord } from '@/lib/schemas/style-record';
import type { SearchCandidate } from '@/lib/search/candidates';
import {
  getGroupLimit,
  SEARCH_GROUPS,
  type RecordMatches,
  type SearchGroup,
  type SearchItem,
} from '@/lib/search/groups';
import { getExcerpt } from '@/lib/search/highlight';
import { buildSearchText, normalizeSearchText } from '@/lib/search-text';

const MAX_NOTE_COUNT = 2;

/** The rows of the result list. candidates is the result of listSearchCandidates. */
export function listSearchItems(
  candidates: SearchCandidate[][],
  matches: RecordMatches,
  format: FormatContext,
): SearchItem[] {
  const { terms, limits } = matches;
  const matchingCandidates = candidates.flatMap((choice) => filterCandidates(choice, terms));
  const recordSummaries: Partial<Record<SearchGroup, EntrySummary[]>> = {
    brands: matches.brands.map((brand) => summarizeBrand(brand, format)),
    brandRecords: matches.brandRecords.map((record) => summarizeBrandMatch(record, format)),
    styleRecords: matches.styleRecords.map((record) => summarizeStyleMatch(record, format)),
  };

  return SEARCH_GROUPS.flatMap((group) => {
    const summaries =
      recordSummaries[group] ??
      matchingCandidates.flatMap((candidate) =>
        candidate.group === group ? candidate.summary : [],
      );
    const visibleCount = Math.min(summaries.length, getGroupLimit(limits, group));

    return summaries.slice(0, visibleCount).map((summary, index) => ({
      id: `${group}:${summary.id}`,
      group,
      summary: excerptSummary(summary, terms),
      isFirst: index === 0,
      isLast: index === visibleCount - 1,
      hasMore: index === visibleCount - 1 && summaries.length > visibleCount,
    }));
  });
}

/** A field choice offers "Add" once, and only when none of its values matches. */
function filterCandidates(candidates: SearchCandidate[], terms: string[]): SearchCandidate[] {
  return candidates
    .filter(({ searchText }) => terms.every((term) => searchText.includes(term)))
    .filter(({ group }, index) => group !== 'emptyFields' || index === 0);
}

/** Keeps only the notes that contain a term which the rest of the row does not show. */
function excerptSummary(summary: EntrySummary, terms: string[]): EntrySummary {
  const title = getExcerpt(summary.title, terms);
  const caption = getExcerpt(summary.caption ?? '', terms);
  const value = summary.accessory?.kind === 'value' ? summary.accessory.value : null;
  const visibleText = buildSearchText([title, caption, value]);
  const hiddenTerms = terms.filter((term) => !visibleText.includes(term));

  const notes = (summary.notes ?? [])
    .filter((note) => hiddenTerms.some((term) => normalizeSearchText(note).includes(term)))
    .slice(0, MAX_NOTE_COUNT)
    .map((note) => getExcerpt(note, hiddenTerms));
  return { ...summary, title, caption, notes };
}

function summarizeBrand(brand: string, { t }: FormatContext): EntrySummary {
  return {
    id: brand,
    target: { kind: 'brand', brand },
    appearance: { icon: 'storefront', tone: 'amber' },
    title: brand,
    caption: t('search.brandCaption'),
  };
}

function summarizeBrandMatch(record: BrandRecord, format: FormatContext): EntrySummary {
  const { t } = format;
  const { brand, itemName, itemType, fit, cutTendency, suggestedNextSize, note } = record;
  return {
    ...summarizeBrandRecord(record, format),
    title: itemName === null ? brand : `${brand} ${itemName}`,
    caption: joinCaption([t(`brands.fits.${fit}`), formatDate(record.recordDate, format, 'month')]),
    notes: [
      formatLabelledValue(t('brands.editor.type'), t(`common.recordTypes.${itemType}`), t),
      suggestedNextSize && t('brands.nextTime', { size: suggestedNextSize }),
      cutTendency && t(`brands.cuts.${cutTendency}`),
      note,
    ].filter((text) => text !== null),
  };
}

function summarizeStyleMatch(record: StyleRecord, format: FormatContext): EntrySummary {
  const { t } = format;
  const formatNote = (label: string, value: string | null): string | null =>
    value && formatLabelledValue(label, value, t);
  return {
    ...summarizeStyleRecord(record, format),
    caption: joinCaption([record.shop, formatDate(record.date, format)]),
    notes: [
      formatNote(t('styling.fields.stylist'), record.stylist),
      formatNote(t('styling.fields.colourCode'), record.colourCode),
      formatNote(t('styling.nextTime'), record.nextTimeChange),
      record.note,
    ].filter((text) => text !== null),
  };
}
