import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '@/hooks/use-go-back';
import { useSheets } from '@/providers/sheet-provider';

/** 'closing' lasts until the screen unmounts. */
type EditorStatus = 'editing' | 'writing' | 'closing';

type EditorExit = {
  /** False from the start of a write until it fails. */
  isEditable: boolean;
  /**
   * Runs a save or a deletion, then leaves without asking, unless write rejects or resolves to
   * false. Resolves to whether the editor closed.
   */
  writeAndClose: (write: () => Promise<unknown>) => Promise<boolean>;
};

/** Asks before a button, a gesture or Android's Back leaves an editor with unsaved changes. */
export function useEditorExit(hasChanges: boolean): EditorExit {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { confirm } = useSheets();
  const statusRef = useRef<EditorStatus>('editing');
  const [isEditable, setIsEditable] = useState(true);

  function setStatus(status: EditorStatus): void {
    statusRef.current = status;
    setIsEditable(status === 'editing');
  }

  async function confirmDiscard(): Promise<boolean> {
    return confirm({
      title: t('editor.discardTitle'),
      message: t('editor.discardMessage'),
      confirmLabel: t('editor.discard'),
      cancelLabel: t('editor.keepEditing'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasChanges, ({ data }) => {
    // The write closes the editor, which would leave the question open over the previous screen.
    if (statusRef.current === 'writing') return;
    if (statusRef.current === 'closing') {
      navigation.dispatch(data.action);
      return;
    }
    void confirmDiscard().then((shouldDiscard) => {
      if (shouldDiscard) navigation.dispatch(data.action);
    });
  });

  async function writeAndClose(write: () => Promise<unknown>): Promise<boolean> {
    if (statusRef.current !== 'editing') return false;
    setStatus('writing');
    const result = await write().catch((error: unknown) => {
      setStatus('editing');
      throw error;
    });
    const isWritten = result !== false;
    setStatus(isWritten ? 'closing' : 'editing');
    if (isWritten) goBack();
    return isWritten;
  }

  return { isEditable, writeAndClose };
}
