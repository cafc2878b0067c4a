import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { useAction } from '@/hooks/use-action';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { buildWidgetContent } from '@/lib/widget-content';
import { useAuthorization } from '@/providers/authorization-provider';
import { useFormat } from '@/providers/format-provider';
import { useToast } from '@/providers/toast-provider';
import { deleteAllData, type DeletionStep } from '@/services/delete-all';

type DeleteAll = {
  isDeleting: boolean;
  /** The steps of the last attempt that left data behind. */
  incompleteSteps: DeletionStep[];
  confirmDeletion: () => void;
};

/** For the DeleteAll screen, which stays open after an incomplete deletion. */
export function useDeleteAll(): DeleteAll {
  const format = useFormat();
  const { t } = format;
  const navigation = useNavigation();
  const { key } = useRoute();
  const { authorize } = useAuthorization();
  const showToast = useToast();
  const [isDeleting, setIsDeleting] = useState(false);
  const [incompleteSteps, setIncompleteSteps] = useState<DeletionStep[]>([]);
  const deleteAll = useServiceMutation((services) =>
    deleteAllData(services, buildWidgetContent([], {}, format)),
  );

  // A Tabs route without a key is mounted afresh, which drops the search text and refreshes
  // the entitlement.
  function showOutcome(steps: DeletionStep[]): void {
    if (steps.length === 0) {
      navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
      showToast({ kind: 'success', text: t('settings.deleteAll.done') });
    } else {
      setIncompleteSteps(steps);
      navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'DeleteAll', key }] });
      AccessibilityInfo.announceForAccessibility(t('settings.deleteAll.incompleteTitle'));
    }
  }

  const confirmDeletion = useAction(async () => {
    Keyboard.dismiss();
    if (!(await authorize())) return;
    setIsDeleting(true);
    showOutcome(await deleteAll().finally(() => setIsDeleting(false)));
  }, t('errors.deleteFailed'));

  return { isDeleting, incompleteSteps, confirmDeletion };
}
