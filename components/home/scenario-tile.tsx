import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useCardStyle } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Touchable } from '@/components/ui/touchable';
import { insertNoBreakSpaces } from '@/lib/format/line-breaks';
import { joinList } from '@/lib/format/text';
import { getScenarioTitle, type Scenario } from '@/lib/scenarios';
import { useFormat } from '@/providers/format-provider';

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

type ScenarioTileProps = { scenario: Scenario; summary: string | null };

export function ScenarioTile({ scenario, summary }: ScenarioTileProps): ReactNode {
  const { t } = useFormat();
  const navigation = useNavigation();
  const cardStyle = useCardStyle();
  const isFullWidth = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
  const title = getScenarioTitle(scenario, t);
  const caption = summary ?? t(`scenarios.prompts.${scenario.builtIn ? scenario.id : 'custom'}`);

  return (
    <Touchable
      aria-label={joinList([title, caption], t)}
      onPress={() => navigation.navigate('Scenario', { scenarioId: scenario.id })}
      style={[cardStyle, isFullWidth ? styles.fullWidth : styles.halfWidth]}
    >
      <IconTile icon={scenario.icon} tone={scenario.tone} />
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={3}>
          {title}
        </AppText>
        <AppText
          variant={summary === null ? 'captionLabel' : 'caption'}
          color={summary === null ? 'accent' : undefined}
          numberOfLines={2}
        >
          {insertNoBreakSpaces(caption)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  halfWidth: { flexBasis: '40%', flexGrow: 1, padding: 14, paddingRight: 10, gap: 10 },
  fullWidth: { flexBasis: '100%', flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1 },
});
