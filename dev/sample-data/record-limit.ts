import { FREE_RECORD_LIMIT } from '@/constants/limits';
import { SELF_PROFILE_ID } from '@/constants/records';
import { getDateDaysAgo } from '@/dev/sample-data/days-ago';
import { saveBrandRecord } from '@/services/brand-records';
import { countRecords } from '@/services/entitlements';
import type { ServiceContext } from '@/services/service-context';
import { saveStyleRecord } from '@/services/style-records';

const BRANDS = ['Adidas', 'Birkenstock', 'Clarks'];

/** Tops up both kinds of record to the free limit. */
export async function seedRecordsToLimit(context: ServiceContext): Promise<void> {
  const target = { profileId: SELF_PROFILE_ID };
  for (const brand of BRANDS) {
    await saveBrandRecord(context, target, {
      brand,
      itemType: 'shoes',
      size: '39',
      fit: 'justRight',
      purchasedAt: getDateDaysAgo(400),
    });
  }
  for (
    let count = await countRecords(context.db, 'styleRecords');
    count < FREE_RECORD_LIMIT;
    count += 1
  ) {
    await saveStyleRecord(context, target, {
      category: 'haircut',
      date: getDateDaysAgo(count * 60),
      shop: 'Studio Nine',
    });
  }
}
