import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CountTable } from '@/components/backup/count-table';
import { FormatPicker } from '@/components/backup/format-picker';
import { Card } from '@/components/ui/card';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { RECORD_LISTS } from '@/constants/records';
import type { ExportChoices } from '@/hooks/use-backup-export';
import { hasUserData, type DataCounts } from '@/lib/backup/backup-counts';

type ExportOptionsProps = {
  counts: DataCounts;
  choices: ExportChoices;
  onChange: (changes: Partial<ExportChoices>) => void;
};

export function ExportOptions({ counts, choices, onChange }: ExportOptionsProps): ReactNode {
  const { t } = useTranslation();
  const isCsv = choices.format === 'csv';
  return (
    <>
      <FormatPicker selectedFormat={choices.format} onSelect={(format) => onChange({ format })} />
      {!isCsv && counts.photos > 0 && (
        <PhotoSwitch counts={counts} choices={choices} onChange={onChange} />
      )}
      {isCsv && <TablePicker counts={counts} choices={choices} onChange={onChange} />}
      <Notice icon="shield-alert-outline" tone="amber" message={t('backup.export.warning')} />
      {!isCsv && (
        <BackupContents counts={choices.shouldIncludePhotos ? counts : { ...counts, photos: 0 }} />
      )}
    </>
  );
}

function PhotoSwitch({ counts, choices, onChange }: ExportOptionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <SwitchRow
        title={t('backup.export.includePhotos')}
        caption={
          choices.shouldIncludePhotos
            ? t('backup.export.photosOn', { count: counts.photos })
            : t('backup.export.photosOff')
        }
        appearance={{ icon: 'image-multiple-outline', tone: 'rose' }}
        isOn={choices.shouldIncludePhotos}
        onChange={(shouldIncludePhotos) => onChange({ shouldIncludePhotos })}
      />
    </RowGroup>
  );
}

function TablePicker({ counts, choices, onChange }: ExportOptionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('backup.export.table')}>
      <Card>
        <ChoiceChips
          accessibilityLabel={t('backup.export.table')}
          values={RECORD_LISTS}
          selectedValue={choices.csvList}
          getLabel={(list) =>
            t('backup.export.tableOption', {
              name: t(`backup.counts.${list}`),
              rowCount: counts[list],
            })
          }
          onSelect={(csvList) => onChange({ csvList })}
        />
      </Card>
    </Section>
  );
}

function BackupContents({ counts }: { counts: DataCounts }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('backup.export.contents')}>
      {hasUserData(counts) ? (
        <CountTable counts={counts} />
      ) : (
        <Notice icon="notebook-outline" tone="blue" message={t('backup.export.empty')} />
      )}
    </Section>
  );
}
