import { LENGTH_FIELDS, type LengthKey } from '@/constants/fields';
import {
  CUT_TENDENCIES,
  FITS,
  ITEM_TYPES,
  SELF_PROFILE_ID,
  STYLE_CATEGORIES,
} from '@/constants/records';
import { getDateDaysAgo } from '@/dev/sample-data/days-ago';
import { createRandom, type Random } from '@/dev/sample-data/random';
import { brandRecordSchema, type BrandRecordFields } from '@/lib/schemas/brand-record';
import { measurementSchema, type MeasurementFields } from '@/lib/schemas/measurement';
import { styleRecordSchema, type StyleRecordFields } from '@/lib/schemas/style-record';
import { toBrandRecordRow } from '@/services/brand-records';
import type { Database } from '@/services/database/tables';
import { toMeasurementRow } from '@/services/measurement-rows';
import { setSizingGroup } from '@/services/profiles';
import { toStyleRecordRow } from '@/services/style-records';

export const BENCHMARK_RECORD_COUNTS = [200, 2_000, 20_000];

/** Only the oldest record has this note, so a search for it has to pass every other record. */
export const RARE_NOTE = 'Zip repaired';

const SEED = 2027;
const DAY_COUNT = 3_650;
const SYLLABLES = ['ka', 'lo', 'mi', 'ra', 'ven', 'to', 'su', 'bel', 'nor', 'dé', 'pa', 'fin'];
const WORDS = [
  'wool',
  'linen',
  'narrow',
  'soft',
  'navy',
  'shorter',
  'warm',
  'sale',
  '外套',
  'gift',
];
const SIZES = ['XS', 'S', 'M', 'L', 'XL', '38', '39', '40', '41', '28/30'];
const LENGTH_KEYS: LengthKey[] = ['height', 'chest', 'waist', 'hips', 'inseam', 'footLength'];

/** Half brand records, three tenths styling records and the rest measurements, over ten years. */
export function seedGeneratedData(db: Database, recordCount: number): Promise<void> {
  const random = createRandom(SEED);
  const names = Array.from({ length: Math.round(2 * Math.sqrt(recordCount)) }, () =>
    generateName(random),
  );
  const createdAt = new Date().toISOString();

  return db.transaction().execute(async (transaction) => {
    await setSizingGroup(transaction, SELF_PROFILE_ID, 'women');
    for (let index = 0; index < recordCount * 0.5; index += 1) {
      const row = toBrandRecordRow(
        generateBrandRecord(random, names, index),
        SELF_PROFILE_ID,
        createdAt,
      );
      await transaction.insertInto('brandRecords').values(row).execute();
    }
    for (let index = 0; index < recordCount * 0.3; index += 1) {
      const row = toStyleRecordRow(generateStyleRecord(random, names), SELF_PROFILE_ID, createdAt);
      await transaction.insertInto('styleRecords').values(row).execute();
    }
    for (const measurement of generateMeasurements(random, recordCount * 0.2)) {
      await transaction
        .insertInto('measurements')
        .values(toMeasurementRow(measurement, SELF_PROFILE_ID, createdAt))
        .execute();
    }
  });
}

function generateBrandRecord(random: Random, names: string[], index: number): BrandRecordFields {
  return brandRecordSchema.parse({
    brand: random.pickItem(names),
    itemType: random.pickItem(ITEM_TYPES),
    size: random.pickItem(SIZES),
    fit: random.pickItem(FITS),
    itemName: generateText(random, 2),
    cutTendency: random.pickItem([null, ...CUT_TENDENCIES]),
    purchasedAt: getDateDaysAgo(index === 0 ? DAY_COUNT : random.nextInteger(DAY_COUNT)),
    price: `${random.nextInteger(200)}.90`,
    currency: 'EUR',
    note: index === 0 ? RARE_NOTE : generateText(random, random.nextInteger(12)),
  });
}

function generateStyleRecord(random: Random, names: string[]): StyleRecordFields {
  return styleRecordSchema.parse({
    category: random.pickItem(STYLE_CATEGORIES),
    date: getDateDaysAgo(random.nextInteger(DAY_COUNT)),
    shop: random.pickItem(names),
    stylist: random.pickItem(names),
    satisfaction: 1 + random.nextInteger(5),
    nextTimeChange: generateText(random, random.nextInteger(8)),
  });
}

/** Each has its own day, since a field holds one row a day. The newest is from today. */
function generateMeasurements(random: Random, count: number): MeasurementFields[] {
  return Array.from({ length: count }, (_, index) => {
    const fieldKey = random.pickItem(LENGTH_KEYS);
    const { minMm, maxMm } = LENGTH_FIELDS[fieldKey];
    return measurementSchema.parse({
      fieldKey,
      value: Math.round((minMm + maxMm) / 2) + random.nextInteger(20),
      unit: 'mm',
      measuredAt: getDateDaysAgo(index * Math.ceil(DAY_COUNT / count)),
    });
  });
}

function generateName(random: Random): string {
  const name = Array.from({ length: 3 }, () => random.pickItem(SYLLABLES)).join('');
  return name.charAt(0).toUpperCase() + name.slice(1);
}

function generateText(random: Random, wordCount: number): string {
  return Array.from({ length: wordCount }, () => random.pickItem(WORDS)).join(' ');
}
