import { PAGE_SIZE } from '@/constants/limits';
import type { Scenario } from '@/lib/scenarios';
import { createTermFilterBuilder, parseSearchTerms } from '@/lib/search/query';
import { listBrandRecords } from '@/services/brand-records';
import { countBrands, listBrands } from '@/services/brands';
import type { Database } from '@/services/database/tables';
import { getProfileValues } from '@/services/profile-values';
import { getScenarioActivity } from '@/services/scenario-activity';
import { listScenarios } from '@/services/scenarios';
import { searchRecords } from '@/services/search';
import { listStyleRecords } from '@/services/style-records';
import { listTimelineEntries } from '@/services/timeline';
import { buildProfile, SELF } from '@/tests/support/builders';
import { seedHistory } from '@/tests/support/seed-history';
import {
  createFormatContext,
  createTestContext,
  type TestContext,
} from '@/tests/support/test-context';
import { traceStatements } from '@/tests/support/trace-statements';

type Read = (db: Database) => Promise<unknown>;

const { t, today } = createFormatContext();
const CLOTHES = { ...SELF, itemTypes: ['tops', 'bottoms', 'bra', 'other'] } as const;
const SHOES = { ...SELF, itemTypes: ['shoes'] } as const;

/** Reads the recursive query of selectBrandKeys, which has one row for each brand. */
const BRAND_KEY_STEP = 'SCAN seek';

function readTimeline(cursor?: string): Read {
  return (db) => listTimelineEntries(db, { profile: buildProfile(), filter: 'all', today }, cursor);
}

function readSearch(query: string): Read {
  const filters = parseSearchTerms(query).map(createTermFilterBuilder(t));
  return (db) => searchRecords(db, { ...SELF, filters, limits: {} });
}

/** Each read with the number of pages that it may return. */
const READS: [string, number, Read][] = [
  ['the first page of the timeline', 5, readTimeline()],
  ['a later page of the timeline', 5, readTimeline('2026-12-15')],
  ['a search for a brand', 1, readSearch('brand 7')],
  ['a search for a label', 1, readSearch('shoes')],
  ['a search without a match', 0, readSearch('xylophone')],
  ['brand records of one type', 1, (db) => listBrandRecords(db, SHOES)],
  ['brand records of several types', 1, (db) => listBrandRecords(db, CLOTHES)],
  ['the records of a brand', 1, (db) => listBrandRecords(db, { ...CLOTHES, brand: 'Brand 3' })],
  [
    'styling records of one category',
    1,
    (db) => listStyleRecords(db, { ...SELF, categories: ['nails'] }),
  ],
  [
    'styling records of several categories',
    1,
    (db) => listStyleRecords(db, { ...SELF, categories: ['haircut', 'colour', 'perm'] }),
  ],
  ['the brand list', 1, (db) => listBrands(db, CLOTHES)],
  ['the brand count', 1, (db) => countBrands(db, CLOTHES)],
  ['the activity of the scenarios', 1, (db) => getScenarioActivity(db, SELF.profileId, scenarios)],
];

let scenarios: Scenario[];
let smallContext: TestContext;
let largeContext: TestContext;

beforeAll(async () => {
  smallContext = await createTestContext();
  largeContext = await createTestContext();
  await seedHistory(smallContext.db, 200);
  await seedHistory(largeContext.db, 20_000);
  scenarios = await listScenarios(smallContext.db);
});

function traceRead(context: TestContext, read: Read) {
  return traceStatements(context, () => read(context.db));
}

describe.each(READS)('%s with 20,000 records', (_name, maxPageCount, read) => {
  test('runs as many statements as with 200', async () => {
    const small = await traceRead(smallContext, read);
    const large = await traceRead(largeContext, read);

    expect(large.plans).toHaveLength(small.plans.length);
  });

  test('returns a bounded number of rows', async () => {
    const { rowCount } = await traceRead(largeContext, read);

    expect(rowCount).toBeLessThanOrEqual(maxPageCount * (PAGE_SIZE + 1));
  });

  test('scans no table', async () => {
    const { plans } = await traceRead(largeContext, read);

    expect(plans.join('\n').replaceAll(BRAND_KEY_STEP, '')).not.toContain('SCAN');
  });

  test('sorts no records', async () => {
    const { plans } = await traceRead(largeContext, read);

    const recordPlans = plans.filter((plan) => !plan.includes(BRAND_KEY_STEP));
    expect(recordPlans.join('\n')).not.toContain('TEMP B-TREE');
  });
});

test('getProfileValues runs as many statements with 20,000 records as with 200', async () => {
  const read: Read = (db) => getProfileValues(db, SELF.profileId);

  const small = await traceRead(smallContext, read);
  const large = await traceRead(largeContext, read);

  expect(large.plans).toHaveLength(small.plans.length);
});

test('the timeline never walks the measurements that follow a prescription', async () => {
  const { plans } = await traceRead(largeContext, readTimeline());

  expect(plans).not.toContainEqual(expect.stringContaining('sortKey>?'));
});

test.each([
  ['brandRecordsByDate', ['itemType', 'fit', 'cutTendency', 'searchText']],
  ['styleRecordsByDate', ['category', 'searchText']],
])('search walks %s, which holds every searched column', async (indexName, columns) => {
  const { plans } = await traceRead(largeContext, readSearch('shoes nails xylophone'));
  const indexColumns = await largeContext.connection.getAllAsync<{ name: string }>(
    'select name from pragma_index_info(?)',
    [indexName],
  );

  expect(plans).toContainEqual(expect.stringContaining(indexName));
  expect(indexColumns.map(({ name }) => name)).toEqual(expect.arrayContaining(columns));
});
