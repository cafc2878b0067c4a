import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { StepHeading } from '@/components/share/step-heading';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { useAction } from '@/hooks/use-action';
import { useGoBack } from '@/hooks/use-go-back';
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
  const goBack = useGoBack();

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
        <ButtonRow>
          <Button variant="secondary" label={t('common.back')} onPress={goBack} />
          <Button label={previewLabel} isDisabled={fieldCount === 0} onPress={requestPreview} />
        </ButtonRow>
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
