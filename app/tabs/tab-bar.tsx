import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TabParamList } from '@/app/routes';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import type { IconName } from '@/constants/appearance';
import { SIZES } from '@/constants/theme';
import { getKeys } from '@/lib/object-keys';
import { useTheme } from '@/providers/theme-provider';
import { playSelectionHaptic } from '@/services/device/haptics';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: 'home-variant',
  Timeline: 'history',
  Search: 'magnify',
  Settings: 'cog-outline',
};

/** Unlike the navigator's own bar, this one grows with the system font scale. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const activeName = state.routes[state.index]?.name;

  function selectTab(name: keyof TabParamList): void {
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
      {getKeys(TAB_ICONS).map((name) => {
        const color = name === activeName ? 'accent' : 'secondaryText';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={name === activeName}
            onPress={() => selectTab(name)}
            style={styles.tab}
          >
            <Icon name={TAB_ICONS[name]} color={color} size={26} />
            <AppText variant="pill" color={color} numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {t(`common.tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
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
