import { STYLE_CATEGORIES } from '@/constants/records';
import { MAX_BRAND_SIZE_COUNT } from '@/constants/share-templates';
import { createProfile } from '@/services/profiles';
import { getShareSources } from '@/services/share-sources';
import { SELF } from '@/tests/support/builders';
import { seedBrandRecord, seedStyleRecord } from '@/tests/support/seed';
import { createTestContext, grantPremium, type TestContext } from '@/tests/support/test-context';

async function listBrandSizes({ db }: TestContext) {
  const { brandAdvice } = await getShareSources(db, { ...SELF, categories: STYLE_CATEGORIES });
  return brandAdvice.map(({ latestRecord, size }) => `${latestRecord.brand} ${size}`);
}

test('each brand and item type gives the size of its latest record, newest first', async () => {
  const context = await createTestContext();
  await seedBrandRecord(context, { size: '40', purchasedAt: '2026-06-01' });
  await seedBrandRecord(context, { brand: 'NIKE', size: '38', purchasedAt: '2025-01-01' });
  await seedBrandRecord(context, { itemType: 'tops', size: 'M', purchasedAt: '2026-09-01' });

  expect(await listBrandSizes(context)).toEqual(['Nike M', 'Nike 40']);
});

test('ring records and other profiles give no brand size', async () => {
  const context = await createTestContext();
  await grantPremium(context);
  const childId = await createProfile(context.db, { kind: 'child', displayName: 'Mia' });
  await seedBrandRecord(context, {}, childId);
  await seedBrandRecord(context, { itemType: 'ring' });

  expect(await listBrandSizes(context)).toEqual([]);
});

test('only the most recent brands are offered', async () => {
  const context = await createTestContext();
  await grantPremium(context);
  await seedBrandRecord(context, { brand: 'Oldest', purchasedAt: '2020-01-01' });
  for (let index = 0; index < MAX_BRAND_SIZE_COUNT; index += 1) {
    await seedBrandRecord(context, { brand: `Brand ${index}` });
  }

  const brandSizes = await listBrandSizes(context);

  expect(brandSizes).toHaveLength(MAX_BRAND_SIZE_COUNT);
  expect(brandSizes).not.toContain('Oldest 39');
});

test('the styling record is the latest of the given categories', async () => {
  const context = await createTestContext();
  await seedStyleRecord(context, { category: 'nails', date: '2026-01-01' });
  await seedStyleRecord(context, { category: 'nails', date: '2026-06-01' });
  await seedStyleRecord(context, { category: 'haircut', date: '2026-12-01' });

  const { styleRecord } = await getShareSources(context.db, { ...SELF, categories: ['nails'] });

  expect(styleRecord).toMatchObject({ category: 'nails', date: '2026-06-01' });
});
