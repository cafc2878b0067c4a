import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ProfileCaption } from '@/components/layout/profile-caption';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { SIZES, SPACING } from '@/constants/theme';
import { useGoBack } from '@/hooks/use-go-back';
import { useFormat } from '@/providers/format-provider';
import { useTheme } from '@/providers/theme-provider';

export type ScreenHeaderProps = {
  title: string;
  /** The profile whose data the screen shows. It is named once there is more than one. */
  profileId?: string;
  /** A tab has no Back button. */
  isTab?: boolean;
  /** One IconButton. */
  headerAction?: ReactNode;
};

export function ScreenHeader({
  title,
  profileId,
  isTab,
  headerAction,
}: ScreenHeaderProps): ReactNode {
  const { t } = useFormat();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();

  return (
    <View style={[styles.header, { paddingTop: insets.top, borderColor: colors.border }]}>
      <View style={styles.side}>
        {!isTab && (
          <IconButton
            icon="chevron-left"
            size={28}
            accessibilityLabel={t('common.back')}
            onPress={goBack}
          />
        )}
      </View>
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
        {profileId !== undefined && <ProfileCaption profileId={profileId} />}
      </View>
      <View style={styles.side}>{headerAction}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    borderBottomWidth: 1,
  },
  side: { width: SIZES.touchTarget },
  titles: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 2,
  },
  title: { textAlign: 'center' },
});
