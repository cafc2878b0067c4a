import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EstimateCard } from '@/components/estimates/estimate-card';
import { AppText } from '@/components/ui/app-text';
import { InsetPanel } from '@/components/ui/inset-panel';
import { SPACING } from '@/constants/theme';
import type { LabelledText, Paragraph } from '@/lib/share/content';
import type { TableLayout, TileLayout } from '@/lib/share/share-item';
import { addBullet } from '@/lib/share/text';

const EMPTY_CELL = '–';
/** A table's columns cannot wrap, so its text scales less than the rest. */
const MAX_TABLE_FONT_SCALE = 1.15;

export function CardTiles({ tiles }: { tiles: (LabelledText & TileLayout)[] }): ReactNode {
  return (
    <View style={styles.tiles}>
      {tiles.map(({ id, caption, value }) => (
        <InsetPanel key={id} style={styles.tile}>
          <AppText variant="caption">{caption}</AppText>
          <AppText variant={tiles.length === 1 ? 'display' : 'value'}>{value}</AppText>
        </InsetPanel>
      ))}
    </View>
  );
}

export function CardTable({ table }: { table: LabelledText & TableLayout }): ReactNode {
  const cellProps = { maxFontSizeMultiplier: MAX_TABLE_FONT_SCALE, style: styles.cell };
  return (
    <InsetPanel style={styles.table}>
      <View>
        <AppText variant="captionLabel">{table.label}</AppText>
        <AppText variant="caption">{table.caption}</AppText>
      </View>
      <View style={styles.tableRow}>
        <View style={styles.rowLabel} />
        {table.columns.map((column) => (
          <AppText key={column} variant="caption" {...cellProps}>
            {column}
          </AppText>
        ))}
      </View>
      {table.rows.map(({ label, cells }) => (
        <View key={label} style={styles.tableRow}>
          <AppText variant="caption" {...cellProps} style={styles.rowLabel}>
            {label}
          </AppText>
          {cells.map((cell, index) => (
            <AppText key={index} variant={cells.length > 3 ? 'label' : 'heading'} {...cellProps}>
              {cell ?? EMPTY_CELL}
            </AppText>
          ))}
        </View>
      ))}
    </InsetPanel>
  );
}

export function CardParagraph({ label, texts, tone }: Paragraph): ReactNode {
  const lines = (
    <>
      <AppText variant={tone ? 'captionLabel' : 'caption'} color={tone}>
        {label}
      </AppText>
      {texts.map((text, index) => (
        <AppText key={index} variant="label">
          {texts.length > 1 ? addBullet(text) : text}
        </AppText>
      ))}
    </>
  );
  if (tone) return <InsetPanel tone={tone}>{lines}</InsetPanel>;
  return <View style={styles.paragraph}>{lines}</View>;
}

export function CardEstimates({ estimates }: { estimates: LabelledText[] }): ReactNode {
  return (
    <EstimateCard>
      {estimates.map(({ id, label, text }) => (
        <View key={id} style={styles.paragraph}>
          <AppText variant="caption">{label}</AppText>
          <AppText variant="label" color="violet">
            {text}
          </AppText>
        </View>
      ))}
    </EstimateCard>
  );
}

export function CardBrandSizes({ brandSizes }: { brandSizes: LabelledText[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.brands}>
      <AppText variant="caption">{t('share.content.brandSizes')}</AppText>
      {brandSizes.map(({ id, label, text }) => (
        <View key={id} style={styles.brandRow}>
          <AppText style={styles.brand}>{label}</AppText>
          <AppText variant="label" style={styles.brandSize}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1, maxWidth: '100%', justifyContent: 'space-between', gap: 0 },
  table: { gap: SPACING.sm },
  tableRow: { flexDirection: 'row', alignItems: 'center' },
  rowLabel: { width: 40 },
  cell: { flex: 1, textAlign: 'center' },
  paragraph: { gap: 2 },
  brands: { gap: SPACING.sm },
  brandRow: { flexDirection: 'row', gap: SPACING.md },
  brand: { flex: 1 },
  brandSize: { maxWidth: '55%', textAlign: 'right' },
});
