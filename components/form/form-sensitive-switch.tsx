import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ControlledFieldProps } from '@/components/form/controlled-field';
import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';

export function FormSensitiveSwitch<Values extends FieldValues, Output>({
  control,
  name,
}: ControlledFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  return (
    <RowGroup>
      <SwitchRow
        appearance={{ icon: 'eye-off-outline', tone: 'green' }}
        title={t('editor.sensitive')}
        caption={t('editor.sensitiveCaption')}
        isOn={field.value === true}
        onChange={field.onChange}
      />
    </RowGroup>
  );
}
