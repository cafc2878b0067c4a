import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_SIZE_LENGTH } from '@/constants/limits';
import { SELF_PROFILE_ID } from '@/constants/records';
import { getDateDaysAgo } from '@/dev/sample-data/days-ago';
import { saveBrandRecord } from '@/services/brand-records';
import { saveMeasurements } from '@/services/measurements';
import { saveDetail, saveDocument, savePreference } from '@/services/profile-entries';
import type { ServiceContext } from '@/services/service-context';
import { saveStyleRecord } from '@/services/style-records';

const SIZE = ''.padEnd(MAX_SIZE_LENGTH, 'Extra long and wide ');
const NAME = ''.padEnd(MAX_NAME_LENGTH, 'Maison de la très longue enseigne ');
const NOTE = '👟🧵 羊毛外套 '.padEnd(MAX_NOTE_LENGTH, 'A very long note that goes on. ');
const RIGHT_TO_LEFT_TEXT = 'حذاء رياضي مريح 👟';

/** Maximum-length, emoji and right-to-left text, and a photo whose file is missing. */
export async function seedLongTextData(context: ServiceContext): Promise<void> {
  const { db } = context;
  const target = { profileId: SELF_PROFILE_ID };
  const date = getDateDaysAgo(3);
  const photoNames = ['missing.jpg'];

  await saveMeasurements(db, SELF_PROFILE_ID, [
    { fieldKey: 'shoeSizeEu', value: SIZE, measuredAt: date },
    { fieldKey: 'waist', value: 71, unit: 'cm', measuredAt: date, sensitive: true },
  ]);
  await saveBrandRecord(context, target, {
    brand: NAME,
    itemName: NAME,
    itemType: 'shoes',
    size: SIZE,
    fit: 'tooLoose',
    cutTendency: 'runsLarge',
    suggestedNextSize: SIZE,
    note: NOTE,
    photoNames,
  });
  await saveBrandRecord(context, target, {
    brand: RIGHT_TO_LEFT_TEXT,
    itemType: 'shoes',
    size: '39',
    fit: 'justRight',
  });
  await saveStyleRecord(context, target, {
    category: 'haircut',
    date,
    shop: NAME,
    stylist: RIGHT_TO_LEFT_TEXT,
    colourCode: NAME,
    nextTimeChange: NOTE,
    photoNames: ['also-missing.jpg'],
  });
  await savePreference(db, target, { category: 'allergy', text: RIGHT_TO_LEFT_TEXT });
  await savePreference(db, target, { category: 'drink', text: NOTE });
  await saveDetail(db, target, { key: 'other', label: NAME, value: NOTE });
  await saveDocument(db, target, { label: NAME, expiresAt: date });
}
