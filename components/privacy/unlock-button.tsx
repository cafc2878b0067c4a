import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/providers/theme-provider';

export function UnlockButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t('privacy.lock.unlock')}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.onHero }]}
    >
      <Icon name="lock-open-outline" color="hero" size={20} />
      <AppText variant="title" color="hero">
        {t('privacy.lock.unlock')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.button,
  },
});
