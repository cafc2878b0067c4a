import type { ReactNode } from 'react';

import { Pill } from '@/components/ui/pill';
import type { CutTendency } from '@/constants/records';
import { useFormat } from '@/providers/format-provider';

export function CutPill({ cutTendency }: { cutTendency: CutTendency }): ReactNode {
  const { t } = useFormat();
  return (
    <Pill
      tone={cutTendency === 'trueToSize' ? 'green' : 'amber'}
      label={t(`brands.cuts.${cutTendency}`)}
    />
  );
}
