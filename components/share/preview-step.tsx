import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { SensitiveGate } from '@/components/layout/sensitive-gate';
import { CardPreview } from '@/components/share/card-preview';
import { MediumControl, type ShareMedium } from '@/components/share/medium-control';
import { PreviewFooter } from '@/components/share/preview-footer';
import { StepHeading } from '@/components/share/step-heading';
import { TextPreview } from '@/components/share/text-preview';
import { useCopy } from '@/hooks/use-copy';
import { usePremiumGate } from '@/hooks/use-premium-gate';
import { useShareActions } from '@/hooks/use-share-actions';
import type { ShareContent } from '@/lib/share/content';
import { formatShareText } from '@/lib/share/text';
import { useSubscription } from '@/providers/app-data-provider';
import { useAuthorization } from '@/providers/authorization-provider';

type PreviewStepProps = {
  profileId: string;
  content: ShareContent;
  /** It takes effect with Premium, so that a purchase returns to the image card. */
  requestedMedium: ShareMedium;
  onRequestMedium: (medium: ShareMedium) => void;
};

export function PreviewStep({
  profileId,
  content,
  requestedMedium,
  onRequestMedium,
}: PreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const { isPremium } = useSubscription();
  const { isAuthorized } = useAuthorization();
  const requirePremium = usePremiumGate();
  const copyText = useCopy();
  const { shareText, shareImage } = useShareActions(() => onRequestMedium('text'));
  const cardRef = useRef<View>(null);
  const [isCardReady, setIsCardReady] = useState(false);

  const medium = isPremium ? requestedMedium : 'text';
  const text = formatShareText(content, t);

  function selectMedium(selectedMedium: ShareMedium): void {
    onRequestMedium(selectedMedium);
    if (selectedMedium === 'image') requirePremium('imageCards');
  }

  function shareCard(): void {
    if (cardRef.current) shareImage(cardRef.current, content.imageFileName);
  }

  const footer =
    medium === 'text' ? (
      <PreviewFooter
        isDisabled={content.isSensitive && !isAuthorized}
        onCopy={() => copyText(text, content.isSensitive)}
        onShare={() => shareText(text)}
      />
    ) : (
      <PreviewFooter isDisabled={!isCardReady} onShare={shareCard} />
    );

  return (
    <Screen title={t('common.share')} profileId={profileId} footer={footer}>
      <SensitiveGate isSensitive={content.isSensitive}>
        <ScrollContent>
          <StepHeading step="preview" title={t('share.preview.heading')} />
          <MediumControl medium={medium} isPremium={isPremium} onSelect={selectMedium} />
          {medium === 'text' ? (
            <TextPreview text={text} isPhotoOmitted={content.photoName !== null} />
          ) : (
            <CardPreview cardRef={cardRef} content={content} onReadyChange={setIsCardReady} />
          )}
        </ScrollContent>
      </SensitiveGate>
    </Screen>
  );
}
