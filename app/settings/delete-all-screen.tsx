import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { RouteProps } from '@/app/routes';
import { FormField } from '@/components/form/form-field';
import { FormContent } from '@/components/layout/form-content';
import { Screen } from '@/components/layout/screen';
import { DeletionWarning } from '@/components/settings/deletion-warning';
import { RemainingDataCard } from '@/components/settings/remaining-data-card';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useAction } from '@/hooks/use-action';
import { useDeleteAll } from '@/hooks/use-delete-all';
import { matchesConfirmWord } from '@/lib/confirm-word';
import { useAppData } from '@/providers/app-data-provider';
import { useAuthorization } from '@/providers/authorization-provider';
import { useToast } from '@/providers/toast-provider';
import type { DeletionStep } from '@/services/delete-all';

export function DeleteAllScreen({ navigation, route }: RouteProps<'DeleteAll'>): ReactNode {
  const { t } = useTranslation();
  const { isPremium } = useAppData().subscription;
  const { authorize } = useAuthorization();
  const showToast = useToast();
  const deleteAll = useDeleteAll();
  const [text, setText] = useState('');
  const [isDeleting, setIsDeleting] = useState(false);
  const [incompleteSteps, setIncompleteSteps] = useState<DeletionStep[]>([]);
  const isIncomplete = incompleteSteps.length > 0;
  const confirmWord = t('settings.deleteAll.confirmWord');
  const confirmLabel = t('settings.deleteAll.confirmLabel', { word: confirmWord });

  // A Tabs route without a key is mounted afresh, which drops the search text and refreshes
  // the entitlement.
  function showOutcome(steps: DeletionStep[]): void {
    if (steps.length === 0) {
      navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
      showToast({ kind: 'success', text: t('settings.deleteAll.done') });
    } else {
      setIncompleteSteps(steps);
      navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, route] });
      showToast({ kind: 'error', text: t('settings.deleteAll.incompleteTitle') });
    }
  }

  const confirmDeletion = useAction(async () => {
    Keyboard.dismiss();
    if (!(await authorize())) return;
    setIsDeleting(true);
    showOutcome(await deleteAll().finally(() => setIsDeleting(false)));
  }, t('errors.deleteFailed'));

  return (
    <Screen title={t('settings.deleteAll.title')} isForm>
      <FormContent
        footer={
          <Button
            variant="destructive"
            icon="trash-can-outline"
            label={t(isIncomplete ? 'settings.deleteAll.tryAgain' : 'settings.deleteAll.action')}
            isDisabled={!matchesConfirmWord(text, confirmWord)}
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
            <Card>
              <FormField label={confirmLabel}>
                <TextField
                  accessibilityLabel={confirmLabel}
                  value={text}
                  onChangeText={setText}
                  editable={!isDeleting}
                  maxLength={MAX_NAME_LENGTH}
                  autoCapitalize="characters"
                  autoCorrect={false}
                  returnKeyType="done"
                />
              </FormField>
            </Card>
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
