import type { TFunction } from 'i18next';

import {
  CUT_TENDENCIES,
  FITS,
  ITEM_TYPES,
  STYLE_CATEGORIES,
  type CutTendency,
  type Fit,
  type ItemType,
  type StyleCategory,
} from '@/constants/records';
import { buildSearchText, normalizeSearchText } from '@/lib/search-text';

export const MAX_QUERY_LENGTH = 100;

/** One word of a query, with the stored values whose translated labels contain it. */
export type TermFilter = {
  term: string;
  itemTypes: ItemType[];
  fits: Fit[];
  cutTendencies: CutTendency[];
  styleCategories: StyleCategory[];
};

/** The distinct normalized words of query. A result contains all of them. */
export function parseSearchTerms(query: string): string[] {
  const words = normalizeSearchText(query.slice(0, MAX_QUERY_LENGTH)).split(/\s+/);
  return [...new Set(words.filter(Boolean))];
}

/** The labels are not stored with the records, because the language can change. */
export function createTermFilterBuilder(t: TFunction): (term: string) => TermFilter {
  const matchItemTypes = createLabelMatcher(ITEM_TYPES, (itemType) => [
    t(`common.recordTypes.${itemType}`),
    t(`search.keywords.${itemType}`),
  ]);
  const matchFits = createLabelMatcher(FITS, (fit) => [t(`brands.fits.${fit}`)]);
  const matchCutTendencies = createLabelMatcher(CUT_TENDENCIES, (cut) => [t(`brands.cuts.${cut}`)]);
  const matchStyleCategories = createLabelMatcher(STYLE_CATEGORIES, (category) => [
    t(`common.recordTypes.${category}`),
  ]);

  return (term) => ({
    term,
    itemTypes: matchItemTypes(term),
    fits: matchFits(term),
    cutTendencies: matchCutTendencies(term),
    styleCategories: matchStyleCategories(term),
  });
}

function createLabelMatcher<Value>(
  values: readonly Value[],
  getLabels: (value: Value) => string[],
): (term: string) => Value[] {
  const searchTexts = values.map((value) => buildSearchText(getLabels(value)));
  return (term) => values.filter((_value, index) => searchTexts[index]?.includes(term));
}
