import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { InsetPanel } from '@/components/ui/inset-panel';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { useCopy } from '@/hooks/use-copy';
import { formatLabelledValue } from '@/lib/format/text';
import type { StyleRecord } from '@/lib/schemas/style-record';

const DETAIL_NAMES = ['shop', 'stylist', 'colourCode'] as const;

/** The shop, stylist and colour code. A tap shows them full screen, and a long press copies them. */
export function StyleDetailsPanel({ record }: { record: StyleRecord }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const copyText = useCopy();

  const items = DETAIL_NAMES.flatMap((name) => {
    const value = record[name];
    return value === null ? [] : { label: t(`styling.fields.${name}`), value };
  });
  if (items.length === 0) return null;

  const summary = items.map(({ label, value }) => formatLabelledValue(label, value, t)).join('\n');
  const title = t(`common.recordTypes.${record.category}`);

  return (
    <Touchable
      aria-label={summary}
      accessibilityHint={t('styling.fullScreenHint')}
      onPress={() =>
        navigation.navigate('ValueCard', { profileId: record.profileId, title, items })
      }
      onCopy={() => copyText(summary)}
    >
      <InsetPanel style={styles.panel}>
        {items.map(({ label, value }) => (
          <View key={label} style={styles.row}>
            <AppText variant="caption" style={styles.label}>
              {label}
            </AppText>
            <AppText variant="label" numberOfLines={3} style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
      </InsetPanel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  label: { maxWidth: '45%' },
  value: { flex: 1, textAlign: 'right' },
});
