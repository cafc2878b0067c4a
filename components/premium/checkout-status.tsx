import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ActivityIndicator, Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Notice } from '@/components/ui/notice';
import { TextButton } from '@/components/ui/text-button';
import type { Appearance } from '@/constants/appearance';
import { SPACING } from '@/constants/theme';
import type { Checkout, CheckoutOutcome } from '@/hooks/use-billing';
import { useTheme } from '@/providers/theme-provider';

const OUTCOME_APPEARANCES: Record<CheckoutOutcome, Appearance> = {
  network: { icon: 'wifi-off', tone: 'amber' },
  unavailable: { icon: 'store-off-outline', tone: 'amber' },
  refused: { icon: 'alert-circle-outline', tone: 'red' },
  failed: { icon: 'alert-circle-outline', tone: 'red' },
  nothingToRestore: { icon: 'information-outline', tone: 'blue' },
  awaitingApproval: { icon: 'clock-outline', tone: 'blue' },
  cancelled: { icon: 'information-outline', tone: 'blue' },
};

export function CheckoutStatus({
  checkout: { status, cancel },
}: {
  checkout: Checkout;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (status === 'idle') return null;
  if (status !== 'waiting') return <OutcomeNotice outcome={status} />;
  return (
    <View style={styles.waiting}>
      <ActivityIndicator color={colors.accent} />
      <AppText accessibilityLiveRegion="polite" style={styles.waitingText}>
        {t('premium.waiting')}
      </AppText>
      <TextButton label={t('common.cancel')} onPress={cancel} />
    </View>
  );
}

function OutcomeNotice({ outcome }: { outcome: CheckoutOutcome }): ReactNode {
  const { t } = useTranslation();
  const message = t(`premium.outcomes.${outcome}`);
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return <Notice {...OUTCOME_APPEARANCES[outcome]} message={message} />;
}

const styles = StyleSheet.create({
  waiting: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingLeft: SPACING.xs },
  waitingText: { flex: 1 },
});
