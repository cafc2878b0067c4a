import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { usePreferenceActions } from '@/hooks/use-preference-actions';
import { selectPreferences } from '@/lib/profile-entries';
import type { Preference } from '@/lib/schemas/preference';

type DrinkOrderCardProps = { order: Preference; preferences: Preference[] };

export function DrinkOrderCard({ order, preferences }: DrinkOrderCardProps): ReactNode {
  const { t } = useTranslation();
  const { openEditor, copyValue, enlargeValue } = usePreferenceActions(order, preferences);
  const hasAllergies = selectPreferences(preferences, 'allergy').length > 0;

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={t('fullScreen.showNamed', { name: order.text })}
        onPress={enlargeValue}
        onCopy={copyValue}
        style={styles.order}
      >
        <AppText variant="display" numberOfLines={5} maxFontSizeMultiplier={1.4}>
          {order.text}
        </AppText>
        <View style={styles.hint}>
          <Icon name="arrow-expand" color="accent" size={16} />
          <AppText variant="captionLabel" color="accent" style={styles.hintText}>
            {t(`profileData.preferences.${hasAllergies ? 'showOrderWithAllergies' : 'showOrder'}`)}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="pencil-outline"
        color="secondaryText"
        size={20}
        accessibilityLabel={t('common.editNamed', { name: order.text })}
        onPress={openEditor}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, paddingVertical: SPACING.md, paddingRight: SPACING.xs },
  order: { flex: 1, gap: SPACING.sm, paddingVertical: SPACING.xs },
  hint: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  hintText: { flex: 1 },
});
