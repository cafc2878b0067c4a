import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ListRow } from '@/components/ui/list-row';
import { EnlargeableRow } from '@/components/values/enlargeable-row';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useLargeText } from '@/hooks/use-large-text';
import { useFormat } from '@/providers/format-provider';

/** A longer value would break across lines at full size in the compact layout. */
const MAX_COMPACT_VALUE_LENGTH = 6;

type ValueRowProps = {
  label: string;
  caption?: ReactNode;
  /** A short value, or its mask. */
  value: string;
  unit?: string | null;
  /** The row's accessible name: the label and what is visible of the value. */
  accessibilityLabel: string;
  isMasked: boolean;
  onPress: () => void;
  onCopy: () => void;
  onEnlarge: () => void;
};

export function ValueRow({
  label,
  caption,
  value,
  unit,
  isMasked,
  onEnlarge,
  ...rowProps
}: ValueRowProps): ReactNode {
  const { t } = useFormat();
  const isCompact = useCompactLayout();
  const isLong = value.length > MAX_COMPACT_VALUE_LENGTH;
  const isStacked = useLargeText() && isLong;
  return (
    <EnlargeableRow label={label} onEnlarge={onEnlarge}>
      <ListRow
        {...rowProps}
        title={label}
        caption={caption}
        accessibilityHint={t(isMasked ? 'common.revealHint' : 'common.editHint')}
        isStacked={isStacked}
        trailing={
          <AppText
            variant={isCompact && isLong ? 'label' : 'value'}
            style={!isStacked && styles.value}
          >
            {value}
            {unit ? <AppText variant="caption">{` ${unit}`}</AppText> : null}
          </AppText>
        }
      />
    </EnlargeableRow>
  );
}

const styles = StyleSheet.create({
  value: { textAlign: 'right' },
});
