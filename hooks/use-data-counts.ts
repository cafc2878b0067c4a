import type { UseQueryResult } from '@tanstack/react-query';

import { useServiceQuery } from '@/hooks/use-service-query';
import type { DataCounts } from '@/lib/backup/backup-counts';
import { countUserData } from '@/services/backup/count-user-data';

export function useDataCounts(): UseQueryResult<DataCounts> {
  return useServiceQuery(['backupCounts'], ({ db }) => countUserData(db));
}
