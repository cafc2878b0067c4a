import { SELF_PROFILE_ID } from '@/constants/records';
import { saveBrandRecord } from '@/services/brand-records';
import { saveMeasurements } from '@/services/measurements';
import { savePrescription } from '@/services/prescriptions';
import { saveDetail, saveDocument, savePreference } from '@/services/profile-entries';
import { createProfile } from '@/services/profiles';
import { updateSettings } from '@/services/settings';
import { saveCustomTemplate } from '@/services/share-templates';
import { saveStyleRecord } from '@/services/style-records';
import type { TestContext } from '@/tests/support/test-context';
import type { GeneratedUserData } from '@/tests/support/user-data-arbitrary';

/** context needs Premium. */
export async function seedUserData(context: TestContext, data: GeneratedUserData) {
  const { db } = context;
  await seedProfile(context, SELF_PROFILE_ID, data.self);
  for (const input of data.prescriptions) await savePrescription(db, SELF_PROFILE_ID, input);
  for (const other of data.others)
    await seedProfile(context, await createProfile(db, other.profile), other);

  for (const [index, { fieldKeys, recordTypes, ...scenario }] of data.customScenarios.entries()) {
    const lists = {
      fieldKeys: JSON.stringify(fieldKeys),
      recordTypes: JSON.stringify(recordTypes),
    };
    const row = {
      ...scenario,
      ...lists,
      id: `custom-${index}`,
      createdAt: new Date(index).toISOString(),
    };
    await db.insertInto('customScenarios').values(row).execute();
  }
  for (const [position, id] of data.hiddenScenarioIds.entries()) {
    await db.insertInto('scenarioLayout').values({ id, position, hidden: 1 }).execute();
  }
  for (const template of data.templates) await saveCustomTemplate(db, undefined, template);
  await updateSettings(context.keyValueStore, data.settings);
}

async function seedProfile(
  context: TestContext,
  profileId: string,
  data: GeneratedUserData['self'],
) {
  const { db, photoStore } = context;
  const target = { profileId };
  const writePhotos = (contents: Uint8Array[]) => Promise.all(contents.map(photoStore.writePhoto));

  for (const input of data.measurements) await saveMeasurements(db, profileId, [input]);
  for (const input of data.preferences) await savePreference(db, target, input);
  for (const input of data.details) await saveDetail(db, target, input);
  for (const input of data.documents) await saveDocument(db, target, input);
  for (const input of data.brandRecords) {
    await saveBrandRecord(context, target, {
      ...input,
      photoNames: await writePhotos(input.photos),
    });
  }
  for (const input of data.styleRecords) {
    await saveStyleRecord(context, target, {
      ...input,
      photoNames: await writePhotos(input.photos),
    });
  }
}
