import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EstimateCard } from '@/components/estimates/estimate-card';
import { AppText } from '@/components/ui/app-text';
import { InsetPanel } from '@/components/ui/inset-panel';
import { SPACING } from '@/constants/theme';
import { addBullet, EMPTY_VALUE } from '@/lib/format/text';
import type { LabelledText, Paragraph } from '@/lib/share/content';
import type { TableLayout, TileLayout } from '@/lib/share/share-item';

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

/** Drawn transposed, with the eyes as columns: four columns of numbers overflow a narrow phone. */
export function CardTable({ table }: { table: LabelledText & TableLayout }): ReactNode {
  return (
    <InsetPanel style={styles.table}>
      <View>
        <AppText variant="captionLabel">{table.label}</AppText>
        <AppText variant="caption">{table.caption}</AppText>
      </View>
      <View style={styles.tableRow}>
        <View style={styles.rowLabel} />
        {table.rows.map(({ label }) => (
          <AppText key={label} variant="caption" style={styles.cell}>
            {label}
          </AppText>
        ))}
      </View>
      {table.columns.map((column, columnIndex) => (
        <View key={column} style={styles.tableRow}>
          <AppText variant="caption" style={styles.rowLabel}>
            {column}
          </AppText>
          {table.rows.map(({ label, cells }) => (
            <AppText key={label} variant="heading" style={styles.cell}>
              {cells[columnIndex] ?? EMPTY_VALUE}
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
  tile: { flexGrow: 1, minWidth: '45%', maxWidth: '100%', justifyContent: 'space-between', gap: 0 },
  table: { gap: SPACING.sm },
  tableRow: { flexDirection: 'row', alignItems: 'center' },
  rowLabel: { flex: 2 },
  cell: { flex: 3, textAlign: 'center' },
  paragraph: { gap: 2 },
  brands: { gap: SPACING.sm },
  brandRow: { flexDirection: 'row', gap: SPACING.md },
  brand: { flex: 1 },
  brandSize: { maxWidth: '55%', textAlign: 'right' },
});
