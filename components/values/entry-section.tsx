import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { TextButton } from '@/components/ui/text-button';
import { AddRow } from '@/components/values/add-row';
import type { ForegroundColor } from '@/lib/theme-color';

type EntrySectionProps = PropsWithChildren<{
  title: string;
  titleColor?: ForegroundColor;
  /** What one entry is called, and an example of one. */
  entryName: string;
  example: string;
  isEmpty: boolean;
  onAdd: () => void;
}>;

/** A list that the user adds to: "Add" is its only row while it is empty, then in its heading. */
export function EntrySection({
  entryName,
  example,
  isEmpty,
  onAdd,
  children,
  ...titleProps
}: EntrySectionProps): ReactNode {
  const { t } = useTranslation();

  if (isEmpty) {
    return (
      <Section {...titleProps}>
        <RowGroup>
          <AddRow label={entryName} caption={example} onPress={onAdd} />
        </RowGroup>
      </Section>
    );
  }
  return (
    <Section
      {...titleProps}
      trailing={
        <TextButton
          icon="plus"
          label={t('common.add')}
          accessibilityLabel={t('common.addNamed', { name: entryName })}
          onPress={onAdd}
        />
      }
    >
      {children}
    </Section>
  );
}
