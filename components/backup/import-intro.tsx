import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { RowGroup } from '@/components/ui/row-group';
import { RowLayout } from '@/components/ui/row-layout';
import type { Appearance } from '@/constants/appearance';
import { getKeys } from '@/lib/object-keys';

const STEP_APPEARANCES = {
  preview: { icon: 'file-eye-outline', tone: 'blue' },
  replace: { icon: 'swap-horizontal', tone: 'amber' },
  free: { icon: 'gift-outline', tone: 'green' },
} satisfies Record<string, Appearance>;

export function ImportIntro(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="tray-arrow-down"
        tone="teal"
        title={t('backup.import.introTitle')}
        message={t('backup.import.intro')}
      />
      <RowGroup>
        {getKeys(STEP_APPEARANCES).map((step) => (
          <RowLayout
            key={step}
            appearance={STEP_APPEARANCES[step]}
            title={t(`backup.import.steps.${step}.title`)}
            caption={t(`backup.import.steps.${step}.caption`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
