import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { useFormat } from '@/providers/format-provider';

/** The "+ Add" at the end of a row whose field has no value. */
export function AddPrompt(): ReactNode {
  const { t } = useFormat();
  return (
    <View style={styles.prompt}>
      <Icon name="plus" color="accent" size={18} />
      <AppText variant="label" color="accent">
        {t('common.add')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
