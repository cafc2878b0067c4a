import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { CheckboxRow } from '@/components/ui/checkbox-row';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { getItemSection, type ChecklistSection } from '@/lib/share/checklist';
import { isItemSelected, type SelectionChanges, type ShareItem } from '@/lib/share/share-item';

type ChecklistSectionsProps = {
  items: ShareItem[];
  changes: SelectionChanges;
  onSelect: (itemId: string, isSelected: boolean) => void;
};

export function ChecklistSections({ items, changes, onSelect }: ChecklistSectionsProps): ReactNode {
  const { t } = useTranslation();

  function renderRows(section: ChecklistSection): ReactNode {
    const sectionItems = items.filter((item) => getItemSection(item) === section);
    if (sectionItems.length === 0) return null;
    return (
      <RowGroup>
        {sectionItems.map((item) => (
          <CheckboxRow
            key={item.id}
            title={item.label}
            {...getRowTexts(item)}
            isSelected={isItemSelected(item, changes)}
            onChange={(isSelected) => onSelect(item.id, isSelected)}
          />
        ))}
      </RowGroup>
    );
  }

  const estimatedRows = renderRows('estimated');
  const brandRows = renderRows('brands');
  const sensitiveRows = renderRows('sensitive');

  return (
    <>
      {renderRows('recorded')}
      {estimatedRows && (
        <Section title={t('estimates.title')} titleColor="violet">
          {estimatedRows}
        </Section>
      )}
      {brandRows && (
        <Section
          title={t('share.content.brandSizes')}
          trailing={<AppText variant="caption">{t('share.checklist.brandsCaption')}</AppText>}
        >
          {brandRows}
        </Section>
      )}
      {sensitiveRows && (
        <Section title={t('share.checklist.sensitive')}>
          <Notice icon="shield-alert-outline" tone="amber" message={t('share.checklist.warning')} />
          {sensitiveRows}
        </Section>
      )}
    </>
  );
}

/** Estimates and prescriptions are too long for the end of the row, so they go under the label. */
function getRowTexts({ caption, text, maskedText, layout }: ShareItem): {
  caption?: string;
  value?: string;
} {
  if (maskedText !== undefined) return { caption, value: maskedText };
  if (layout.kind === 'estimate' || layout.kind === 'table') return { caption: text };
  return layout.kind === 'photo' ? { caption } : { caption, value: text };
}
