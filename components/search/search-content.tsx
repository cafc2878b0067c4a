import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/components/layout/query-content';
import { ScrollContent } from '@/components/layout/scroll-content';
import { SearchIntroduction } from '@/components/search/search-introduction';
import { SearchResultList } from '@/components/search/search-result-list';
import { EmptyState } from '@/components/ui/empty-state';
import { useSearch } from '@/hooks/use-search';
import type { Profile } from '@/lib/schemas/profile';

type SearchContentProps = { profile: Profile; query: string; onSuggest: (query: string) => void };

export function SearchContent({ profile, query, onSuggest }: SearchContentProps): ReactNode {
  const search = useSearch(profile, query);

  // The introduction stays until the first results replace it, so no blank frame comes between.
  const hasResults = search.data !== undefined && search.data.terms.length > 0;
  if (query === '' || (!hasResults && !search.isError)) {
    return <SearchIntroduction profileKind={profile.kind} onSelect={onSuggest} />;
  }
  return (
    <QueryContent query={search}>
      {({ items, terms }) =>
        items.length === 0 ? (
          <NoResults query={query} />
        ) : (
          <SearchResultList
            profileId={profile.id}
            items={items}
            terms={terms}
            onShowMore={search.showMore}
          />
        )
      }
    </QueryContent>
  );
}

function NoResults({ query }: { query: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        icon="magnify-close"
        tone="amber"
        title={t('search.noResults.title')}
        message={t('search.noResults.message', { query })}
      />
    </ScrollContent>
  );
}
