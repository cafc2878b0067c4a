import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RowGroup } from '@/components/ui/row-group';
import { SPACING } from '@/constants/theme';
import { COUNT_NAMES, type DataCounts } from '@/lib/backup/backup-counts';
import { formatLabelledValue } from '@/lib/format/text';

/** A larger word does not fit its column. */
const MAX_TABLE_FONT_SCALE = 1.5;

type CountTableProps = {
  counts: DataCounts;
  /** Adds a second column, to compare a file with the phone. */
  storedCounts?: DataCounts;
};

/** Lists only the kinds of data that exist. */
export function CountTable({ counts, storedCounts }: CountTableProps): ReactNode {
  const { t } = useTranslation();
  const names = COUNT_NAMES.filter((name) => counts[name] > 0 || Boolean(storedCounts?.[name]));

  return (
    <RowGroup>
      {storedCounts && (
        <View aria-hidden style={[styles.row, styles.header]}>
          <AppText
            variant="captionLabel"
            maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
            style={styles.count}
          >
            {t('backup.import.inFile')}
          </AppText>
          <AppText
            variant="captionLabel"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
            style={styles.count}
          >
            {t('backup.import.onPhone')}
          </AppText>
        </View>
      )}
      {names.map((name) => (
        <CountRow
          key={name}
          name={t(`backup.counts.${name}`)}
          count={counts[name]}
          storedCount={storedCounts?.[name]}
        />
      ))}
    </RowGroup>
  );
}

type CountRowProps = { name: string; count: number; storedCount: number | undefined };

function CountRow({ name, count, storedCount }: CountRowProps): ReactNode {
  const { t } = useTranslation();
  const accessibilityLabel =
    storedCount === undefined
      ? formatLabelledValue(name, count, t)
      : t('backup.import.comparison', { name, fileCount: count, storedCount });

  return (
    <View accessible aria-label={accessibilityLabel} style={styles.row}>
      <AppText maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE} style={styles.name}>
        {name}
      </AppText>
      <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit style={styles.count}>
        {count}
      </AppText>
      {storedCount !== undefined && (
        <AppText color="secondaryText" numberOfLines={1} adjustsFontSizeToFit style={styles.count}>
          {storedCount}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingVertical: 10 },
  header: { justifyContent: 'flex-end', paddingTop: SPACING.md },
  name: { flex: 1 },
  count: { width: '22%', textAlign: 'right' },
});
