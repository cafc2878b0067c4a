import { sql, type RawBuilder, type Selectable, type SqlBool } from 'kysely';

import type { LensType } from '@/constants/records';
import { isFieldApplicable, isOpticalKey, MEASUREMENT_KEYS } from '@/lib/fields';
import { getLensType } from '@/lib/optical';
import type { Measurement } from '@/lib/schemas/measurement';
import type { Profile } from '@/lib/schemas/profile';
import type { TimelineEntry } from '@/lib/timeline/entries';
import { PAGE_QUERY_LIMIT } from '@/services/database/pages';
import type { Database, Tables } from '@/services/database/tables';
import { toMeasurement } from '@/services/measurement-rows';

export type TimelineRow = { sortKey: string; entry: TimelineEntry };

type MeasurementRow = Selectable<Tables['measurements']>;
type MeasurementUpdateRow = MeasurementRow & {
  previousValue: number | string | null;
  previousUnit: MeasurementRow['unit'];
  previousSizingGroup: MeasurementRow['sizingGroup'];
};

const OPTICAL_KEYS = MEASUREMENT_KEYS.filter(isOpticalKey);

/** Newest first. The values of one lens type on one day are a single row. */
export async function listMeasurementRows(
  db: Database,
  profile: Profile,
  cursor: string,
): Promise<TimelineRow[]> {
  const rows = await selectUpdates(db, profile, cursor);
  const opticalRows = await db
    .selectFrom('measurements')
    .selectAll()
    .where('profileId', '=', profile.id)
    .where('fieldKey', 'in', OPTICAL_KEYS)
    .where(
      'measuredAt',
      'in',
      rows.filter(({ fieldKey }) => isOpticalKey(fieldKey)).map(({ measuredAt }) => measuredAt),
    )
    .execute();

  const opticalValues = opticalRows.map(toMeasurement);
  return rows.map((row) => ({ sortKey: row.sortKey, entry: toEntry(row, opticalValues) }));
}

async function selectUpdates(
  db: Database,
  { id: profileId, kind }: Profile,
  cursor: string,
): Promise<MeasurementUpdateRow[]> {
  const excludedKeys = MEASUREMENT_KEYS.filter((key) => !isFieldApplicable(key, kind));
  const { rows } = await sql<MeasurementUpdateRow>`
    select measurement.*,
      coalesce(previous.numberValue, previous.textValue) as previousValue,
      previous.unit as previousUnit,
      previous.sizingGroup as previousSizingGroup
    from measurements as measurement
    left join measurements as previous on previous.rowid = (
      select rowid from measurements
      where profileId = measurement.profileId and fieldKey = measurement.fieldKey
        and measuredAt < measurement.measuredAt
      order by measuredAt desc limit 1
    )
    where measurement.profileId = ${profileId} and measurement.sortKey < ${cursor}
      and measurement.fieldKey not in (${sql.join(excludedKeys)})
      and not ${hasLaterValueOnSameDay('glasses')}
      and not ${hasLaterValueOnSameDay('contacts')}
    order by measurement.sortKey desc limit ${PAGE_QUERY_LIMIT}`.execute(db);
  return rows;
}

/**
 * Only the last row of a prescription is selected, so that a page never ends inside one.
 * The unary plus stops SQLite from scanning every later row through measurementsByDate.
 */
function hasLaterValueOnSameDay(lensType: LensType): RawBuilder<SqlBool> {
  const fieldKeys = sql.join(OPTICAL_KEYS.filter((key) => getLensType(key) === lensType));
  return sql`(measurement.fieldKey in (${fieldKeys}) and exists (
    select 1 from measurements
    where profileId = measurement.profileId and fieldKey in (${fieldKeys})
      and measuredAt = measurement.measuredAt and +sortKey > measurement.sortKey
  ))`;
}

function toEntry(row: MeasurementUpdateRow, opticalValues: Measurement[]): TimelineEntry {
  const { previousValue, previousUnit, previousSizingGroup, ...columns } = row;
  const { id, fieldKey, measuredAt: date } = row;

  if (isOpticalKey(fieldKey)) {
    const lensType = getLensType(fieldKey);
    const measurements = opticalValues.filter(
      (value) =>
        value.measuredAt === date &&
        isOpticalKey(value.fieldKey) &&
        getLensType(value.fieldKey) === lensType,
    );
    return { kind: 'prescription', id, date, lensType, measurements };
  }

  const measurement = toMeasurement(columns);
  const previous =
    previousValue === null
      ? null
      : { value: previousValue, unit: previousUnit, sizingGroup: previousSizingGroup };
  return { kind: 'measurement', id, date, measurement, previous };
}
