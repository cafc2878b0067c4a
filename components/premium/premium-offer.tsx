import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BenefitList } from '@/components/premium/benefit-list';
import { CheckoutStatus } from '@/components/premium/checkout-status';
import { PaywallFrame } from '@/components/premium/paywall-frame';
import { PlanPicker } from '@/components/premium/plan-picker';
import { PlansErrorCard, PlansLoadingCard } from '@/components/premium/plan-placeholders';
import { Button } from '@/components/ui/button';
import { FinePrint } from '@/components/ui/fine-print';
import { Notice } from '@/components/ui/notice';
import { TextButton } from '@/components/ui/text-button';
import { FREE_RECORD_LIMIT } from '@/constants/limits';
import { useCheckout, usePlans, type Checkout } from '@/hooks/use-billing';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useGoBack } from '@/hooks/use-go-back';
import { usePriceFormat } from '@/hooks/use-price-format';
import { useSubscription } from '@/providers/app-data-provider';
import type { Plan, PlanId } from '@/services/app-services';
import type { PremiumFeature } from '@/services/errors';

/** feature is what the user tried to do, which the heading names. */
export function PremiumOffer({ feature }: { feature?: PremiumFeature }): ReactNode {
  const { t } = useTranslation();
  const { entitlement } = useSubscription();
  const { data: plans, error, isLoading, refetch } = usePlans();
  const checkout = useCheckout();
  const goBack = useGoBack();
  const [selectedId, setSelectedId] = useState<PlanId>();
  const selectedPlan = plans?.find(({ id }) => id === selectedId) ?? plans?.[0];
  // In a compact layout, the benefits would push the plans out of view.
  const isStoreContentFirst = useCompactLayout() || error !== null;

  return (
    <PaywallFrame
      heading={t(`premium.headings.${feature ?? 'general'}`, { limit: FREE_RECORD_LIMIT })}
      headerAction={
        <TextButton
          color="onHero"
          label={t('premium.restore')}
          accessibilityLabel={t('premium.restorePurchases')}
          onPress={checkout.restore}
        />
      }
      footer={
        <>
          <CheckoutStatus checkout={checkout} />
          {selectedPlan && <PurchaseButton plan={selectedPlan} checkout={checkout} />}
          {error && (
            <Button icon="refresh" label={t('common.retry')} onPress={() => void refetch()} />
          )}
          {isLoading && checkout.status !== 'waiting' && (
            <Button variant="secondary" label={t('common.cancel')} onPress={goBack} />
          )}
        </>
      }
    >
      {entitlement?.premiumActive && (
        <Notice icon="clock-outline" tone="amber" message={t('premium.status.unconfirmedNotice')} />
      )}
      {!isStoreContentFirst && <BenefitList />}
      {error && <PlansErrorCard error={error} />}
      {isLoading && <PlansLoadingCard />}
      {plans && selectedPlan && (
        <>
          <PlanPicker
            plans={plans}
            selectedId={selectedPlan.id}
            isDisabled={checkout.status === 'waiting'}
            onSelect={setSelectedId}
          />
          <FinePrint>{t('premium.cancellation')}</FinePrint>
        </>
      )}
      {isStoreContentFirst && <BenefitList />}
    </PaywallFrame>
  );
}

/** The terms sit beside the button, so that they are visible without scrolling. */
function PurchaseButton({ plan, checkout }: { plan: Plan; checkout: Checkout }): ReactNode {
  const { t } = useTranslation();
  const formatPrice = usePriceFormat();
  const termsKey = plan.hasFreeTrial ? 'trialTerms' : 'terms';

  return (
    <>
      <Button
        label={t(plan.hasFreeTrial ? 'premium.startTrial' : 'premium.subscribe')}
        isDisabled={checkout.status === 'waiting'}
        onPress={() => checkout.purchase(plan.id)}
      />
      <FinePrint>
        {t(`premium.${termsKey}.${plan.id}`, { price: formatPrice(plan.price, plan.currency) })}
      </FinePrint>
    </>
  );
}
