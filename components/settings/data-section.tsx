import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';

export function DataSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Section title={t('settings.sections.data')}>
      <RowGroup>
        <ListRow
          appearance={{ icon: 'tray-arrow-up', tone: 'teal' }}
          title={t('settings.export.title')}
          caption={t('settings.export.caption')}
          onPress={() => navigation.navigate('Export')}
        />
        <ListRow
          appearance={{ icon: 'tray-arrow-down', tone: 'teal' }}
          title={t('settings.import.title')}
          caption={t('settings.import.caption')}
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow
          appearance={{ icon: 'trash-can-outline', tone: 'red' }}
          title={t('settings.deleteAll.title')}
          titleColor="red"
          caption={t('settings.deleteAll.caption')}
          onPress={() => navigation.navigate('DeleteAll')}
        />
      </RowGroup>
      <Notice icon="cellphone" tone="teal" message={t('settings.localOnly')} />
    </Section>
  );
}
