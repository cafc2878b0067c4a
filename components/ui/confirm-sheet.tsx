import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { IconTile } from '@/components/ui/icon-tile';
import { SheetHeading } from '@/components/ui/sheet-heading';
import type { Appearance } from '@/constants/appearance';

export type ConfirmOptions = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  appearance?: Appearance;
};

type ConfirmSheetProps = ConfirmOptions & { onAnswer: (isConfirmed: boolean) => void };

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  appearance,
  onAnswer,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {appearance && <IconTile {...appearance} isLarge />}
      <SheetHeading title={title} message={message} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          onPress={() => onAnswer(false)}
        />
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          onPress={() => onAnswer(true)}
        />
      </ButtonRow>
    </>
  );
}
