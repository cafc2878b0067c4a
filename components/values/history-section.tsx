import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/error-state';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { TextButton } from '@/components/ui/text-button';
import type { PagedQuery } from '@/hooks/use-service-query';

/** children go between the heading and the rows. */
type HistorySectionProps<Item> = PropsWithChildren<{
  query: PagedQuery<Item>;
  /** The returned element needs a key. */
  renderRow: (item: Item) => ReactNode;
  trailing?: ReactNode;
}>;

export function HistorySection<Item>({
  query,
  renderRow,
  trailing,
  children,
}: HistorySectionProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { data: items = [], isError, refetch, hasNextPage, loadNextPage } = query;

  if (isError) return <ErrorState onRetry={() => void refetch()} />;
  if (items.length === 0) return null;

  return (
    <Section title={t('common.history')} trailing={trailing}>
      {children}
      <RowGroup>{items.map(renderRow)}</RowGroup>
      {hasNextPage && <TextButton label={t('measurements.showEarlier')} onPress={loadNextPage} />}
    </Section>
  );
}
