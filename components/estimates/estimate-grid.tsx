import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { SIZES, SPACING } from '@/constants/theme';
import { useCopy } from '@/hooks/use-copy';
import { useLargeText } from '@/hooks/use-large-text';
import { useMask } from '@/hooks/use-mask';
import { ESTIMATE_SIGN } from '@/lib/format/estimates';
import { formatEstimate, formatSizeScale } from '@/lib/format/sizes';
import { joinList } from '@/lib/format/text';
import { createSizeItem } from '@/lib/full-screen-item';
import { MASK } from '@/lib/masking';
import type { ReferenceSize } from '@/lib/reference-sizes';
import { useFormat } from '@/providers/format-provider';

/** Five or six systems make two even rows in thirds, where quarters would leave one alone. */
const CELL_WIDTHS = { quarter: '21%', third: '30%', half: '45%' } as const;

type EstimateGridProps = { profileId: string; estimates: ReferenceSize[] };

export function EstimateGrid({ profileId, estimates }: EstimateGridProps): ReactNode {
  const isLargeText = useLargeText();
  const regularWidth = estimates.length > 4 ? CELL_WIDTHS.third : CELL_WIDTHS.quarter;
  return (
    <View style={styles.grid}>
      {estimates.map((estimate) => (
        <EstimateCell
          key={estimate.system}
          profileId={profileId}
          estimate={estimate}
          minWidth={isLargeText ? CELL_WIDTHS.half : regularWidth}
        />
      ))}
    </View>
  );
}

type EstimateCellProps = { profileId: string; estimate: ReferenceSize; minWidth: DimensionValue };

function EstimateCell({ profileId, estimate, minWidth }: EstimateCellProps): ReactNode {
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
    navigation.navigate('ValueCard', { profileId, title, items: [item], isSensitive });
  }

  return (
    <Touchable
      aria-label={joinList(isMasked ? [title, scale, t('common.hidden')] : [title, markedText], t)}
      onPress={isMasked ? revealValue : enlargeEstimate}
      onCopy={() => copyText(markedText, isSensitive)}
      style={[styles.cell, { minWidth }]}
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
  cell: { minHeight: SIZES.touchTarget },
});
