import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { useAppData } from '@/providers/app-data-provider';

export function DeletionWarning(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPremium } = useAppData().subscription;

  return (
    <>
      <EmptyState
        icon="trash-can-outline"
        tone="red"
        title={t('settings.deleteAll.warningTitle')}
        message={t('settings.deleteAll.warning')}
      />
      <RowGroup>
        <ListRow
          appearance={{ icon: 'tray-arrow-up', tone: 'teal' }}
          title={t('settings.deleteAll.exportTitle')}
          caption={t('settings.deleteAll.exportCaption')}
          onPress={() => navigation.navigate('Export')}
        />
      </RowGroup>
      {isPremium && (
        <Notice
          icon="crown-outline"
          tone="amber"
          message={t('settings.deleteAll.subscriptionNote')}
        />
      )}
    </>
  );
}
