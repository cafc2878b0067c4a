import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { pageStyles } from '@/components/layout/scroll-content';
import { ScenarioRow } from '@/components/scenario-manager/scenario-row';
import { FinePrint } from '@/components/ui/fine-print';
import { ANIMATION_DURATION_MS, SPACING } from '@/constants/theme';
import { useScenarioLayout } from '@/hooks/use-scenario-layout';
import { playSelectionHaptic } from '@/services/device/haptics';

export function ScenarioList(): ReactNode {
  const { t } = useTranslation();
  const { scenarios, rollbackCount, moveScenario, toggleScenario } = useScenarioLayout();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const isFocused = useIsFocused();

  return (
    <Animated.ScrollView ref={scrollViewRef} contentContainerStyle={pageStyles.content}>
      <FinePrint>{t('scenarioManager.intro')}</FinePrint>
      <Sortable.Grid
        // The grid keeps its own order after a drop, which a rollback has to reset. On iOS, its
        // gestures can stop working once the screen is re-attached, so focus remounts it too.
        key={`${rollbackCount}-${isFocused}`}
        data={scenarios}
        renderItem={({ item, index }) => (
          <ScenarioRow
            scenario={item}
            index={index}
            scenarioCount={scenarios.length}
            onMove={(toIndex) => moveScenario(index, toIndex)}
            onToggle={() => toggleScenario(item.id)}
          />
        )}
        customHandle
        scrollableRef={scrollViewRef}
        rowGap={SPACING.sm}
        overDrag="vertical"
        activeItemScale={1.02}
        inactiveItemOpacity={0.7}
        activationAnimationDuration={ANIMATION_DURATION_MS}
        dropAnimationDuration={ANIMATION_DURATION_MS}
        itemEntering={null}
        itemExiting={null}
        onDragStart={playSelectionHaptic}
        onOrderChange={playSelectionHaptic}
        onDragEnd={({ fromIndex, toIndex }) => moveScenario(fromIndex, toIndex)}
      />
    </Animated.ScrollView>
  );
}
