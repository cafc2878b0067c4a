import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { PhotoImage } from '@/components/photos/photo-image';
import type { PageSize } from '@/components/photos/photo-pager';
import { ANIMATION_DURATION_MS } from '@/constants/theme';

const MAX_SCALE = 4;

type ZoomablePhotoProps = { photoName: string; size: PageSize; accessibilityLabel: string };

/** Follows a pinch and returns on release, so that one finger always swipes between photos. */
export function ZoomablePhoto({
  photoName,
  size,
  accessibilityLabel,
}: ZoomablePhotoProps): ReactNode {
  const centerX = size.width / 2;
  const centerY = size.height / 2;
  const origin = useSharedValue({ x: 0, y: 0 });
  const scale = useSharedValue(1);
  const translateX = useSharedValue(0);
  const translateY = useSharedValue(0);

  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => {
      origin.set({ x: focalX - centerX, y: focalY - centerY });
    })
    .onUpdate((event) => {
      // The focal point jumps to the remaining finger when the other one lifts.
      if (event.numberOfPointers < 2) return;
      const nextScale = Math.min(Math.max(event.scale, 1), MAX_SCALE);
      scale.set(nextScale);
      translateX.set(event.focalX - centerX - origin.get().x * nextScale);
      translateY.set(event.focalY - centerY - origin.get().y * nextScale);
    })
    .onFinalize(() => {
      const timing = { duration: ANIMATION_DURATION_MS };
      scale.set(withTiming(1, timing));
      translateX.set(withTiming(0, timing));
      translateY.set(withTiming(0, timing));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translateX.get() },
      { translateY: translateY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={pinch} touchAction="pan-x">
      <View accessible role="img" aria-label={accessibilityLabel} collapsable={false} style={size}>
        <Animated.View style={zoomStyle}>
          <PhotoImage photoName={photoName} contentFit="contain" style={size} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
