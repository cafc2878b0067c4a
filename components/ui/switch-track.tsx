import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, RADII } from '@/constants/theme';
import { useTheme } from '@/providers/theme-provider';

const THUMB_TRAVEL = 20;
const TIMING = { duration: ANIMATION_DURATION_MS };

/** The picture of a switch. The control around it takes the press and has the role. */
export function SwitchTrack({ isOn }: { isOn: boolean }): ReactNode {
  const { colors } = useTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TIMING) },
      { scale: withTiming(isOn ? 1 : 0.7, TIMING) },
    ],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.border }]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.onAccent : colors.secondaryText },
          thumbPosition,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADII.pill },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill },
});
