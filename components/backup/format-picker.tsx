import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { PremiumPill } from '@/components/ui/premium-pill';
import { RowGroup } from '@/components/ui/row-group';
import { Touchable } from '@/components/ui/touchable';
import type { Appearance } from '@/constants/appearance';
import { SPACING } from '@/constants/theme';
import type { ExportFormat } from '@/hooks/use-backup-export';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { usePremiumGate } from '@/hooks/use-premium-gate';
import { getKeys } from '@/lib/object-keys';
import { useSubscription } from '@/providers/app-data-provider';

const APPEARANCES: Record<ExportFormat, Appearance> = {
  text: { icon: 'text-box-outline', tone: 'teal' },
  json: { icon: 'code-json', tone: 'blue' },
  csv: { icon: 'table', tone: 'green' },
};

type FormatPickerProps = { selectedFormat: ExportFormat; onSelect: (format: ExportFormat) => void };

export function FormatPicker({ selectedFormat, onSelect }: FormatPickerProps): ReactNode {
  const { t } = useTranslation();
  const requirePremium = usePremiumGate();

  function selectFormat(format: ExportFormat): void {
    if (format === 'text' || requirePremium('dataExport')) onSelect(format);
  }

  return (
    <View role="radiogroup" aria-label={t('backup.export.format')}>
      <RowGroup>
        {getKeys(APPEARANCES).map((format) => (
          <FormatRow
            key={format}
            format={format}
            isSelected={format === selectedFormat}
            onPress={() => selectFormat(format)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

type FormatRowProps = { format: ExportFormat; isSelected: boolean; onPress: () => void };

function FormatRow({ format, isSelected, onPress }: FormatRowProps): ReactNode {
  const { t } = useTranslation();
  const { isPremium } = useSubscription();
  const isCompact = useCompactLayout();

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.row}>
      {!isCompact && <IconTile {...APPEARANCES[format]} />}
      <View style={styles.text}>
        <View style={styles.title}>
          <AppText variant="label">{t(`backup.export.formats.${format}.title`)}</AppText>
          {format !== 'text' && !isPremium && <PremiumPill />}
        </View>
        <AppText variant="caption">{t(`backup.export.formats.${format}.caption`)}</AppText>
      </View>
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'accent' : 'secondaryText'}
        size={24}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1, gap: 2 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
