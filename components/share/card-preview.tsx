import { useEffect, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type View } from 'react-native';

import { ShareCard } from '@/components/share/share-card';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { MAX_CARD_HEIGHT } from '@/constants/share-templates';
import type { ShareContent } from '@/lib/share/content';
import { ThemeProvider } from '@/providers/theme-provider';

type CardPreviewProps = {
  cardRef: Ref<View>;
  content: ShareContent;
  /** The card can be captured while it is mounted, within the height limit, with its photo. */
  onReadyChange: (isReady: boolean) => void;
};

export function CardPreview({ cardRef, content, onReadyChange }: CardPreviewProps): ReactNode {
  const { t } = useTranslation();
  const [isPhotoPending, setIsPhotoPending] = useState(content.photoName !== null);
  const [isTooTall, setIsTooTall] = useState(false);
  const isReady = !isPhotoPending && !isTooTall;

  useEffect(() => {
    onReadyChange(isReady);
    return () => onReadyChange(false);
  }, [isReady, onReadyChange]);

  return (
    <>
      {isTooTall && (
        <Notice icon="arrow-expand-vertical" tone="amber" message={t('share.preview.tooTall')} />
      )}
      <ThemeProvider scheme="light">
        <Card style={styles.frame}>
          <ShareCard
            ref={cardRef}
            content={content}
            onLayout={({ nativeEvent }) =>
              setIsTooTall(nativeEvent.layout.height > MAX_CARD_HEIGHT)
            }
            onPhotoLoadEnd={() => setIsPhotoPending(false)}
          />
        </Card>
      </ThemeProvider>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 0, overflow: 'hidden' },
});
