import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CountTable } from '@/components/backup/count-table';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { formatBackupDate } from '@/lib/backup/format-backup-date';
import { useFormat } from '@/providers/format-provider';
import type { InspectedBackup } from '@/services/backup/inspect-backup';

export function ImportResult({ backup }: { backup: InspectedBackup }): ReactNode {
  const { t } = useTranslation();
  const date = formatBackupDate(backup.content, useFormat());
  return (
    <>
      <EmptyState
        icon="check-circle-outline"
        tone="green"
        title={t('backup.import.restoredTitle')}
        message={t('backup.import.restored', { date })}
      />
      {backup.missingPhotoCount > 0 && (
        <Notice
          icon="image-off-outline"
          tone="amber"
          message={t('backup.import.restoredWithoutPhotos', { count: backup.missingPhotoCount })}
        />
      )}
      <CountTable counts={backup.counts} />
    </>
  );
}
