import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { AddRow } from '@/components/values/add-row';
import type { FieldKey } from '@/constants/fields';
import { useOpenEntry } from '@/hooks/use-open-entry';
import { getFieldTarget, listProfileFieldChoices } from '@/lib/field-targets';
import { hasFieldValue, type ProfileValues } from '@/lib/profile-values';
import type { Profile } from '@/lib/schemas/profile';
import { useFormat } from '@/providers/format-provider';

type MissingFieldsProps = { profile: Profile; values: ProfileValues; fieldKeys: FieldKey[] };

/** An "Add" row for each of a template's fields that has no value. */
export function MissingFields({ profile, values, fieldKeys }: MissingFieldsProps): ReactNode {
  const format = useFormat();
  const openEntry = useOpenEntry(profile.id);
  const choices = listProfileFieldChoices(profile.kind, values, format)
    .filter((choice) => choice.fieldKeys.some((key) => fieldKeys.includes(key)))
    .filter((choice) => !choice.fieldKeys.some((key) => hasFieldValue(key, values)));
  if (choices.length === 0) return null;

  return (
    <Section title={format.t('share.checklist.missingFields')}>
      <RowGroup>
        {choices.map(({ label, defaultKey }) => (
          <AddRow
            key={defaultKey}
            label={label}
            onPress={() => openEntry(getFieldTarget(defaultKey, values))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
