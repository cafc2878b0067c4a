import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/pill';

export function PremiumPill(): ReactNode {
  const { t } = useTranslation();
  return <Pill label={t('common.premium')} tone="amber" icon="crown-outline" />;
}
