import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ControlledFieldProps } from '@/components/form/controlled-field';
import { FormField } from '@/components/form/form-field';
import { CheckboxRow } from '@/components/ui/checkbox-row';
import { ExpandableCard } from '@/components/ui/expandable-card';
import { FIELD_CATEGORIES, type FieldCategory, type FieldKey } from '@/constants/fields';
import { listFieldChoices, type FieldChoice } from '@/lib/field-choices';
import { joinList } from '@/lib/format/text';
import { fieldKeysSchema } from '@/lib/schemas/scenario';

/**
 * Picks catalogue fields, one category at a time. The form field holds an array of field keys.
 * A FormErrorNotice above the checklist shows its error.
 */
export function FormFieldChecklist<Values extends FieldValues, Output>(
  props: ControlledFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  const { field } = useController(props);
  const [expandedCategory, setExpandedCategory] = useState<FieldCategory | null>(null);
  const selectedKeys: FieldKey[] = fieldKeysSchema.parse(field.value);

  const isSelected = ({ fieldKeys }: FieldChoice): boolean =>
    fieldKeys.some((key) => selectedKeys.includes(key));

  function selectChoice({ fieldKeys }: FieldChoice, shouldSelect: boolean): void {
    const otherKeys = selectedKeys.filter((key) => !fieldKeys.includes(key));
    field.onChange(shouldSelect ? [...otherKeys, ...fieldKeys] : otherKeys);
  }

  return (
    <FormField>
      {FIELD_CATEGORIES.map((category) => {
        const choices = listFieldChoices(category, t);
        const selectedLabels = choices.filter(isSelected).map(({ label }) => label);
        return (
          <ExpandableCard
            key={category}
            title={t(`fields.categories.${category}`)}
            caption={joinList(selectedLabels, t)}
            isExpanded={category === expandedCategory}
            onToggle={() => setExpandedCategory(category === expandedCategory ? null : category)}
          >
            <View>
              {choices.map((choice) => (
                <CheckboxRow
                  key={choice.label}
                  title={choice.label}
                  isSelected={isSelected(choice)}
                  onChange={(shouldSelect) => selectChoice(choice, shouldSelect)}
                />
              ))}
            </View>
          </ExpandableCard>
        );
      })}
    </FormField>
  );
}
