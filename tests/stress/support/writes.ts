import { sql } from 'kysely';

import { SELF_PROFILE_ID } from '@/constants/records';
import type { CustomScenarioInput } from '@/lib/schemas/scenario';
import type { CustomTemplateInput } from '@/lib/schemas/share-template';
import { deleteBrandRecord, saveBrandRecord } from '@/services/brand-records';
import type { Tables } from '@/services/database/tables';
import {
  confirmMeasurement,
  correctMeasurement,
  deleteMeasurement,
  getMeasurement,
  removeMeasurementFields,
} from '@/services/measurements';
import {
  correctPrescription,
  deletePrescription,
  removePrescriptions,
} from '@/services/prescriptions';
import { deleteProfile } from '@/services/profile-deletion';
import { deleteEntry, saveDetail, saveDocument, savePreference } from '@/services/profile-entries';
import { createActiveProfile, setSizingGroup, updateProfile } from '@/services/profiles';
import { saveQuickStart } from '@/services/quick-start';
import { deleteCustomScenario, saveCustomScenario, saveScenarioLayout } from '@/services/scenarios';
import { updateSettings } from '@/services/settings';
import { deleteCustomTemplate, saveCustomTemplate } from '@/services/share-templates';
import { deleteStyleRecord, saveStyleRecord } from '@/services/style-records';
import { setWidgetFieldSelected } from '@/services/widget';
import { createFixtureContext } from '@/tests/support/backup-helpers';
import { buildBrandRecord, buildStyleRecord, SELF } from '@/tests/support/builders';
import { buildPrescription, seedPrescription } from '@/tests/support/prescription-fixtures';
import { seedBrandRecord, seedMeasurement, seedPhoto, seedStyleRecord } from '@/tests/support/seed';
import { grantPremium } from '@/tests/support/test-context';

/** The backup fixture with Premium, its pet as the active profile, and the id of one row a table. */
export async function createWriteContext() {
  const context = await createFixtureContext();
  const { db } = context;
  const petQuery = db.selectFrom('profiles').select('id').where('kind', '=', 'pet');
  const petId = (await petQuery.executeTakeFirstOrThrow()).id;
  await grantPremium(context);
  await updateSettings(context.keyValueStore, { activeProfileId: petId });
  await seedStyleRecord(context, { photoNames: [await seedPhoto(context)] }, petId);

  const getFirstId = async (table: Exclude<keyof Tables, 'entitlement'>) =>
    (
      await db
        .selectFrom(table)
        .select('id')
        .orderBy(sql`rowid`)
        .executeTakeFirstOrThrow()
    ).id;
  return {
    ...context,
    petId,
    waist: await getMeasurement(db, await getFirstId('measurements')),
    brandId: await getFirstId('brandRecords'),
    styleId: await getFirstId('styleRecords'),
    preferenceId: await getFirstId('preferences'),
    detailId: await getFirstId('details'),
    documentId: await getFirstId('documents'),
    scenarioId: await getFirstId('customScenarios'),
    templateId: await getFirstId('customTemplates'),
  };
}

type Write = (context: Awaited<ReturnType<typeof createWriteContext>>) => Promise<unknown>;

const GLASSES = { ...SELF, lensType: 'glasses', measuredAt: '2026-11-03' } as const;
const POWERS = { sphereRight: '-2.25', cylinderRight: '-0.5', axisRight: '90' };
const PREFERENCE = { category: 'gift', text: 'Books' } as const;
const DOCUMENT = { label: 'Visa', expiresAt: '2028-01-01' };
const SCENARIO: CustomScenarioInput = { title: 'Gym', icon: 'star', fieldKeys: ['waist'] };
const TEMPLATE: CustomTemplateInput = { name: 'Uniform', fieldKeys: ['height'] };

/** Every write but import and delete all, which have their own failure tests. */
export const WRITES: Record<string, Write> = {
  'adding a brand record': (context) => seedBrandRecord(context),
  'removing the photo of a brand record': (context) =>
    saveBrandRecord(context, { ...SELF, recordId: context.brandId }, buildBrandRecord()),
  'deleting a brand record': (context) => deleteBrandRecord(context, context.brandId),
  'adding a styling record': (context) => seedStyleRecord(context),
  'removing the photos of a styling record': (context) =>
    saveStyleRecord(context, { ...SELF, recordId: context.styleId }, buildStyleRecord()),
  'deleting a styling record': (context) => deleteStyleRecord(context, context.styleId),

  'saving a measurement and clearing its sensitive mark': (context) =>
    seedMeasurement(context, { fieldKey: 'waist', value: 700, measuredAt: '2027-01-10' }),
  'correcting a measurement': ({ db, waist }) =>
    correctMeasurement(db, waist, { ...waist, value: 29, sensitive: false }),
  'confirming a measurement': ({ db, waist }) => confirmMeasurement(db, waist, '2027-01-10'),
  'deleting a measurement': ({ db, waist }) => deleteMeasurement(db, waist.id),
  'removing a field': ({ db }) => removeMeasurementFields(db, SELF_PROFILE_ID, ['waist']),
  'saving the quick start': ({ db }) =>
    saveQuickStart(db, SELF_PROFILE_ID, {
      sizingGroup: 'men',
      sizes: {
        tops: { fieldKey: 'topSizeLetter', value: 'M' },
        bottoms: { fieldKey: 'bottomSizeJeans', value: '' },
        shoes: { fieldKey: 'shoeSizeEu', value: '42' },
      },
    }),

  'saving a prescription': (context) =>
    seedPrescription(context, POWERS, { measuredAt: '2027-01-10', sensitive: true }),
  'correcting a prescription': ({ db }) =>
    correctPrescription(db, GLASSES, buildPrescription(POWERS)),
  'deleting a prescription': ({ db }) => deletePrescription(db, GLASSES),
  'removing every prescription': ({ db }) => removePrescriptions(db, GLASSES),

  'adding a preference': ({ db }) => savePreference(db, SELF, PREFERENCE),
  'editing a preference': ({ db, preferenceId }) =>
    savePreference(db, { ...SELF, recordId: preferenceId }, PREFERENCE),
  'deleting a preference': ({ db, preferenceId }) => deleteEntry(db, 'preferences', preferenceId),
  'adding a detail': ({ db }) => saveDetail(db, SELF, { key: 'name', value: 'Alex' }),
  'deleting a detail': ({ db, detailId }) => deleteEntry(db, 'details', detailId),
  'adding a document': ({ db }) => saveDocument(db, SELF, DOCUMENT),
  'deleting a document': ({ db, documentId }) => deleteEntry(db, 'documents', documentId),

  'adding a profile': (context) =>
    createActiveProfile(context, { kind: 'friend', displayName: 'Sam' }),
  'renaming a profile': ({ db, petId }) =>
    updateProfile(db, petId, { kind: 'pet', displayName: 'Rex' }),
  'choosing a sizing group': ({ db }) => setSizingGroup(db, SELF_PROFILE_ID, 'men'),
  'deleting the active profile': (context) => deleteProfile(context, context.petId),

  'adding a scenario': ({ db }) => saveCustomScenario(db, undefined, SCENARIO),
  'editing a scenario': ({ db, scenarioId }) => saveCustomScenario(db, scenarioId, SCENARIO),
  'deleting a scenario': ({ db, scenarioId }) => deleteCustomScenario(db, scenarioId),
  'reordering scenarios': ({ db }) => saveScenarioLayout(db, [{ id: 'rings', hidden: true }]),
  'adding a template': ({ db }) => saveCustomTemplate(db, undefined, TEMPLATE),
  'editing a template': ({ db, templateId }) => saveCustomTemplate(db, templateId, TEMPLATE),
  'deleting a template': ({ db, templateId }) => deleteCustomTemplate(db, templateId),

  'enabling the lock': ({ keyValueStore }) => updateSettings(keyValueStore, { lockEnabled: true }),
  'selecting a widget field': (context) => setWidgetFieldSelected(context, 'height', true),
};
