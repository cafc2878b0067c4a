import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PremiumPill } from '@/components/ui/premium-pill';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SPACING } from '@/constants/theme';

const SHARE_MEDIA = ['text', 'image'] as const;
export type ShareMedium = (typeof SHARE_MEDIA)[number];

type MediumControlProps = {
  medium: ShareMedium;
  isPremium: boolean;
  onSelect: (medium: ShareMedium) => void;
};

/** Without Premium, a pill overlaps the corner of the image segment. */
export function MediumControl({ medium, isPremium, onSelect }: MediumControlProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      {!isPremium && (
        <View style={styles.badge}>
          <PremiumPill />
        </View>
      )}
      <SegmentedControl
        accessibilityLabel={t('share.preview.medium')}
        values={SHARE_MEDIA}
        selectedValue={medium}
        getLabel={(value) => t(`share.preview.media.${value}`)}
        onSelect={onSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-end',
    marginRight: SPACING.sm,
    marginBottom: -SPACING.xs,
    zIndex: 1,
    pointerEvents: 'none',
  },
});
