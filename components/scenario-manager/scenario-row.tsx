import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReorderHandle } from '@/components/scenario-manager/reorder-handle';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { RowLayout } from '@/components/ui/row-layout';
import { SwitchTrack } from '@/components/ui/switch-track';
import { Touchable } from '@/components/ui/touchable';
import { SIZES, SPACING } from '@/constants/theme';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useActiveProfile } from '@/hooks/use-profiles';
import { getProfileName } from '@/lib/format/labels';
import { getScenarioTitle, isScenarioApplicable, type Scenario } from '@/lib/scenarios';

type ScenarioRowProps = {
  scenario: Scenario;
  index: number;
  scenarioCount: number;
  onMove: (toIndex: number) => void;
  onToggle: () => void;
};

export function ScenarioRow({
  scenario,
  index,
  scenarioCount,
  onMove,
  onToggle,
}: ScenarioRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useActiveProfile();
  const isCompact = useCompactLayout();
  const title = getScenarioTitle(scenario, t);
  const applicabilityCaption =
    !isScenarioApplicable(scenario, profile.kind) &&
    t('scenarioManager.notApplicable', { name: getProfileName(profile, t) });

  return (
    <Card style={styles.row}>
      <ReorderHandle title={title} index={index} itemCount={scenarioCount} onMove={onMove} />
      <View style={styles.content}>
        <RowLayout
          appearance={isCompact ? undefined : scenario}
          title={title}
          titleColor={scenario.hidden ? 'secondaryText' : 'text'}
          caption={scenario.hidden ? t('scenarioManager.hidden') : applicabilityCaption}
          numberOfLines={3}
        />
      </View>
      {!scenario.builtIn && (
        <IconButton
          icon="pencil-outline"
          size={22}
          accessibilityLabel={t('common.editNamed', { name: title })}
          onPress={() => navigation.navigate('ScenarioEditor', { scenarioId: scenario.id })}
        />
      )}
      <Touchable
        role="switch"
        aria-checked={!scenario.hidden}
        aria-label={t('scenarioManager.show', { title })}
        onPress={onToggle}
        style={styles.toggle}
      >
        <SwitchTrack isOn={!scenario.hidden} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  content: { flex: 1 },
  toggle: {
    minHeight: SIZES.row,
    justifyContent: 'center',
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.lg,
  },
});
