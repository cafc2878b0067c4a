import { getDateDaysAgo } from '@/dev/sample-data/days-ago';
import type { MeasurementInput } from '@/lib/schemas/measurement';
import { saveMeasurements } from '@/services/measurements';
import { savePreference } from '@/services/profile-entries';
import { createProfile } from '@/services/profiles';
import type { ServiceContext } from '@/services/service-context';

const LAST_MONTH = getDateDaysAgo(30);

const CHILD_MEASUREMENTS: MeasurementInput[] = [
  ...[14.7, 15.2, 15.7, 16.3, 16.8].map((value, index): MeasurementInput => ({
    fieldKey: 'footLength',
    value,
    unit: 'cm',
    measuredAt: getDateDaysAgo(465 - index * 91),
  })),
  { fieldKey: 'height', value: 108, unit: 'cm', measuredAt: LAST_MONTH },
  { fieldKey: 'shoeSizeEu', value: '27', measuredAt: LAST_MONTH },
];

const PET_MEASUREMENTS: MeasurementInput[] = [
  { fieldKey: 'neckGirth', value: 32, unit: 'cm', measuredAt: LAST_MONTH },
  { fieldKey: 'backLength', value: 41, unit: 'cm', measuredAt: LAST_MONTH },
  { fieldKey: 'harnessSize', value: 'M', measuredAt: LAST_MONTH },
];

/** A child whose foot length is due for measuring again, and a pet. */
export async function seedFamilyData({ db }: ServiceContext): Promise<void> {
  const childId = await createProfile(db, {
    kind: 'child',
    displayName: 'Mia',
    sizingGroup: 'child',
  });
  await saveMeasurements(db, childId, CHILD_MEASUREMENTS);

  const petId = await createProfile(db, { kind: 'pet', displayName: 'Biscuit' });
  await saveMeasurements(db, petId, PET_MEASUREMENTS);
  await savePreference(db, { profileId: petId }, { category: 'allergy', text: 'Chicken' });
}
