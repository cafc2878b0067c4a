import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StyleRecordRow } from '@/components/style-records/style-record-row';
import { ErrorState } from '@/components/ui/error-state';
import { RowGroup } from '@/components/ui/row-group';
import { TextButton } from '@/components/ui/text-button';
import { EntrySection } from '@/components/values/entry-section';
import type { StyleCategory } from '@/constants/records';
import { useNewStyleRecord } from '@/hooks/use-new-record';
import { useStyleRecords } from '@/hooks/use-style-records';

const INITIAL_ROW_COUNT = 2;
const ROW_COUNT_STEP = 10;

type RecentStyleSectionProps = { profileId: string; categories: StyleCategory[] };

/** The latest styling records, as one section of a longer page. */
export function RecentStyleSection({ profileId, categories }: RecentStyleSectionProps): ReactNode {
  const { t } = useTranslation();
  const query = useStyleRecords({ profileId, categories });
  const openNewRecord = useNewStyleRecord(profileId);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  if (query.isError) return <ErrorState onRetry={() => void query.refetch()} />;
  if (query.data === undefined) return null;

  const records = query.data;
  const subject = categories.every((category) => category === 'outfit') ? 'outfit' : 'look';

  function showMoreRows(): void {
    setRowCount(rowCount + ROW_COUNT_STEP);
    if (rowCount + ROW_COUNT_STEP > records.length) query.loadNextPage();
  }

  return (
    <EntrySection
      title={t(`styling.recent.${subject}.title`)}
      entryName={t(`styling.recent.${subject}.name`)}
      example={t('styling.recent.addCaption')}
      isEmpty={records.length === 0}
      onAdd={() => openNewRecord({ category: categories[0] })}
    >
      <RowGroup>
        {records.slice(0, rowCount).map((record) => (
          <StyleRecordRow key={record.id} record={record} />
        ))}
        {(records.length > rowCount || query.hasNextPage) && (
          <TextButton
            icon="chevron-down"
            label={t('styling.recent.showMore')}
            onPress={showMoreRows}
          />
        )}
      </RowGroup>
    </EntrySection>
  );
}
