import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { formatWidgetSelection } from '@/lib/widget-content';
import { useAppData } from '@/providers/app-data-provider';
import { useFormat } from '@/providers/format-provider';

export function CustomizationSection(): ReactNode {
  const navigation = useNavigation();
  const { t, lengthUnit, sizeSystem } = useFormat();
  const { settings, profiles, scenarios } = useAppData();

  return (
    <Section title={t('settings.sections.notebook')}>
      <RowGroup>
        <ListRow
          appearance={{ icon: 'widgets-outline', tone: 'blue' }}
          title={t('settings.widget.title')}
          caption={formatWidgetSelection(settings.widgetFieldKeys.length, t)}
          onPress={() => navigation.navigate('WidgetSettings')}
        />
        <ListRow
          appearance={{ icon: 'ruler', tone: 'blue' }}
          title={t('settings.units.title')}
          caption={t('settings.units.summary', {
            unit: t(`settings.units.lengthUnits.${lengthUnit}`),
            system: t(`sizes.systems.${sizeSystem}`),
          })}
          onPress={() => navigation.navigate('UnitSettings')}
        />
        <ListRow
          appearance={{ icon: 'account-multiple-outline', tone: 'blue' }}
          title={t('settings.profiles.title')}
          caption={
            profiles.length === 1
              ? t('settings.profiles.selfOnly')
              : t('settings.profiles.count', { count: profiles.length })
          }
          onPress={() => navigation.navigate('Profiles')}
        />
        <ListRow
          appearance={{ icon: 'format-list-checks', tone: 'blue' }}
          title={t('settings.scenarios.title')}
          caption={t('settings.scenarios.caption', {
            visibleCount: scenarios.filter(({ hidden }) => !hidden).length,
            totalCount: scenarios.length,
          })}
          onPress={() => navigation.navigate('ScenarioManager')}
        />
      </RowGroup>
    </Section>
  );
}
