import { getToday } from '@/lib/calendar-date';
import { quickStartSchema, type QuickStartInput } from '@/lib/schemas/quick-start';
import type { Database } from '@/services/database/tables';
import { writeMeasurements } from '@/services/measurements';
import { setSizingGroup } from '@/services/profiles';

export function saveQuickStart(
  db: Database,
  profileId: string,
  input: QuickStartInput,
): Promise<void> {
  const { sizingGroup, sizes } = quickStartSchema.parse(input);
  const measurements = Object.values(sizes).flatMap(({ fieldKey, value }) =>
    value === null ? [] : { fieldKey, value, sizingGroup, measuredAt: getToday() },
  );

  return db.transaction().execute(async (transaction) => {
    if (sizingGroup !== null) await setSizingGroup(transaction, profileId, sizingGroup);
    await writeMeasurements(transaction, profileId, measurements);
  });
}
