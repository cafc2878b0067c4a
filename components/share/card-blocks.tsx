import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EstimateCard } from '@/components/estimates/estimate-card';
import { CardText } from '@/components/share/card-text';
import { InsetPanel } from '@/components/ui/inset-panel';
import { SPACING } from '@/constants/theme';
import { insertNoBreakSpaces } from '@/lib/format/line-breaks';
import { addBullet, EMPTY_VALUE } from '@/lib/format/text';
import type { LabelledText, Paragraph } from '@/lib/share/content';
import type { TableLayout, TileLayout } from '@/lib/share/share-item';

/** A longer value sets its tile's width, so that it stays on one line. */
const MAX_COLUMN_VALUE_LENGTH = 6;

export function CardTiles({ tiles }: { tiles: (LabelledText & TileLayout)[] }): ReactNode {
  return (
    <View style={styles.tiles}>
      {tiles.map(({ id, caption, value }) => (
        <InsetPanel
          key={id}
          style={[styles.tile, value.length <= MAX_COLUMN_VALUE_LENGTH && styles.column]}
        >
          <CardText variant="caption">{insertNoBreakSpaces(caption)}</CardText>
          <CardText variant={tiles.length === 1 ? 'display' : 'value'}>{value}</CardText>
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
        <CardText variant="captionLabel">{table.label}</CardText>
        <CardText variant="caption">{table.caption}</CardText>
      </View>
      <View style={styles.tableRow}>
        <View style={styles.rowLabel} />
        {table.rows.map(({ label }) => (
          <CardText key={label} variant="caption" style={styles.cell}>
            {label}
          </CardText>
        ))}
      </View>
      {table.columns.map((column, columnIndex) => (
        <View key={column} style={styles.tableRow}>
          <CardText variant="caption" style={styles.rowLabel}>
            {column}
          </CardText>
          {table.rows.map(({ label, cells }) => (
            <CardText key={label} variant="heading" style={styles.cell}>
              {cells[columnIndex] ?? EMPTY_VALUE}
            </CardText>
          ))}
        </View>
      ))}
    </InsetPanel>
  );
}

export function CardParagraph({ label, texts, tone }: Paragraph): ReactNode {
  const lines = (
    <>
      <CardText variant={tone ? 'captionLabel' : 'caption'} color={tone}>
        {label}
      </CardText>
      {texts.map((text, index) => (
        <CardText key={index} variant="label">
          {texts.length > 1 ? addBullet(text) : text}
        </CardText>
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
          <CardText variant="caption">{label}</CardText>
          <CardText variant="label" color="violet">
            {insertNoBreakSpaces(text)}
          </CardText>
        </View>
      ))}
    </EstimateCard>
  );
}

export function CardBrandSizes({ brandSizes }: { brandSizes: LabelledText[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.brands}>
      <CardText variant="caption">{t('share.content.brandSizes')}</CardText>
      {brandSizes.map(({ id, label, text }) => (
        <View key={id} style={styles.brandRow}>
          <CardText style={styles.brand}>{label}</CardText>
          <CardText variant="label" style={styles.brandSize}>
            {text}
          </CardText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    justifyContent: 'space-between',
    gap: 0,
    paddingHorizontal: 10,
  },
  column: { flexBasis: '45%' },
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
