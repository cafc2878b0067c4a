import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { SPACING } from '@/constants/theme';
import { useFormat } from '@/providers/format-provider';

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
  return (
    <EnlargeableRow label={label} onEnlarge={onEnlarge}>
      <ListRow
        {...rowProps}
        title={label}
        caption={caption}
        accessibilityHint={t(isMasked ? 'common.revealHint' : 'common.editHint')}
        trailing={
          <AppText variant="value" style={styles.value}>
            {value}
            {unit ? <AppText variant="caption">{` ${unit}`}</AppText> : null}
          </AppText>
        }
      />
    </EnlargeableRow>
  );
}

type EnlargeableRowProps = { label: string; onEnlarge: () => void; children: ReactNode };

/** Puts the button that opens the full-screen card beside a row. */
export function EnlargeableRow({ label, onEnlarge, children }: EnlargeableRowProps): ReactNode {
  const { t } = useFormat();
  return (
    <View style={styles.row}>
      <View style={styles.content}>{children}</View>
      <IconButton
        icon="arrow-expand"
        color="secondaryText"
        size={18}
        accessibilityLabel={t('counter.showNamed', { name: label })}
        onPress={onEnlarge}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  content: { flex: 1 },
  value: { textAlign: 'right' },
});
