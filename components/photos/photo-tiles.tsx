import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/components/photos/photo-image';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { MAX_FONT_SCALE, RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/providers/theme-provider';

type PhotoTileProps = {
  photoName: string;
  position: number;
  total: number;
  onOpen: () => void;
  onRemove: () => void;
};

export function PhotoTile({
  photoName,
  position,
  total,
  onOpen,
  onRemove,
}: PhotoTileProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={t('photos.position', { position, total })}
        accessibilityHint={t('photos.openHint')}
        onPress={onOpen}
      >
        <PhotoImage photoName={photoName} style={styles.square} />
      </Touchable>
      <Touchable
        aria-label={t('photos.remove', { position })}
        onPress={onRemove}
        style={styles.remove}
      >
        <View style={[styles.removeBadge, { backgroundColor: colors.scrim }]}>
          <Icon name="close" color="onPhoto" size={16} />
        </View>
      </Touchable>
    </View>
  );
}

type AddPhotoTileProps = { isBusy: boolean; isFullWidth: boolean; onPress: () => void };

export function AddPhotoTile({ isBusy, isFullWidth, onPress }: AddPhotoTileProps): ReactNode {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  return (
    <View style={[styles.cell, isFullWidth && styles.fullWidth]}>
      <Touchable
        aria-label={t('photos.add')}
        aria-busy={isBusy}
        onPress={isBusy ? undefined : onPress}
        style={[
          styles.add,
          !isFullWidth && styles.square,
          { backgroundColor: tones.orange.background },
        ]}
      >
        {isBusy ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <Icon name="camera-plus-outline" color="orange" size={26} />
        )}
        <AppText
          variant="captionLabel"
          color="orange"
          maxFontSizeMultiplier={isFullWidth ? MAX_FONT_SCALE : 1.2}
          style={styles.addLabel}
        >
          {t(isBusy ? 'photos.adding' : 'photos.add')}
        </AppText>
      </Touchable>
    </View>
  );
}

/** Lays the tiles out in three columns. */
export function PhotoTileGrid({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.3%', padding: SPACING.xs },
  fullWidth: { width: '100%' },
  square: { width: '100%', aspectRatio: 1, borderRadius: RADII.input },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeBadge: { padding: SPACING.xs, borderRadius: RADII.pill },
  add: {
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: SPACING.xs,
    borderRadius: RADII.input,
  },
  addLabel: { textAlign: 'center' },
});
