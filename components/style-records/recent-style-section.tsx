import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StyleRecordRow } from '@/components/style-records/style-record-row';
import { ErrorState } from '@/components/ui/error-state';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { TextButton } from '@/components/ui/text-button';
import { AddRow } from '@/components/values/add-row';
import type { StyleCategory } from '@/constants/records';
import { useNewStyleRecord } from '@/hooks/use-new-style-record';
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
  const addRecord = (): void => openNewRecord({ category: categories[0] });

  function showMoreRows(): void {
    setRowCount(rowCount + ROW_COUNT_STEP);
    if (rowCount + ROW_COUNT_STEP > records.length) query.loadNextPage();
  }

  return (
    <Section
      title={t(`styling.recent.${subject}.title`)}
      trailing={
        records.length > 0 && (
          <TextButton
            icon="plus"
            label={t('common.add')}
            accessibilityLabel={t('common.addNamed', { name: t(`styling.recent.${subject}.name`) })}
            onPress={addRecord}
          />
        )
      }
    >
      <RowGroup>
        {records.length === 0 && (
          <AddRow
            label={t(`styling.recent.${subject}.name`)}
            caption={t('styling.recent.addCaption')}
            onPress={addRecord}
          />
        )}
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
    </Section>
  );
}
