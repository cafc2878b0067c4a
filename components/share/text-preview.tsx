import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';

type TextPreviewProps = { text: string; isPhotoOmitted: boolean };

export function TextPreview({ text, isPhotoOmitted }: TextPreviewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <AppText>{text}</AppText>
      </Card>
      {isPhotoOmitted && (
        <Notice icon="image-outline" tone="blue" message={t('share.preview.photoOmitted')} />
      )}
    </>
  );
}
