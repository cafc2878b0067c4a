import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';

export type ChoiceProps<Value extends string> = {
  accessibilityLabel: string;
  values: readonly Value[];
  selectedValue: Value | null | undefined;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
};

type ChoiceChipsProps<Value extends string> = ChoiceProps<Value> & { isScrollable?: boolean };

export function ChoiceChips<Value extends string>({
  accessibilityLabel,
  values,
  selectedValue,
  getLabel,
  onSelect,
  isScrollable,
}: ChoiceChipsProps<Value>): ReactNode {
  return (
    <ChipRow role="radiogroup" accessibilityLabel={accessibilityLabel} isScrollable={isScrollable}>
      {values.map((value) => (
        <Chip
          key={value}
          role="radio"
          label={getLabel(value)}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </ChipRow>
  );
}
