import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/screen';
import { SearchContent } from '@/components/search/search-content';
import { SearchField } from '@/components/search/search-field';
import { useActiveProfile } from '@/hooks/use-profiles';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useActiveProfile();
  const [text, setText] = useState('');

  return (
    <Screen isTab title={t('common.tabs.Search')} profileId={profile.id}>
      <SearchField value={text} onChangeText={setText} />
      {/* The key discards the previous profile's results, which a new query would keep showing. */}
      <SearchContent key={profile.id} profile={profile} query={text.trim()} onSuggest={setText} />
    </Screen>
  );
}
