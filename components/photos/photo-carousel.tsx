import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoCounter } from '@/components/photos/photo-counter';
import { PhotoImage } from '@/components/photos/photo-image';
import { PhotoPager } from '@/components/photos/photo-pager';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';

/** Large swipeable photos with a counter. A tap opens the full-screen viewer. */
export function PhotoCarousel({ photoNames }: { photoNames: string[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [currentIndex, setCurrentIndex] = useState(0);
  const total = photoNames.length;

  return (
    <View style={styles.frame}>
      <PhotoPager
        photoNames={photoNames}
        onIndexChange={setCurrentIndex}
        renderPhoto={(photoName, index, size) => (
          <Touchable
            aria-label={t('photos.position', { position: index + 1, total })}
            accessibilityHint={t('photos.openHint')}
            onPress={() => navigation.navigate('PhotoViewer', { photoNames, initialIndex: index })}
          >
            <PhotoImage photoName={photoName} style={size} />
          </Touchable>
        )}
      />
      {total > 1 && (
        <View style={styles.counter}>
          <PhotoCounter index={currentIndex} total={total} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 10 / 7 },
  counter: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.md,
    pointerEvents: 'none',
  },
});
