import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/form/form-field';
import { Card } from '@/components/ui/card';
import { TextField } from '@/components/ui/text-field';
import { MAX_NAME_LENGTH } from '@/constants/limits';

type ConfirmWordFieldProps = {
  confirmWord: string;
  value: string;
  isEditable: boolean;
  onChangeText: (text: string) => void;
};

export function ConfirmWordField({
  confirmWord,
  value,
  isEditable,
  onChangeText,
}: ConfirmWordFieldProps): ReactNode {
  const { t } = useTranslation();
  const confirmLabel = t('settings.deleteAll.confirmLabel', { word: confirmWord });
  return (
    <Card>
      <FormField label={confirmLabel}>
        <TextField
          accessibilityLabel={confirmLabel}
          value={value}
          onChangeText={onChangeText}
          editable={isEditable}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
      </FormField>
    </Card>
  );
}
