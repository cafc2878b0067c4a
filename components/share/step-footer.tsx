import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useGoBack } from '@/hooks/use-go-back';

/** Back, then the step's own buttons. A compact layout leaves Back to the header. */
export function StepFooter({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isCompact = useCompactLayout();

  return (
    <ButtonRow>
      {!isCompact && <Button variant="secondary" label={t('common.back')} onPress={goBack} />}
      {children}
    </ButtonRow>
  );
}
