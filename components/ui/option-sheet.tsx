import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { RowGroup } from '@/components/ui/row-group';
import { RowLayout } from '@/components/ui/row-layout';
import { SheetHeading } from '@/components/ui/sheet-heading';
import { Touchable } from '@/components/ui/touchable';
import type { Appearance } from '@/constants/appearance';
import { useLargeText } from '@/hooks/use-large-text';

export type SheetOption<Value extends string> = {
  value: Value;
  label: string;
  caption?: string;
  appearance?: Appearance;
  trailing?: ReactNode;
};

export type OptionSheetOptions<Value extends string> = {
  title: string;
  message?: string;
  options: SheetOption<Value>[];
  selectedValue?: Value | null;
};

type OptionSheetProps<Value extends string> = OptionSheetOptions<Value> & {
  onSelect: (value: Value) => void;
};

export function OptionSheet<Value extends string>({
  title,
  message,
  options,
  selectedValue,
  onSelect,
}: OptionSheetProps<Value>): ReactNode {
  const isLargeText = useLargeText();
  return (
    <>
      <SheetHeading title={title} message={message} />
      <RowGroup>
        {options.map(({ value, label, trailing, ...layoutProps }) => (
          <Touchable
            key={value}
            aria-selected={value === selectedValue}
            onPress={() => onSelect(value)}
          >
            <RowLayout
              {...layoutProps}
              title={label}
              numberOfLines={2}
              trailing={value === selectedValue ? <Icon name="check" color="accent" /> : trailing}
              isStacked={isLargeText && value !== selectedValue}
            />
          </Touchable>
        ))}
      </RowGroup>
    </>
  );
}
