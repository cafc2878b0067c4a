import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { EditorDraft } from '@/lib/editor-draft';
import { useServices } from '@/providers/services-provider';
import { useToast } from '@/providers/toast-provider';
import { takeEditorDraft } from '@/services/editor-drafts';
import { logError } from '@/services/logging';

/** With shouldRestore, passes the values of the stored draft to onRestore, once. */
export function useRestoredDraft(
  shouldRestore: boolean,
  onRestore: (values: EditorDraft['values']) => void,
): void {
  const { t } = useTranslation();
  const { keyValueStore } = useServices();
  const showToast = useToast();

  const restoreDraft = useEffectEvent(async () => {
    try {
      const draft = await takeEditorDraft(keyValueStore);
      if (draft) onRestore(draft.values);
    } catch (error) {
      logError('takeEditorDraft', error);
      showToast({ kind: 'error', text: t('photos.draftRestoreFailed') });
    }
  });

  useEffect(() => {
    if (shouldRestore) void restoreDraft();
  }, [shouldRestore]);
}
