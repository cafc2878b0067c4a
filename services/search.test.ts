import type { ProfileKind } from '@/constants/records';
import { listSearchCandidates } from '@/lib/search/candidates';
import type { GroupLimits, SearchGroup } from '@/lib/search/groups';
import { createTermFilterBuilder, parseSearchTerms } from '@/lib/search/query';
import { listSearchItems } from '@/lib/search/results';
import { saveDetail, saveDocument, savePreference } from '@/services/profile-entries';
import { getProfileValues } from '@/services/profile-values';
import { createProfile } from '@/services/profiles';
import { searchRecords } from '@/services/search';
import { SELF } from '@/tests/support/builders';
import { seedBrandRecord, seedMeasurement, seedStyleRecord } from '@/tests/support/seed';
import { seedHistory } from '@/tests/support/seed-history';
import {
  createFormatContext,
  createTestContext,
  grantPremium,
  type TestContext,
} from '@/tests/support/test-context';

type SearchOptions = { limits?: GroupLimits; profileKind?: ProfileKind };

const format = createFormatContext();
let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function searchGroup(
  group: SearchGroup,
  query: string,
  { limits = {}, profileKind = 'self' }: SearchOptions = {},
) {
  const filters = parseSearchTerms(query).map(createTermFilterBuilder(format.t));
  const matches = await searchRecords(context.db, { ...SELF, filters, limits });
  const values = await getProfileValues(context.db, SELF.profileId);
  const candidates = listSearchCandidates(profileKind, values, format);
  return listSearchItems(candidates, matches, format).filter((item) => item.group === group);
}

async function searchTitles(group: SearchGroup, query: string, options?: SearchOptions) {
  return (await searchGroup(group, query, options)).map(({ summary }) => summary.title);
}

describe('brand records', () => {
  beforeEach(async () => {
    const top = { itemType: 'tops', size: 'M' } as const;
    await seedBrandRecord(context, { ...top, brand: 'Décathlon', size: 'XL' });
    await seedBrandRecord(context, { ...top, brand: 'Uniqlo', itemName: '羊毛外套' });
    await seedBrandRecord(context, { ...top, brand: 'Muji', note: 'Made of 100% linen' });
    await seedBrandRecord(context, {
      ...top,
      brand: 'Levi’s',
      note: '1000 washes',
      fit: 'tooTight',
    });
    await seedBrandRecord(context, { brand: 'Nike', itemName: 'Pegasus', size: '40' });
    await seedBrandRecord(context, { ...top, brand: 'Nike', cutTendency: 'runsSmall' });
  });

  test.each([
    ['decathlon', ['Décathlon']],
    ['ＵＮＩＱＬＯ', ['Uniqlo 羊毛外套']],
    ['xl', ['Décathlon']],
    ['外套', ['Uniqlo 羊毛外套']],
    ['100%', ['Muji']],
    ['1*0', []],
    ['1?0', []],
    ['[0-9]', []],
    ['_', []],
    ["levi's", ['Levi’s']],
    ['nike 40', ['Nike Pegasus']],
    ['  40\u3000NIKE ', ['Nike Pegasus']],
    ['nike linen', []],
    ['shoes', ['Nike Pegasus']],
    ['nike shoe size', ['Nike Pegasus']],
    ['too tight', ['Levi’s']],
    ['runs small', ['Nike']],
  ])('"%s" finds %j', async (query, expectedTitles) => {
    expect(await searchTitles('brandRecords', query)).toEqual(expectedTitles);
  });

  test.each([
    ['linen', ['Made of 100% linen']],
    ['muji', []],
  ])('"%s" shows the notes %j', async (query, notes) => {
    expect(await searchGroup('brandRecords', query)).toMatchObject([{ summary: { notes } }]);
  });

  test('brands that start with the query come first', async () => {
    await seedBrandRecord(context, { brand: 'Armani' });

    expect(await searchTitles('brands', 'ni')).toEqual(['Nike', 'Armani', 'Uniqlo']);
  });

  test('a brand is one result, spelled as in its latest record', async () => {
    await seedBrandRecord(context, { brand: 'NIKE', purchasedAt: '2020-01-01' });

    expect(await searchTitles('brands', 'nik')).toEqual(['Nike']);
  });
});

test.each(['nails', 'petal', 'mia', '7/43', 'shorter', 'almond', 'nails mia'])(
  '"%s" finds a styling record',
  async (query) => {
    await seedStyleRecord(context, { category: 'haircut' });
    await seedStyleRecord(context, {
      category: 'nails',
      shop: 'Petal Bar',
      stylist: 'Mia',
      colourCode: '7/43',
      nextTimeChange: 'Shorter',
      note: 'Almond shape',
    });

    expect(await searchTitles('styleRecords', query)).toEqual(['Nails']);
  },
);

test('the records of another profile are not found', async () => {
  await grantPremium(context);
  const profileId = await createProfile(context.db, { kind: 'partner', displayName: 'Sam' });
  await seedBrandRecord(context, { brand: 'Nike' }, profileId);

  expect(await searchTitles('brandRecords', 'nike')).toEqual([]);
});

describe('profile values', () => {
  beforeEach(async () => {
    const { db } = context;
    await seedMeasurement(context, { fieldKey: 'footLength', value: 245 });
    await seedMeasurement(context, { fieldKey: 'shoeSizeEu', value: '39', unit: null });
    await seedMeasurement(context, { fieldKey: 'waist', value: 71, unit: 'cm', sensitive: true });
    await seedMeasurement(context, { fieldKey: 'sphereRight', value: -2.25, unit: null });
    await seedMeasurement(context, { fieldKey: 'sphereLeft', value: -2, unit: null });
    await savePreference(db, SELF, { category: 'allergy', text: 'Peanuts' });
    await savePreference(db, SELF, { category: 'food', text: 'Crème brûlée' });
    await saveDetail(db, SELF, { key: 'phone', value: '+44 7700 900142' });
    await saveDetail(db, SELF, { key: 'birthday', value: '1990-04-07' });
    await saveDocument(db, SELF, { label: 'Passport', last4: '4821', expiresAt: '2027-02-21' });
  });

  test.each<[string, SearchGroup, string[]]>([
    ['foot', 'measurements', ['Foot length']],
    ['feet', 'measurements', ['Foot length', 'Shoe size']],
    ['shoes', 'measurements', ['Shoe size']],
    ['245', 'measurements', ['Foot length']],
    ['sphere', 'measurements', ['Glasses prescription']],
    ['-2.25', 'measurements', ['Glasses prescription']],
    ['creme', 'preferences', ['Crème brûlée']],
    ['allergy', 'preferences', ['Peanuts']],
    ['allergies', 'preferences', ['Peanuts']],
    ['passport', 'documents', ['Passport']],
    ['4821', 'documents', ['Passport']],
  ])('"%s" finds the %s %j', async (query, group, expectedTitles) => {
    expect(await searchTitles(group, query)).toEqual(expectedTitles);
  });

  test.each<[string, SearchGroup, string[]]>([
    ['waist', 'measurements', ['Waist']],
    ['71', 'measurements', []],
    ['phone', 'details', ['Phone']],
    ['0142', 'details', ['Phone']],
    ['7700', 'details', []],
    ['1990', 'details', []],
  ])(
    'only the visible part of a sensitive value matches: "%s" in %s',
    async (query, group, expectedTitles) => {
      expect(await searchTitles(group, query)).toEqual(expectedTitles);
    },
  );

  test.each([
    ['foot', ['Foot width']],
    ['ring size', ['Ring size (EU)']],
    ['shoe size', []],
    ['shoe uk', ['Shoe size (UK)']],
    ['contact lenses', ['Contact lenses']],
    ['blood', ['Blood type']],
    ['phone', []],
  ])('"%s" offers to add %j', async (query, expectedTitles) => {
    expect(await searchTitles('emptyFields', query)).toEqual(expectedTitles);
  });

  test('only the fields of the profile kind are offered', async () => {
    expect(await searchTitles('emptyFields', 'neck', { profileKind: 'pet' })).toEqual([
      'Neck girth',
    ]);
  });
});

test.each([
  [{}, 3, true],
  [{ styleRecords: 23 }, 23, true],
  [{ styleRecords: 50 }, 50, false],
])('limits %j show %i of 50 results', async (limits, expectedCount, hasMore) => {
  await seedHistory(context.db, 200);

  const items = await searchGroup('styleRecords', 'studio', { limits });

  expect(items).toHaveLength(expectedCount);
  expect(items.at(-1)).toMatchObject({ hasMore });
});

test('a query of thousands of words is bounded', async () => {
  const query = Array.from({ length: 5000 }, (_, index) => index).join(' ');

  expect(await searchTitles('brandRecords', query)).toEqual([]);
});
