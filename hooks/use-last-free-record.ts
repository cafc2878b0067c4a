import { FREE_RECORD_LIMIT } from '@/constants/limits';
import { useLimitSheet } from '@/hooks/use-limit-sheet';
import { useSubscription } from '@/providers/app-data-provider';
import type { LimitedTable } from '@/services/entitlements';

/**
 * Returns the editor's onSaved callback, which shows the limit sheet, when creating a record
 * would use the last free one. Otherwise returns undefined.
 */
export function useLastFreeRecord(
  table: LimitedTable,
  isNewRecord: boolean,
): (() => void) | undefined {
  const { isPremium, recordCounts } = useSubscription();
  const showLimitSheet = useLimitSheet();
  const isLastFreeRecord =
    isNewRecord && !isPremium && recordCounts[table] === FREE_RECORD_LIMIT - 1;
  return isLastFreeRecord ? () => void showLimitSheet(table, 'reached') : undefined;
}
