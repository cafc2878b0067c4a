import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { RowLayout, type RowLayoutProps } from '@/components/ui/row-layout';
import { Touchable } from '@/components/ui/touchable';

type ListRowProps = RowLayoutProps & {
  onPress: () => void;
  onCopy?: () => void;
  /** Default: the row's own text. */
  accessibilityLabel?: string;
  accessibilityHint?: string;
};

/** A tappable row. It ends in a chevron unless trailing is given. */
export function ListRow({
  onPress,
  onCopy,
  accessibilityLabel,
  accessibilityHint,
  trailing,
  ...layoutProps
}: ListRowProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityHint={accessibilityHint}
      onPress={onPress}
      onCopy={onCopy}
    >
      <RowLayout
        {...layoutProps}
        trailing={trailing === undefined ? <Icon name="chevron-right" /> : trailing}
      />
    </Touchable>
  );
}
