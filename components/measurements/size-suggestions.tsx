import type { ReactNode } from 'react';

import { SuggestionChips } from '@/components/form/suggestion-chips';
import type { SizeKey } from '@/constants/fields';
import type { SizingGroup } from '@/constants/sizes';
import { listCommonSizeLabels, suggestSizeLabels } from '@/lib/size-keys';

type SizeSuggestionsProps = {
  sizeKey: SizeKey;
  sizingGroup: SizingGroup | null;
  text: string;
  onSelect: (sizeLabel: string) => void;
};

export function SizeSuggestions({
  sizeKey,
  sizingGroup,
  text,
  onSelect,
}: SizeSuggestionsProps): ReactNode {
  const labels = suggestSizeLabels(listCommonSizeLabels(sizeKey, sizingGroup), text);
  return <SuggestionChips suggestions={labels} onSelect={onSelect} />;
}
