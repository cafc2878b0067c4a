import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TabParamList } from '@/app/routes';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import type { IconName } from '@/constants/appearance';
import { SIZES } from '@/constants/theme';
import { getKeys } from '@/lib/object-keys';
import { useFormat } from '@/providers/format-provider';
import { useTheme } from '@/providers/theme-provider';
import { playSelectionHaptic } from '@/services/device/haptics';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, IconName> = {
  Home: 'home-variant',
  Timeline: 'history',
  Search: 'magnify',
  Settings: 'cog-outline',
};

/** Unlike the navigator's own bar, this one grows with the system font scale. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const activeName = state.routes[state.index]?.name;

  function selectTab(name: TabName): void {
    playSelectionHaptic();
    navigation.navigate(name);
  }

  return (
    <View
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      {getKeys(TAB_ICONS).map((name) => (
        <TabButton key={name} name={name} isSelected={name === activeName} onSelect={selectTab} />
      ))}
    </View>
  );
}

type TabButtonProps = { name: TabName; isSelected: boolean; onSelect: (name: TabName) => void };

function TabButton({ name, isSelected, onSelect }: TabButtonProps): ReactNode {
  const { t } = useFormat();
  const color = isSelected ? 'accent' : 'secondaryText';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={() => onSelect(name)}
      style={styles.tab}
    >
      <Icon name={TAB_ICONS[name]} color={color} size={26} />
      <AppText variant="pill" color={color} numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {t(`common.tabs.${name}`)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flex: 1,
    minHeight: SIZES.row,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 6,
  },
});
