import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollContent } from '@/components/layout/scroll-content';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { EmptyState } from '@/components/ui/empty-state';
import { Section } from '@/components/ui/section';
import type { FieldKey } from '@/constants/fields';
import type { ProfileKind } from '@/constants/records';
import { isFieldApplicable } from '@/lib/fields';
import { getFieldAppearance } from '@/lib/format/entry-summaries';
import { getValueLabel } from '@/lib/format/labels';

/** A field's label always has a result: its value, or the offer to add one. */
const SUGGESTED_FIELD_KEYS: FieldKey[] = [
  'shoeSizeEu',
  'waist',
  'harnessSize',
  'allergyPreference',
  'drinkPreference',
  'docExpiry',
];

type SearchIntroductionProps = { profileKind: ProfileKind; onSelect: (query: string) => void };

export function SearchIntroduction({ profileKind, onSelect }: SearchIntroductionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        icon="magnify"
        tone="orange"
        title={t('search.firstUse.title')}
        message={t('search.firstUse.message')}
      />
      <Section title={t('search.firstUse.suggestions')}>
        <ChipRow>
          {SUGGESTED_FIELD_KEYS.filter((key) => isFieldApplicable(key, profileKind)).map((key) => (
            <Chip
              key={key}
              icon={getFieldAppearance(key).icon}
              label={getValueLabel(key, t)}
              onPress={() => onSelect(getValueLabel(key, t))}
            />
          ))}
        </ChipRow>
      </Section>
    </ScrollContent>
  );
}
