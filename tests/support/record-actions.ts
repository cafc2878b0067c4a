import { STYLE_CATEGORIES } from '@/constants/records';
import { listStyleRecords } from '@/services/style-records';
import { SELF } from '@/tests/support/builders';
import { openScenario, press, renderApp, renderScenario } from '@/tests/support/render-app';
import type { TestContext } from '@/tests/support/test-context';

export async function openNewBrandRecord(context: TestContext) {
  await renderScenario(context, 'Buying shoes');
  await press('New brand record');
}

/** context must have no hair record, because only the empty state has this button. */
export async function openNewStyleRecord(context: TestContext) {
  await renderScenario(context, 'Last hairstyle');
  await press('Add a visit');
}

export async function openHaircutEditor(context: TestContext) {
  await renderScenario(context, 'Last hairstyle');
  await press('Edit Haircut');
}

export async function openNewPrescription() {
  const context = await renderApp();
  await openScenario('Getting glasses');
  await press('Add Prescription');
  return context;
}

export async function listStoredStyleRecords({ db }: TestContext) {
  return (await listStyleRecords(db, { ...SELF, categories: STYLE_CATEGORIES })).items;
}
