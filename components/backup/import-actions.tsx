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
  phoneCounts: DataCounts;
  onImport: (backup: InspectedBackup, confirmImport: () => Promise<boolean>) => void;
};

/** An empty notebook has nothing to export or to lose, so it gets no offer and no question. */
export function ImportActions({ backup, phoneCounts, onImport }: ImportActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useSheets();
  const date = formatBackupDate(backup.content, useFormat());
  const hasDataToLose = hasUserData(phoneCounts);

  async function confirmImport(): Promise<boolean> {
    if (!hasDataToLose) return true;
    return confirm({
      appearance: { icon: 'swap-horizontal', tone: 'red' },
      title: t('backup.import.confirmTitle'),
      message:
        phoneCounts.photos > 0
          ? t('backup.import.confirmMessageWithPhotos', { date, count: phoneCounts.photos })
          : t('backup.import.confirmMessage', { date }),
      confirmLabel: t('backup.import.confirm'),
      isDestructive: true,
    });
  }

  return (
    <ButtonRow>
      {hasDataToLose && (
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
