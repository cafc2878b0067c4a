import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormContent } from '@/components/layout/form-content';
import { Screen } from '@/components/layout/screen';
import { ConfirmWordField } from '@/components/settings/confirm-word-field';
import { DeletionWarning } from '@/components/settings/deletion-warning';
import { RemainingDataCard } from '@/components/settings/remaining-data-card';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useDeleteAll } from '@/hooks/use-delete-all';
import { matchesConfirmWord } from '@/lib/confirm-word';
import { useSubscription } from '@/providers/app-data-provider';

export function DeleteAllScreen(): ReactNode {
  const { t } = useTranslation();
  const { isPremium } = useSubscription();
  const [text, setText] = useState('');
  const { isDeleting, incompleteSteps, confirmDeletion } = useDeleteAll();
  const isIncomplete = incompleteSteps.length > 0;
  const confirmWord = t('settings.deleteAll.confirmWord');

  return (
    <Screen title={t('settings.deleteAll.title')} isForm>
      <FormContent
        footer={
          <Button
            variant="destructive"
            icon="trash-can-outline"
            label={t(isIncomplete ? 'common.retry' : 'settings.deleteAll.action')}
            isDisabled={!isIncomplete && !matchesConfirmWord(text, confirmWord)}
            isBusy={isDeleting}
            onPress={confirmDeletion}
          />
        }
      >
        {isIncomplete ? (
          <RemainingDataCard steps={incompleteSteps} />
        ) : (
          <>
            <DeletionWarning />
            <ConfirmWordField
              confirmWord={confirmWord}
              value={text}
              isEditable={!isDeleting}
              onChangeText={setText}
            />
          </>
        )}
        {isPremium && (
          <Notice
            icon="crown-outline"
            tone="amber"
            message={t('settings.deleteAll.subscriptionNote')}
          />
        )}
      </FormContent>
    </Screen>
  );
}
