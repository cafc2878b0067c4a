import type { ReactNode } from 'react';

import { BenefitList } from '@/components/premium/benefit-list';
import { PaywallFrame } from '@/components/premium/paywall-frame';
import { Button } from '@/components/ui/button';
import { FinePrint } from '@/components/ui/fine-print';
import { RowGroup } from '@/components/ui/row-group';
import { RowLayout } from '@/components/ui/row-layout';
import { useGoBack } from '@/hooks/use-go-back';
import { formatRenewal } from '@/lib/format/subscription';
import { useSubscription } from '@/providers/app-data-provider';
import { useFormat } from '@/providers/format-provider';

export function ActiveSubscription(): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { entitlement } = useSubscription();
  const goBack = useGoBack();

  return (
    <PaywallFrame
      heading={t('premium.headings.subscribed')}
      footer={<Button label={t('common.done')} onPress={goBack} />}
    >
      <RowGroup>
        <RowLayout
          appearance={{ icon: 'crown', tone: 'amber' }}
          title={t('common.premium')}
          caption={formatRenewal(entitlement, format)}
        />
      </RowGroup>
      <BenefitList />
      <FinePrint>{t('premium.cancellation')}</FinePrint>
    </PaywallFrame>
  );
}
