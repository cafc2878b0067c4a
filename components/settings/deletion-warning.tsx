import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';

export function DeletionWarning(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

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
    </>
  );
}
