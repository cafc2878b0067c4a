import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form/form-text-field';
import { SuggestionChips } from '@/components/form/suggestion-chips';
import type { StyleFormControl } from '@/components/style-records/style-form-control';
import { useStyleNames } from '@/hooks/use-style-records';
import { suggestNames } from '@/lib/name-suggestions';

type StyleNameFieldProps = {
  control: StyleFormControl;
  name: 'shop' | 'stylist';
  profileId: string;
};

/** A text field that suggests the names in the profile's earlier records. */
export function StyleNameField({ control, name, profileId }: StyleNameFieldProps): ReactNode {
  const { t } = useTranslation();
  const category = useWatch({ control, name: 'category' });
  const { data: earlierNames = [] } = useStyleNames({ profileId, column: name, category });

  return (
    <FormTextField
      control={control}
      name={name}
      label={t(`styling.fields.${name}`)}
      autoCapitalize="words"
      autoCorrect={false}
      renderSuggestions={(text, setText) => (
        <SuggestionChips
          icon="history"
          suggestions={suggestNames(earlierNames, text)}
          onSelect={setText}
        />
      )}
    />
  );
}
