import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DrinkOrderCard } from '@/components/profile-data/drink-order-card';
import { EmptyState } from '@/components/ui/empty-state';
import { Section } from '@/components/ui/section';
import { FIELD_CATEGORY_APPEARANCES } from '@/constants/appearance';
import { selectPreferences } from '@/lib/profile-entries';
import type { Preference } from '@/lib/schemas/preference';

type DrinkOrderSectionProps = { preferences: Preference[] };

/** preferences holds every preference of the profile. */
export function DrinkOrderSection({ preferences }: DrinkOrderSectionProps): ReactNode {
  const { t } = useTranslation();
  const orders = selectPreferences(preferences, 'drink');

  return (
    <Section title={t('profileData.preferences.titles.drink')}>
      {orders.map((order) => (
        <DrinkOrderCard key={order.id} order={order} preferences={preferences} />
      ))}
      {orders.length === 0 && (
        <EmptyState
          {...FIELD_CATEGORY_APPEARANCES.drinks}
          message={t('profileData.preferences.noOrders')}
        />
      )}
    </Section>
  );
}
