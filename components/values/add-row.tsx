import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';

type AddRowProps = { label: string; caption?: string; onPress: () => void };

/** The row of a field that has no value yet. */
export function AddRow({ label, caption, onPress }: AddRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={label}
      caption={caption}
      accessibilityLabel={t('common.addNamed', { name: label })}
      onPress={onPress}
      trailing={
        <View style={styles.prompt}>
          <Icon name="plus" color="accent" size={18} />
          <AppText variant="label" color="accent">
            {t('common.add')}
          </AppText>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  prompt: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
