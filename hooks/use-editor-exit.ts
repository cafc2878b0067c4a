import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '@/hooks/use-go-back';
import { useSheets } from '@/providers/sheet-provider';

type EditorExit = {
  /** Leaves without asking, after a save or a deletion. */
  closeEditor: () => void;
  /** True from closeEditor until the screen unmounts, during which it can still be tapped. */
  isClosing: () => boolean;
};

/** Asks before a button, a gesture or Android's Back leaves an editor with unsaved changes. */
export function useEditorExit(hasChanges: boolean): EditorExit {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { confirm } = useSheets();
  const isClosingRef = useRef(false);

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
    if (isClosingRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirmDiscard().then((shouldDiscard) => {
      if (shouldDiscard) navigation.dispatch(data.action);
    });
  });

  return {
    closeEditor: () => {
      isClosingRef.current = true;
      goBack();
    },
    isClosing: () => isClosingRef.current,
  };
}
