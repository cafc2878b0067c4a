import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormCard } from '@/components/form/form-card';
import { FormField } from '@/components/form/form-field';
import type { ScenarioFormControl } from '@/components/scenario-manager/scenario-form-control';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { RECORD_TYPE_APPEARANCES } from '@/constants/appearance';
import { ITEM_TYPES, STYLE_CATEGORIES, type RecordType } from '@/constants/records';

const GROUPS = [
  { name: 'brandRecords', recordTypes: ITEM_TYPES },
  { name: 'styleRecords', recordTypes: STYLE_CATEGORIES },
] as const;

export function RecordTypeField({ control }: { control: ScenarioFormControl }): ReactNode {
  const { t } = useTranslation();
  // The schema reports an empty selection on fieldKeys, and a record type also resolves it.
  const { field } = useController({ control, name: 'recordTypes', rules: { deps: ['fieldKeys'] } });
  const selectedTypes = field.value ?? [];

  function toggleType(recordType: RecordType): void {
    field.onChange(
      selectedTypes.includes(recordType)
        ? selectedTypes.filter((type) => type !== recordType)
        : [...selectedTypes, recordType],
    );
  }

  return (
    <FormCard>
      {GROUPS.map(({ name, recordTypes }) => (
        <FormField key={name} label={t(`scenarioManager.editor.${name}`)}>
          <ChipRow>
            {recordTypes.map((recordType) => (
              <Chip
                key={recordType}
                role="checkbox"
                icon={RECORD_TYPE_APPEARANCES[recordType].icon}
                label={t(`common.recordTypes.${recordType}`)}
                isSelected={selectedTypes.includes(recordType)}
                onPress={() => toggleType(recordType)}
              />
            ))}
          </ChipRow>
        </FormField>
      ))}
    </FormCard>
  );
}
