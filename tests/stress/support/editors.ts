import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/constants/limits';
import { SELF_PROFILE_ID } from '@/constants/records';
import type { Tables } from '@/services/database/tables';
import { t } from '@/tests/support/backup-helpers';
import { enterText, openScenario, press, renderApp } from '@/tests/support/render-app';
import { createTestContext, grantPremium, type TestContext } from '@/tests/support/test-context';

export type EditorFlow = {
  table: Exclude<keyof Tables, 'entitlement'>;
  /** Goes from Home to the editor of a new entry, and fills in all but its text. */
  openNew: () => Promise<void>;
  /** The input that takes text, and a valid value for it. */
  label: string;
  text: string;
  /** The longest text that the input accepts, where it accepts free text. */
  maxLength?: number;
  /** Goes from the screen that Save returns to, to the editor of the saved entry. */
  reopen: () => Promise<void>;
  deleteLabel: string;
};

export const EDITORS: Record<string, EditorFlow> = {
  'brand record': {
    table: 'brandRecords',
    async openNew() {
      await openScenario('Buying shoes');
      await press('New brand record');
      await enterText('Size', '39');
      await press('Just right', 'radio');
    },
    label: 'Brand',
    text: 'Veja',
    maxLength: MAX_NAME_LENGTH,
    reopen: () => press('Edit Veja'),
    deleteLabel: 'Delete record',
  },
  'styling record': {
    table: 'styleRecords',
    async openNew() {
      await openScenario('Last hairstyle');
      await press(t('styling.addFirstRecord'));
    },
    label: t('styling.fields.nextTimeChange'),
    text: 'Shorter',
    maxLength: MAX_NOTE_LENGTH,
    reopen: () => press('Edit Haircut'),
    deleteLabel: 'Delete record',
  },
  measurement: {
    table: 'measurements',
    async openNew() {
      await openScenario('Buying shoes');
      await press('Add Foot length');
    },
    label: 'Foot length',
    text: '245',
    reopen: () => press('Foot length, 245 mm'),
    deleteLabel: t('measurements.remove'),
  },
  prescription: {
    table: 'measurements',
    async openNew() {
      await openScenario('Getting glasses');
      await press(`Add ${t('profileData.prescription.names.glasses')}`);
    },
    label: t('fields.labels.sphereRight'),
    text: '-2.25',
    reopen: () => press(`Edit ${t('fields.lensTypes.glasses')}`),
    deleteLabel: t('measurements.remove'),
  },
  preference: {
    table: 'preferences',
    async openNew() {
      await openScenario('Ordering drinks');
      await press(t('profileData.preferences.addOrder'));
    },
    label: t('profileData.preferences.questions.drink'),
    text: 'Oat latte',
    maxLength: MAX_NOTE_LENGTH,
    reopen: () => press('Edit Oat latte'),
    deleteLabel: 'Delete',
  },
  detail: {
    table: 'details',
    async openNew() {
      await openScenario('Filling in basic details');
      await press(`Add ${t('profileData.details.other')}`);
      await enterText(t('profileData.details.label'), 'Locker');
    },
    label: t('profileData.details.value'),
    text: '12',
    maxLength: MAX_NOTE_LENGTH,
    reopen: () => press('Locker, 12'),
    deleteLabel: 'Delete',
  },
  document: {
    table: 'documents',
    async openNew() {
      await openScenario('Travelling abroad');
      await press(`Add ${t('profileData.documents.name')}`);
      await press(`${t('profileData.documents.expiresAt')}: Add date`);
      await enterText(t('profileData.documents.expiresAt'), '2030-01-01');
    },
    label: t('profileData.documents.label'),
    text: 'Work permit',
    maxLength: MAX_NAME_LENGTH,
    reopen: () => press(/^Work permit ·/),
    deleteLabel: 'Delete',
  },
  profile: {
    table: 'profiles',
    async openNew() {
      await press('Settings', 'tab');
      await press(new RegExp(`^${t('settings.profiles.title')}`));
      await press(t('home.addProfile'));
    },
    label: t('profiles.name'),
    text: 'Sam',
    maxLength: MAX_NAME_LENGTH,
    reopen: () => press(/^Sam ·/),
    deleteLabel: t('profiles.deleteProfile'),
  },
  scenario: {
    table: 'customScenarios',
    async openNew() {
      await press(t('home.editScenarios'));
      await press(t('scenarioManager.newScenario'));
      await press('Shoes', 'checkbox');
    },
    label: t('scenarioManager.editor.title'),
    text: 'Ski hire',
    maxLength: MAX_NAME_LENGTH,
    reopen: () => press('Edit Ski hire'),
    deleteLabel: t('scenarioManager.editor.delete'),
  },
  template: {
    table: 'customTemplates',
    async openNew() {
      await openScenario('Buying rings');
      await press('Share');
      await press(new RegExp(`^${t('share.templates.create')}`));
      await press(t('fields.categories.feet'));
      await press('Foot length', 'checkbox');
    },
    label: t('share.editor.name'),
    text: 'Cobbler',
    maxLength: MAX_NAME_LENGTH,
    reopen: () => press('Edit Cobbler'),
    deleteLabel: t('share.editor.delete'),
  },
};

/** Launches the app with Premium, and leaves a valid new entry unsaved in its editor. */
export async function fillEditor({ openNew, label, text }: EditorFlow) {
  const context = await createTestContext();
  await grantPremium(context);
  await renderApp(context);
  await openNew();
  await enterText(label, text);
  return context;
}

/** The rows of the editor's table, without the self profile. */
export function listRows({ db }: TestContext, { table }: EditorFlow) {
  return db.selectFrom(table).selectAll().where('id', '!=', SELF_PROFILE_ID).execute();
}
