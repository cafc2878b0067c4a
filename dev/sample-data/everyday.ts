import { SELF_PROFILE_ID } from '@/constants/records';
import { getDateDaysAgo } from '@/dev/sample-data/days-ago';
import { seedEverydayRecords } from '@/dev/sample-data/everyday-records';
import type { DetailInput } from '@/lib/schemas/detail';
import type { DocumentInput } from '@/lib/schemas/document';
import type { MeasurementInput } from '@/lib/schemas/measurement';
import type { PreferenceInput } from '@/lib/schemas/preference';
import { saveMeasurements } from '@/services/measurements';
import { saveDetail, saveDocument, savePreference } from '@/services/profile-entries';
import { setSizingGroup } from '@/services/profiles';
import type { ServiceContext } from '@/services/service-context';

const LAST_SPRING = getDateDaysAgo(300);

const MEASUREMENTS: MeasurementInput[] = [
  { fieldKey: 'footLength', value: 245, unit: 'mm', measuredAt: getDateDaysAgo(68) },
  { fieldKey: 'height', value: 168, unit: 'cm', measuredAt: LAST_SPRING },
  { fieldKey: 'chest', value: 91, unit: 'cm', measuredAt: LAST_SPRING },
  { fieldKey: 'hips', value: 97, unit: 'cm', measuredAt: LAST_SPRING },
  { fieldKey: 'waist', value: 74, unit: 'cm', measuredAt: LAST_SPRING },
  { fieldKey: 'waist', value: 72.5, unit: 'cm', measuredAt: getDateDaysAgo(170) },
  { fieldKey: 'waist', value: 71, unit: 'cm', measuredAt: getDateDaysAgo(51) },
  { fieldKey: 'topSizeLetter', value: 'M', measuredAt: LAST_SPRING },
  { fieldKey: 'bottomSizeJeans', value: '28/30', measuredAt: LAST_SPRING },
  { fieldKey: 'shoeSizeUs', value: '8', sizingGroup: 'women', measuredAt: LAST_SPRING },
  { fieldKey: 'ringSizeUs', value: '6', measuredAt: LAST_SPRING },
  { fieldKey: 'sphereRight', value: -2.25, measuredAt: LAST_SPRING },
  { fieldKey: 'cylinderRight', value: -0.5, measuredAt: LAST_SPRING },
  { fieldKey: 'axisRight', value: 175, measuredAt: LAST_SPRING },
  { fieldKey: 'sphereLeft', value: -2, measuredAt: LAST_SPRING },
  { fieldKey: 'pupillaryDistance', value: 62, measuredAt: LAST_SPRING },
  { fieldKey: 'frameSize', value: '52-18-140', measuredAt: LAST_SPRING },
];

const PREFERENCES: PreferenceInput[] = [
  { category: 'allergy', text: 'Peanuts' },
  { category: 'allergy', text: 'Penicillin' },
  { category: 'drink', text: 'Oat latte, extra hot' },
  { category: 'drink', text: 'Oolong milk tea, half sugar, no ice' },
  { category: 'food', text: 'No coriander' },
  { category: 'gift', text: 'Linen, silver' },
];

const DETAILS: DetailInput[] = [
  { key: 'name', value: 'Alex Example' },
  { key: 'phone', value: '+44 7700 900142' },
  { key: 'address', value: '1 Sample Street\nExampletown 1204' },
  { key: 'birthday', value: '1990-04-07' },
  { key: 'bloodType', value: 'O+' },
  { key: 'emergencyContact', value: 'Sam, +44 7700 900388' },
  { key: 'other', label: 'Gym locker', value: '214' },
];

const DOCUMENTS: DocumentInput[] = [
  { label: 'Passport', last4: '4821', expiresAt: getDateDaysAgo(-42) },
  { label: 'Driving licence', last4: '0042', expiresAt: getDateDaysAgo(-900) },
];

/** One person's user data, within the free limits. */
export async function seedEverydayData(context: ServiceContext): Promise<void> {
  const { db } = context;
  const target = { profileId: SELF_PROFILE_ID };
  await setSizingGroup(db, SELF_PROFILE_ID, 'women');
  await saveMeasurements(db, SELF_PROFILE_ID, MEASUREMENTS);
  for (const preference of PREFERENCES) await savePreference(db, target, preference);
  for (const detail of DETAILS) await saveDetail(db, target, detail);
  for (const document of DOCUMENTS) await saveDocument(db, target, document);
  await seedEverydayRecords(context);
}
