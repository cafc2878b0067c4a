import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import type { ExportedFile } from '@/services/backup/export-data';

/** The share sheet does not report what became of the file, so this never says that it is saved. */
export function ExportResult({ fileName, missingPhotoCount }: ExportedFile): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        icon="file-check-outline"
        tone="teal"
        message={t('backup.export.ready', { fileName })}
      />
      {missingPhotoCount > 0 && (
        <Notice
          icon="image-off-outline"
          tone="amber"
          message={t('backup.export.missingPhotos', { count: missingPhotoCount })}
        />
      )}
    </>
  );
}
