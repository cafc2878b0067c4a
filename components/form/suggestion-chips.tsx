import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import type { IconName } from '@/constants/appearance';

type SuggestionChipsProps = {
  suggestions: string[];
  icon?: IconName;
  onSelect: (suggestion: string) => void;
};

export function SuggestionChips({ suggestions, icon, onSelect }: SuggestionChipsProps): ReactNode {
  if (suggestions.length === 0) return null;
  return (
    <ChipRow isScrollable>
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion}
          icon={icon}
          label={suggestion}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ChipRow>
  );
}
