import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { RowLayout } from '@/components/ui/row-layout';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';

type CheckboxRowProps = {
  title: string;
  caption?: string;
  value?: string;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
};

export function CheckboxRow({
  title,
  caption,
  value,
  isSelected,
  onChange,
}: CheckboxRowProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => onChange(!isSelected)}
      style={styles.row}
    >
      <Icon
        name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isSelected ? 'accent' : 'secondaryText'}
        size={24}
      />
      <View style={styles.content}>
        <RowLayout
          title={title}
          caption={caption}
          numberOfLines={4}
          trailing={
            value !== undefined && (
              <AppText color="secondaryText" numberOfLines={2} style={styles.value}>
                {value}
              </AppText>
            )
          }
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  content: { flex: 1 },
  value: { textAlign: 'right' },
});
