import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CutPill } from '@/components/brand-records/cut-pill';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { RowLayout } from '@/components/ui/row-layout';
import { Touchable } from '@/components/ui/touchable';
import { EnlargeableRow } from '@/components/values/enlargeable-row';
import { RECORD_TYPE_APPEARANCES } from '@/constants/appearance';
import { SPACING } from '@/constants/theme';
import { useCopy } from '@/hooks/use-copy';
import { useNewBrandRecord } from '@/hooks/use-new-record';
import { describeBrandAdvice, type BrandAdvice } from '@/lib/brand-advice';
import { useFormat } from '@/providers/format-provider';

export function BrandAdviceCard({ advice }: { advice: BrandAdvice }): ReactNode {
  const format = useFormat();
  const { t } = format;
  const navigation = useNavigation();
  const copyText = useCopy();
  const openNewRecord = useNewBrandRecord(advice.latestRecord.profileId);

  const { id, profileId, brand, itemType } = advice.latestRecord;
  const { answer, reason } = describeBrandAdvice(advice, format);
  const typeLabel = t(`common.recordTypes.${itemType}`);

  function enlargeAnswer(): void {
    const value = advice.size === null ? `${answer}\n${reason}` : answer;
    navigation.navigate('ValueCard', {
      profileId,
      title: brand,
      items: [{ label: typeLabel, value }],
    });
  }

  return (
    <Card style={styles.card}>
      <View>
        <RowLayout
          appearance={RECORD_TYPE_APPEARANCES[itemType]}
          title={typeLabel}
          trailing={advice.cutTendency && <CutPill cutTendency={advice.cutTendency} />}
        />
        <EnlargeableRow label={typeLabel} onEnlarge={enlargeAnswer}>
          <Touchable onPress={enlargeAnswer} onCopy={() => copyText(answer)}>
            <AppText variant="display">{answer}</AppText>
            <AppText color="secondaryText">{reason}</AppText>
          </Touchable>
        </EnlargeableRow>
      </View>
      <Button
        variant="secondary"
        icon="repeat"
        label={t('brands.boughtAgain')}
        onPress={() => openNewRecord({ sourceRecordId: id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
});
