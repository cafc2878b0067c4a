import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StepFooter } from '@/components/share/step-footer';
import { Button } from '@/components/ui/button';

type PreviewFooterProps = {
  isDisabled: boolean;
  onShare: () => void;
  /** Omitted for the image card, which has no Copy button. */
  onCopy?: () => void;
};

export function PreviewFooter({ isDisabled, onShare, onCopy }: PreviewFooterProps): ReactNode {
  const { t } = useTranslation();

  return (
    <StepFooter>
      {onCopy && (
        <Button
          variant="secondary"
          icon="content-copy"
          label={t('common.copy')}
          isDisabled={isDisabled}
          onPress={onCopy}
        />
      )}
      <Button
        icon="export-variant"
        label={t('common.share')}
        isDisabled={isDisabled}
        onPress={onShare}
      />
    </StepFooter>
  );
}
