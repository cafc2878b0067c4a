import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { SIZES, SPACING } from '@/constants/theme';
import { useCopy } from '@/hooks/use-copy';
import { useMask } from '@/hooks/use-mask';
import { createSizeItem } from '@/lib/counter-item';
import { ESTIMATE_SIGN } from '@/lib/format/estimates';
import { formatEstimate, formatSizeScale } from '@/lib/format/sizes';
import { joinList } from '@/lib/format/text';
import { MASK } from '@/lib/masking';
import type { ReferenceSize } from '@/lib/reference-sizes';
import { useFormat } from '@/providers/format-provider';

type EstimateGridProps = { profileId: string; estimates: ReferenceSize[] };

export function EstimateGrid({ profileId, estimates }: EstimateGridProps): ReactNode {
  return (
    <View style={styles.grid}>
      {estimates.map((estimate) => (
        <EstimateCell
          key={estimate.system}
          profileId={profileId}
          estimate={estimate}
          isWide={estimates.length > 4}
        />
      ))}
    </View>
  );
}

type EstimateCellProps = { profileId: string; estimate: ReferenceSize; isWide: boolean };

function EstimateCell({ profileId, estimate, isWide }: EstimateCellProps): ReactNode {
  const { t } = useFormat();
  const navigation = useNavigation();
  const copyText = useCopy();
  const { isMasked, revealValue } = useMask(estimate.sensitiveKeys);

  const isSensitive = estimate.sensitiveKeys.length > 0;
  const title = t(`sizes.categories.${estimate.category}`);
  const scale = formatSizeScale(estimate, t);
  const markedText = formatEstimate(estimate, t);

  function enlargeEstimate(): void {
    const item = { ...createSizeItem(estimate, t), kind: 'estimate' } as const;
    navigation.navigate('CounterCard', { profileId, title, items: [item], isSensitive });
  }

  return (
    <Touchable
      aria-label={joinList(isMasked ? [title, scale, t('common.hidden')] : [title, markedText], t)}
      onPress={isMasked ? revealValue : enlargeEstimate}
      onCopy={() => copyText(markedText, isSensitive)}
      style={[styles.cell, isWide && styles.wideCell]}
    >
      <AppText variant="caption">{scale}</AppText>
      <AppText variant="heading" color="violet">
        {isMasked ? MASK : `${ESTIMATE_SIGN}${estimate.sizeLabel}`}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
  cell: { minWidth: '21%', minHeight: SIZES.touchTarget },
  // Five or six systems make two even rows, where four columns would leave one alone.
  wideCell: { minWidth: '30%' },
});
