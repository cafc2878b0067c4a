import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import type { SelectionChanges } from '@/lib/share/share-item';

export const SHARE_STEPS = ['template', 'checklist', 'preview'] as const;
export type ShareStep = (typeof SHARE_STEPS)[number];

/** The Back buttons and Android's Back dispatch GO_BACK; the iOS swipe dispatches POP. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

type ShareSteps = {
  step: ShareStep;
  templateId: string | null;
  changes: SelectionChanges;
  /** Opens the checklist. Choosing another template than before resets the selection. */
  chooseTemplate: (templateId: string) => void;
  selectItem: (itemId: string, isSelected: boolean) => void;
  showPreview: () => void;
};

/** The state of the Share builder. Going back leaves the screen only from the first step. */
export function useShareSteps(): ShareSteps {
  const navigation = useNavigation();
  const [step, setStep] = useState<ShareStep>('template');
  const [templateId, setTemplateId] = useState<string | null>(null);
  const [changes, setChanges] = useState<SelectionChanges>({});

  usePreventRemove(step !== 'template', ({ data }) => {
    if (BACK_ACTION_TYPES.includes(data.action.type)) {
      setStep(step === 'preview' ? 'checklist' : 'template');
    } else {
      navigation.dispatch(data.action);
    }
  });

  return {
    step,
    templateId,
    changes,
    chooseTemplate: (chosenId) => {
      if (chosenId !== templateId) setChanges({});
      setTemplateId(chosenId);
      setStep('checklist');
    },
    selectItem: (itemId, isSelected) =>
      setChanges((previous) => ({ ...previous, [itemId]: isSelected })),
    showPreview: () => setStep('preview'),
  };
}
