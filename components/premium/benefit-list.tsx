import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/row-group';
import { RowLayout } from '@/components/ui/row-layout';
import type { Appearance } from '@/constants/appearance';
import { getKeys } from '@/lib/object-keys';

const BENEFIT_APPEARANCES = {
  records: { icon: 'infinity', tone: 'orange' },
  profiles: { icon: 'account-multiple', tone: 'blue' },
  layouts: { icon: 'card-text-outline', tone: 'rose' },
  exports: { icon: 'tray-arrow-down', tone: 'green' },
} satisfies Record<string, Appearance>;

export function BenefitList(): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {getKeys(BENEFIT_APPEARANCES).map((benefit) => (
        <RowLayout
          key={benefit}
          appearance={BENEFIT_APPEARANCES[benefit]}
          title={t(`premium.benefits.${benefit}.title`)}
          caption={t(`premium.benefits.${benefit}.caption`)}
        />
      ))}
    </RowGroup>
  );
}
