import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { hasUserData, type DataCounts } from '@/lib/backup/backup-counts';
import { formatBackupDate } from '@/lib/backup/format-backup-date';
import { useFormat } from '@/providers/format-provider';
import { useSheets } from '@/providers/sheet-provider';
import type { InspectedBackup } from '@/services/backup/inspect-backup';

type ImportActionsProps = {
  backup: InspectedBackup;
  storedCounts: DataCounts;
  onImport: (backup: InspectedBackup, confirmImport: () => Promise<boolean>) => void;
};

/** Without user data, neither the export offer nor the confirmation is shown. */
export function ImportActions({ backup, storedCounts, onImport }: ImportActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useSheets();
  const date = formatBackupDate(backup.content, useFormat());
  const hasStoredData = hasUserData(storedCounts);

  async function confirmImport(): Promise<boolean> {
    if (!hasStoredData) return true;
    return confirm({
      appearance: { icon: 'swap-horizontal', tone: 'red' },
      title: t('backup.import.confirmTitle'),
      message:
        storedCounts.photos > 0
          ? t('backup.import.confirmMessageWithPhotos', { date, count: storedCounts.photos })
          : t('backup.import.confirmMessage', { date }),
      confirmLabel: t('backup.import.confirm'),
      isDestructive: true,
    });
  }

  return (
    <ButtonRow>
      {hasStoredData && (
        <Button
          variant="secondary"
          label={t('backup.import.exportFirst')}
          onPress={() => navigation.navigate('Export')}
        />
      )}
      <Button
        icon="tray-arrow-down"
        label={t('backup.import.start')}
        onPress={() => onImport(backup, confirmImport)}
      />
    </ButtonRow>
  );
}
