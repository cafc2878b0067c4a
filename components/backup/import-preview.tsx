import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CountTable } from '@/components/backup/count-table';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { RowLayout } from '@/components/ui/row-layout';
import { hasUserData, type DataCounts } from '@/lib/backup/backup-counts';
import { formatBackupDate } from '@/lib/backup/format-backup-date';
import { useFormat } from '@/providers/format-provider';
import type { InspectedBackup } from '@/services/backup/inspect-backup';

type ImportPreviewProps = { backup: InspectedBackup; storedCounts: DataCounts };

export function ImportPreview({ backup, storedCounts }: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const date = formatBackupDate(backup.content, useFormat());
  return (
    <>
      <RowGroup>
        <RowLayout
          appearance={{ icon: 'file-check-outline', tone: 'teal' }}
          title={t('backup.import.fileDate', { date })}
          caption={t('backup.import.fileChecked')}
        />
      </RowGroup>
      {hasUserData(storedCounts) ? (
        <Notice icon="swap-horizontal" tone="red" message={t('backup.import.replaces')} />
      ) : (
        <Notice icon="shield-check-outline" tone="green" message={t('backup.import.noRecords')} />
      )}
      {backup.missingPhotoCount > 0 && (
        <Notice
          icon="image-off-outline"
          tone="amber"
          message={t('backup.import.missingPhotos', { count: backup.missingPhotoCount })}
        />
      )}
      <CountTable counts={backup.counts} storedCounts={storedCounts} />
    </>
  );
}
