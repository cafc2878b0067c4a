import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/list-row';
import type { FormatContext } from '@/lib/format/format-context';
import { formatFreeUsage, formatRenewal } from '@/lib/format/subscription';
import { useSubscription } from '@/providers/app-data-provider';
import { useFormat } from '@/providers/format-provider';
import type { Subscription } from '@/services/app-data';

export function SubscriptionRow(): ReactNode {
  const format = useFormat();
  const navigation = useNavigation();
  const subscription = useSubscription();

  return (
    <ListRow
      appearance={{ icon: subscription.isPremium ? 'crown' : 'crown-outline', tone: 'amber' }}
      title={format.t(subscription.isPremium ? 'common.premium' : 'premium.status.free')}
      caption={getCaption(subscription, format)}
      onPress={() => navigation.navigate('Paywall', {})}
    />
  );
}

function getCaption(
  { isPremium, entitlement, recordCounts }: Subscription,
  format: FormatContext,
): string {
  if (isPremium) return formatRenewal(entitlement, format);
  if (entitlement?.premiumActive) return format.t('premium.status.unconfirmed');
  return formatFreeUsage(recordCounts, format);
}
