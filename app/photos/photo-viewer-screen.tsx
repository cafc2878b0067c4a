import { useRef, useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RouteProps } from '@/app/routes';
import { LightStatusBar } from '@/components/layout/light-status-bar';
import { PhotoCounter } from '@/components/photos/photo-counter';
import { PhotoPager } from '@/components/photos/photo-pager';
import { ZoomablePhoto } from '@/components/photos/zoomable-photo';
import { IconButton } from '@/components/ui/icon-button';
import { RADII, SPACING } from '@/constants/theme';
import { useGoBack } from '@/hooks/use-go-back';
import { ThemeProvider, useTheme } from '@/providers/theme-provider';

export function PhotoViewerScreen({ route }: RouteProps<'PhotoViewer'>): ReactNode {
  const { photoNames, initialIndex } = route.params;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const pagerRef = useRef<FlatList<string>>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const total = photoNames.length;

  function showPhoto(index: number): void {
    setCurrentIndex(index);
    pagerRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <ThemeProvider scheme="dark">
      <View style={[styles.screen, { backgroundColor: colors.photoBackground }]}>
        <LightStatusBar />
        <PhotoPager
          ref={pagerRef}
          photoNames={photoNames}
          initialIndex={initialIndex}
          onIndexChange={setCurrentIndex}
          renderPhoto={(photoName, index, size) => (
            <ZoomablePhoto
              photoName={photoName}
              size={size}
              accessibilityLabel={t('photos.position', { position: index + 1, total })}
            />
          )}
        />
        <View style={[styles.close, { top: insets.top + SPACING.xs }]}>
          <ViewerButton icon="close" accessibilityLabel={t('common.close')} onPress={goBack} />
        </View>
        {total > 1 && (
          <View style={[styles.controls, { bottom: insets.bottom + SPACING.md }]}>
            <ViewerButton
              icon="chevron-left"
              accessibilityLabel={t('photos.previous')}
              isDisabled={currentIndex === 0}
              onPress={() => showPhoto(currentIndex - 1)}
            />
            <PhotoCounter index={currentIndex} total={total} />
            <ViewerButton
              icon="chevron-right"
              accessibilityLabel={t('photos.next')}
              isDisabled={currentIndex === total - 1}
              onPress={() => showPhoto(currentIndex + 1)}
            />
          </View>
        )}
      </View>
    </ThemeProvider>
  );
}

/** The scrim keeps the icon visible over a light photo. */
function ViewerButton(props: ComponentProps<typeof IconButton>): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.button, { backgroundColor: colors.scrim }]}>
      <IconButton {...props} color="onPhoto" size={26} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  close: { position: 'absolute', left: SPACING.md },
  controls: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
  },
  button: { borderRadius: RADII.pill },
});
