import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/constants/theme';
import { useFormat } from '@/providers/format-provider';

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
        accessibilityLabel={t('fullScreen.showNamed', { name: label })}
        onPress={onEnlarge}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  content: { flex: 1 },
});
