import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/pill';
import type { CutTendency } from '@/constants/records';

export function CutPill({ cutTendency }: { cutTendency: CutTendency }): ReactNode {
  const { t } = useTranslation();
  return (
    <Pill
      tone={cutTendency === 'trueToSize' ? 'green' : 'amber'}
      label={t(`brands.cuts.${cutTendency}`)}
    />
  );
}
