import { sql, type SelectQueryBuilder, type Simplify, type SqlBool } from 'kysely';

import type { CalendarDate } from '@/lib/calendar-date';
import type { Profile } from '@/lib/schemas/profile';
import type { TimelineEntry, TimelineFilter } from '@/lib/timeline/entries';
import { toBrandRecord } from '@/services/brand-records';
import { FIRST_PAGE_CURSOR, PAGE_QUERY_LIMIT, toPage, type Page } from '@/services/database/pages';
import type { Database, Tables } from '@/services/database/tables';
import { toStyleRecord } from '@/services/style-records';
import { listMeasurementRows, type TimelineRow } from '@/services/timeline-measurements';

export type TimelineRequest = { profile: Profile; filter: TimelineFilter; today: CalendarDate };

/** Reads one table's rows below cursor, newest first. */
type TimelineSource = (
  db: Database,
  request: TimelineRequest,
  cursor: string,
) => Promise<TimelineRow[]>;

const SOURCES: Record<Exclude<TimelineFilter, 'all'>, TimelineSource> = {
  styling: listStyleRows,
  bought: listBrandRows,
  measured: (db, { profile }, cursor) => listMeasurementRows(db, profile, cursor),
  documents: listExpiredRows,
};

/** Marks a cursor that is still among the upcoming expiries, whose order is ascending. */
const UPCOMING_PREFIX = 'upcoming:';

/** Must equal the expression of the documentsByDate index. */
const documentSortKey = sql<string>`expiresAt || createdAt || id`;

/** Upcoming expiries, soonest first, and then every other entry, newest first. */
export async function listTimelineEntries(
  db: Database,
  request: TimelineRequest,
  cursor = `${UPCOMING_PREFIX}${request.today}`,
): Promise<Page<TimelineEntry>> {
  if (!cursor.startsWith(UPCOMING_PREFIX)) return listPastEntries(db, request, cursor);

  const upcoming = await listUpcomingEntries(db, request, cursor.slice(UPCOMING_PREFIX.length));
  if (upcoming.nextCursor !== null) {
    return { ...upcoming, nextCursor: `${UPCOMING_PREFIX}${upcoming.nextCursor}` };
  }
  const past = await listPastEntries(db, request, FIRST_PAGE_CURSOR);
  return { ...past, items: [...upcoming.items, ...past.items] };
}

async function listUpcomingEntries(
  db: Database,
  { profile, filter }: TimelineRequest,
  cursor: string,
): Promise<Page<TimelineEntry>> {
  if (filter !== 'all' && filter !== 'documents') return { items: [], nextCursor: null };

  const rows = await db
    .selectFrom('documents')
    .selectAll()
    .select(documentSortKey.as('sortKey'))
    .where('profileId', '=', profile.id)
    .where(documentSortKey, '>', cursor)
    .orderBy(documentSortKey)
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return toPage(rows, ({ sortKey, ...document }) => ({
    kind: 'upcomingExpiry',
    id: document.id,
    date: document.expiresAt,
    document,
  }));
}

/** The newest rows overall are among the newest rows of each table. */
async function listPastEntries(
  db: Database,
  request: TimelineRequest,
  cursor: string,
): Promise<Page<TimelineEntry>> {
  const sources = request.filter === 'all' ? Object.values(SOURCES) : [SOURCES[request.filter]];
  const rows = (await Promise.all(sources.map((listRows) => listRows(db, request, cursor)))).flat();
  rows.sort((first, second) => (first.sortKey < second.sortKey ? 1 : -1));
  return toPage(rows, ({ entry }) => entry);
}

async function listBrandRows(
  db: Database,
  { profile }: TimelineRequest,
  cursor: string,
): Promise<TimelineRow[]> {
  const rows = await listRowsBelow(db.selectFrom('brandRecords').selectAll(), profile.id, cursor);
  return rows.map((row) => ({
    sortKey: row.sortKey,
    entry: { kind: 'brandRecord', id: row.id, date: row.recordDate, record: toBrandRecord(row) },
  }));
}

async function listStyleRows(
  db: Database,
  { profile }: TimelineRequest,
  cursor: string,
): Promise<TimelineRow[]> {
  const rows = await listRowsBelow(db.selectFrom('styleRecords').selectAll(), profile.id, cursor);
  return rows.map((row) => ({
    sortKey: row.sortKey,
    entry: { kind: 'styleRecord', id: row.id, date: row.date, record: toStyleRecord(row) },
  }));
}

function listRowsBelow<Table extends 'brandRecords' | 'styleRecords', Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  profileId: string,
  cursor: string,
): Promise<Simplify<Row>[]> {
  return query
    .where(sql<SqlBool>`profileId = ${profileId} and sortKey < ${cursor}`)
    .orderBy(sql`sortKey`, 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
}

async function listExpiredRows(
  db: Database,
  { profile, today }: TimelineRequest,
  cursor: string,
): Promise<TimelineRow[]> {
  const rows = await db
    .selectFrom('documents')
    .selectAll()
    .select(documentSortKey.as('sortKey'))
    .where('profileId', '=', profile.id)
    .where(documentSortKey, '<', cursor < today ? cursor : today)
    .orderBy(documentSortKey, 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return rows.map(({ sortKey, ...document }) => ({
    sortKey,
    entry: { kind: 'pastExpiry', id: document.id, date: document.expiresAt, document },
  }));
}
