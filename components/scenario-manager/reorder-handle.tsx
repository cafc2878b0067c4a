import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Icon } from '@/components/ui/icon';
import { SIZES } from '@/constants/theme';
import { useSheets } from '@/providers/sheet-provider';

const MOVES = [
  { name: 'moveUp', icon: 'arrow-up', offset: -1 },
  { name: 'moveDown', icon: 'arrow-down', offset: 1 },
] as const;

type ReorderHandleProps = {
  title: string;
  index: number;
  itemCount: number;
  onMove: (toIndex: number) => void;
};

/** Drags its row. A tap, or a screen reader's actions, moves the row one step without dragging. */
export function ReorderHandle({ title, index, itemCount, onMove }: ReorderHandleProps): ReactNode {
  const { t } = useTranslation();
  const { chooseOption } = useSheets();
  const moves = MOVES.filter(({ offset }) => index + offset >= 0 && index + offset < itemCount);

  function describePosition(itemIndex: number): string {
    return t('scenarioManager.position', { position: itemIndex + 1, total: itemCount });
  }

  function applyMove(moveName: string | null): void {
    const move = moves.find(({ name }) => name === moveName);
    if (!move) return;
    onMove(index + move.offset);
    AccessibilityInfo.announceForAccessibility(describePosition(index + move.offset));
  }

  function openMoveSheet(): void {
    const options = moves.map(({ name, icon }) => ({
      value: name,
      label: t(`scenarioManager.${name}`),
      appearance: { icon, tone: 'orange' } as const,
    }));
    void chooseOption({ title, options }).then(applyMove);
  }

  return (
    <Sortable.Handle>
      <Sortable.Touchable onTap={openMoveSheet}>
        <View
          accessible
          role="button"
          aria-label={t('scenarioManager.reorder', { title })}
          accessibilityHint={describePosition(index)}
          accessibilityActions={[
            { name: 'activate' },
            ...moves.map(({ name }) => ({ name, label: t(`scenarioManager.${name}`) })),
          ]}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            actionName === 'activate' ? openMoveSheet() : applyMove(actionName)
          }
          style={styles.handle}
        >
          <Icon name="drag-vertical" size={24} />
        </View>
      </Sortable.Touchable>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: SIZES.touchTarget,
    height: SIZES.row,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
