import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/providers/services-provider';
import { useTheme } from '@/providers/theme-provider';

const MIN_CAPTION_WIDTH = 200;

type PhotoImageProps = {
  photoName: string;
  /** Must give the photo its size. */
  style: StyleProp<ViewStyle>;
  contentFit?: 'cover' | 'contain';
  /** Runs once the photo has loaded or has failed to load. */
  onLoadEnd?: () => void;
};

/** Decorative: the control around it carries the accessible name. */
export function PhotoImage({
  photoName,
  style,
  contentFit = 'cover',
  onLoadEnd,
}: PhotoImageProps): ReactNode {
  const { colors } = useTheme();
  const uri = useServices().photoStore.getPhotoUri(photoName);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const backgroundColor = contentFit === 'cover' ? colors.mutedSurface : undefined;

  return (
    <View style={[styles.frame, { backgroundColor }, style]}>
      {uri === failedUri ? (
        <MissingPhoto />
      ) : (
        <Image
          source={{ uri }}
          // The default policy would leave a copy on disk after the photo is deleted.
          cachePolicy="memory"
          contentFit={contentFit}
          accessibilityIgnoresInvertColors
          onError={() => setFailedUri(uri)}
          onLoadEnd={onLoadEnd}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

function MissingPhoto(): ReactNode {
  const { t } = useTranslation();
  const [hasCaption, setHasCaption] = useState(false);
  return (
    <View
      onLayout={({ nativeEvent }) => setHasCaption(nativeEvent.layout.width >= MIN_CAPTION_WIDTH)}
      style={styles.missing}
    >
      <Icon name="image-off-outline" size={hasCaption ? 36 : 22} />
      {hasCaption && (
        <AppText variant="caption" style={styles.caption}>
          {t('photos.missing')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  missing: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  caption: { paddingHorizontal: SPACING.lg, textAlign: 'center' },
});
