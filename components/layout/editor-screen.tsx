import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormContent } from '@/components/layout/form-content';
import { Screen } from '@/components/layout/screen';
import { SensitiveGate } from '@/components/layout/sensitive-gate';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { TextButton } from '@/components/ui/text-button';
import { useAction } from '@/hooks/use-action';
import { useEditorExit } from '@/hooks/use-editor-exit';
import { useGoBack } from '@/hooks/use-go-back';
import { useLargeText } from '@/hooks/use-large-text';
import { useSheets } from '@/providers/sheet-provider';
import { useToast } from '@/providers/toast-provider';

export type Deletion = {
  label: string;
  /** The question and what goes, for the confirmation sheet. */
  title: string;
  message: string;
  onDelete: () => Promise<unknown>;
};

/** false keeps the editor open. A string is the saved record's id. */
type SaveResult = false | string | void;

type EditorScreenProps<Input extends FieldValues, Output> = PropsWithChildren<{
  title: string;
  profileId?: string;
  form: UseFormReturn<Input, unknown, Output>;
  /** A rejection keeps the editor open, and is reported. */
  onSave: (values: Output) => Promise<SaveResult>;
  /** Runs after a save has closed the editor. */
  onSaved?: () => void;
  onInvalid?: (invalidNames: string[]) => void;
  deletion?: Deletion;
  /** Whether the stored value was sensitive when the editor opened. */
  isSensitive?: boolean;
}>;

/** What every editor shares: Cancel and Save, the discard question, deletion, and failures. */
export function EditorScreen<Input extends FieldValues, Output>({
  title,
  profileId,
  form,
  onSave,
  onSaved,
  onInvalid,
  deletion,
  isSensitive = false,
  children,
}: EditorScreenProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const { confirm } = useSheets();
  const showToast = useToast();
  const goBack = useGoBack();
  const areButtonsStacked = useLargeText();
  const { isDirty } = useFormState({ control: form.control });
  const { isEditable, writeAndClose } = useEditorExit(isDirty);
  const [isGated] = useState(isSensitive);

  async function saveValues(values: Output): Promise<void> {
    if (!(await writeAndClose(() => onSave(values)))) return;
    showToast({ kind: 'success', text: t('editor.saved') });
    onSaved?.();
  }

  function showInvalidFields(errors: object): void {
    showToast({ kind: 'error', text: t('editor.invalid'), isBrief: true });
    onInvalid?.(Object.keys(errors));
  }

  const submitForm = useAction(() => form.handleSubmit(saveValues, showInvalidFields)());

  const confirmDeletion = useAction(async ({ onDelete, label, ...question }: Deletion) => {
    if (!(await confirm({ ...question, confirmLabel: t('common.delete'), isDestructive: true })))
      return;
    if (await writeAndClose(onDelete)) showToast({ kind: 'success', text: t('editor.deleted') });
  }, t('errors.deleteFailed'));

  return (
    <Screen title={title} profileId={profileId} isForm>
      <SensitiveGate isSensitive={isGated}>
        {/* A screen that is opened during a write would take the focus that closing needs. */}
        <View collapsable={false} style={[styles.form, !isEditable && styles.disabled]}>
          <FormContent
            footer={
              <ButtonRow>
                {/* Stacked, two buttons would crowd the keyboard; the header's Back cancels too. */}
                {!areButtonsStacked && (
                  <Button variant="secondary" label={t('common.cancel')} onPress={goBack} />
                )}
                <Button label={t('common.save')} onPress={submitForm} />
              </ButtonRow>
            }
          >
            {children}
            {deletion && (
              <TextButton
                icon="trash-can-outline"
                color="red"
                label={deletion.label}
                onPress={() => confirmDeletion(deletion)}
              />
            )}
          </FormContent>
        </View>
      </SensitiveGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  disabled: { pointerEvents: 'none' },
});
