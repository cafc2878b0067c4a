import { SELF_PROFILE_ID } from '@/constants/records';
import { getDateDaysAgo } from '@/dev/sample-data/days-ago';
import { writeSamplePhotos } from '@/dev/sample-data/sample-photos';
import type { BrandRecordInput } from '@/lib/schemas/brand-record';
import type { StyleRecordInput } from '@/lib/schemas/style-record';
import { saveBrandRecord } from '@/services/brand-records';
import type { ServiceContext } from '@/services/service-context';
import { saveStyleRecord } from '@/services/style-records';

const BRAND_RECORDS: BrandRecordInput[] = [
  {
    brand: 'Nike',
    itemName: 'Pegasus 41',
    itemType: 'shoes',
    size: '39',
    sizeSystem: 'EU',
    fit: 'slightlyTight',
    cutTendency: 'runsSmall',
    suggestedNextSize: '40',
    purchasedAt: getDateDaysAgo(23),
    price: '119.99',
    currency: 'GBP',
  },
  {
    brand: 'Dr. Martens',
    itemName: '1460',
    itemType: 'shoes',
    size: '5',
    sizeSystem: 'UK',
    fit: 'slightlyLoose',
    cutTendency: 'runsLarge',
    purchasedAt: getDateDaysAgo(90),
  },
  {
    brand: 'Veja',
    itemType: 'shoes',
    size: '39',
    sizeSystem: 'EU',
    fit: 'justRight',
    purchasedAt: getDateDaysAgo(200),
  },
  {
    brand: 'Uniqlo',
    itemName: 'Merino crew neck',
    itemType: 'tops',
    size: 'M',
    fit: 'justRight',
    cutTendency: 'trueToSize',
    purchasedAt: getDateDaysAgo(39),
  },
  {
    brand: 'Nike',
    itemName: 'Running top',
    itemType: 'tops',
    size: 'S',
    fit: 'tooTight',
    purchasedAt: getDateDaysAgo(120),
  },
  {
    brand: 'Levi’s',
    itemName: '501',
    itemType: 'bottoms',
    size: '28/30',
    fit: 'justRight',
    purchasedAt: getDateDaysAgo(150),
  },
  {
    brand: 'Décathlon',
    itemName: 'Rain jacket',
    itemType: 'tops',
    size: 'L',
    fit: 'slightlyLoose',
    purchasedAt: getDateDaysAgo(240),
    note: 'Room for a jumper underneath.',
  },
];

const STYLE_RECORDS: (StyleRecordInput & { photoHues: number[] })[] = [
  {
    category: 'colour',
    date: getDateDaysAgo(36),
    shop: 'Studio Nine',
    stylist: 'Jo',
    colourCode: '7/43 + 7/0',
    satisfaction: 4,
    nextTimeChange: 'Half a tone cooler, keep the fringe longer.',
    photoHues: [22, 30, 14],
  },
  {
    category: 'haircut',
    date: getDateDaysAgo(100),
    shop: 'Studio Nine',
    stylist: 'Jo',
    satisfaction: 5,
    photoHues: [],
  },
  {
    category: 'nails',
    date: getDateDaysAgo(57),
    shop: 'Petal Bar',
    colourCode: 'Dusty rose 118',
    satisfaction: 5,
    photoHues: [345],
  },
  {
    category: 'outfit',
    date: getDateDaysAgo(130),
    note: 'Navy linen suit for the wedding.',
    satisfaction: 5,
    photoHues: [220],
  },
];

export async function seedEverydayRecords(context: ServiceContext): Promise<void> {
  const target = { profileId: SELF_PROFILE_ID };
  for (const record of BRAND_RECORDS) await saveBrandRecord(context, target, record);
  for (const { photoHues, ...record } of STYLE_RECORDS) {
    const photoNames = await writeSamplePhotos(context.photoStore, photoHues);
    await saveStyleRecord(context, target, { ...record, photoNames });
  }
}
