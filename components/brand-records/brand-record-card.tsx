import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CutPill } from '@/components/brand-records/cut-pill';
import { FitIndicator } from '@/components/brand-records/fit-indicator';
import { AppText } from '@/components/ui/app-text';
import { useCardStyle } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { useCopy } from '@/hooks/use-copy';
import { formatBrandRecord } from '@/lib/format/brand-records';
import { formatDate } from '@/lib/format/dates';
import { insertNoBreakSpaces } from '@/lib/format/line-breaks';
import { formatBrandSize } from '@/lib/format/sizes';
import { joinCaption } from '@/lib/format/text';
import type { BrandRecord } from '@/lib/schemas/brand-record';
import { useFormat } from '@/providers/format-provider';

type BrandRecordCardProps = {
  record: BrandRecord;
  /** On the brand's own screen, the item is the title and the whole card opens the editor. */
  isOnBrandScreen?: boolean;
};

export function BrandRecordCard({ record, isOnBrandScreen }: BrandRecordCardProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  const navigation = useNavigation();
  const cardStyle = useCardStyle();
  const copyText = useCopy();

  const { id, profileId, brand, suggestedNextSize } = record;
  const itemName = record.itemName ?? t(`common.recordTypes.${record.itemType}`);
  const caption = joinCaption([
    !isOnBrandScreen && itemName,
    formatDate(record.recordDate, format, 'month'),
  ]);
  const summary = formatBrandRecord(record, t);
  const openEditor = (): void =>
    navigation.navigate('BrandRecordEditor', { profileId, recordId: id });
  const openBrand = (): void =>
    navigation.navigate('Brand', { profileId, brand, itemType: record.itemType });

  return (
    <View>
      <Touchable
        aria-label={summary}
        onPress={isOnBrandScreen ? openEditor : openBrand}
        onCopy={() => copyText(summary)}
        style={cardStyle}
      >
        <View style={styles.heading}>
          <View style={styles.titles}>
            <AppText variant="heading" numberOfLines={2}>
              {isOnBrandScreen ? itemName : brand}
            </AppText>
            <AppText variant="caption" numberOfLines={2}>
              {insertNoBreakSpaces(caption)}
            </AppText>
          </View>
          <View style={styles.sizes}>
            <AppText variant="value" numberOfLines={2} style={styles.size}>
              {formatBrandSize(record, t, 'short')}
            </AppText>
            {suggestedNextSize !== null && (
              <AppText variant="captionLabel" color="blue" numberOfLines={2} style={styles.size}>
                {insertNoBreakSpaces(t('brands.nextTime', { size: suggestedNextSize }))}
              </AppText>
            )}
          </View>
        </View>
        <View style={styles.fitRow}>
          <FitIndicator fit={record.fit} />
          {record.cutTendency && <CutPill cutTendency={record.cutTendency} />}
        </View>
      </Touchable>
      <View style={styles.editButton}>
        <IconButton
          icon="pencil-outline"
          color="secondaryText"
          size={20}
          accessibilityLabel={t('common.editNamed', { name: brand })}
          onPress={openEditor}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: SPACING.md },
  titles: { flex: 1 },
  sizes: { maxWidth: '50%' },
  size: { textAlign: 'right' },
  fitRow: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingRight: 32,
  },
  editButton: { position: 'absolute', right: 6, bottom: 7 },
});
