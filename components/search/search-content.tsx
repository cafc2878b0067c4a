import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/components/layout/query-content';
import { ScrollContent } from '@/components/layout/scroll-content';
import { SearchResultList } from '@/components/search/search-result-list';
import { EmptyState } from '@/components/ui/empty-state';
import { useSearch } from '@/hooks/use-search';
import type { Profile } from '@/lib/schemas/profile';

type SearchContentProps = { profile: Profile; query: string };

/** query has at least one term. */
export function SearchContent({ profile, query }: SearchContentProps): ReactNode {
  const search = useSearch(profile, query);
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
