import { useNavigation } from '@react-navigation/native';

import { FREE_RECORD_LIMIT } from '@/constants/limits';
import { useFormat } from '@/providers/format-provider';
import { useSheets } from '@/providers/sheet-provider';
import { playLimitHaptic } from '@/services/device/haptics';
import type { PremiumFeature } from '@/services/errors';

/** 'reached' follows the last free save; 'refused' follows a save that needed Premium. */
type LimitEvent = 'reached' | 'refused';

export function useLimitSheet(): (feature: PremiumFeature, event: LimitEvent) => Promise<void> {
  const { t } = useFormat();
  const navigation = useNavigation();
  const { confirm } = useSheets();

  return async (feature, event) => {
    playLimitHaptic();
    const shouldOpenPaywall = await confirm({
      appearance: { icon: 'crown-outline', tone: 'amber' },
      title: t(`limits.titles.${feature}`, { limit: FREE_RECORD_LIMIT }),
      message: t(`limits.${event}`),
      confirmLabel: t('limits.seePremium'),
      cancelLabel: t('common.notNow'),
    });
    if (shouldOpenPaywall) navigation.navigate('Paywall', { feature });
  };
}
