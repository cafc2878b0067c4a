import { act, fireEvent, screen } from '@testing-library/react-native';

import type { CustomTemplateInput } from '@/lib/schemas/share-template';
import { saveDetail } from '@/services/profile-entries';
import { saveCustomTemplate } from '@/services/share-templates';
import { PHONE, SELF } from '@/tests/support/builders';
import { openScenario, press, renderApp } from '@/tests/support/render-app';
import { seedMeasurement } from '@/tests/support/seed';
import { createTestContext, grantPremium, type TestContext } from '@/tests/support/test-context';

const ADDRESS = '1 Sample Street';

export async function seedContactDetails({ db }: TestContext) {
  await saveDetail(db, SELF, { key: 'phone', value: PHONE });
  await saveDetail(db, SELF, { key: 'address', value: ADDRESS });
}

export async function createSizesContext() {
  const context = await createTestContext();
  await seedMeasurement(context, { fieldKey: 'topSizeLetter', value: 'M' });
  await seedMeasurement(context, { fieldKey: 'ringSizeUs', value: '6' });
  await seedContactDetails(context);
  return context;
}

/** Leaves Premium active. */
export async function seedCustomTemplate(context: TestContext, input: CustomTemplateInput) {
  await grantPremium(context);
  await saveCustomTemplate(context.db, undefined, input);
}

export async function openShareBuilder(context: TestContext, scenarioTitle = 'Buying rings') {
  await renderApp(context);
  await openScenario(scenarioTitle);
  await press('Share');
  await screen.findByText('What’s it for?');
}

export async function openGiftChecklist({ isPremium = false } = {}) {
  const context = await createSizesContext();
  if (isPremium) await grantPremium(context);
  await openShareBuilder(context);
  await press('Gift sizes');
  return context;
}

export function findCheckbox(label: string) {
  return screen.findByRole('checkbox', { name: new RegExp(`^${label}`) });
}

export function toggleField(label: string) {
  return press(new RegExp(`^${label}`), 'checkbox');
}

/** The header and the footer each have a Back button. */
export async function pressBack(location: 'header' | 'footer' = 'header') {
  const buttons = screen.getAllByRole('button', { name: 'Back' });
  await act(async () => fireEvent.press(buttons.at(location === 'header' ? 0 : -1)!));
}
