import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useGoBack } from '@/hooks/use-go-back';

type PreviewFooterProps = {
  isDisabled: boolean;
  onShare: () => void;
  /** Omitted for the image card, which has no Copy button. */
  onCopy?: () => void;
};

export function PreviewFooter({ isDisabled, onShare, onCopy }: PreviewFooterProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isCompact = useCompactLayout();

  return (
    <ButtonRow>
      {/* Three buttons do not fit a compact layout, and the header also has Back. */}
      {!(onCopy && isCompact) && (
        <Button variant="secondary" label={t('common.back')} onPress={goBack} />
      )}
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
    </ButtonRow>
  );
}
