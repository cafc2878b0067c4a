import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EstimateBadge, EstimateCard } from '@/components/estimates/estimate-card';
import { AppText } from '@/components/ui/app-text';
import { Section } from '@/components/ui/section';
import { SPACING } from '@/constants/theme';
import type { ConversionRow } from '@/lib/conversion-rows';
import { describeEstimateSources, ESTIMATE_SIGN } from '@/lib/format/estimates';
import { formatMaskedMeasurement } from '@/lib/format/measurements';
import { formatEstimate, formatSize, formatSizeScale } from '@/lib/format/sizes';
import { EMPTY_VALUE, formatLabelledValue, joinList } from '@/lib/format/text';
import type { RecordedSize } from '@/lib/size-conversion';
import { useFormat } from '@/providers/format-provider';

/** A larger size, such as ≈38.5, does not fit its column. */
const MAX_CELL_FONT_SCALE = 1.5;

type ConversionTableProps = { size: RecordedSize; rows: ConversionRow[] };

export function ConversionTable({ size, rows }: ConversionTableProps): ReactNode {
  const format = useFormat();
  const { t } = format;

  return (
    <Section title={t('converter.results')} trailing={<EstimateBadge />}>
      <EstimateCard>
        <View aria-hidden style={styles.row}>
          <View style={styles.cell} />
          <AppText
            variant="caption"
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            style={styles.cell}
          >
            {t('converter.thisLabel')}
          </AppText>
          <AppText
            variant="caption"
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            style={styles.lastCell}
          >
            {t('converter.mySize')}
          </AppText>
        </View>
        {rows.map((row) => (
          <SystemRow key={row.system} size={size} row={row} />
        ))}
        <AppText variant="caption">
          {describeEstimateSources(
            rows.flatMap(({ estimate }) => estimate ?? []),
            format,
          )}
        </AppText>
        <AppText variant="caption">{t('estimates.disclaimer')}</AppText>
      </EstimateCard>
    </Section>
  );
}

function SystemRow({ size, row }: { size: RecordedSize; row: ConversionRow }): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { estimate, ownSize } = row;
  const typedLabel = row.system === size.system ? size.sizeLabel : EMPTY_VALUE;
  const spokenParts = [
    estimate ? formatEstimate(estimate, t) : formatSize({ ...row, sizeLabel: typedLabel }, t),
  ];
  if (ownSize) {
    spokenParts.push(
      formatLabelledValue(t('converter.mySize'), formatMaskedMeasurement(ownSize, format), t),
    );
  }

  return (
    <View accessible aria-label={joinList(spokenParts, t)} style={styles.row}>
      <AppText
        color="secondaryText"
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        style={styles.cell}
      >
        {formatSizeScale(row, t)}
      </AppText>
      <AppText
        variant="heading"
        color={estimate ? 'violet' : 'text'}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        style={styles.cell}
      >
        {estimate ? `${ESTIMATE_SIGN}${estimate.sizeLabel}` : typedLabel}
      </AppText>
      <AppText
        variant={ownSize ? 'heading' : 'caption'}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        style={styles.lastCell}
      >
        {ownSize ? formatMaskedMeasurement(ownSize, format, 'short') : EMPTY_VALUE}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  cell: { flex: 1 },
  lastCell: { flex: 1, textAlign: 'right' },
});
