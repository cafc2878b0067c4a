import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import { EnlargeableRow } from '@/components/values/enlargeable-row';
import { SIZES } from '@/constants/theme';
import { useCopy } from '@/hooks/use-copy';
import { useMask } from '@/hooks/use-mask';
import { formatDetail, formatMaskedDetail, getDetailLabel } from '@/lib/format/details';
import { joinList } from '@/lib/format/text';
import type { Detail } from '@/lib/schemas/detail';
import { useFormat } from '@/providers/format-provider';

export function PersonalDetailRow({ detail }: { detail: Detail }): ReactNode {
  const { id, profileId, key, sensitive } = detail;
  const format = useFormat();
  const { t } = format;
  const navigation = useNavigation();
  const copyText = useCopy();
  const { isMasked, revealValue } = useMask(sensitive ? [id] : []);
  const label = getDetailLabel(detail, t);
  const value = formatDetail(detail, format);

  function copyValue(): void {
    copyText(value, sensitive);
  }

  function openEditor(): void {
    navigation.navigate('DetailEditor', { profileId, recordId: id, detailKey: key });
  }

  function enlargeValue(): void {
    const items = [{ value }];
    navigation.navigate('ValueCard', { profileId, title: label, items, isSensitive: sensitive });
  }

  return (
    <EnlargeableRow label={label} onEnlarge={enlargeValue}>
      <View style={styles.row}>
        <Touchable
          aria-label={joinList([label, isMasked ? t('common.hidden') : value], t)}
          accessibilityHint={t(isMasked ? 'common.revealHint' : 'common.editHint')}
          onPress={isMasked ? revealValue : openEditor}
          onCopy={copyValue}
          style={styles.text}
        >
          <AppText variant="caption" numberOfLines={2}>
            {label}
          </AppText>
          <AppText variant="heading" numberOfLines={6} style={styles.value}>
            {isMasked ? formatMaskedDetail(detail, format) : value}
          </AppText>
        </Touchable>
        <IconButton
          icon="content-copy"
          size={20}
          accessibilityLabel={t('profileData.copyNamed', { name: label })}
          onPress={copyValue}
        />
      </View>
    </EnlargeableRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, minHeight: SIZES.row, paddingVertical: 10 },
  value: { fontSize: 19, lineHeight: 26 },
});
