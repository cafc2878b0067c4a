import { PAGE_SIZE } from '@/constants/limits';
import {
  deleteBrandRecord,
  getBrandRecord,
  listBrandRecords,
  saveBrandRecord,
} from '@/services/brand-records';
import { countBrands, listBrandAdvice, suggestBrands } from '@/services/brands';
import { buildBrandRecord, SELF } from '@/tests/support/builders';
import { seedBrandRecord } from '@/tests/support/seed';
import {
  createTestContext,
  failStatements,
  grantPremium,
  type TestContext,
} from '@/tests/support/test-context';

const SHOES = { ...SELF, itemTypes: ['shoes'] } as const;

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

describe('listBrandRecords', () => {
  test('sorts by purchase date, or by the day of creation without one', async () => {
    await seedBrandRecord(context, { brand: 'Undated' });
    await seedBrandRecord(context, { brand: 'Older', purchasedAt: '2025-01-01' });
    await seedBrandRecord(context, { brand: 'Newer', purchasedAt: '2026-01-01' });

    const { items } = await listBrandRecords(context.db, SHOES);

    expect(items.map(({ brand }) => brand)).toEqual(['Undated', 'Newer', 'Older']);
  });

  test('pages through records of one day without a gap or a repeat', async () => {
    await grantPremium(context);
    for (let index = 0; index < PAGE_SIZE + 5; index += 1) await seedBrandRecord(context);

    const firstPage = await listBrandRecords(context.db, SHOES);
    const lastPage = await listBrandRecords(context.db, SHOES, firstPage.nextCursor!);

    expect(new Set([...firstPage.items, ...lastPage.items].map(({ id }) => id)).size).toBe(
      PAGE_SIZE + 5,
    );
    expect(lastPage.nextCursor).toBeNull();
  });
});

describe('saveBrandRecord', () => {
  test('stores SQL and emoji as text', async () => {
    const brand = `'); drop table brandRecords; -- 👟`;

    const recordId = await seedBrandRecord(context, { brand });

    expect((await getBrandRecord(context.db, recordId)).brand).toBe(brand);
  });

  test('refuses a US shoe size without its sizing group', async () => {
    await expect(seedBrandRecord(context, { sizeSystem: 'US' })).rejects.toThrow(
      'sizingGroupRequired',
    );
  });
});

describe('photo files', () => {
  async function seedRecordWithPhoto() {
    const photoName = await context.photoStore.writePhoto(Uint8Array.of(1));
    return seedBrandRecord(context, { photoNames: [photoName] });
  }

  test('are deleted with their record', async () => {
    await deleteBrandRecord(context, await seedRecordWithPhoto());

    expect(context.photoStore.photos.size).toBe(0);
  });

  test('are deleted when an edit removes them', async () => {
    const recordId = await seedRecordWithPhoto();

    await saveBrandRecord(context, { ...SELF, recordId }, buildBrandRecord({ photoNames: [] }));

    expect(context.photoStore.photos.size).toBe(0);
  });

  test('stay when the edit that removes them fails', async () => {
    const recordId = await seedRecordWithPhoto();
    failStatements(context, /^update/);

    await expect(
      saveBrandRecord(context, { ...SELF, recordId }, buildBrandRecord()),
    ).rejects.toThrow('Injected');

    expect(context.photoStore.photos.size).toBe(1);
  });
});

describe('brands that differ in case or spacing', () => {
  beforeEach(async () => {
    await seedBrandRecord(context, {
      brand: 'uniqlo ',
      purchasedAt: '2026-01-01',
      cutTendency: 'runsSmall',
    });
    await seedBrandRecord(context, { brand: 'Uniqlo', purchasedAt: '2026-03-01', size: '41' });
    await seedBrandRecord(context, { brand: 'UNIQLO', purchasedAt: '2026-02-01' });
  });

  test('are one suggestion, spelled as in the latest record', async () => {
    expect(await suggestBrands(context.db, SELF.profileId, 'uni')).toEqual(['Uniqlo']);
  });

  test('count as one brand', async () => {
    expect(await countBrands(context.db, SHOES)).toBe(1);
  });

  test('give one advice, from the latest record and the latest known cut', async () => {
    expect(await listBrandAdvice(context.db, SELF.profileId, 'uniqlo')).toMatchObject([
      { size: '41', cutTendency: 'runsSmall' },
    ]);
  });
});
