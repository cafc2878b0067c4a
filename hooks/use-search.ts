import { useState } from 'react';

import { PAGE_SIZE } from '@/constants/limits';
import { useProfileValues } from '@/hooks/use-profile-entries';
import { useServiceQuery, type QueryState } from '@/hooks/use-service-query';
import type { Profile } from '@/lib/schemas/profile';
import { listSearchCandidates, type SearchCandidate } from '@/lib/search/candidates';
import {
  getGroupLimit,
  type GroupLimits,
  type SearchGroup,
  type SearchItem,
} from '@/lib/search/groups';
import { createTermFilterBuilder, parseSearchTerms } from '@/lib/search/query';
import { listSearchItems } from '@/lib/search/results';
import { useFormat } from '@/providers/format-provider';
import { searchRecords } from '@/services/search';

/** terms are those that items matched. They lag behind the query while it is being read. */
export type SearchResults = { terms: string[]; items: SearchItem[] };

type Search = QueryState<SearchResults> & { showMore: (group: SearchGroup) => void };

const INITIAL_LIMITS: GroupLimits = {};

export function useSearch(profile: Profile, query: string): Search {
  const format = useFormat();
  const terms = parseSearchTerms(query);
  const [expansion, setExpansion] = useState({ termsKey: '', limits: INITIAL_LIMITS });
  const limits = expansion.termsKey === terms.join(' ') ? expansion.limits : INITIAL_LIMITS;

  const buildTermFilter = useTermFilterBuilder();
  const request = {
    profileId: profile.id,
    filters: terms.map(buildTermFilter),
    limits,
  };
  const candidates = useSearchCandidates(profile);
  const {
    data: matches,
    isError,
    refetch,
  } = useServiceQuery(['search', request], ({ db }) => searchRecords(db, request), {
    shouldKeepPreviousData: true,
  });

  // It does not depend on query, so a keystroke does not render the previous results again.
  function showMore(group: SearchGroup): void {
    if (!matches) return;
    const limit = getGroupLimit(matches.limits, group) + PAGE_SIZE;
    setExpansion({
      termsKey: matches.terms.join(' '),
      limits: { ...matches.limits, [group]: limit },
    });
  }

  return {
    data: matches &&
      candidates.data && {
        terms: matches.terms,
        items: listSearchItems(candidates.data, matches, format),
      },
    isError: isError || candidates.isError,
    refetch: () => Promise.all([refetch(), candidates.refetch()]),
    showMore,
  };
}

// These are hooks of their own so that React Compiler keeps their results across keystrokes.

function useTermFilterBuilder(): ReturnType<typeof createTermFilterBuilder> {
  return createTermFilterBuilder(useFormat().t);
}

function useSearchCandidates({ id, kind }: Profile): QueryState<SearchCandidate[][]> {
  const format = useFormat();
  const { data: values, isError, refetch } = useProfileValues(id);
  return { data: values && listSearchCandidates(kind, values, format), isError, refetch };
}
