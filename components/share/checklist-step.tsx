import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { StepFooter } from '@/components/share/step-footer';
import { StepHeading } from '@/components/share/step-heading';
import { Button } from '@/components/ui/button';
import { useAction } from '@/hooks/use-action';
import type { ShareContent } from '@/lib/share/content';
import { useAuthorization } from '@/providers/authorization-provider';

type ChecklistStepProps = PropsWithChildren<{
  profileId: string;
  templateTitle: string;
  content: ShareContent;
  onPreview: () => void;
}>;

export function ChecklistStep({
  profileId,
  templateTitle,
  content: { fieldCount, isSensitive },
  onPreview,
  children,
}: ChecklistStepProps): ReactNode {
  const { t } = useTranslation();
  const { authorize } = useAuthorization();

  const requestPreview = useAction(async () => {
    if (!isSensitive || (await authorize())) onPreview();
  }, t('authentication.failed'));

  const previewLabel =
    fieldCount === 0
      ? t('share.checklist.previewNothing')
      : t('share.checklist.preview', { count: fieldCount });

  return (
    <Screen
      title={t('common.share')}
      profileId={profileId}
      footer={
        <StepFooter>
          <Button label={previewLabel} isDisabled={fieldCount === 0} onPress={requestPreview} />
        </StepFooter>
      }
    >
      <ScrollContent>
        <StepHeading
          step="checklist"
          title={t('share.checklist.heading')}
          caption={t('share.checklist.caption', { template: templateTitle })}
        />
        {children}
      </ScrollContent>
    </Screen>
  );
}
