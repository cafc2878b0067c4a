import { PAGE_SIZE } from '@/constants/limits';
import type { Profile } from '@/lib/schemas/profile';
import type { TimelineEntry, TimelineFilter } from '@/lib/timeline/entries';
import { summarizeTimelineEntry } from '@/lib/timeline/summaries';
import { saveDocument } from '@/services/profile-entries';
import { createProfile } from '@/services/profiles';
import { listTimelineEntries } from '@/services/timeline';
import { buildProfile, SELF } from '@/tests/support/builders';
import { seedBrandRecord, seedMeasurement, seedStyleRecord } from '@/tests/support/seed';
import { seedHistory } from '@/tests/support/seed-history';
import {
  createFormatContext,
  createTestContext,
  grantPremium,
  type TestContext,
} from '@/tests/support/test-context';

const format = createFormatContext();
let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function listAllEntries(filter: TimelineFilter = 'all', profile: Profile = buildProfile()) {
  const request = { profile, filter, today: format.today };
  let page = await listTimelineEntries(context.db, request);
  const entries: TimelineEntry[] = [...page.items];
  while (page.nextCursor !== null) {
    page = await listTimelineEntries(context.db, request, page.nextCursor);
    entries.push(...page.items);
  }
  return entries;
}

async function listSummaries(filter?: TimelineFilter) {
  return (await listAllEntries(filter)).map((entry) => summarizeTimelineEntry(entry, format));
}

function seedDocument(label: string, expiresAt: string) {
  return saveDocument(context.db, SELF, { label, expiresAt });
}

function seedLensPower(
  fieldKey: 'sphereRight' | 'sphereLeft' | 'contactPowerRight',
  value: number,
  measuredAt = '2026-11-03',
) {
  return seedMeasurement(context, { fieldKey, value, unit: null, measuredAt });
}

describe('order and filters', () => {
  test.each<[TimelineFilter, string[]]>([
    ['all', ['Passport', 'Licence', 'Nike', 'Haircut', 'Visa', 'Foot length']],
    ['styling', ['Haircut']],
    ['bought', ['Nike']],
    ['measured', ['Foot length']],
    ['documents', ['Passport', 'Licence', 'Visa']],
  ])(
    '%s lists upcoming expiries soonest first, then the rest newest first',
    async (filter, expectedTitles) => {
      await seedDocument('Licence', '2029-06-01');
      await seedDocument('Passport', '2027-02-21');
      await seedDocument('Visa', '2026-11-20');
      await seedMeasurement(context, { measuredAt: '2026-11-03' });
      await seedBrandRecord(context, { purchasedAt: '2026-12-18' });
      await seedStyleRecord(context, { date: '2026-12-05' });

      const summaries = await listSummaries(filter);

      expect(summaries.map(({ title }) => title)).toEqual(expectedTitles);
    },
  );

  test.each([
    ['2027-01-10', 'upcomingExpiry'],
    ['2027-01-09', 'pastExpiry'],
  ])('a document that expires on %s is listed once, as %s', async (expiresAt, kind) => {
    await seedDocument('Passport', expiresAt);

    expect(await listAllEntries()).toMatchObject([{ kind }]);
  });

  test('the records of another profile are excluded', async () => {
    await grantPremium(context);
    const profileId = await createProfile(context.db, { kind: 'partner', displayName: 'Sam' });
    await seedBrandRecord(context, {}, profileId);
    await seedStyleRecord(context, {}, profileId);
    await seedMeasurement(context, {}, profileId);
    await saveDocument(context.db, { profileId }, { label: 'Visa', expiresAt: '2028-01-01' });

    expect(await listAllEntries()).toEqual([]);
  });

  test('a field that does not apply to the profile kind is excluded', async () => {
    await seedMeasurement(context, { fieldKey: 'footLength' });

    expect(await listAllEntries('all', buildProfile({ kind: 'pet' }))).toEqual([]);
  });
});

describe('pagination', () => {
  test('the pages hold every record exactly once', async () => {
    await seedHistory(context.db, 200);

    const ids = (await listAllEntries()).map(({ id }) => id);

    expect(ids).toHaveLength(200);
    expect(new Set(ids).size).toBe(200);
  });

  test('the order is kept across pages', async () => {
    await seedHistory(context.db, 200);

    const dates = (await listAllEntries()).map(({ date }) => date);

    expect(dates).toEqual([...dates].sort().reverse());
  });

  test('more than a page of upcoming expiries precedes the past entries', async () => {
    const dates = Array.from({ length: PAGE_SIZE + 5 }, (_, index) => `${2028 + index}-01-01`);
    for (const date of dates) await seedDocument('Visa', date);
    await seedStyleRecord(context, { date: '2026-12-05' });

    const entries = await listAllEntries();

    expect(entries.map(({ date }) => date)).toEqual([...dates, '2026-12-05']);
  });

  test('a prescription is never split between pages', async () => {
    const dates = Array.from({ length: PAGE_SIZE + 5 }, (_, index) => `${2000 + index}-01-01`);
    for (const [index, date] of dates.entries()) {
      await seedLensPower('sphereRight', -index / 4, date);
      await seedLensPower('sphereLeft', index / 4, date);
    }

    const entries = await listAllEntries();

    expect(entries).toMatchObject(dates.map(() => ({ measurements: { length: 2 } })));
  });
});

describe('measurements', () => {
  test.each([
    [{ value: 72.5, unit: 'cm' }, '1.5 cm less · 20 Nov'],
    [{ value: 70, unit: 'cm' }, '1 cm more · 20 Nov'],
    [{ value: 710, unit: 'mm' }, 'No change · 20 Nov'],
  ] as const)('71 cm after %j has the caption "%s"', async (previous, expectedCaption) => {
    await seedMeasurement(context, { fieldKey: 'waist', ...previous, measuredAt: '2026-07-01' });
    await seedMeasurement(context, {
      fieldKey: 'waist',
      value: 71,
      unit: 'cm',
      measuredAt: '2026-11-20',
    });

    const [latest] = await listSummaries();

    expect(latest?.caption).toBe(expectedCaption);
  });

  test('a size names the size before it', async () => {
    const size = { fieldKey: 'shoeSizeEu', unit: null } as const;
    await seedMeasurement(context, { ...size, value: '38', measuredAt: '2026-07-01' });
    await seedMeasurement(context, { ...size, value: '39', measuredAt: '2026-11-20' });

    const summaries = await listSummaries();

    expect(summaries.map(({ caption }) => caption)).toEqual(['Was EU 38 · 20 Nov', '1 Jul']);
  });

  test('a sensitive measurement shows neither its value nor its change', async () => {
    await seedMeasurement(context, { value: 240, measuredAt: '2026-07-01' });
    await seedMeasurement(context, { value: 245, measuredAt: '2026-11-20', sensitive: true });

    expect(await listSummaries()).toMatchObject([
      { caption: '20 Nov', accessory: { kind: 'mask' } },
      { caption: '1 Jul', accessory: { kind: 'mask' } },
    ]);
  });

  test('the values of one day are one entry for each lens type', async () => {
    await seedLensPower('sphereRight', -2.25);
    await seedLensPower('sphereLeft', -2);
    await seedLensPower('contactPowerRight', -1.75);

    const summaries = await listSummaries();

    expect(summaries.map(({ title, caption }) => `${title}: ${caption}`).sort()).toEqual([
      'Contact lenses: R −1.75 · 3 Nov',
      'Glasses prescription: R −2.25 · L −2.00 · 3 Nov',
    ]);
  });

  test('a prescription opens the values of its day', async () => {
    await seedLensPower('sphereRight', -2.25, '2026-03-14');

    expect(await listSummaries()).toMatchObject([
      { target: { kind: 'prescription', lensType: 'glasses', measuredAt: '2026-03-14' } },
    ]);
  });

  test('a sensitive prescription is masked', async () => {
    await seedMeasurement(context, {
      fieldKey: 'sphereLeft',
      value: -2,
      unit: null,
      sensitive: true,
    });

    expect(await listSummaries()).toMatchObject([{ caption: '•••• · 3 Nov' }]);
  });
});
